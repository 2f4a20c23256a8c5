import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { promisify } from 'node:util';
import { Webhook } from 'standardwebhooks';
import { afterAll, expect, test } from 'vitest';
import { runSendJob } from '#features/sending';
import { connect } from '#testing/api.ts';
import { addTeam } from '#testing/team.ts';
import { useServer } from '#testing/use-server.ts';
import { deliverWebhooks } from './deliver.ts';

const server = await useServer({ env: { ALLOW_PRIVATE_WEBHOOKS: 'true' } });
const received = [];
const endpoint = createServer(async (request, response) => {
  received.push({ headers: request.headers, body: Buffer.concat(await request.toArray()).toString() });
  response.writeHead(received.length === 1 ? 503 : 204).end();
}).listen(0, '127.0.0.1');
await once(endpoint, 'listening');
afterAll(() => endpoint.close());
const url = `http://127.0.0.1:${endpoint.address().port}/`;

test('webhooks are signed, retried under one id, and by default never reach a private address', async () => {
  const team = await addTeam(server);
  const { secret } = await team.api.webhooks.create({
    workspaceId: team.workspaceId,
    url,
    events: ['draft.decided', 'draft.sent', 'contact.replied'],
  });
  const { toEmail } = await team.approve(await team.addDraft());
  await deliverWebhooks(server.services);
  server.clock.advance(6000);
  await deliverWebhooks(server.services);
  await runSendJob(server.services);
  await deliverWebhooks(server.services);
  await team.receive({ from: toEmail, subject: 'Hi', text: 'Yes' });
  await deliverWebhooks(server.services);
  expect(received.map(({ body, headers }) => new Webhook(secret).verify(body, headers).type)).toEqual([
    'draft.decided',
    'draft.decided',
    'draft.sent',
    'contact.replied',
  ]);
  expect(received[1].headers['webhook-id']).toBe(received[0].headers['webhook-id']);

  await team.approve(await team.addDraft());
  await deliverWebhooks({
    ...server.services,
    settings: { ...server.services.settings, allowPrivateWebhooks: false },
  });
  expect(received).toHaveLength(4);
  expect((await team.api.webhooks.list(team)).items[0].lastError).toContain('not allowed');
});

test('the example in the docs submits one draft however often it runs, and a revoked key stops working', async () => {
  const { api, workspaceId } = await addTeam(server);
  const { id, key } = await api.apiKeys.create({ workspaceId, name: 'Docs' });
  const [, example] = /```js\n(.*?)```/s.exec(readFileSync('docs/api.md', 'utf8'));
  const run = () =>
    promisify(execFile)(process.execPath, ['--input-type=module', '--eval', example], {
      env: { SERVER: server.url, API_KEY: key, WORKSPACE_ID: workspaceId },
    });
  expect([(await run()).stdout, (await run()).stdout]).toEqual(['pending\n', 'pending\n']);
  expect((await api.drafts.listPending({ workspaceId })).total).toBe(1);
  await api.apiKeys.revoke({ id });
  await expect(connect(server.url, () => key).agents.list({ workspaceId })).rejects.toMatchObject({
    status: 401,
  });
});
