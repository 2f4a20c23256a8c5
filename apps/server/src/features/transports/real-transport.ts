import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { ImapFlow } from 'imapflow';
import type { Services } from '#platform/services.ts';
import { currentLogin } from './credentials.ts';
import { describeFailure } from './describe-failure.ts';
import { LoginRefused } from './login-refused.ts';
import type { InboundHandler, MailTransport, StoredMailbox } from './mail-transport.ts';
import { FILES_ITS_OWN_COPY } from './providers.ts';
import { readFolders } from './read-folders.ts';
import { checkSmtp, sendBySmtp } from './smtp.ts';

/** Shorter than an attempt's lease, so a live send is never taken for a crash. */
const SMTP_TIMEOUT_MS = 90_000;
/** IDLE watches the inbox alone; the other folders are looked at this often. */
const OTHER_FOLDERS_MS = 60_000;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 5 * 60_000;

async function useImap<T>(
  services: Services,
  mailboxId: string,
  use: (client: ImapFlow) => Promise<T>,
): Promise<T> {
  const { withImap } = await import('./imap.ts');
  return withImap(await currentLogin(services, mailboxId, 'imapUrl'), use);
}

/** Returns once the inbox has grown, the other folders are due, or the connection has ended. */
async function idle(client: ImapFlow, knownNext: number, stopped: AbortSignal): Promise<void> {
  const { uidNext } = await client.mailboxOpen('INBOX', { readOnly: true });
  if (uidNext > knownNext) return;
  const over = new AbortController();
  const signal = AbortSignal.any([stopped, over.signal]);
  await Promise.race([
    once(client, 'exists', { signal }),
    sleep(OTHER_FOLDERS_MS, null, { signal }),
    client.idle(),
  ]).finally(() => over.abort());
}

export function createRealTransport(
  services: Services,
  { id, readsImap }: StoredMailbox,
  smtpTimeoutMs = SMTP_TIMEOUT_MS,
): MailTransport {
  async function watch(
    handle: InboundHandler,
    onHealth: (problem: string | null) => Promise<void>,
    signal: AbortSignal,
  ): Promise<void> {
    for (let wait = FIRST_RETRY_MS; !signal.aborted; wait = Math.min(wait * 2, LONGEST_RETRY_MS)) {
      await useImap(services, id, async (client) => {
        while (!signal.aborted) {
          const { uidNext } = await client.mailboxOpen('INBOX', { readOnly: true });
          await readFolders(services, id, client, handle);
          await onHealth(null);
          wait = FIRST_RETRY_MS;
          await idle(client, uidNext, signal);
        }
      }).catch((error) => (signal.aborted ? undefined : onHealth(error.message)));
      await sleep(wait, null, { signal }).catch(() => {});
    }
  }

  return {
    send: (email) =>
      currentLogin(services, id, 'smtpUrl').then(
        (login) => sendBySmtp(login, email, smtpTimeoutMs),
        (error) => ({
          result: error instanceof LoginRefused ? 'mailbox' : 'unreached',
          reason: error.message,
        }),
      ),
    onInbound(handle, onHealth) {
      const stop = new AbortController();
      const watching = watch(handle, onHealth, stop.signal);
      return () => {
        stop.abort();
        return watching;
      };
    },
    async catchUp(handle) {
      if (readsImap) await useImap(services, id, (client) => readFolders(services, id, client, handle));
    },
    async fileInSent(email) {
      if (FILES_ITS_OWN_COPY.test((await currentLogin(services, id, 'smtpUrl')).host)) return;
      const { appendToSent } = await import('./imap.ts');
      await useImap(services, id, (client) => appendToSent(client, email));
    },
  };
}

type Probe = { ok: boolean; message: string };

export async function testConnection(
  services: Services,
  { id, readsImap }: StoredMailbox,
): Promise<{ smtp: Probe; imap: Probe | null }> {
  const probe = (attempt: Promise<unknown>): Promise<Probe> =>
    attempt.then(
      () => ({ ok: true, message: 'Signed in' }),
      ({ message }) => ({ ok: false, message }),
    );
  const signInToSmtp = async (): Promise<void> => {
    const login = await currentLogin(services, id, 'smtpUrl');
    await checkSmtp(login).catch((error) => Promise.reject(new Error(describeFailure(error, login))));
  };
  const [smtp, imap] = await Promise.all([
    probe(signInToSmtp()),
    readsImap
      ? probe(useImap(services, id, (client) => client.mailboxOpen('INBOX', { readOnly: true })))
      : null,
  ]);
  return { smtp, imap };
}
