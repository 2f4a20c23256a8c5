export * from './check-draft.ts';
export * from './evidence.ts';
export * from './flag.ts';
export * from './what-changed.ts';
