import { ImapFlow } from 'imapflow';
import { compose } from './compose.ts';
import type { Login } from './credentials.ts';
import { describeFailure } from './describe-failure.ts';
import { DRAFT_HEADER, type OutgoingEmail } from './mail-transport.ts';

/** Well under the 29 minutes after which servers drop an IDLE, and short enough to notice a dead line. */
const IDLE_MS = 60_000;

export async function withImap<T>(login: Login, use: (client: ImapFlow) => Promise<T>): Promise<T> {
  const { host, port, tls, user, pass, accessToken } = login;
  const client = new ImapFlow({
    host,
    port,
    secure: tls === 'implicit',
    doSTARTTLS: tls === 'implicit' ? undefined : tls === 'starttls',
    auth: accessToken ? { user, accessToken } : { user, pass },
    logger: false,
    disableAutoIdle: true,
    maxIdleTime: IDLE_MS,
    connectionTimeout: 15_000,
    greetingTimeout: 15_000,
    socketTimeout: 2 * IDLE_MS,
  });
  // The command under way fails too; without a listener the event would end the process.
  client.on('error', () => {});
  try {
    await client.connect();
    return await use(client);
  } catch (error) {
    throw new Error(describeFailure(error as Error, login));
  } finally {
    client.close();
  }
}

export async function appendToSent(client: ImapFlow, email: OutgoingEmail): Promise<void> {
  const sent =
    (await client.list()).find(({ specialUse }) => specialUse === '\\Sent') ??
    (await client.mailboxCreate('Sent'));
  await client.mailboxOpen(sent.path, { readOnly: true });
  const copies = await client.search({
    or: [{ header: { [DRAFT_HEADER]: email.draftId } }, { header: { 'message-id': email.messageId } }],
  });
  if (!copies) throw new Error('The Sent folder could not be searched');
  if (copies.length === 0) {
    // A folder opened read-only takes no flags.
    await client.mailboxClose();
    await client.append(sent.path, await compose(email), ['\\Seen'], email.date);
  }
}
