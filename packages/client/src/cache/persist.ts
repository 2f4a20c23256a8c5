import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { readJson, type Storage } from '../device.ts';
import { isPaged } from './rows.ts';

/** Browsers give a site about five million characters, and the outbox must always find room. */
export const CACHE_CAP_CHARACTERS = 1_500_000;
const PAGES_KEPT = 4;
const SAVE_AFTER_MS = 1000;

/** Shapes may change between releases, and a cache, unlike the outbox, can simply be read again. */
const FORMAT = 1;

type Saved = { format: number; entries: [QueryKey, unknown][] };

/** Restores the cache and keeps it saved, what is on screen first. Restored results count as stale. */
export function persistCache(
  queries: QueryClient,
  storage: Storage,
  key: string,
): { save(): void; stop(): void } {
  const saved = readJson<Saved>(storage, key);
  for (const [queryKey, data] of saved?.format === FORMAT ? saved.entries : [])
    queries.setQueryData(queryKey, data);
  void queries.invalidateQueries({ refetchType: 'none' });

  let timer: ReturnType<typeof setTimeout> | undefined;

  function save(): void {
    clearTimeout(timer);
    timer = undefined;
    const byUse = queries
      .getQueryCache()
      .findAll({
        predicate: ({ state, queryKey }) =>
          state.data !== undefined && !(queryKey[1] as { search?: string }).search,
      })
      .sort(
        (a, b) =>
          Number(b.isActive()) - Number(a.isActive()) || b.state.dataUpdatedAt - a.state.dataUpdatedAt,
      );
    const entries: string[] = [];
    let room = CACHE_CAP_CHARACTERS - 100;
    for (const {
      queryKey,
      state: { data },
    } of byUse) {
      const kept = isPaged(data)
        ? { pages: data.pages.slice(0, PAGES_KEPT), pageParams: data.pageParams.slice(0, PAGES_KEPT) }
        : data;
      const entry = JSON.stringify([queryKey, kept]);
      if (entry.length >= room) continue;
      room -= entry.length + 1;
      entries.push(entry);
    }
    try {
      storage.set(key, `{"format":${FORMAT},"entries":[${entries.join()}]}`);
    } catch {
      storage.remove(key);
    }
  }

  const unsubscribe = queries.getQueryCache().subscribe((event) => {
    if (event.type === 'updated' && event.action.type === 'success')
      timer ??= setTimeout(save, SAVE_AFTER_MS);
  });
  return {
    save,
    stop() {
      unsubscribe();
      clearTimeout(timer);
    },
  };
}
