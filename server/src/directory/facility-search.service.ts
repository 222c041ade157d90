import { Injectable } from '@nestjs/common';
import { EntityManager, type SelectQueryBuilder } from 'typeorm';
import { Clock } from '../common/clock.js';
import { buildPage, decodeCursor, PAGE_SIZE, textSortKeySchema } from '../common/pagination.js';
import { mapFacility, type FacilitySearchQuery, type FacilitySearchResult } from './directory.schemas.js';
import { Facility } from './facility.entity.js';
import { findListDate } from './list-date.js';
import { buildExactMatch, buildTypoMatch, type SearchMatch } from './search-match.js';

const SPECIALTIES_SQL = 'COALESCE(facility.verified_specialties, facility.listed_specialties)';

interface CountRow {
  total_count: number;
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
      items: result.items.map((facility) => mapFacility(facility, today)),
      isApproximate: result.totalCount > exactResult.totalCount,
      listAsOf: await findListDate(this.manager),
    };
  }

  private async findMatches(search: FacilitySearchQuery, match?: SearchMatch) {
    const builder = this.createFilteredQuery(search);
    if (match) builder.andWhere(match.conditionSql, match.parameters);
    const sortKeySql = match ? `(${match.rankSql} || facility.search_text)` : 'facility.search_text';
    // Ranking reads every match anyway, so the first page of a text search counts them in the same pass.
    const isCountedWithPage = match && !search.cursor;
    const count = isCountedWithPage
      ? undefined
      : await builder.clone().select('count(*)::int', 'total_count').getRawOne<CountRow>();
    if (isCountedWithPage) builder.addSelect('count(*) OVER ()::int', 'total_count');
    const { page, firstRow } = await this.findPage(builder, sortKeySql, search.cursor);
    return { ...page, totalCount: (count ?? firstRow)?.total_count ?? 0 };
  }

  private createFilteredQuery({ county, minBeds, maxBeds, specialty = [] }: FacilitySearchQuery) {
    const builder = this.manager
      .createQueryBuilder(Facility, 'facility')
      .where({ isListed: true, ...(county && { county }) });
    if (minBeds !== undefined) builder.andWhere('facility.beds >= :minBeds', { minBeds });
    if (maxBeds !== undefined) builder.andWhere('facility.beds <= :maxBeds', { maxBeds });

    const specialties = specialty.filter((value) => value !== 'not_recorded');
    const conditions = [
      ...(specialties.length > 0 ? [`${SPECIALTIES_SQL} @> :specialties`] : []),
      ...(specialty.includes('not_recorded') ? [`${SPECIALTIES_SQL} IS NULL`] : []),
    ];
    if (conditions.length > 0) builder.andWhere(`(${conditions.join(' OR ')})`, { specialties });
    return builder;
  }

  private async findPage(builder: SelectQueryBuilder<Facility>, sortKeySql: string, cursor?: string) {
    if (cursor) {
      builder.andWhere(`(${sortKeySql}, facility.id) > (:sortKey, :id)`, decodeCursor(cursor, textSortKeySchema));
    }
    const { entities, raw } = await builder
      .addSelect(sortKeySql, 'sort_key')
      .orderBy('sort_key')
      .addOrderBy('facility.id')
      .limit(PAGE_SIZE + 1)
      .getRawAndEntities<{ sort_key: string } & Partial<CountRow>>();
    const page = buildPage(entities, (facility) => raw[entities.indexOf(facility)]?.sort_key ?? '');
    return { page, firstRow: raw[0] };
  }
}
