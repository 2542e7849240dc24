import { z } from 'zod';

const PAGE_SIZE = 50;
const MAX_OFFSET = 1_000_000;

export const pageQuerySchema = z.object({
  offset: z.coerce.number().int().min(0).max(MAX_OFFSET).default(0),
});

export interface RowRange {
  offset: number;
  limit: number;
}

export const ALL_ROWS: RowRange = { offset: 0, limit: Number.MAX_SAFE_INTEGER };

export interface ListPage<Item> {
  items: Item[];
  /** `null` on the last page. */
  nextOffset: number | null;
}

/** The range includes one extra row, from which `buildListPage` detects a next page. */
export function getPageRange(offset: number): RowRange {
  return { offset, limit: PAGE_SIZE + 1 };
}

/** `rows` are those of `getPageRange(offset)`. */
export function buildListPage<Item>(rows: Item[], offset: number): ListPage<Item> {
  return {
    items: rows.slice(0, PAGE_SIZE),
    nextOffset: rows.length > PAGE_SIZE ? offset + PAGE_SIZE : null,
  };
}
