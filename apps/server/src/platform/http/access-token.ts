import { errors, jwtVerify, SignJWT } from 'jose';
import type { Services } from '../services.ts';
import { refusal } from './errors.ts';

export const ACCESS_TOKEN_SECONDS = 15 * 60;

const issuer = 'sales-agent-approval';
const audience = 'sales-agent-approval/api';

export type Caller = { userId: string; sessionId: string };

/** Importing a key costs more than checking a signature with it. */
const keys = new WeakMap<object, ReturnType<typeof crypto.subtle.importKey>>();

function signingKey({ secrets }: Services): ReturnType<typeof crypto.subtle.importKey> {
  const key =
    keys.get(secrets) ??
    crypto.subtle.importKey(
      'raw',
      Buffer.from(secrets.key('access-token')),
      { name: 'HMAC', hash: 'SHA-256' },
      false,
      ['sign', 'verify'],
    );
  keys.set(secrets, key);
  return key;
}

export async function signAccessToken(services: Services, { userId, sessionId }: Caller): Promise<string> {
  const now = Math.floor(services.clock().getTime() / 1000);
  return new SignJWT({ sid: sessionId })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(userId)
    .setIssuer(issuer)
    .setAudience(audience)
    .setIssuedAt(now)
    .setExpirationTime(now + ACCESS_TOKEN_SECONDS)
    .sign(await signingKey(services));
}

export async function verifyAccessToken(
  services: Services,
  token: string,
): Promise<Caller & { expiresAt: number }> {
  try {
    const { payload } = await jwtVerify<{ sub: string; sid: string; exp: number }>(
      token,
      await signingKey(services),
      {
        issuer,
        audience,
        algorithms: ['HS256'],
        requiredClaims: ['sub', 'sid', 'exp'],
        currentDate: services.clock(),
      },
    );
    return { userId: payload.sub, sessionId: payload.sid, expiresAt: payload.exp * 1000 };
  } catch (error) {
    if (error instanceof errors.JOSEError)
      throw refusal('UNAUTHORIZED', 'The access token is missing, invalid or expired');
    throw error;
  }
}
