import { API_PATH, type SignedIn } from '@approval/domain';
import { sql } from 'kysely';
import { ACCESS_TOKEN_SECONDS, type Caller, signAccessToken } from '#platform/http/access-token.ts';
import type { RequestContext } from '#platform/http/api.ts';
import { refusal } from '#platform/http/errors.ts';
import { newId } from '#platform/ids.ts';
import type { Services } from '#platform/services.ts';
import { getUser } from './user-store.ts';

const IDLE_SESSION_SECONDS = 60 * 86_400;
const COOKIE = 'refresh_token';
const cookiePath = { path: `${API_PATH}/auth` };

type SessionInput = { refreshToken?: string; useCookie?: boolean };

const systems = ['iPhone', 'iPad', 'Android', 'Windows', 'Mac', 'Linux'];
const programs = {
  Edg: 'Edge',
  Firefox: 'Firefox',
  Chrome: 'Chrome',
  Safari: 'Safari',
  CFNetwork: 'iOS app',
  okhttp: 'Android app',
};

function describeDevice(userAgent = ''): string {
  const program = Object.entries(programs).find(([mark]) => userAgent.includes(mark))?.[1] ?? 'A program';
  const system = systems.find((name) => userAgent.includes(name));
  return system ? `${program} on ${system}` : program;
}

function lifetime({ clock }: Services): { lastUsedAt: Date; expiresAt: Date } {
  const now = clock();
  return { lastUsedAt: now, expiresAt: new Date(now.getTime() + IDLE_SESSION_SECONDS * 1000) };
}

async function issueTokens(
  context: RequestContext,
  session: Caller & { generation: number },
  useCookie?: boolean,
): Promise<SignedIn> {
  const { services, request, reply } = context;
  const claim = `${session.sessionId}.${session.generation}`;
  const refreshToken = `${claim}.${services.secrets.sign('refresh-token', claim)}`;
  if (useCookie) {
    const secure = request.protocol === 'https';
    reply.setCookie(COOKIE, refreshToken, {
      ...cookiePath,
      httpOnly: true,
      sameSite: 'strict',
      secure,
      maxAge: IDLE_SESSION_SECONDS,
    });
  }
  return {
    accessToken: await signAccessToken(services, session),
    expiresIn: ACCESS_TOKEN_SECONDS,
    refreshToken: useCookie ? undefined : refreshToken,
    user: await getUser(services.db, session.userId),
  };
}

function readRefreshToken(
  { services, request }: RequestContext,
  input: SessionInput,
): { id: string; generation: number } | null {
  const [id = '', generation, signature = ''] = (input.refreshToken ?? request.cookies[COOKIE] ?? '').split(
    '.',
  );
  const isOurs = services.secrets.verify('refresh-token', `${id}.${generation}`, signature);
  return isOurs ? { id, generation: Number(generation) } : null;
}

export async function startSession(
  context: RequestContext,
  userId: string,
  { useCookie }: SessionInput,
): Promise<SignedIn> {
  const { services, request } = context;
  const id = newId();
  const device = describeDevice(request.headers['user-agent']);
  await services.db
    .insertInto('sessions')
    .values({ id, userId, device, createdAt: services.clock(), ...lifetime(services) })
    .execute();
  return issueTokens(context, { userId, sessionId: id, generation: 0 }, useCookie);
}

/**
 * The token before the newest still works until the newest is used, and yields that same newest token. So a lost
 * response or two parallel refreshes sign nobody out, while anything older is a reuse and ends the session.
 */
export async function refreshSession(context: RequestContext, input: SessionInput): Promise<SignedIn> {
  const { services } = context;
  const token = readRefreshToken(context, input);
  const session =
    token &&
    (await services.db
      .updateTable('sessions')
      .set({ generation: token.generation + 1, ...lifetime(services) })
      .where('id', '=', token.id)
      .where(sql<boolean>`generation - ${token.generation} in (0, 1)`)
      .where('expiresAt', '>', services.clock().toISOString())
      .returning(['id as sessionId', 'userId', 'generation'])
      .executeTakeFirst());
  if (session) return issueTokens(context, session, input.useCookie);
  await endSession(context, input);
  throw refusal('UNAUTHORIZED', 'This session has ended');
}

export async function endSession(context: RequestContext, input: SessionInput): Promise<void> {
  const token = readRefreshToken(context, input);
  if (token) await context.services.db.deleteFrom('sessions').where('id', '=', token.id).execute();
  if (!input.refreshToken) context.reply.clearCookie(COOKIE, cookiePath);
}

export async function endOtherSessions({ db }: Services, userId: string, keep: string | null): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('id', 'is distinct from', keep)
    .execute();
}
