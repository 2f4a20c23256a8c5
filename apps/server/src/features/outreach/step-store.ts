import type { Agent } from '@approval/domain';
import { type RawBuilder, sql } from 'kysely';
import type { StoredSubagent } from '#features/agents';
import type { Services } from '#platform/services.ts';

export function listAgentsWithWork(
  { db, clock }: Services,
  workspaceId?: string,
): Promise<{ id: string; workspaceId: string }[]> {
  return db
    .selectFrom('agents')
    .select(['id', 'workspaceId'])
    .where('state', '=', 'running')
    .where(sql<boolean>`(idle_reason is not null
      or exists(select from subagents where agent_id = agents.id and next_step is not null and due_at <= ${clock()}))`)
    .$if(workspaceId !== undefined, (query) => query.where('workspaceId', '=', workspaceId ?? null))
    .execute();
}

/** People who are waiting come first: answers, rewrites, follow-ups, then new prospects. */
export async function findNextSubagent(
  { db, clock }: Services,
  agent: Agent,
): Promise<StoredSubagent | undefined> {
  const first = (condition: RawBuilder<unknown>): RawBuilder<string> =>
    sql`(select id from subagents where agent_id = ${agent.id} and ${condition} order by due_at, id limit 1)`;
  const hasRoom = agent.counts.pending < agent.pendingLimit;
  const due = hasRoom
    ? [
        sql`next_step = 'answer'`,
        sql`rewrite_of is not null`,
        sql`next_step = 'follow_up'`,
        sql`next_step = 'first'`,
      ]
    : [sql`next_step = 'answer'`];

  const next = await db
    .selectFrom('subagents')
    .selectAll()
    .where(
      'id',
      '=',
      // A step that failed holds up the rest, or an outage would cost one request per prospect.
      sql<string>`coalesce(
        ${first(sql`attempts > 0 and (${hasRoom} or next_step = 'answer')`)},
        ${sql.join(due.map((step) => first(sql`${step} and due_at <= ${clock()}`)))})`,
    )
    .executeTakeFirst();
  return next?.dueAt && new Date(next.dueAt) <= clock() ? next : undefined;
}
