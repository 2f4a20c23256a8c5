import { findOpenSubagent, lockContacts, noNextStep, updateSubagent } from '#features/agents';
import { confirmDelivery } from '#features/deliveries';
import { lockDrafts, recordNews, stopContacting } from '#features/drafts';
import { fileMessage, type StoredMessage } from '#features/mail';
import type { ArrivedMail, StoredMailbox } from '#features/transports';
import { type Services, type Tx, transact } from '#platform/services.ts';
import { applyEffects } from './effects.ts';
import { contactsAt, draftsNamed, isNew, isOwnAddress, latestThread, threadNamed } from './match-store.ts';
import { type InboundMail, readRawMail } from './reading/read-mail.ts';
import { findReturnDate } from './reading/return-date.ts';

type Mailbox = Pick<StoredMailbox, 'id' | 'workspaceId' | 'address' | 'kind'>;

function columnsOf({ id: mailboxId, workspaceId, address }: Mailbox, mail: InboundMail) {
  const { from, subject, messageId, attachments } = mail;
  const references = mail.references.toReversed();
  return {
    workspaceId,
    mailboxId,
    from,
    to: mail.to.join(', ') || address,
    subject,
    messageId,
    references,
    attachments,
    bodyText: mail.text,
    quotedText: mail.quoted,
  };
}

/** A copy of an email that we sent is proof that it went, and shows the Message-ID that the provider gave it. */
async function takeOwnCopy(tx: Tx, { workspaceId }: Mailbox, mail: InboundMail): Promise<boolean> {
  const named = await draftsNamed(tx.db, workspaceId, [mail.messageId]);
  const [draft] = await lockDrafts(tx, workspaceId, [
    ...named.map(({ id }) => id),
    ...(mail.draftId ? [mail.draftId] : []),
  ]);
  if (!draft) return false;
  await confirmDelivery(tx, draft, mail.messageId);
  if (
    draft.status === 'sent' &&
    mail.messageId !== draft.messageId &&
    mail.messageId !== draft.providerMessageId
  ) {
    await tx.db
      .updateTable('drafts')
      .set({ providerMessageId: mail.messageId })
      .where('id', '=', draft.id)
      .execute();
    await tx.db
      .updateTable('messages')
      .set({ messageId: mail.messageId })
      .where('draftId', '=', draft.id)
      .execute();
  }
  return true;
}

/** A person has written to the contact themselves, which is as much news as a reply. */
async function takeOwnMessage(tx: Tx, mailbox: Mailbox, mail: InboundMail): Promise<StoredMessage | null> {
  const { workspaceId } = mailbox;
  if (await takeOwnCopy(tx, mailbox, mail)) return null;
  const contactIds = await contactsAt(tx.db, workspaceId, mail.to);
  const [contactId] = contactIds;
  if (!contactId || mail.kind !== 'reply' || !(await isNew(tx.db, workspaceId, mail.messageId))) return null;

  await recordNews(tx, workspaceId, contactIds, 'own_message');
  const subagent = (await findOpenSubagent(tx.db, workspaceId, contactId)) ?? null;
  if (subagent?.stage === 'replied' || subagent?.stage === 'sent')
    await updateSubagent(tx, subagent.id, { stage: 'sent', ...noNextStep });
  const thread = await threadNamed(tx.db, workspaceId, mail.references, []);
  return fileMessage(
    tx,
    { ...columnsOf(mailbox, mail), contactId, direction: 'out' },
    { threadId: thread?.id ?? null, subagent, waitingOn: subagent ? 'them' : 'none' },
  );
}

async function takeIncoming(
  tx: Tx,
  mailbox: Mailbox,
  mail: InboundMail,
  backAt: Date | null,
): Promise<StoredMessage | null> {
  const { db } = tx;
  const { workspaceId } = mailbox;
  const { kind, optOut, deadAddress, references } = mail;
  if (!(await isNew(db, workspaceId, mail.messageId))) return null;

  const isReport = kind !== 'reply' && kind !== 'auto_reply';
  const sender = isReport ? mail.recipient : mail.from;
  const drafts = await draftsNamed(db, workspaceId, references);
  const draftIds = drafts.map(({ id }) => id);
  const bySender = await contactsAt(db, workspaceId, sender ? [sender] : []);
  const inThread =
    (await threadNamed(db, workspaceId, references, draftIds))?.contactId ?? drafts[0]?.contactId;
  const contactIds = [...new Set([...(inThread ? [inThread] : []), ...bySender])];
  const [contactId = null] = contactIds;
  await lockContacts(tx, contactIds);
  for (const draft of await lockDrafts(tx, workspaceId, draftIds))
    await confirmDelivery(tx, draft, draft.messageId ?? '');

  const thread =
    (await threadNamed(db, workspaceId, references, draftIds)) ??
    (contactId && (await latestThread(db, mailbox.id, contactId)));
  if (!thread && !contactId && mailbox.kind === 'real') {
    // The rest of a person's inbox is private. Only the unsubscribe that our own header asks for leaves a trace.
    if (optOut && /^unsubscribe$/i.test(mail.subject) && mail.from.includes('@'))
      await stopContacting(tx, workspaceId, [mail.from], 'opt_out');
    return null;
  }

  const subagent = (contactId && (await findOpenSubagent(db, workspaceId, contactId))) || null;
  const message = await fileMessage(
    tx,
    { ...columnsOf(mailbox, mail), contactId, direction: 'in', kind, optOut },
    { threadId: thread ? thread.id : null, subagent, waitingOn: null },
  );
  // A bounce further down one of our threads may be about someone who was only copied in.
  const ours = drafts
    .filter(({ messageId }) => kind !== 'bounce' || !sender || messageId === references[0])
    .map(({ toEmail }) => toEmail);
  await applyEffects(tx, message, {
    contactIds,
    addresses: [...(sender ? [sender] : []), ...ours],
    deadAddress,
    backAt,
  });
  return message;
}

/** The one way in for mail, from any transport. Returns the message if it was new and kept. */
export async function receiveMail(
  services: Services,
  mailbox: Mailbox,
  mail: InboundMail,
  isFromSentFolder = false,
): Promise<StoredMessage | null> {
  const backAt = mail.kind === 'auto_reply' ? await findReturnDate(mail.text, services.clock()) : null;
  return transact(services, async (tx) => {
    const isReport = mail.kind === 'bounce' || mail.kind === 'delay';
    const isOwn =
      isFromSentFolder || (!isReport && (await isOwnAddress(tx.db, mailbox.workspaceId, mail.from)));
    return isOwn ? takeOwnMessage(tx, mailbox, mail) : takeIncoming(tx, mailbox, mail, backAt);
  });
}

/** A message that cannot be read still counts, by its headers: it may be the reply that must stop an email. */
export async function receiveArrived(
  services: Services,
  mailbox: Mailbox,
  { raw, isOversized, isFromSentFolder }: ArrivedMail,
): Promise<void> {
  let mail = isOversized ? null : await readRawMail(raw).catch(() => null);
  if (!mail) {
    const why = isOversized ? 'is over 25 MB' : 'is malformed';
    services.log.warn({ mailboxId: mailbox.id }, `A message ${why}, so only its headers were read`);
    const [head = ''] = Buffer.from(raw.subarray(0, 100_000))
      .toString('latin1')
      .split(/\r?\n\r?\n/, 1);
    const headers = await readRawMail(Buffer.from(head, 'latin1')).catch(() => null);
    mail = headers && { ...headers, text: `This message ${why}. Read it in your mailbox.` };
  }
  if (mail) await receiveMail(services, mailbox, mail, isFromSentFolder);
}
