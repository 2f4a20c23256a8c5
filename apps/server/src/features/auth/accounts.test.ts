import { setTimeout as sleep } from 'node:timers/promises';
import { SignJWT } from 'jose';
import { afterAll, expect, test } from 'vitest';
import { connect } from '#testing/api.ts';
import { listen } from '#testing/listener.ts';
import { addUser, addWorkspace } from '#testing/server.ts';
import { startSmtpServer } from '#testing/smtp-server.ts';
import { useServer } from '#testing/use-server.ts';

const smtp = await startSmtpServer();
afterAll(smtp.close);
const server = await useServer({ env: { SYSTEM_SMTP_URL: smtp.url } });
const { auth, invites } = server.api;
const as = (token) => connect(server.url, () => token);
const statusOf = (call) =>
  call.then(
    () => 200,
    ({ status }) => status,
  );

async function codeFor({ email }) {
  const before = smtp.inbox.length;
  await auth.requestCode({ email });
  while (smtp.inbox.length === before) await sleep(10);
  return /\d{6}/.exec(smtp.inbox.at(-1).text)[0];
}

test('a token needs our signature, issuer and audience, and expires', async () => {
  const user = await addUser(server, 'Sam');
  const claims = JSON.parse(Buffer.from((await user.token()).split('.')[1], 'base64url'));
  const ours = server.services.secrets.key('access-token');
  const tryWith = async (changes, key = ours) =>
    statusOf(
      as(await new SignJWT({ ...claims, ...changes }).setProtectedHeader({ alg: 'HS256' }).sign(key)).auth.me(
        {},
      ),
    );
  expect(
    await Promise.all([
      tryWith({}),
      tryWith({}, new Uint8Array(32)),
      tryWith({ iss: 'x' }),
      tryWith({ aud: 'x' }),
      tryWith({ exp: 1 }),
    ]),
  ).toEqual([200, 401, 401, 401, 401]);
});

test('parallel refreshes sign nobody out, and reuse of an old token ends the session', async () => {
  const first = await auth.login(await addUser(server, 'Sam'));
  const [second, twin] = await Promise.all([auth.refresh(first), auth.refresh(first)]);
  expect(twin.refreshToken).toBe(second.refreshToken);
  const third = await auth.refresh(second);
  expect([await statusOf(auth.refresh(first)), await statusOf(as(third.accessToken).auth.me({}))]).toEqual([
    401, 401,
  ]);
});

test('a code works once, for 10 minutes and 5 tries', async () => {
  const user = await addUser(server, 'Sam');
  const verify = (code) => statusOf(auth.verifyCode({ email: user.email, code }));
  let code = await codeFor(user);
  expect([await verify(code), await verify(code)]).toEqual([200, 401]);
  code = await codeFor(user);
  server.clock.advance(600_001);
  expect(await verify(code)).toBe(401);
  code = await codeFor(user);
  for (let tries = 0; tries < 5; tries++) await verify(code === '000000' ? '000001' : '000000');
  expect(await verify(code)).toBe(401);
});

test('a reset with a code replaces the password and ends other sessions', async () => {
  const user = await addUser(server, 'Sam');
  await auth.resetPassword({ email: user.email, code: await codeFor(user), password: 'a new password' });
  expect(
    await Promise.all(
      [user.api.auth.me({}), auth.login(user), auth.login({ ...user, password: 'a new password' })].map(
        statusOf,
      ),
    ),
  ).toEqual([401, 401, 200]);
});

test('guessing is limited, alike for accounts that exist and those that do not', async () => {
  for (const email of [(await addUser(server, 'Sam')).email, 'nobody@example.com']) {
    const statuses = await Promise.all(
      Array.from({ length: 12 }, () => statusOf(auth.login({ email, password: 'guess' }))),
    );
    expect(statuses.sort()).toEqual([...Array(10).fill(401), 429, 429]);
  }
});

test('an invite works once and never takes over an account', async () => {
  const { workspaceId, admin } = await addWorkspace(server);
  const existing = await addUser(server, 'Noor');
  const invite = (email) => admin.api.invites.create({ workspaceId, email, role: 'member' });
  const { token } = await invite(existing.email);
  expect(await statusOf(invites.accept({ token, displayName: 'Thief', password: 'my own password' }))).toBe(
    401,
  );
  expect(
    (await invites.accept({ token, displayName: 'Thief', password: existing.password })).user,
  ).toMatchObject({ displayName: 'Noor', workspaceIds: [workspaceId] });
  expect(await statusOf(invites.accept({ token, password: existing.password }))).toBe(404);
  const newcomer = await invites.accept({
    ...(await invite('new@example.com')),
    displayName: 'New',
    password: 'long enough',
  });
  expect(await statusOf(as(newcomer.accessToken).workspaces.create({ name: 'Mine' }))).toBe(403);
});

test('sign-out and removal end live connections at once; records pass on, and the last admin stays', async () => {
  const { workspaceId, admin, member } = await addWorkspace(server);
  const session = await auth.login(admin);
  const signedOut = await listen(server.url, session.accessToken, workspaceId);
  const removed = await listen(server.url, await member.token(), workspaceId);
  const record = await member.api.records.create({
    workspaceId,
    entity: 'company',
    values: { name: 'Theirs' },
  });
  await auth.logout(session);
  await admin.api.team.remove({ workspaceId, userId: member.id });
  expect(await Promise.race([Promise.all([signedOut.closed, removed.closed]), sleep(5000)])).toEqual([
    4401, 4403,
  ]);
  expect((await admin.api.records.get(record)).ownerId).toBe(admin.id);
  expect(await statusOf(admin.api.team.setRole({ workspaceId, userId: admin.id, role: 'member' }))).toBe(409);
});
