import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { connect } from '../../apps/server/src/testing/api.ts';
import { createTestDatabase } from '../../apps/server/src/testing/database.ts';
import { CLI, startProcess } from '../../apps/server/src/testing/process.ts';
import { startSmtpServer } from '../../apps/server/src/testing/smtp-server.ts';

const admin = { email: 'first@example.com', password: crypto.randomUUID() };
const account = { ADMIN_EMAIL: admin.email, ADMIN_PASSWORD: admin.password, SECRET_KEY: crypto.randomUUID() };
const command = (env, ...words) => promisify(execFile)(process.execPath, [CLI, ...words], { env });

async function newDatabase(serverUrl?: string) {
  const { env, remove } = await createTestDatabase(serverUrl);
  onTestFinished(remove);
  return { ...env, ...account };
}

async function serve(env, entry?: string[]) {
  const server = await startProcess(env, entry);
  onTestFinished(async () => void (await server.kill()));
  const signIn = async () => {
    const { accessToken, user } = await connect(server.url).auth.login(admin);
    return { api: connect(server.url, () => accessToken), workspaceId: user.workspaceIds[0] };
  };
  return { ...server, signIn };
}

async function queueDrafts({ api }, smtpUrl, count) {
  const { id: workspaceId } = await api.workspaces.create({ name: 'Acme', sendRatePerHour: 60 });
  const { id: mailboxId } = await api.mailboxes.create({
    workspaceId,
    address: 'rep@example.com',
    displayName: 'Rep',
    smtpUrl,
  });
  const agent = await api.agents.create({ workspaceId, name: 'Agent', mailboxId });
  const drafts = [];
  for (let n = 0; n < count; n++) {
    const contact = await api.records.create({
      workspaceId,
      entity: 'contact',
      values: { name: 'Zoë', email: `p${n}@example.org` },
    });
    drafts.push(
      await api.drafts.submit({
        agentId: agent.id,
        contactId: contact.id,
        subject: 'Hello',
        body: 'A call?',
      }),
    );
  }
  await api.agents.setPaused({ id: agent.id, paused: true });
  for (const { id, version } of drafts) await api.drafts.decide({ id, version, action: 'approve' });
  return { workspaceId, agent, drafts };
}

test('kill -9 loses no acknowledged write', async () => {
  const env = await newDatabase();
  const server = await serve(env);
  const { api } = await server.signIn();
  const { id: workspaceId } = await api.workspaces.create({ name: 'Acme' });
  const acknowledged = [];
  async function writeUntilKilled() {
    for (;;)
      if (
        acknowledged.push(
          (await api.records.create({ workspaceId, entity: 'company', values: { name: 'x' } })).id,
        ) === 80
      )
        server.kill();
  }
  await Promise.allSettled(Array.from({ length: 8 }, writeUntilKilled));
  const { items } = await (await (await serve(env)).signIn()).api.records.list({
    workspaceId,
    entity: 'company',
    limit: 200,
  });
  expect(acknowledged.length).toBeGreaterThanOrEqual(80);
  expect(items.map(({ id }) => id)).toEqual(expect.arrayContaining(acknowledged));
});

test('kill -9 at each step of a send doubles nothing and leaves nothing sending', async () => {
  const smtp = await startSmtpServer();
  onTestFinished(smtp.close);
  const env = { ...(await newDatabase()), EPOCH: String(Date.now()), MINUTE_MS: '1000' };
  const first = await serve(env);
  const session = await first.signIn();
  const { agent, drafts } = await queueDrafts(session, smtp.url, 4);
  await first.kill('SIGTERM');

  const fast = [join(CLI, '../testing/fast-server.ts')];
  for (const step of ['auth', 'rcpt', 'data']) {
    const reached = Promise.withResolvers();
    smtp.behave = (at) => at === step && new Promise(() => reached.resolve(null));
    // On PostgreSQL a second process is running too, and must leave the first one's send alone.
    const servers = await Promise.all((env.DATABASE_URL ? [1, 2] : [1]).map(() => serve(env, fast)));
    if (step === 'auth')
      await (await servers[0].signIn()).api.agents.setPaused({ id: agent.id, paused: false });
    await reached.promise;
    await Promise.all(servers.map(({ kill }) => kill()));
  }
  smtp.behave = () => {};
  const last = await serve(env, fast);
  const outcomes = async () => {
    const { api } = await last.signIn();
    return Promise.all(
      drafts.map(async ({ id }) =>
        api.drafts.get({ id }).then(({ status, deliveryUnknown }) => (deliveryUnknown ? 'unknown' : status)),
      ),
    );
  };
  await expect.poll(outcomes, { interval: 500 }).toEqual(['unknown', 'unknown', 'unknown', 'sent']);
  expect(smtp.inbox.map(({ to }) => to[0].address)).toEqual(['p2@example.org', 'p3@example.org']);
});

test('a backup of a running embedded server restores whole, and sends nothing twice', async () => {
  const from = await newDatabase('');
  const { workspaceId } = await queueDrafts(await (await serve(from)).signIn(), 'smtp://127.0.0.1:1', 2);
  const file = join(from.DATA_DIR, 'backup.gz');
  await command(from, 'backup', file);
  const to = await newDatabase();
  await command(to, 'restore', file);
  await expect(command(to, 'restore', file)).rejects.toThrow('not empty');

  const { api } = await (await serve(to)).signIn();
  expect((await api.sending.listOutgoing({ workspaceId })).items).toMatchObject(
    Array(2).fill({ status: 'failed', deliveryUnknown: true, contactName: 'Zoë' }),
  );
  expect((await api.mailboxes.list({ workspaceId })).items[0].holdReason).toContain('backup');
  expect(await api.workspaces.counts({ workspaceId })).toMatchObject({ pending: 0, outgoing: 2 });
  await command(to, 'backup', file);
  await command({ DATA_DIR: join(from.DATA_DIR, 'again') }, 'restore', file);
});
