export * from './contract.ts';
export * from './reminders.ts';
export * from './sections.ts';
export * from './task.ts';
