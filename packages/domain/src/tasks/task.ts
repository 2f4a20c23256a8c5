import * as z from 'zod';
import { Id, line, Time, text } from '../api/index.ts';
import { Entity, RecordRef } from '../crm/index.ts';

export const TaskType = z.enum(['call', 'email']);
export type TaskType = z.infer<typeof TaskType>;

export const REMINDER_MINUTES = [0, 15, 60, 1440] as const;
export const DONE_TASKS_SHOWN_DAYS = 7;

export const TaskValues = z.object({
  type: TaskType,
  title: line(120),
  related: RecordRef.nullable(),
  dueAt: Time,
  reminderMinutes: z.literal(REMINDER_MINUTES).nullable(),
  notes: text(2000).nullable(),
  done: z.boolean(),
  assigneeId: Id,
});
export type TaskValues = z.infer<typeof TaskValues>;

export const Task = TaskValues.omit({ related: true }).extend({
  id: Id,
  workspaceId: Id,
  relatedType: Entity.nullable(),
  relatedId: Id.nullable(),
  relatedName: z.string().nullable(),
  doneAt: Time.nullable(),
});
export type Task = z.infer<typeof Task>;
