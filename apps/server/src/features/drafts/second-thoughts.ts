import { canMove, type DraftMove } from '@approval/domain';
import type { Actor } from '#platform/http/access.ts';
import { type Refusal, refusal } from '#platform/http/errors.ts';
import type { Tx } from '#platform/services.ts';
import { afterRejection } from './after-rejection.ts';
import { conflictOver } from './conflict.ts';
import { moveDraft } from './move.ts';
import { moveBack, settleIfStale, stalenessOf } from './recheck.ts';
import { lockDraft, type StoredDraft } from './store.ts';

type DraftVersion = { id: string; version: number };

const MAY_HAVE_GONE = 'This email may already have been delivered';

async function lockApproved(
  tx: Tx,
  actor: Actor,
  { id, version }: DraftVersion,
  move: DraftMove,
): Promise<StoredDraft> {
  const draft = await lockDraft(tx, actor.workspaceId, id);
  if (draft.status === 'sending' || draft.status === 'sent') {
    throw refusal('DRAFT_CHANGED', `This email ${draft.status === 'sent' ? 'has been' : 'is being'} sent`);
  }
  if (draft.version !== version) throw conflictOver(draft, actor.userId);
  if (draft.status === 'pending' || !canMove(draft.status, move))
    throw refusal('CONFLICT', `This draft is ${draft.status}`);
  return draft;
}

export async function returnToPending(tx: Tx, actor: Actor, input: DraftVersion): Promise<StoredDraft> {
  const draft = await lockApproved(tx, actor, input, 'return');
  // One swipe would send it again, without the warning that a retry gives.
  if (draft.status === 'failed' && draft.deliveryUnknown)
    throw refusal('CONFLICT', `${MAY_HAVE_GONE}. Retry or discard it`);
  const why = stalenessOf(tx, draft) ?? { move: 'return', reason: 'Taken back before it was sent' };
  return moveDraft(tx, {
    ...moveBack(tx, draft, why),
    actorId: why.move === 'return' ? actor.userId : undefined,
  });
}

/** A refusal is returned, not thrown, when the draft had to go back: that move must be committed. */
export async function retry(
  tx: Tx,
  actor: Actor,
  input: DraftVersion & { acceptDuplicateRisk?: boolean },
): Promise<StoredDraft | Refusal> {
  const draft = await lockApproved(tx, actor, input, 'retry');
  if (draft.deliveryUnknown && !input.acceptDuplicateRisk) {
    throw refusal('CONFLICT', `${MAY_HAVE_GONE}. To send it again, pass acceptDuplicateRisk`);
  }
  const staleness = await settleIfStale(tx, draft);
  if (staleness) return refusal('DRAFT_CHANGED', staleness.reason);
  const set = { queuedAt: tx.now.toISOString(), notBefore: null, failReason: null };
  return moveDraft(tx, { draft, move: 'retry', actorId: actor.userId, set });
}

export async function discard(tx: Tx, actor: Actor, input: DraftVersion): Promise<StoredDraft> {
  const draft = await lockApproved(tx, actor, input, 'stop');
  const stop = moveBack(tx, draft, { move: 'stop', reason: 'Discarded from Outgoing' });
  const discarded = await moveDraft(tx, { ...stop, actorId: actor.userId });
  await afterRejection(tx, discarded, undefined);
  return discarded;
}
