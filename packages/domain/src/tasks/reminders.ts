import type { Task } from './task.ts';

/** iOS keeps 64 scheduled notifications. */
export const MAX_REMINDERS = 60;

export type Reminder = { task: Task; at: number };

/** The reminders that should be scheduled now, soonest first. */
export function planReminders(tasks: readonly Task[], now: Date): Reminder[] {
  return tasks
    .flatMap((task) =>
      task.done || task.reminderMinutes === null
        ? []
        : { task, at: Date.parse(task.dueAt) - task.reminderMinutes * 60_000 },
    )
    .filter(({ at }) => at > now.getTime())
    .sort((a, b) => a.at - b.at)
    .slice(0, MAX_REMINDERS);
}
