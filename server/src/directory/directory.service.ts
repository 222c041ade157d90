import { Injectable } from '@nestjs/common';
import { EntityManager, MoreThan } from 'typeorm';
import { z } from 'zod';
import { NotFoundError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { buildPage, decodeCursor, type PageQuery } from '../common/pagination.js';
import { COUNTIES } from './counties.js';
import { DirectoryRevision } from './directory-revision.entity.js';
import {
  mapFacility,
  type CountyCountList,
  type DirectoryDownloadPage,
  type DirectoryVersion,
  type FacilityResponse,
} from './directory.schemas.js';
import { Facility } from './facility.entity.js';
import { findListDate } from './list-date.js';

/** A page of about 230 KB arrives within the app's timeout on a slow connection. */
const DOWNLOAD_PAGE_SIZE = 500;

@Injectable()
export class DirectoryService {
  constructor(
    private readonly manager: EntityManager,
    private readonly clock: Clock,
  ) {}

  /** Also returns a facility that left the state list, which claims and saved contacts still refer to. */
  async getFacility(id: string): Promise<FacilityResponse> {
    const facility = await this.manager.findOneBy(Facility, { id });
    if (!facility) throw new NotFoundError('Facility', id);
    return mapFacility(facility, this.clock.getToday());
  }

  async listCounties(): Promise<CountyCountList> {
    const rows = await this.manager.query<{ county: string; count: number }[]>(
      'SELECT county, count(*)::int FROM facilities WHERE is_listed GROUP BY county',
    );
    const counts = new Map(rows.map(({ county, count }) => [county, count]));
    return { items: COUNTIES.map((county) => ({ county, facilityCount: counts.get(county) ?? 0 })) };
  }

  /** The version changes with each write to a facility, and not with the date: the app derives a passed date itself. */
  async getDirectoryVersion(): Promise<DirectoryVersion> {
    const revisions = await this.manager.find(DirectoryRevision, { order: { id: 'ASC' } });
    return { version: revisions.map(({ id }) => id).join(), listAsOf: await findListDate(this.manager) };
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
