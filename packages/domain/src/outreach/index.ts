export * from './contract.ts';
export * from './follow-up-time.ts';
