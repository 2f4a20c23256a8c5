import type { CallInput, Task, TaskValues } from '@approval/domain';
import { recordActivity } from '#features/activity';
import { isMember, isOwnRecord } from '#features/crm';
import { editTime, keepLatest } from '#platform/database/last-write.ts';
import type { Actor } from '#platform/http/access.ts';
import { invalid, refusal } from '#platform/http/errors.ts';
import { newId } from '#platform/ids.ts';
import type { Tx } from '#platform/services.ts';
import { getTask } from './store.ts';

type Editor = Pick<Actor, 'workspaceId' | 'userId' | 'role'>;

function lockTask(tx: Tx, workspaceId: string, id: string) {
  return tx.db
    .selectFrom('tasks')
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirst();
}

function assertMayAssign({ userId, role }: Editor, assigneeId: string): void {
  if (assigneeId !== userId && role !== 'admin')
    throw refusal('FORBIDDEN', "Only an admin can set a teammate's tasks");
}

async function checkLinks(
  tx: Tx,
  editor: Editor,
  { related, assigneeId }: Partial<TaskValues>,
): Promise<void> {
  if (related && !(await isOwnRecord(tx.db, editor.workspaceId, related))) {
    throw invalid({ 'values.related': `That ${related.entity} does not exist` });
  }
  if (!assigneeId) return;
  assertMayAssign(editor, assigneeId);
  if (!(await isMember(tx.db, editor.workspaceId, assigneeId)))
    throw invalid({ 'values.assigneeId': 'Choose a member of this workspace' });
}

async function insertTask(
  tx: Tx,
  { workspaceId, userId }: Editor,
  id: string,
  { type, title, dueAt }: Partial<TaskValues>,
) {
  if (!type || !title || !dueAt) {
    const missing = Object.entries({ type, title, dueAt }).filter(([, value]) => !value);
    throw invalid(Object.fromEntries(missing.map(([key]) => [`values.${key}`, 'Required'])));
  }
  await tx.db
    .insertInto('tasks')
    .values({ id, workspaceId, assigneeId: userId, type, title, dueAt })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const task = await lockTask(tx, workspaceId, id);
  if (!task) throw refusal('CONFLICT', 'id: This id is taken');
  return task;
}

export async function upsertTask(
  tx: Tx,
  editor: Editor,
  input: Omit<CallInput<'tasks.upsert'>, 'workspaceId'>,
): Promise<Task> {
  const { workspaceId, userId } = editor;
  const { id = newId(), editedAt } = input;
  await checkLinks(tx, editor, input.values);
  const stored = (await lockTask(tx, workspaceId, id)) ?? (await insertTask(tx, editor, id, input.values));
  if (stored.deletedAt) throw refusal('NOT_FOUND', 'This task was deleted');
  assertMayAssign(editor, stored.assigneeId);

  const at = editTime(editedAt, tx.now);
  const {
    values: { related, ...values },
    stamps,
  } = keepLatest(input.values, stored.editedAt, { editedAt, now: tx.now });
  const isToggled = values.done !== undefined && values.done !== stored.done;
  await tx.db
    .updateTable('tasks')
    .set({
      ...values,
      ...(related !== undefined && { relatedType: related?.entity ?? null, relatedId: related?.id ?? null }),
      ...(isToggled && { doneAt: values.done ? at : null }),
      editedAt: JSON.stringify(stamps),
    })
    .where('id', '=', id)
    .execute();

  const task = await getTask(tx, workspaceId, id);
  if (isToggled && task.done && task.relatedType && task.relatedId) {
    const summary = `Completed: ${task.title}`;
    await recordActivity(tx, {
      workspaceId,
      recordType: task.relatedType,
      recordId: task.relatedId,
      kind: 'task_done',
      summary,
      actorId: userId,
      at,
    });
  }
  return task;
}

export async function deleteTask(tx: Tx, editor: Editor, id: string): Promise<void> {
  const stored = await lockTask(tx, editor.workspaceId, id);
  if (!stored || stored.deletedAt) return;
  assertMayAssign(editor, stored.assigneeId);
  await tx.db.updateTable('tasks').set({ deletedAt: tx.now }).where('id', '=', id).execute();
}
