import { followUpTime } from '@approval/domain';
import { sql } from 'kysely';
import { scheduleStep, setStages } from '#features/agents';
import { lockDraft, moveBack, moveDraft } from '#features/drafts';
import type { Db } from '#platform/database/db.ts';
import type { Tx } from '#platform/services.ts';

type Silence = { lastSentAt: string; workingDays: number; timeZone: string; backAt: string | null };

/** Null once the prospect has replied, while an email to them is under way, and when the follow-ups are used up. */
async function readSilence(db: Db, subagentId: string): Promise<Silence | null> {
  const { rows } = await sql<Silence>`
    select sent.last_sent_at, a.follow_up_after_working_days as working_days,
      coalesce(c.time_zone, w.time_zone) as time_zone,
      (select back_at from absences where subagent_id = s.id)
    from subagents s
    join agents a on a.id = s.agent_id
    join contacts c on c.id = s.contact_id
    join workspaces w on w.id = s.workspace_id,
    lateral (
      select max(sent_at) as last_sent_at,
        count(*) filter (where status = 'sent' and kind = 'follow_up') as follow_ups,
        count(*) filter (where status not in ('sent', 'rejected')) as under_way
      from drafts where subagent_id = s.id) sent
    where s.id = ${subagentId} and s.stage <> 'replied'
      and sent.last_sent_at is not null and sent.follow_ups < a.follow_up_count and sent.under_way = 0
      and not exists(
        select from threads t join messages m on m.thread_id = t.id where t.subagent_id = s.id and m.kind = 'reply')`.execute(
    db,
  );
  return rows[0] ?? null;
}

export async function owesFollowUp(db: Db, subagentId: string): Promise<boolean> {
  return (await readSilence(db, subagentId)) !== null;
}

/** Call under the contact's lock after an email went out. Does nothing unless a follow-up is owed. */
export async function planFollowUp(tx: Tx, subagentId: string): Promise<void> {
  const silence = await readSilence(tx.db, subagentId);
  if (!silence) return;
  const { lastSentAt, backAt, ...rule } = silence;
  const dueAt = followUpTime({
    ...rule,
    lastSentAt: new Date(lastSentAt),
    awayUntil: backAt ? new Date(backAt) : null,
  });
  await setStages(tx, [{ id: subagentId, stage: 'sent', answersReply: false }]);
  await scheduleStep(tx, subagentId, { step: 'follow_up', dueAt });
}

/** Call under the contact's lock. A follow-up that was written already is withdrawn, and written anew on their return. */
export async function postponeFollowUp(tx: Tx, subagentId: string, backAt: Date): Promise<void> {
  if (backAt <= tx.now) return;
  // Kept, because the notice can arrive before the send that caused it is recorded.
  await tx.db
    .insertInto('absences')
    .values({ subagentId, backAt })
    .onConflict((conflict) => conflict.column('subagentId').doUpdateSet({ backAt }))
    .execute();

  const { workspaceId, nextStep, isExternal } = await tx.db
    .selectFrom('subagents')
    .selectAll()
    .where('id', '=', subagentId)
    .executeTakeFirstOrThrow();
  if (isExternal) return;
  const written = await tx.db
    .selectFrom('drafts')
    .select('id')
    .where('subagentId', '=', subagentId)
    .where('kind', '=', 'follow_up')
    .where('status', 'in', ['pending', 'queued'])
    .execute();
  for (const { id } of written) {
    const draft = await lockDraft(tx, workspaceId, id);
    await moveDraft(tx, moveBack(tx, draft, { move: 'stop', reason: 'They are out of the office' }));
  }
  if (nextStep === 'follow_up' || written.length > 0) await planFollowUp(tx, subagentId);
}
