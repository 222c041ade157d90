import { Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { Clock } from '../common/clock.js';
import { buildPage, decodeCursor, PAGE_SIZE, textSortKeySchema } from '../common/pagination.js';
import { queryRows } from '../database/query-rows.js';
import { mapFacility, type FacilitySearchQuery, type FacilitySearchResult } from './directory.schemas.js';
import { FACILITY_JSON_SQL, type FacilityJson } from './facility-json.js';
import { findListDate } from './list-date.js';
import { buildExactMatch, buildTypoMatch, type SearchMatch } from './search-match.js';

const SPECIALTIES_SQL = 'COALESCE(facility.verified_specialties, facility.listed_specialties)';

interface CountRow {
  total_count: number;
}

interface MatchRow extends Partial<CountRow> {
  id: string;
  sort_key: string;
  facility: FacilityJson;
}

function buildFilter({ county, minBeds, maxBeds, specialty = [] }: FacilitySearchQuery, match?: SearchMatch) {
  const specialties = specialty.filter((value) => value !== 'not_recorded');
  const specialtyConditions = [
    specialties.length > 0 && `${SPECIALTIES_SQL} @> :specialties`,
    specialty.includes('not_recorded') && `${SPECIALTIES_SQL} IS NULL`,
  ];
  const conditions = [
    'facility.is_listed',
    county && 'facility.county = :county',
    minBeds !== undefined && 'facility.beds >= :minBeds',
    maxBeds !== undefined && 'facility.beds <= :maxBeds',
    specialty.length > 0 && `(${specialtyConditions.filter(Boolean).join(' OR ')})`,
    match?.conditionSql,
  ];
  return {
    sql: conditions.filter(Boolean).join(' AND '),
    parameters: { county, minBeds, maxBeds, specialties, ...match?.parameters },
  };
}

@Injectable()
export class FacilitySearchService {
  constructor(
    private readonly manager: EntityManager,
    private readonly clock: Clock,
  ) {}

  async searchFacilities(search: FacilitySearchQuery): Promise<FacilitySearchResult> {
    const { query } = search;
    const exactResult = await this.findMatches(search, query ? buildExactMatch(query) : undefined);
    const result =
      query && exactResult.totalCount === 0 ? await this.findMatches(search, buildTypoMatch(query)) : exactResult;
    const today = this.clock.getToday();
    return {
      ...result,
      items: result.items.map(({ facility }) => mapFacility(facility, today)),
      isApproximate: result.totalCount > exactResult.totalCount,
      listAsOf: await findListDate(this.manager),
    };
  }

  private async findMatches(search: FacilitySearchQuery, match?: SearchMatch) {
    const filter = buildFilter(search, match);
    const lastRow = search.cursor ? decodeCursor(search.cursor, textSortKeySchema) : undefined;
    const sortKeySql = match ? `(${match.rankSql} || facility.search_text)` : 'facility.search_text';
    // Ranking reads every match anyway, so the first page of a text search counts them in the same pass.
    const isCountedWithPage = match && !lastRow;
    // The subquery sorts narrow rows, and only those of the page become JSON.
    const rows = await queryRows<MatchRow>(
      this.manager,
      `SELECT page.*, ${FACILITY_JSON_SQL} AS facility FROM (
        SELECT facility.id, ${sortKeySql} AS sort_key ${isCountedWithPage ? ', count(*) OVER ()::int AS total_count' : ''}
        FROM facilities facility
        WHERE ${filter.sql} ${lastRow ? `AND (${sortKeySql}, facility.id) > (:sortKey, :id)` : ''}
        ORDER BY sort_key, facility.id LIMIT ${PAGE_SIZE + 1}
      ) page JOIN facilities facility USING (id) ORDER BY page.sort_key, page.id`,
      { ...filter.parameters, ...lastRow },
    );
    const countSql = `SELECT count(*)::int AS total_count FROM facilities facility WHERE ${filter.sql}`;
    const [countRow] = isCountedWithPage ? rows : await queryRows<CountRow>(this.manager, countSql, filter.parameters);
    return { ...buildPage(rows, (row) => row.sort_key), totalCount: countRow?.total_count ?? 0 };
  }
}
