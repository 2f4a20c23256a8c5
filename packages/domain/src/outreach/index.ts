export * from './follow-up-time.ts';
