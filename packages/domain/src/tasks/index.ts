export * from './contract.ts';
export * from './task.ts';
