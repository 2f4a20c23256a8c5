import { DEFAULT_PAGE_SIZE, type Page, type Paging } from '@approval/domain';
import { type SelectQueryBuilder, sql } from 'kysely';
import * as z from 'zod';
import { invalid } from '../http/errors.ts';

export type Order<Row> = {
  /** Columns that together are unique, such as `['drafts.createdAt', 'drafts.id']`. */
  by: string[];
  /** A row's values of those columns. */
  key(row: Row): (string | number)[];
  descending?: boolean;
};

export function encodeCursor(key: (string | number)[]): string {
  return Buffer.from(JSON.stringify(key)).toString('base64url');
}

export function decodeCursor(cursor: string, length: number): (string | number)[] {
  try {
    return z
      .array(z.union([z.string(), z.number()]))
      .length(length)
      .parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalid({ cursor: 'Use the nextCursor of the page before' });
  }
}

export async function readPage<Tables, From extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, From, Row>,
  { cursor, limit = DEFAULT_PAGE_SIZE }: Paging,
  { by, key, descending }: Order<NoInfer<Row>>,
): Promise<Page<Row>> {
  const columns = by.map((column) => sql.ref(column));
  let page = columns.reduce((sorted, column) => sorted.orderBy(column, descending ? 'desc' : 'asc'), query);
  if (cursor) {
    const after = sql.join(decodeCursor(cursor, by.length));
    page = page.where(sql<boolean>`(${sql.join(columns)}) ${sql.raw(descending ? '<' : '>')} (${after})`);
  }
  const rows = (await page.limit(limit + 1).execute()) as Row[];
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return { items: rows.slice(0, limit), nextCursor: last ? encodeCursor(key(last)) : null };
}

export function wholeList<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}
