import type { Decision } from '@approval/domain';
import { scheduleStep, setStages } from '#features/agents';
import type { Tx } from '#platform/services.ts';
import { stopContacting, stopWork } from './recheck.ts';
import { type StoredDraft, unsentDrafts } from './store.ts';

/** What becomes of the prospect once a person has rejected a draft. */
export async function afterRejection(tx: Tx, draft: StoredDraft, next: Decision['next']): Promise<void> {
  const { workspaceId, contactId, subagentId, kind } = draft;
  if (next === 'block') {
    await stopContacting(tx, workspaceId, [draft.toEmail], 'manual');
  } else if (next === 'skip') {
    await stopWork(tx, workspaceId, [contactId], 'Skipped in review');
  } else if (next === 'rewrite') {
    await setStages(tx, [{ id: subagentId, stage: 'drafting', answersReply: false }]);
    await scheduleStep(tx, subagentId, { step: kind, rewriteOf: draft.id });
  } else if (
    !(await unsentDrafts(tx.db, workspaceId).where('subagentId', '=', subagentId).executeTakeFirst())
  ) {
    if (kind === 'first' && draft.stage !== 'replied')
      await stopWork(tx, workspaceId, [contactId], 'The first email was rejected');
    else await setStages(tx, [{ id: subagentId, stage: 'sent', answersReply: false }]);
  }
}
