import type { Agent, AgentCounts, Page, Paging } from '@approval/domain';
import { sql, type Updateable } from 'kysely';
import type { Db } from '#platform/database/db.ts';
import { readPage } from '#platform/database/paging.ts';
import type { Tables } from '#platform/database/tables/index.ts';
import { notFound } from '#platform/http/errors.ts';
import type { Tx } from '#platform/services.ts';

const counts = sql<AgentCounts>`
  '{"active": 0, "replied": 0, "waiting": 0, "pending": 0, "queued": 0}'::jsonb
  || coalesce((select jsonb_object_agg(name, amount) from tallies where owner_id = agents.id), '{}')`;

function agentsOf(db: Db, workspaceId: string) {
  return db
    .selectFrom('agents')
    .selectAll()
    .select(counts.as('counts'))
    .where('workspaceId', '=', workspaceId);
}

export function getAgent(db: Db, workspaceId: string, id: string): Promise<Agent> {
  return agentsOf(db, workspaceId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('agent'));
}

export function listAgents(db: Db, workspaceId: string, paging: Paging): Promise<Page<Agent>> {
  return readPage(agentsOf(db, workspaceId), paging, {
    by: ['createdAt', 'id'],
    key: (row) => [row.createdAt, row.id],
  });
}

export async function updateAgent(
  tx: Tx,
  workspaceId: string,
  id: string,
  changes: Updateable<Tables['agents']>,
): Promise<Agent> {
  await tx.db
    .updateTable('agents')
    .set({ ...changes, updatedAt: tx.now })
    .where('workspaceId', '=', workspaceId)
    .where('id', '=', id)
    .execute();
  return getAgent(tx.db, workspaceId, id);
}

export async function pauseAgents(tx: Tx, workspaceId: string): Promise<void> {
  await tx.db
    .updateTable('agents')
    .set({ state: 'paused', errorMessage: null, updatedAt: tx.now })
    .where('workspaceId', '=', workspaceId)
    .execute();
}
