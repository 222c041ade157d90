import { z } from 'zod';
import { buildPage, decodeCursor, PAGE_SIZE, type Page } from '../common/pagination.js';
import type { SearchRow } from './search-index.js';
import type { RankedRows } from './search-match.js';

interface RowKey {
  sortKey: string;
  id: string;
}

/** A rank is under 100: at most six terms have a typo. */
function buildRowKey(rank: number, { id, searchText }: SearchRow): RowKey {
  return { id, sortKey: String(rank).padStart(2, '0') + searchText };
}

function isAfter(key: RowKey, otherKey: RowKey): boolean {
  return key.sortKey === otherKey.sortKey ? key.id > otherKey.id : key.sortKey > otherKey.sortKey;
}

/** Returns the keys of the page that follows `cursor`. */
export function selectPage(rankedRows: RankedRows, cursor: string | undefined): Page<RowKey> {
  const lastKey = cursor ? decodeCursor(cursor, z.string()) : undefined;
  const keys: RowKey[] = [];
  for (const [rank, rows] of rankedRows.entries()) {
    for (const row of rows) {
      if (keys.length > PAGE_SIZE) break;
      const key = buildRowKey(rank, row);
      if (!lastKey || isAfter(key, lastKey)) keys.push(key);
    }
  }
  return buildPage(keys, ({ sortKey }) => sortKey);
}
