import { hash } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { afterAll, expect, test } from 'vitest';
import { runSendJob } from '#features/sending';
import { oauthProviders, parseLogin } from '#features/transports';
import { startSmtpServer } from '#testing/smtp-server.ts';
import { addTeam } from '#testing/team.ts';
import { useServer } from '#testing/use-server.ts';
import { mailboxesFeature } from './index.ts';

/** A token endpoint as both providers document it. Microsoft rotates refresh tokens, and Google does not. */
const provider = { challenge: '', refreshToken: 'refresh-0', issued: 0 };
const tokens = createServer(async (request, response) => {
  const form = new URLSearchParams(Buffer.concat(await request.toArray()).toString());
  const isFirst = form.get('grant_type') === 'authorization_code';
  const isValid = isFirst
    ? hash('sha256', form.get('code_verifier'), 'base64url') === provider.challenge
    : form.get('refresh_token') === provider.refreshToken;
  const rotates = isFirst || request.url === '/microsoft';
  if (isValid && rotates) provider.refreshToken = `refresh-${provider.issued}`;
  const grant = {
    token_type: 'Bearer',
    expires_in: 3599,
    access_token: `access-${++provider.issued}`,
    refresh_token: rotates ? provider.refreshToken : undefined,
  };
  response
    .writeHead(isValid ? 200 : 400, { 'content-type': 'application/json' })
    .end(JSON.stringify(isValid ? grant : { error: 'invalid_grant' }));
}).listen(0, '127.0.0.1');
await once(tokens, 'listening');

const smtp = await startSmtpServer();
const local = (name) => ({
  ...oauthProviders[name],
  tokenUrl: `http://127.0.0.1:${tokens.address().port}/${name}`,
  smtpUrl: `smtp://127.0.0.1:${smtp.port}`,
  imapUrl: `imap://127.0.0.1:${smtp.port}`,
});
const server = await useServer({
  env: {
    GOOGLE_CLIENT_ID: 'g',
    GOOGLE_CLIENT_SECRET: 'gs',
    MICROSOFT_CLIENT_ID: 'm',
    MICROSOFT_CLIENT_SECRET: 'ms',
  },
  features: { mailboxes: mailboxesFeature({ google: local('google'), microsoft: local('microsoft') }) },
});
afterAll(() => Promise.all([smtp.close(), tokens.close()]));

test.each(['google', 'microsoft'])(
  '%s: consent connects a mailbox, tokens refresh, and a revoked grant holds it',
  async (name) => {
    const { api, admin, workspaceId, addDraft, approve } = await addTeam(server, { sendRatePerHour: 60 });
    const started = await fetch(`${server.url}/api/v1/mailboxes/startOAuth`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', authorization: `Bearer ${await admin.token()}` },
      body: JSON.stringify({ workspaceId, provider: name, address: 'rep@example.com', displayName: 'Rep' }),
    });
    const consent = new URL((await started.json()).url).searchParams;
    provider.challenge = consent.get('code_challenge');
    const comeBack = async (cookie) =>
      (
        await fetch(`${consent.get('redirect_uri')}?code=c&state=${consent.get('state')}`, {
          redirect: 'manual',
          headers: { cookie },
        })
      ).headers.get('location');
    expect(await comeBack('')).toContain('error=');
    const mailboxId = (await comeBack(started.headers.get('set-cookie').split(';')[0])).split(
      'connected=',
    )[1];

    // There is no IMAP server here that takes tokens, so only the sending side signs in.
    await server.services.db
      .updateTable('mailboxes')
      .set({ readsImap: false })
      .where('id', '=', mailboxId)
      .execute();
    const { id: agentId } = await api.agents.create({ workspaceId, name: 'Real', mailboxId });
    smtp.behave = (step, token) =>
      step === 'auth' && token !== `access-${provider.issued}` && '535 Stale token';
    async function sendAnHourLater() {
      const draft = await approve(await addDraft({ agentId }));
      server.clock.advance(3_600_000);
      await runSendJob(server.services);
      return (await api.drafts.get(draft)).status;
    }
    expect([await sendAnHourLater(), await sendAnHourLater()]).toEqual(['sent', 'sent']);
    provider.refreshToken = 'revoked';
    expect(await sendAnHourLater()).toBe('queued');
    expect((await api.mailboxes.list({ workspaceId })).items[0].holdReason).toContain('invalid_grant');
  },
);

test('only loopback may go without TLS, whatever the address asks for', () => {
  const urls = [
    'smtp://mail.example.com?ignoreTLS=true',
    'imap://127.0.0.1.example.com',
    'smtps://mail.example.com',
    'smtp://localhost',
  ];
  expect(urls.map((url) => parseLogin(url).tls)).toEqual(['starttls', 'starttls', 'implicit', 'none']);
});
