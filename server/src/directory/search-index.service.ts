import { Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { SearchIndex, type SearchRow } from './search-index.js';

/** Rows parsed from one JSON value share their short strings and lie together in memory, which makes a scan faster. */
const SEARCH_ROWS_SQL = `SELECT COALESCE(json_agg(facility ORDER BY "searchText", id), '[]') AS rows FROM (
  SELECT id, search_text AS "searchText", city, county, license_number AS "licenseNumber", beds,
    COALESCE(verified_specialties, listed_specialties) AS specialties
  FROM facilities WHERE is_listed
) facility`;

/** Keeps this instance's index of the listed facilities, and rebuilds it when the directory's version changes. */
@Injectable()
export class SearchIndexService {
  private cache?: { version: string; index: Promise<SearchIndex> };

  constructor(private readonly manager: EntityManager) {}

  /** `version` is the one that the caller has just read, so the index is never older than the request. */
  async getIndex(version: string): Promise<SearchIndex> {
    if (this.cache?.version !== version) this.cache = { version, index: this.loadIndex() };
    try {
      return await this.cache.index;
    } catch (error) {
      this.cache = undefined;
      throw error;
    }
  }

  private async loadIndex(): Promise<SearchIndex> {
    const [{ rows }] = await this.manager.query<[{ rows: SearchRow[] }]>(SEARCH_ROWS_SQL);
    return new SearchIndex(rows);
  }
}
