import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Cache } from '../cache/cache.ts';
import type { Row } from '../cache/rows.ts';
import { type Device, readJson } from '../device.ts';
import type { Call, CallError } from '../post.ts';
import { type Edit, type Entry, OFFLINE_CALLS } from './entry.ts';

export type Outbox = {
  entries: StoreApi<Entry[]>;
  /** The server's time, as well as this device can tell it. It never repeats or runs backwards. */
  editTime(): string;
  syncClock(serverTime: string): void;
  add(edit: Edit): void;
  discard(key: string): void;
  resend(refused: Entry): void;
  flush(): Promise<void>;
  close(): void;
};

const RETRY_MS = 3000;
const OFFSET_KEY = 'clock-offset';

/** Each entry has a storage key of its own, so two browser tabs never overwrite each other's. */
export function createOutbox(
  { storage, now, newId }: Device,
  prefix: string,
  call: Call,
  cache: Cache,
): Outbox {
  const load = (): Entry[] =>
    storage
      .keys()
      .filter((key) => key.startsWith(prefix))
      .sort()
      .flatMap((key) => readJson<Entry>(storage, key) ?? []);
  const entries = createStore<Entry[]>(load);
  let offset = readJson<number>(storage, OFFSET_KEY) ?? 0;
  let lastEdit = 0;
  let flushing: Promise<void> | null = null;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let isClosed = false;

  function write(key: string, entry: Entry | null): void {
    if (entry) storage.set(key, JSON.stringify(entry));
    else storage.remove(key);
    entries.setState(load(), true);
  }

  async function send({ name, input, entity, base, patch }: Entry): Promise<void> {
    if (!OFFLINE_CALLS.includes(name)) throw new Error('This is not an edit that can wait');
    const submit = async (): Promise<Row | null> => {
      const result = await call(name, input).catch((error: CallError) =>
        patch === null && error.status === 404 ? null : Promise.reject(error),
      );
      return patch === null ? null : (result as Row);
    };
    if (entity === 'activity') await submit().then(() => cache.apply({ changes: [], touched: ['activity'] }));
    else await cache.applyResult(entity, base.id, submit);
  }

  async function drain(): Promise<void> {
    for (;;) {
      const entry = load().find(({ refusal }) => refusal === undefined);
      if (isClosed) return;
      if (!entry) return entries.setState(load(), true);
      try {
        await send(entry);
        write(entry.key, null);
      } catch (caught) {
        const error = caught as CallError;
        if (isClosed) return;
        if (error.isTemporary || error.status === 401) {
          retry = setTimeout(flush, RETRY_MS);
          return;
        }
        write(entry.key, { ...entry, refusal: error.message });
      }
    }
  }

  function flush(): Promise<void> {
    clearTimeout(retry);
    flushing ??= drain().finally(() => {
      flushing = null;
    });
    return flushing;
  }

  return {
    entries,
    flush,
    editTime() {
      lastEdit = Math.max(lastEdit + 1, now() + offset);
      return new Date(lastEdit).toISOString();
    },
    syncClock(serverTime) {
      offset = Date.parse(serverTime) - now();
      lastEdit = Math.min(lastEdit, now() + offset);
      storage.set(OFFSET_KEY, String(offset));
    },
    add(edit) {
      // The order comes from a counter, since a phone's clock can be set back.
      const place = Number.parseInt(load().at(-1)?.key.slice(prefix.length) ?? '0', 10) + 1;
      const key = `${prefix}${String(place).padStart(9, '0')}.${newId()}`;
      write(key, { ...edit, format: 1, key });
      void flush();
    },
    discard: (key) => write(key, null),
    resend(refused) {
      write(refused.key, { ...refused, refusal: undefined });
      void flush();
    },
    close() {
      isClosed = true;
      clearTimeout(retry);
    },
  };
}
