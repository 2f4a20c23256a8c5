import {
  type CallInput,
  type CallName,
  type CallOutput,
  type ChangesFrame,
  type LiveQuery,
  liveQueries,
  type RowEntity,
} from '@approval/domain';
import { notifyManager, type Query, QueryClient, type QueryKey } from '@tanstack/react-query';
import type { Call, CallError } from '../post.ts';
import { applyToList, isPaged, type LoadedPage, type Row, shareRows } from './rows.ts';

export type Frame = Pick<ChangesFrame, 'changes' | 'touched'>;

export type ListName = {
  [Name in CallName]: CallOutput<Name> extends { items: unknown[] } ? Name : never;
}[CallName];
export type ItemOf<Name extends ListName> = CallOutput<Name> extends { items: (infer Item)[] } ? Item : never;

type Options<Result> = {
  queryKey: QueryKey;
  staleTime: number;
  queryFn(context: { pageParam?: unknown }): Promise<Result>;
};
type ListOptions<Item> = Options<LoadedPage<Item>> & {
  initialPageParam: string | null;
  getNextPageParam(page: LoadedPage<Item>): string | null;
};

export type Cache = {
  queries: QueryClient;
  callOptions<Name extends CallName>(name: Name, input: CallInput<Name>): Options<CallOutput<Name>>;
  listOptions<Name extends ListName>(name: Name, input: CallInput<Name>): ListOptions<ItemOf<Name>>;
  apply(frame: Frame): void;
  /** Applies the row that a write returns, and then again whatever arrived while it was under way. */
  applyResult(entity: RowEntity, id: string, write: () => Promise<Row | null>): Promise<void>;
  refetch(which: 'all' | 'stale'): void;
  findRow(entity: RowEntity, id: string): Row | undefined;
  close(): void;
};

const COALESCE_MS = 150;

export function rulesFor([name, input]: QueryKey): LiveQuery {
  return (liveQueries[name as CallName] as ((input: unknown) => LiveQuery) | undefined)?.(input) ?? {};
}

export function createCache(call: Call): Cache {
  const queries = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        gcTime: 86_400_000,
        structuralSharing: shareRows,
        retry: (failures, error) => failures < 1 && (error as CallError).status >= 500,
      },
    },
  });
  const store = queries.getQueryCache();
  /** The frames that arrived during each read or write under way. */
  const missed = new Map<unknown, Frame[]>();
  let refetchTimer: ReturnType<typeof setTimeout> | undefined;

  function refetchStale(): void {
    clearTimeout(refetchTimer);
    refetchTimer = undefined;
    void queries.refetchQueries({ type: 'active', stale: true, fetchStatus: 'idle' });
  }

  function applyTo(query: Query, { changes, touched }: Frame): void {
    const { list, item, refetchOn = [] } = rulesFor(query.queryKey);
    const { data, isInvalidated } = query.state;
    const own = changes.filter(
      ({ entity, id }) => entity === list?.entity || (entity === item?.entity && id === item.id),
    );
    let isStale = [...touched, ...changes.map(({ entity }) => entity)].some((entity) =>
      refetchOn.includes(entity),
    );

    const last = own.at(-1);
    if (last && list && isPaged(data)) query.setData(applyToList(data, list, own), { manual: true });
    else if (last?.row && item && data) query.setData({ ...data, ...last.row }, { manual: true });
    if (last && item?.entity !== 'counts' && !(list && isPaged(data))) isStale = true;

    if (!isStale && !isInvalidated) return;
    query.invalidate();
    refetchTimer ??= setTimeout(refetchStale, COALESCE_MS);
  }

  function apply(frame: Frame): void {
    for (const frames of missed.values()) frames.push(frame);
    notifyManager.batch(() => {
      for (const query of store.getAll()) applyTo(query, frame);
    });
  }

  const unsubscribe = store.subscribe((event) => {
    if (event.type !== 'updated') return;
    const { action, query } = event;
    if (action.type === 'fetch') missed.set(query, missed.get(query) ?? []);
    if (action.type !== 'error' && (action.type !== 'success' || action.manual)) return;
    const frames = missed.get(query) ?? [];
    missed.delete(query);
    if (action.type === 'success') for (const frame of frames) applyTo(query, frame);
  });

  const staleTime = (name: CallName): number => (name in liveQueries ? Infinity : 0);

  return {
    queries,
    apply,
    callOptions: (name, input) => ({
      queryKey: [name, input],
      staleTime: staleTime(name),
      queryFn: () => call(name, input),
    }),
    listOptions: (name, input) => ({
      queryKey: [name, input, 'pages'],
      staleTime: staleTime(name),
      initialPageParam: null,
      getNextPageParam: ({ nextCursor }) => nextCursor,
      async queryFn({ pageParam }) {
        const page = (await call(name, { ...input, cursor: pageParam })) as LoadedPage<ItemOf<typeof name>>;
        const last = page.items.at(-1);
        return { ...page, lastKey: last ? rulesFor([name, input]).list?.sortKey(last) : undefined };
      },
    }),
    async applyResult(entity, id, write) {
      const frames: Frame[] = [];
      missed.set(frames, frames);
      const row = await write().finally(() => missed.delete(frames));
      const changes = [
        { entity, id, row },
        ...frames.flatMap((frame) => frame.changes).filter((change) => change.id === id),
      ];
      apply({ changes, touched: [] } as Frame);
    },
    refetch(which) {
      if (which === 'stale') return refetchStale();
      // A read already under way may be from before whatever made this necessary.
      void queries.cancelQueries().then(() => queries.invalidateQueries());
    },
    findRow(entity, id) {
      for (const { queryKey, state } of store.getAll()) {
        if (rulesFor(queryKey).list?.entity !== entity || !isPaged(state.data)) continue;
        const row = state.data.pages.flatMap(({ items }) => items).find((item) => item.id === id);
        if (row) return row;
      }
      return undefined;
    },
    close() {
      unsubscribe();
      clearTimeout(refetchTimer);
      queries.clear();
    },
  };
}
