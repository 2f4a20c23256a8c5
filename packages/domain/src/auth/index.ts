export * from './contract.ts';
export * from './user.ts';
