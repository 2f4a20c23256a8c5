import type { ConversationEntry, Page, Paging } from '@approval/domain';
import { sql } from 'kysely';
import { draftSummaries } from '#features/drafts';
import type { Db } from '#platform/database/db.ts';
import { readPage } from '#platform/database/paging.ts';

export async function listConversation(
  db: Db,
  workspaceId: string,
  subagentId: string,
  paging: Paging,
): Promise<Page<ConversationEntry>> {
  const timeline = sql<{ id: string; at: string }>`(
    select id, created_at as at from research_notes where subagent_id = ${subagentId}
    union all select id, created_at from drafts where subagent_id = ${subagentId}
    union all select m.id, m.received_at from threads t join messages m on m.thread_id = t.id where t.subagent_id = ${subagentId})`;
  const { items, nextCursor } = await readPage(db.selectFrom(timeline.as('timeline')).selectAll(), paging, {
    by: ['at', 'id'],
    key: (row) => [row.at, row.id],
  });

  const ids = items.map(({ id }) => id);
  const onPage = sql<boolean>`workspace_id = ${workspaceId} and id = any(${ids}::uuid[])`;
  const notes = await db.selectFrom('researchNotes').selectAll().where(onPage).execute();
  const drafts = await draftSummaries(db, workspaceId).where(onPage).execute();
  const messages = await db.selectFrom('messages').selectAll().where(onPage).execute();

  const entries: ConversationEntry[] = [
    ...notes.map((note) => ({
      type: 'research' as const,
      id: note.id,
      at: note.createdAt,
      note,
      recalled: note.recalledAt !== null,
    })),
    ...drafts.map((draft) => ({ type: 'draft' as const, id: draft.id, at: draft.createdAt, draft })),
    ...messages.map((message) => ({
      type: 'message' as const,
      id: message.id,
      at: message.receivedAt,
      message,
    })),
  ];
  const byId = new Map(entries.map((entry) => [entry.id, entry]));
  return { items: ids.flatMap((id) => byId.get(id) ?? []), nextCursor };
}
