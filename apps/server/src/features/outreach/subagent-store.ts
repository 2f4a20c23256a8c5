import type { CallInput, Page, Subagent } from '@approval/domain';
import { sql } from 'kysely';
import type { Db } from '#platform/database/db.ts';
import { readPage } from '#platform/database/paging.ts';
import { notFound } from '#platform/http/errors.ts';

function subagentsOf(db: Db, workspaceId: string) {
  return db
    .selectFrom('subagents as s')
    .select([
      'id',
      'agentId',
      'contactId',
      'stage',
      'closedReason',
      'lastActivityAt',
      sql<string>`(select name from agents where id = s.agent_id)`.as('agentName'),
      sql<string>`(select name from contacts where id = s.contact_id)`.as('contactName'),
      sql<string | null>`(
        select co.name from contacts c join companies co on co.id = c.company_id
        where c.id = s.contact_id and co.deleted_at is null)`.as('companyName'),
      sql<
        string | null
      >`(select id from threads where subagent_id = s.id order by last_message_at desc limit 1)`.as(
        'threadId',
      ),
    ])
    .where('workspaceId', '=', workspaceId);
}

export function getSubagent(db: Db, workspaceId: string, id: string): Promise<Subagent> {
  return subagentsOf(db, workspaceId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('subagent'));
}

export function listSubagents(
  db: Db,
  workspaceId: string,
  { agentId, filter, ...paging }: CallInput<'subagents.list'>,
): Promise<Page<Subagent>> {
  const matching = subagentsOf(db, workspaceId)
    .where('agentId', '=', agentId)
    .$if(filter === 'replied', (query) => query.where('stage', '=', sql.lit('replied')))
    .$if(filter === 'waiting', (query) =>
      query.where(
        sql<boolean>`exists(select from threads where subagent_id = s.id and agent_id = ${agentId} and waiting_on <> 'none')`,
      ),
    );
  return readPage(matching, paging, {
    by: ['lastActivityAt', 'id'],
    key: (row) => [row.lastActivityAt, row.id],
    descending: true,
  });
}
