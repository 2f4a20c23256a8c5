export * from './call.ts';
export * from './error.ts';
export * from './fields.ts';
export * from './page.ts';
