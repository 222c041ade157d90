import { Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { Clock } from '../common/clock.js';
import { readDirectoryVersion } from './directory-version.js';
import { mapFacility, type FacilitySearchQuery, type FacilitySearchResult } from './directory.schemas.js';
import { FACILITY_JSON_SQL, type FacilityJson } from './facility-json.js';
import { SearchIndexService } from './search-index.service.js';
import { selectPage } from './search-page.js';
import { getSearchResult } from './search-results.js';

const FACILITIES_IN_ORDER_SQL = `SELECT ${FACILITY_JSON_SQL} AS facility FROM facilities facility
  WHERE facility.id = ANY($1) ORDER BY array_position($1, facility.id)`;

/** Counts and ranks in the index, and reads only the facilities of the page from the database. */
@Injectable()
export class FacilitySearchService {
  constructor(
    private readonly manager: EntityManager,
    private readonly clock: Clock,
    private readonly searchIndexService: SearchIndexService,
  ) {}

  async searchFacilities(search: FacilitySearchQuery): Promise<FacilitySearchResult> {
    const { version, listAsOf } = await readDirectoryVersion(this.manager);
    const index = await this.searchIndexService.getIndex(version);
    const { rankedRows, totalCount, isApproximate } = getSearchResult(index, search);
    const { items, nextCursor } = selectPage(rankedRows, search.cursor);
    const facilities = await this.readFacilities(items.map(({ id }) => id));
    return { items: facilities, nextCursor, totalCount, isApproximate, listAsOf };
  }

  private async readFacilities(ids: string[]) {
    const rows = await this.manager.query<{ facility: FacilityJson }[]>(FACILITIES_IN_ORDER_SQL, [ids]);
    const today = this.clock.getToday();
    return rows.map(({ facility }) => mapFacility(facility, today));
  }
}
