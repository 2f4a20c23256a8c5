import type { BlockReason } from '@approval/domain';
import { recordActivity } from '#features/activity';
import { findOpenSubagent, noNextStep, scheduleStep, updateSubagent } from '#features/agents';
import { recordNews, stopContacting } from '#features/drafts';
import type { StoredMessage } from '#features/mail';
import { postponeFollowUp } from '#features/outreach';
import type { Tx } from '#platform/services.ts';

export type Meaning = {
  /** Every contact whose drafts the message bears on. Their locks are held. */
  contactIds: string[];
  /** Who must not be written to again, if the message is an opt-out, a complaint or a dead address. */
  addresses: string[];
  deadAddress: boolean;
  backAt: Date | null;
};

function blockReason({ kind, optOut }: StoredMessage, deadAddress: boolean): BlockReason | null {
  if (kind === 'complaint') return 'complaint';
  if (kind === 'bounce' && deadAddress) return 'dead_address';
  return optOut ? 'opt_out' : null;
}

/** What a received message does to the drafts, the subagent and the thread. */
export async function applyEffects(
  tx: Tx,
  message: StoredMessage,
  { contactIds, addresses, deadAddress, backAt }: Meaning,
): Promise<void> {
  const { workspaceId, contactId, kind } = message;
  const reason = blockReason(message, deadAddress);
  if (reason)
    await stopContacting(
      tx,
      workspaceId,
      addresses.filter((address) => address.includes('@')),
      reason,
    );
  const subagent = contactId ? await findOpenSubagent(tx.db, workspaceId, contactId) : undefined;

  if (kind === 'reply' && contactId) {
    await recordNews(tx, workspaceId, contactIds, 'reply');
    await recordActivity(tx, {
      id: message.id,
      workspaceId,
      recordType: 'contact',
      recordId: contactId,
      kind: 'reply',
      summary: `Replied: ${message.subject}`,
    });
    await tx.db
      .updateTable('threads')
      .set({ waitingOn: reason ? 'none' : 'us' })
      .where('id', '=', message.threadId)
      .execute();
  }
  if (!subagent) return;
  if (kind === 'reply') {
    await updateSubagent(tx, subagent.id, { stage: 'replied' });
    await scheduleStep(tx, subagent.id, { step: 'answer' });
  } else if (kind === 'auto_reply' && backAt) {
    await postponeFollowUp(tx, subagent.id, backAt);
  } else if (kind === 'bounce' && subagent.nextStep === 'follow_up') {
    // There is no following up an email that never arrived.
    await updateSubagent(tx, subagent.id, noNextStep);
  }
}
