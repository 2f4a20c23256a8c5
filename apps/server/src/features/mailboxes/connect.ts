import { API_PATH, type CallInput, type OAuthProvider } from '@approval/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { loadOAuth, type oauthProviders } from '#features/transports';
import type { RequestContext } from '#platform/http/api.ts';
import { refusal } from '#platform/http/errors.ts';
import { hashToken, newToken } from '#platform/secrets.ts';
import { type Services, transact } from '#platform/services.ts';
import { changeMailbox, createMailbox } from './configure.ts';

export type Providers = typeof oauthProviders;

const CALLBACK = `${API_PATH}/oauth/callback`;
const COOKIE = 'oauth_flow';
const FLOW_SECONDS = 15 * 60;

type Flow = CallInput<'mailboxes.startOAuth'> & {
  userId: string;
  verifier: string;
  state: string;
  expiresAt: number;
};

export function redirectUrl({ settings }: Services, request: FastifyRequest): string {
  return `${settings.publicUrl ?? `${request.protocol}://${request.host}`}${CALLBACK}`;
}

export function isConfigured({ settings }: Services, provider: OAuthProvider): boolean {
  return settings[`${provider}ClientId`] !== undefined;
}

/** The flow is kept in a cookie, so only the browser that began it can finish it. */
export function startFlow(
  { services, request, reply }: RequestContext,
  providers: Providers,
  start: Omit<Flow, 'verifier' | 'state' | 'expiresAt'>,
): string {
  const clientId = services.settings[`${start.provider}ClientId`];
  if (!clientId)
    throw refusal('CONFLICT', `Set ${start.provider.toUpperCase()}_CLIENT_ID on the server first`);
  const flow: Flow = {
    ...start,
    verifier: newToken(),
    state: newToken(),
    expiresAt: services.clock().getTime() + FLOW_SECONDS * 1000,
  };
  reply.setCookie(COOKIE, services.secrets.encrypt(JSON.stringify(flow)), {
    path: CALLBACK,
    httpOnly: true,
    sameSite: 'lax',
    maxAge: FLOW_SECONDS,
  });
  const { authorizeUrl, parameters } = providers[start.provider];
  return `${authorizeUrl}?${new URLSearchParams({
    ...parameters,
    client_id: clientId,
    response_type: 'code',
    redirect_uri: redirectUrl(services, request),
    login_hint: start.address,
    state: flow.state,
    code_challenge: hashToken(flow.verifier),
    code_challenge_method: 'S256',
  })}`;
}

async function finishFlow(
  services: Services,
  providers: Providers,
  request: FastifyRequest,
): Promise<string> {
  const { code, state, error } = request.query as Record<string, string | undefined>;
  const cookie = request.cookies[COOKIE];
  const flow: Flow | undefined = cookie && JSON.parse(services.secrets.decrypt(cookie));
  if (!flow || flow.state !== state || flow.expiresAt < services.clock().getTime())
    throw new Error('The sign-in took too long. Start again');
  if (!code) throw new Error(`Access was not granted (${error})`);

  const { workspaceId, provider, address, displayName } = flow;
  const { tokenUrl, smtpUrl, imapUrl } = providers[provider];
  const proof = { code, code_verifier: flow.verifier, redirect_uri: redirectUrl(services, request) };
  const oauth = await (await loadOAuth()).redeemCode(services, { provider, tokenUrl }, proof);
  const asUser = (url: string): string => url.replace('//', `//${encodeURIComponent(address)}@`);
  const credentials = { smtpUrl: asUser(smtpUrl), imapUrl: asUser(imapUrl), oauth };

  return transact(services, async (tx) => {
    const existing = await tx.db
      .selectFrom('mailboxes')
      .select('id')
      .where('workspaceId', '=', workspaceId)
      .where('address', '=', address)
      .executeTakeFirst();
    const mailbox = existing
      ? await changeMailbox(tx, flow, existing.id, credentials)
      : await createMailbox(tx, flow, { address, displayName, ...credentials });
    return mailbox.id;
  });
}

export function serveCallback(app: FastifyInstance, services: Services, providers: Providers): void {
  app.get(CALLBACK, async (request, reply) => {
    const result = await finishFlow(services, providers, request).then(
      (id) => ['connected', id],
      (error: Error) => ['error', error.message],
    );
    return reply
      .clearCookie(COOKIE, { path: CALLBACK })
      .redirect(`/console/mailboxes?${result.map(encodeURIComponent).join('=')}`);
  });
}
