import { createAccount, hashPassword } from '#features/auth';
import { addMember, createWorkspace } from '#features/workspaces';
import { signAccessToken } from '#platform/http/access-token.ts';
import { newId } from '#platform/ids.ts';
import { newToken } from '#platform/secrets.ts';
import { type Services, transact } from '#platform/services.ts';
import { readSettings } from '#platform/settings.ts';
import { createServer, type FeatureName, type ServerOptions } from '../server.ts';
import { connect } from './api.ts';
import { createTestDatabase } from './database.ts';

const password = newToken();
const passwordHash = hashPassword(password);

/** Follows real time until it is set; from then on it moves only when told to. */
export function createTestClock() {
  let fixed: number | undefined;
  const now = () => new Date(fixed ?? Date.now());
  return {
    now,
    set(time?: Date | string) {
      fixed = time === undefined ? undefined : new Date(time).getTime();
    },
    advance(ms: number) {
      fixed = now().getTime() + ms;
    },
  };
}

export async function addUser(server: { services: Services; url: string }, displayName: string) {
  const { services, url } = server;
  const email = `${displayName.split(' ')[0].toLowerCase()}.${newId().slice(-8)}@example.com`;
  const account = { email, displayName, passwordHash: await passwordHash };
  const { id } = await transact(services, (tx) => createAccount(tx, account));
  const sessionId = newId();
  const now = services.clock();
  await services.db
    .insertInto('sessions')
    .values({
      id: sessionId,
      userId: id,
      device: 'Test',
      createdAt: now,
      lastUsedAt: now,
      expiresAt: '2100-01-01',
    })
    .execute();
  const token = () => signAccessToken(services, { userId: id, sessionId });
  return { id, email, displayName, password, token, api: connect(url, token) };
}

/** An empty workspace with an admin and a member. */
export async function addWorkspace(server: { services: Services; url: string }, settings = {}) {
  const admin = await addUser(server, 'Sam Reed');
  const member = await addUser(server, 'Priya Nair');
  const workspaceId = await transact(server.services, async (tx) => {
    const { id } = await createWorkspace(tx, admin.id, { name: 'Harbor Sales', ...settings });
    await addMember(tx, id, member.id, 'member');
    return id;
  });
  return { workspaceId, admin, member };
}

type TestOptions = Pick<ServerOptions, 'features' | 'log' | 'webApps'> & {
  env?: Record<string, string>;
  /** The features whose background work runs; by default none. */
  work?: FeatureName[];
};

/** The real server on a free port, with a database of its own. */
export async function startTestServer({ env, work = [], ...options }: TestOptions = {}) {
  const database = await createTestDatabase();
  const clock = createTestClock();
  const settings = readSettings({ PORT: '0', ...database.env, ...env });
  const server = await createServer({ settings, clock: clock.now, ...options });
  await server.startWork(work);
  const url = await server.listen();
  return {
    url,
    clock,
    services: server.services,
    api: connect(url),
    async close() {
      await server.close();
      await database.remove();
    },
  };
}
export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
