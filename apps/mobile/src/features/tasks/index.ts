export { openNewTask, useTaskRows } from './task-row';
export { TaskForm, TaskScreen } from './task-screen';
export { TasksScreen } from './tasks-screen';
export { useReminders } from './use-reminders';
