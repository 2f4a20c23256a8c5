import { type CallInput, DONE_TASKS_SHOWN_DAYS, type Page, type Paging, Task } from '@approval/domain';
import { sql } from 'kysely';
import type { Db } from '#platform/database/db.ts';
import { readPage } from '#platform/database/paging.ts';
import { notFound } from '#platform/http/errors.ts';
import type { Services } from '#platform/services.ts';

const relatedName = sql<string | null>`case related_type
  when 'contact' then (select name from contacts where id = related_id and deleted_at is null)
  when 'company' then (select name from companies where id = related_id and deleted_at is null)
  when 'deal' then (select name from deals where id = related_id and deleted_at is null) end`;

function tasksOf(db: Db, workspaceId: string) {
  return db
    .selectFrom('tasks')
    .selectAll()
    .select(relatedName.as('relatedName'))
    .where('workspaceId', '=', workspaceId)
    .where('deletedAt', 'is', null);
}

export async function readTasks({ db }: Services, workspaceId: string, ids: string[]): Promise<Task[]> {
  const rows = await tasksOf(db, workspaceId).where(sql<boolean>`id = any(${ids}::uuid[])`).execute();
  return rows.map((row) => Task.parse(row));
}

export async function getTask(services: Services, workspaceId: string, id: string): Promise<Task> {
  const [task] = await readTasks(services, workspaceId, [id]);
  if (!task) throw notFound('task');
  return task;
}

export function listTasks({ db, clock }: Services, input: CallInput<'tasks.list'>): Promise<Page<Task>> {
  const { workspaceId, assigneeId, done } = input;
  const tasks = tasksOf(db, workspaceId).$if(assigneeId !== undefined, (query) =>
    query.where('assigneeId', '=', assigneeId ?? ''),
  );
  if (!done)
    return readPage(tasks.where(sql<boolean>`not done`), input, {
      by: ['dueAt', 'id'],
      key: (row) => [row.dueAt, row.id],
    });
  const since = new Date(clock().getTime() - DONE_TASKS_SHOWN_DAYS * 86_400_000);
  return readPage(tasks.where(sql<boolean>`done and done_at > ${since}`), input, {
    by: ['doneAt', 'id'],
    key: (row) => [row.doneAt ?? '', row.id],
    descending: true,
  });
}

export function listTasksOfRecord(
  db: Db,
  workspaceId: string,
  recordId: string,
  paging: Paging,
): Promise<Page<Task>> {
  return readPage(tasksOf(db, workspaceId).where('relatedId', '=', recordId), paging, {
    by: ['dueAt', 'id'],
    key: (row) => [row.dueAt, row.id],
    descending: true,
  });
}
