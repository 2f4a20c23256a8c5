import { api } from '#platform/http/api.ts';
import { transact } from '#platform/services.ts';
import { getTask, listTasks, listTasksOfRecord } from './store.ts';
import { deleteTask, upsertTask } from './write-tasks.ts';

export const tasks = {
  list: api.tasks.list.handler(({ input, context: { services } }) => listTasks(services, input)),
  listForRecord: api.tasks.listForRecord.handler(({ input, context: { services, actor } }) =>
    listTasksOfRecord(services.db, actor.workspaceId, input.id, input),
  ),
  get: api.tasks.get.handler(({ input, context: { services, actor } }) =>
    getTask(services, actor.workspaceId, input.id),
  ),
  upsert: api.tasks.upsert.handler(({ input, context: { services, actor } }) =>
    transact(services, (tx) => upsertTask(tx, actor, input)),
  ),
  delete: api.tasks.delete.handler(async ({ input, context: { services, actor } }) => {
    await transact(services, (tx) => deleteTask(tx, actor, input.id));
    return {};
  }),
};
