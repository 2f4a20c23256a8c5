import { type Client, createClient } from '@approval/client';
import { v4 } from 'uuid';

const PREFIX = 'console/';
const memory = new Map<string, string>();

/** The console works online, so only the session is stored; what it has read stays in memory. */
export const client: Client = createClient({
  storage: {
    get: (key) => (key === 'session' ? (localStorage.getItem(PREFIX + key) ?? undefined) : memory.get(key)),
    set: (key, value) =>
      key === 'session' ? localStorage.setItem(PREFIX + key, value) : memory.set(key, value),
    remove: (key) => memory.delete(key),
    keys: () => [...memory.keys()],
  },
  vault: null,
  defaultServerUrl: location.origin,
  newId: () => v4(),
  now: () => Date.now(),
  fetch: (url, request) => fetch(url, request),
  openSocket: (url) => new WebSocket(url),
});
