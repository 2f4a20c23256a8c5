import type { CallInput, DayResults, Results } from '@approval/domain';
import { TZDate } from '@date-fns/tz';
import { lightFormat } from 'date-fns/lightFormat';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import { sql } from 'kysely';
import type { Services } from '#platform/services.ts';

const REASONS_SHOWN = 20;

export async function readResults(
  { db, clock }: Services,
  { workspaceId, agentId, days = 30 }: CallInput<'reports.results'>,
): Promise<Results> {
  const { timeZone } = await db
    .selectFrom('workspaces')
    .select('timeZone')
    .where('id', '=', workspaceId)
    .executeTakeFirstOrThrow();
  // Days are cut here: PostgreSQL and JavaScript do not know the same names for zones.
  const today = startOfDay(new TZDate(clock(), timeZone));
  const starts = Array.from({ length: days }, (_, index) => subDays(today, days - 1 - index));
  const edges = starts.map((start) => new Date(start.getTime()).toISOString());
  const ofAgent = agentId ? sql`and agent_id = ${agentId}` : sql``;
  const events = sql`draft_events where workspace_id = ${workspaceId} and at >= ${edges[0]} ${ofAgent}`;

  const { rows } = await sql<Omit<DayResults, 'day'> & { place: number }>`
    with happened as (
      select at, kind, edited, case when kind in ('approved', 'rejected')
        then extract(epoch from at - (select created_at from drafts where id = draft_id)) end as seconds
      from ${events}
      union all
      select received_at, kind, null, null from messages m join threads t on t.id = m.thread_id
      where m.workspace_id = ${workspaceId} and kind in ('reply', 'bounce') and received_at >= ${edges[0]}
        and agent_id is not null ${ofAgent})
    select width_bucket(at, ${edges}::timestamptz[]) - 1 as place,
      count(*) filter (where kind = 'created') as drafted,
      count(*) filter (where kind = 'approved' and not edited) as approved_unchanged,
      count(*) filter (where kind = 'approved' and edited) as edited,
      count(*) filter (where kind = 'rejected') as rejected,
      count(*) filter (where kind = 'sent') as sent,
      count(*) filter (where kind = 'reply') as replied,
      count(*) filter (where kind = 'bounce') as bounced,
      round(avg(seconds)) as average_seconds_to_decide
    from happened group by 1`.execute(db);
  const { rows: rejectReasons } = await sql<Results['rejectReasons'][number]>`
    select min(reason) as reason, count(*) from ${events} and kind = 'rejected' and reason is not null
    group by lower(reason) order by 2 desc, 1 limit ${REASONS_SHOWN}`.execute(db);

  const quiet = {
    drafted: 0,
    approvedUnchanged: 0,
    edited: 0,
    rejected: 0,
    sent: 0,
    replied: 0,
    bounced: 0,
    averageSecondsToDecide: null,
  };
  return {
    rejectReasons,
    days: starts.map((start, index) => ({
      ...quiet,
      ...rows.find(({ place }) => place === index),
      day: lightFormat(start, 'yyyy-MM-dd'),
    })),
  };
}
