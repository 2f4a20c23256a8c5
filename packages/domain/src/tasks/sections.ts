import { DONE_TASKS_SHOWN_DAYS, type Task } from './task.ts';

export const taskSections = ['Overdue', 'Today', 'Upcoming', 'Done'] as const;
export type TaskSection = (typeof taskSections)[number];

/** By the calendar of the device's own time zone, whose days may be 23 or 25 hours long. Null is too old to show. */
export function sectionOf({ dueAt, doneAt }: Pick<Task, 'dueAt' | 'doneAt'>, now: Date): TaskSection | null {
  if (doneAt) return now.getTime() - Date.parse(doneAt) < DONE_TASKS_SHOWN_DAYS * 86_400_000 ? 'Done' : null;
  const due = new Date(dueAt);
  if (due < now) return 'Overdue';
  return due < new Date(now.getFullYear(), now.getMonth(), now.getDate() + 1) ? 'Today' : 'Upcoming';
}
