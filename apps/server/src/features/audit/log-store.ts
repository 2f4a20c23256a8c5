import type { AuditEntry, CallInput, Page } from '@approval/domain';
import { sql } from 'kysely';
import type { Db } from '#platform/database/db.ts';
import { readPage } from '#platform/database/paging.ts';

export function listAudit(db: Db, input: CallInput<'audit.list'>): Promise<Page<AuditEntry>> {
  const { workspaceId, kind } = input;
  const entries = sql<AuditEntry & { actorId: string }>`(
    select id, at, 'settings' as kind, actor_id, summary, null::jsonb as email, '{}'::text[] as acknowledged
    from audit_entries where workspace_id = ${workspaceId}
    union all
    select id, at, 'decision', actor_id,
      case when kind = 'approved' and edited then 'Edited and approved' else initcap(kind) end
        || ' an email to ' || (select to_email from drafts where id = draft_id) || coalesce(': ' || reason, ''),
      email, acknowledged
    from draft_events where workspace_id = ${workspaceId} and actor_id is not null)`;
  const log = db
    .selectFrom(entries.as('entries'))
    .selectAll()
    .select(sql<string | null>`(select display_name from users where id = actor_id)`.as('actorName'));
  return readPage(kind ? log.where('kind', '=', kind) : log, input, {
    by: ['at', 'id'],
    key: (row) => [row.at, row.id],
    descending: true,
  });
}
