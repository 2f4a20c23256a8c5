import { recordActivity } from '#features/activity';
import { moveDraft, type StoredDraft } from '#features/drafts';
import { fileMessage, findParent } from '#features/mail';
import { planFollowUp } from '#features/outreach';
import { plainText } from '#features/transports';
import type { Tx } from '#platform/services.ts';

const MAX_REFERENCES = 20;

export function referencesAfter(parent: { messageId: string; references: string[] } | undefined): string[] {
  const ids = parent ? [...parent.references, parent.messageId] : [];
  // A message that came without an id has only our digest, which means nothing to its sender.
  return ids.filter((id) => !id.endsWith('@digest.invalid>')).slice(-MAX_REFERENCES);
}

/** A locked draft went out: the provider said so, or proof turned up later. */
async function recordDelivery(tx: Tx, draft: StoredDraft, providerMessageId: string): Promise<void> {
  const { id: draftId, workspaceId, mailboxId, contactId, subject } = draft;
  const set = {
    sentAt: tx.now.toISOString(),
    providerMessageId,
    deliveryUnknown: false,
    failReason: null,
    notBefore: null,
  };
  await moveDraft(tx, { draft, move: draft.status === 'sending' ? 'deliver' : 'confirm', set });

  const { kind } = await tx.db
    .selectFrom('mailboxes')
    .select('kind')
    .where('id', '=', mailboxId)
    .executeTakeFirstOrThrow();
  const parent = await findParent(tx.db, draft);
  // Something that arrived during the send still wants an answer.
  const isLastWord = draft.newsSeen === draft.newsCount && draft.stage !== 'closed';
  await fileMessage(
    tx,
    {
      workspaceId,
      mailboxId,
      contactId,
      draftId,
      subject,
      direction: 'out',
      messageId: providerMessageId,
      references: referencesAfter(parent),
      from: draft.fromEmail,
      to: draft.toEmail,
      bodyText: plainText(draft),
      notDelivered: kind === 'local',
    },
    {
      threadId: parent?.threadId ?? null,
      subagent: { id: draft.subagentId, agentId: draft.agentId },
      waitingOn: isLastWord ? 'them' : null,
    },
  );
  await recordActivity(tx, {
    workspaceId,
    recordType: 'contact',
    recordId: contactId,
    kind: 'email_sent',
    summary: `Sent: ${subject}`,
    actorId: draft.decidedBy,
  });
  if (isLastWord) await planFollowUp(tx, draft.subagentId);
}

/** Takes proof that a locked draft went out. It matters only when that was in doubt. */
export async function confirmDelivery(tx: Tx, draft: StoredDraft, providerMessageId: string): Promise<void> {
  if (draft.status === 'sending' || (draft.deliveryUnknown && draft.status !== 'sent'))
    await recordDelivery(tx, draft, providerMessageId);
}
