import * as z from 'zod';
import { ById, call, Empty, Id, InWorkspace, member, pageOf, paging, Time } from '../api/index.ts';
import { RecordRef } from '../crm/index.ts';
import { Task, TaskValues } from './task.ts';

export const tasksContract = {
  list: call(
    member(),
    'Open tasks by due time, or with `done` those finished in the last 7 days, latest first',
  )
    .input(InWorkspace.extend({ assigneeId: Id.optional(), done: z.boolean().optional(), ...paging }))
    .output(pageOf(Task)),
  listForRecord: call(member('record'), "A record's tasks, latest due first")
    .input(RecordRef.extend(paging))
    .output(pageOf(Task)),
  get: call(member('task'), 'One task').input(ById).output(Task),
  upsert: call(member(), 'Create a task (`type`, `title` and `dueAt` needed), or change the fields given')
    .input(InWorkspace.extend({ id: Id.optional(), values: TaskValues.partial(), editedAt: Time.optional() }))
    .output(Task),
  delete: call(member('task'), 'Delete your task; admins may delete any').input(ById).output(Empty),
};
