import type { Page, SimpleList } from '@approval/domain';
import { replaceEqualDeep } from '@tanstack/react-query';

export type Row = { id: string };
export type RowChange = { id: string; row: Row | null };

/** `lastKey` is where the server's page ended. Rows beyond it belong to pages that are not loaded. */
export type LoadedPage<Item = Row> = Page<Item> & { lastKey?: readonly string[] };
export type Pages<Item = Row> = { pages: LoadedPage<Item>[]; pageParams: unknown[] };

export function isPaged(data: unknown): data is Pages {
  return typeof data === 'object' && data !== null && 'pages' in data;
}

function isBefore(list: SimpleList, a: readonly string[], b: readonly string[]): boolean {
  const [first = '', second = ''] = a[0] === b[0] ? [a[1], b[1]] : [a[0], b[0]];
  return list.descending ? first > second : first < second;
}

/** Replaces, inserts and removes rows by the list's own filter and order. Untouched rows and pages keep their identity. */
export function applyToList<Item extends Row>(
  data: Pages<Item>,
  list: SimpleList,
  changes: RowChange[],
): Pages<Item> {
  const changed = new Map(changes.map(({ id, row }) => [id, row]));
  const pages = data.pages.map((page) =>
    page.items.some(({ id }) => changed.has(id))
      ? { ...page, items: page.items.filter(({ id }) => !changed.has(id)) }
      : page,
  );
  for (const row of changed.values()) {
    if (!row || !list.includes(row)) continue;
    const key = list.sortKey(row);
    const at = pages.findIndex(
      ({ nextCursor, lastKey }) => nextCursor === null || (lastKey && !isBefore(list, lastKey, key)),
    );
    const page = pages[at];
    if (!page) continue;
    const place = page.items.findIndex((item) => isBefore(list, key, list.sortKey(item)));
    const items = [...page.items];
    items.splice(place < 0 ? items.length : place, 0, row as Item);
    pages[at] = { ...page, items };
  }
  return pages.every((page, index) => page === data.pages[index]) ? data : { ...data, pages };
}

/** TanStack shares by position, so removing one row would copy, and render again, every row after it. */
export function shareRows(before: unknown, after: unknown): unknown {
  if (!isPaged(before) || !isPaged(after)) return replaceEqualDeep(before, after);
  const known = new Map(before.pages.flatMap(({ items }) => items.map((row) => [row.id, row] as const)));
  const pages = after.pages.map((page, index) =>
    page === before.pages[index]
      ? page
      : { ...page, items: page.items.map((row) => replaceEqualDeep(known.get(row.id), row)) },
  );
  return { ...after, pages };
}
