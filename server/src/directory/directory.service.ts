import { Injectable } from '@nestjs/common';
import { EntityManager, MoreThan } from 'typeorm';
import { z } from 'zod';
import { NotFoundError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { buildPage, decodeCursor, type PageQuery } from '../common/pagination.js';
import { COUNTIES } from './counties.js';
import { readDirectoryVersion } from './directory-version.js';
import {
  mapFacility,
  type CountyCountList,
  type DirectoryDownloadPage,
  type DirectoryVersion,
  type FacilityResponse,
} from './directory.schemas.js';
import { Facility } from './facility.entity.js';
import { SearchIndexService } from './search-index.service.js';

/** A page of about 230 KB arrives within the app's timeout on a slow connection. */
const DOWNLOAD_PAGE_SIZE = 500;

@Injectable()
export class DirectoryService {
  constructor(
    private readonly manager: EntityManager,
    private readonly clock: Clock,
    private readonly searchIndexService: SearchIndexService,
  ) {}

  /** Also returns a facility that left the state list, which claims and saved contacts still refer to. */
  async getFacility(id: string): Promise<FacilityResponse> {
    const facility = await this.manager.findOneBy(Facility, { id });
    if (!facility) throw new NotFoundError('Facility', id);
    return mapFacility(facility, this.clock.getToday());
  }

  async listCounties(): Promise<CountyCountList> {
    const { version } = await this.getDirectoryVersion();
    const index = await this.searchIndexService.getIndex(version);
    return { items: COUNTIES.map((county) => ({ county, facilityCount: index.listCountyRows(county).length })) };
  }

  getDirectoryVersion(): Promise<DirectoryVersion> {
    return readDirectoryVersion(this.manager);
  }

  /** Pages by id alone, which no import changes, so an import between two pages skips and repeats no row. */
  async downloadDirectory({ cursor }: PageQuery): Promise<DirectoryDownloadPage> {
    const facilities = await this.manager.find(Facility, {
      where: { isListed: true, ...(cursor && { id: MoreThan(decodeCursor(cursor, z.literal('')).id) }) },
      order: { id: 'ASC' },
      take: DOWNLOAD_PAGE_SIZE + 1,
    });
    const today = this.clock.getToday();
    const rows = facilities.map((facility) => ({ ...mapFacility(facility, today), searchText: facility.searchText }));
    return buildPage(rows, () => '', DOWNLOAD_PAGE_SIZE);
  }
}
