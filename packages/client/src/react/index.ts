export * from './context.ts';
export * from './reads.ts';
