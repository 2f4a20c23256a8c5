export * from './parse.ts';
export * from './render.ts';
