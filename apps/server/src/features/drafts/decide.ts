import { hash } from 'node:crypto';
import { type Decision, stopFlags } from '@approval/domain';
import { wakeAgent } from '#features/agents';
import { notFound, type Refusal, refusal } from '#platform/http/errors.ts';
import type { Tx } from '#platform/services.ts';
import { afterRejection } from './after-rejection.ts';
import { conflictOver } from './conflict.ts';
import { type Move, moveDrafts } from './move.ts';
import { moveBack, stalenessOf } from './recheck.ts';
import { lockDrafts, type StoredDraft } from './store.ts';

export type UserDecision = Decision & { userId: string };

/** A refusal may come with a move: a stale draft goes back even though the approval fails. */
type Verdict = { move?: Move; refusal?: Refusal };

function judge(tx: Tx, draft: StoredDraft, decision: UserDecision): Verdict {
  const { userId, version, action, edits, acknowledged = [] } = decision;
  const decisionKey = hash(
    'sha256',
    JSON.stringify([userId, version, action, edits?.subject, edits?.body]),
    'base64url',
  );
  if (draft.decisionKey === decisionKey) return {};
  if (draft.status !== 'pending' || draft.version !== version)
    return { refusal: conflictOver(draft, userId) };

  const now = tx.now.toISOString();
  const decided = { decidedBy: userId, decidedAt: now, decisionKey, notice: null, previous: null };
  if (action === 'reject') {
    const reason = decision.reason || null;
    return {
      move: { draft, move: action, actorId: userId, reason, set: { ...decided, rejectReason: reason } },
    };
  }

  const staleness = stalenessOf(tx, draft);
  if (staleness)
    return { move: moveBack(tx, draft, staleness), refusal: refusal('DRAFT_CHANGED', staleness.reason) };

  const flags = stopFlags(edits ?? draft, draft);
  const codes = [...new Set(flags.map(({ code }) => code))];
  const unseen = flags.find(({ code }) => !acknowledged.includes(code));
  if (unseen) {
    const message = `${unseen.message} Fix it, or acknowledge: ${codes.join(', ')}`;
    return { refusal: refusal('UNACKNOWLEDGED_FLAGS', message, { codes }) };
  }
  const set = { ...decided, ...edits, edited: draft.edited || edits !== undefined, queuedAt: now };
  return { move: { draft, move: action, actorId: userId, acknowledged: codes, set } };
}

/** Decides different drafts of one workspace in a fixed number of statements. Each gets its own answer. */
export async function decideAll(
  tx: Tx,
  workspaceId: string,
  decisions: UserDecision[],
): Promise<(StoredDraft | Refusal)[]> {
  const locked = await lockDrafts(
    tx,
    workspaceId,
    decisions.map(({ id }) => id),
  );
  const drafts = new Map(locked.map((draft) => [draft.id, draft]));
  const verdicts = decisions.map((decision): Verdict => {
    const draft = drafts.get(decision.id);
    return draft ? judge(tx, draft, decision) : { refusal: notFound('draft') };
  });

  const moved = await moveDrafts(
    tx,
    verdicts.flatMap(({ move }) => move ?? []),
  );
  for (const draft of moved) drafts.set(draft.id, draft);
  for (const [index, { move }] of verdicts.entries()) {
    if (move?.move === 'reject') await afterRejection(tx, move.draft, decisions[index]?.next);
  }
  for (const agentId of new Set(
    moved.filter(({ agentHasWork }) => agentHasWork).map(({ agentId }) => agentId),
  )) {
    await wakeAgent(tx, workspaceId, agentId);
  }
  return decisions.map(({ id }, index) => verdicts[index]?.refusal ?? drafts.get(id) ?? notFound('draft'));
}
