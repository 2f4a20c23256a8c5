import { type Message, type Page, type Paging, type RecordRef, Thread } from '@approval/domain';
import { type RawBuilder, sql } from 'kysely';
import type { Db } from '#platform/database/db.ts';
import { readPage } from '#platform/database/paging.ts';
import { notFound } from '#platform/http/errors.ts';
import type { Services, Tx } from '#platform/services.ts';

function threadsOf(db: Db, workspaceId: string) {
  const correspondent = sql<string>`coalesce((select name from contacts where id = contact_id), address)`;
  return db
    .selectFrom('threads')
    .selectAll()
    .select(correspondent.as('correspondent'))
    .where('workspaceId', '=', workspaceId);
}

function concerns({ entity, id }: RecordRef): RawBuilder<boolean> {
  if (entity === 'contact') return sql`contact_id = ${id}`;
  if (entity === 'company')
    return sql`contact_id = any(array(select id from contacts where company_id = ${id}))`;
  return sql`contact_id = any(array(
    select contact_id from deals where id = ${id}
    union select c.id from deals d join contacts c on c.company_id = d.company_id
    where d.id = ${id} and d.contact_id is null))`;
}

export function listThreads(
  db: Db,
  workspaceId: string,
  input: Paging & { record?: RecordRef },
): Promise<Page<Thread>> {
  const threads = threadsOf(db, workspaceId);
  return readPage(input.record ? threads.where(concerns(input.record)) : threads, input, {
    by: ['lastMessageAt', 'id'],
    key: (row) => [row.lastMessageAt, row.id],
    descending: true,
  });
}

export async function readThreads({ db }: Services, workspaceId: string, ids: string[]): Promise<Thread[]> {
  const rows = await threadsOf(db, workspaceId).where(sql<boolean>`id = any(${ids}::uuid[])`).execute();
  return rows.map((row) => Thread.parse(row));
}

export function getThread(db: Db, workspaceId: string, id: string): Promise<Thread & { address: string }> {
  return threadsOf(db, workspaceId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('thread'));
}

export function listMessages(
  db: Db,
  workspaceId: string,
  threadId: string,
  paging: Paging,
): Promise<Page<Message>> {
  const messages = db
    .selectFrom('messages')
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .where('threadId', '=', threadId);
  return readPage(messages, paging, { by: ['receivedAt', 'id'], key: (row) => [row.receivedAt, row.id] });
}

export async function markRead(tx: Tx, threadId: string): Promise<void> {
  await tx.db
    .updateTable('threads')
    .set({ unread: false })
    .where('id', '=', threadId)
    .where('unread', '=', true)
    .execute();
  await tx.db
    .updateTable('messages')
    .set({ read: true })
    .where('threadId', '=', threadId)
    .where('read', '=', false)
    .execute();
}
