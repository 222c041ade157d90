import type { ObjectLiteral, SelectQueryBuilder } from 'typeorm';
import { z } from 'zod';
import { InvalidFieldError } from './api-error.js';
import { idSchema, timestampSchema } from './schemas.js';

export const PAGE_SIZE = 30;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const pageQuerySchema = z.object({ cursor: z.string().max(2000).optional() });
export type PageQuery = z.infer<typeof pageQuerySchema>;

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

export const timestampSortKeySchema = timestampSchema.refine((timestamp) => timestamp >= '1900');

/** Returns the `(sortKey, id)` of the last row of the previous page. */
export function decodeCursor<SortKey>(cursor: string, sortKeySchema: z.ZodType<SortKey>) {
  try {
    const json: unknown = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    return z.object({ sortKey: sortKeySchema, id: idSchema }).parse(json);
  } catch {
    throw new InvalidFieldError('cursor', 'invalid', 'cursor is not a nextCursor value of this list');
  }
}

/** Limits `builder` to the rows that `buildPage` needs for the page after `cursor`, newest first. */
export function applyNewestFirstPage<Row extends ObjectLiteral>(
  builder: SelectQueryBuilder<Row>,
  [timestampColumn, idColumn]: [string, string],
  cursor: string | undefined,
): SelectQueryBuilder<Row> {
  if (cursor) {
    const lastRow = decodeCursor(cursor, timestampSortKeySchema);
    builder.andWhere(`(${timestampColumn}, ${idColumn}) < (:sortKey, :id)`, lastRow);
  }
  return builder.orderBy({ [timestampColumn]: 'DESC', [idColumn]: 'DESC' }).limit(PAGE_SIZE + 1);
}

/** Builds a page from `rows`, which the query limits to `pageSize` + 1: the extra row shows that a next page exists. */
export function buildPage<Row extends { id: string }>(
  rows: Row[],
  getSortKey: (row: Row) => string | number | Date,
  pageSize = PAGE_SIZE,
): Page<Row> {
  const items = rows.slice(0, pageSize);
  const lastRow = items.at(-1);
  if (rows.length <= pageSize || !lastRow) return { items, nextCursor: null };
  const json = JSON.stringify({ sortKey: getSortKey(lastRow), id: lastRow.id });
  return { items, nextCursor: Buffer.from(json).toString('base64url') };
}
