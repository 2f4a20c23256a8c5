export * from './contract.ts';
export * from './draft.ts';
export * from './staleness.ts';
export * from './transitions.ts';
