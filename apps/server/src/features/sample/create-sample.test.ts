import { expect, test } from 'vitest';
import { addUser } from '#testing/server.ts';
import { useServer } from '#testing/use-server.ts';
import { createSampleWorkspace } from './create-sample.ts';

const server = await useServer();

test('the sample has one flagged draft among clean ones, writes only to example.com, and refuses a real mailbox', async () => {
  const { id, api } = await addUser(server, 'Sam Reed');
  await createSampleWorkspace(server.services, id);
  const [workspaceId] = (await api.auth.me({})).workspaceIds;
  const { items } = await api.drafts.listPending({ workspaceId });
  expect(items.flatMap(({ flags }) => flags.map(({ code }) => code))).toEqual(['unsupported_claim']);
  expect(items.filter(({ toEmail }) => toEmail.endsWith('.example.com')).length).toBe(items.length);
  expect(items.length).toBeGreaterThan(5);
  const real = { workspaceId, address: 'me@example.org', displayName: 'Me', smtpUrl: 'smtp://127.0.0.1:1' };
  await expect(api.mailboxes.create(real)).rejects.toMatchObject({ status: 409 });
});
