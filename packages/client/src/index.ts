export type { ItemOf, ListName } from './cache/cache.ts';
export { CACHE_CAP_CHARACTERS } from './cache/persist.ts';
export { type Client, createClient } from './client.ts';
export { type Device, readJson, type Storage } from './device.ts';
export type { Entry } from './outbox/entry.ts';
export { CallError } from './post.ts';
export { type Failure, type Intent, UNDO_MS } from './undo-windows.ts';
export type { WorkspaceClient } from './workspace-client.ts';
