import { minuteOf, startOfMinute } from '@approval/domain';
import { sql } from 'kysely';
import { confirmDelivery } from '#features/deliveries';
import { lockDrafts, moveDraft, settleIfStale } from '#features/drafts';
import type { SendOutcome, StoredMailbox } from '#features/transports';
import { type Services, type Tx, transact } from '#platform/services.ts';

/** Time for a provider to file its own copy in Sent. */
const FILING_DELAY_MS = 30_000;
const FIRST_BACKOFF_MINUTES = 2;
const LONGEST_BACKOFF_MINUTES = 120;

async function backoff(tx: Tx, draftId: string): Promise<string> {
  const { tries } = await tx.db
    .selectFrom('sendAttempts')
    .select(sql<number>`count(*)`.as('tries'))
    .where('draftId', '=', draftId)
    .executeTakeFirstOrThrow();
  const minutes = Math.min(FIRST_BACKOFF_MINUTES * 2 ** (tries - 1), LONGEST_BACKOFF_MINUTES);
  return startOfMinute(minuteOf(tx.now) + minutes).toISOString();
}

export async function settle(
  tx: Tx,
  mailbox: Pick<StoredMailbox, 'workspaceId' | 'readsImap'>,
  attempt: { id: string; draftId: string | null },
  outcome: SendOutcome,
): Promise<void> {
  // The draft is gone if its contact was erased meanwhile.
  const [draft] = await lockDrafts(tx, mailbox.workspaceId, attempt.draftId ? [attempt.draftId] : []);
  const { result } = outcome;
  const wasOpen = await tx.db
    .updateTable('sendAttempts')
    .set({
      outcome: result === 'accepted' || result === 'unknown' ? result : 'not_accepted',
      fileAfter:
        result === 'accepted' && mailbox.readsImap ? new Date(tx.now.getTime() + FILING_DELAY_MS) : null,
    })
    .where('id', '=', attempt.id)
    .where('outcome', 'is', null)
    .returning('id')
    .executeTakeFirst();
  if (!draft) return;
  if (result === 'accepted') return confirmDelivery(tx, draft, outcome.providerMessageId);
  if (!wasOpen || draft.status !== 'sending') return;

  const { reason } = outcome;
  if (result === 'permanent' || result === 'unknown') {
    await moveDraft(tx, {
      draft,
      move: 'fail',
      reason,
      set: { failReason: reason, deliveryUnknown: draft.deliveryUnknown || result === 'unknown' },
    });
  } else {
    const notBefore = result === 'temporary' ? await backoff(tx, draft.id) : null;
    await settleIfStale(
      tx,
      await moveDraft(tx, { draft, move: 'release', set: { failReason: reason, notBefore } }),
    );
  }
}

/** A local send happens in the transaction that settles it, so one that was cut short certainly did not. */
export async function settleCrashed(services: Services): Promise<void> {
  const expired = await services.db
    .selectFrom('sendAttempts')
    .innerJoin('mailboxes', 'mailboxes.id', 'sendAttempts.mailboxId')
    .select(['sendAttempts.id', 'draftId', 'mailboxes.workspaceId', 'kind', 'readsImap'])
    .where('outcome', 'is', null)
    .where('leaseUntil', '<=', services.clock().toISOString())
    .execute();
  for (const attempt of expired) {
    const result = attempt.kind === 'local' ? 'unreached' : 'unknown';
    await transact(services, (tx) =>
      settle(tx, attempt, attempt, { result, reason: 'The server stopped during the send' }),
    );
  }
}
