import { LRUCache } from 'lru-cache';
import type { FacilitySearchQuery } from './directory.schemas.js';
import type { SearchIndex } from './search-index.js';
import { findFilteredRows, findMatchingRows, type RankedRows } from './search-match.js';
import { buildApproximateTerms, buildExactTerms } from './search-terms.js';

/** Ranking takes time in proportion to the matches. Few searches are this broad, and many users type the same ones. */
const MIN_CACHED_ROW_COUNT = 200;
const MAX_CACHED_RESULT_COUNT = 200;

interface SearchResult {
  rankedRows: RankedRows;
  totalCount: number;
  isApproximate: boolean;
}

const cachesByIndex = new WeakMap<SearchIndex, LRUCache<string, SearchResult>>();

function buildResult(rankedRows: RankedRows): SearchResult {
  const totalCount = rankedRows.reduce((rowCount, rows) => rowCount + rows.length, 0);
  return { rankedRows, totalCount, isApproximate: false };
}

function computeResult(index: SearchIndex, search: FacilitySearchQuery): SearchResult {
  const { query } = search;
  if (!query) return buildResult(findFilteredRows(index, search));
  const exactResult = buildResult(findMatchingRows(index, search, buildExactTerms(query)));
  if (exactResult.totalCount > 0) return exactResult;
  const result = buildResult(findMatchingRows(index, search, buildApproximateTerms(index, query)));
  return { ...result, isApproximate: result.totalCount > 0 };
}

/** Returns the rows of all pages of `search`: the exact matches or, when there is none, those with a typo corrected. */
export function getSearchResult(index: SearchIndex, search: FacilitySearchQuery): SearchResult {
  const cache = cachesByIndex.get(index) ?? new LRUCache({ max: MAX_CACHED_RESULT_COUNT });
  cachesByIndex.set(index, cache);
  const key = JSON.stringify({ ...search, cursor: undefined });
  const result = cache.get(key) ?? computeResult(index, search);
  if (result.totalCount >= MIN_CACHED_ROW_COUNT) cache.set(key, result);
  return result;
}
