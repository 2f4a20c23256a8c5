export * from './protocol.ts';
export * from './queries.ts';
