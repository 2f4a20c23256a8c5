export * from './contract.ts';
export * from './workspace.ts';
