import * as z from 'zod';

export const DEFAULT_PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 200;

export const paging = {
  cursor: z.string().max(2000).nullish(),
  limit: z.int().min(1).max(MAX_PAGE_SIZE).optional(),
};
export type Paging = { cursor?: string | null; limit?: number };

export type Page<Item> = { items: Item[]; nextCursor: string | null };

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
