import { Controller, Get, Query } from '@nestjs/common';
import { Access } from '../auth/access.decorators.js';
import { pageQuerySchema, type PageQuery } from '../common/pagination.js';
import { IdParam, Returns } from '../common/route.decorators.js';
import {
  countyCountListSchema,
  directoryDownloadPageSchema,
  directoryVersionSchema,
  facilitySchema,
  facilitySearchQuerySchema,
  facilitySearchResultSchema,
  type CountyCountList,
  type DirectoryDownloadPage,
  type DirectoryVersion,
  type FacilityResponse,
  type FacilitySearchQuery,
  type FacilitySearchResult,
} from './directory.schemas.js';
import { DirectoryService } from './directory.service.js';
import { FacilitySearchService } from './facility-search.service.js';

@Controller()
@Access('signed_in')
export class DirectoryController {
  constructor(
    private readonly directoryService: DirectoryService,
    private readonly facilitySearchService: FacilitySearchService,
  ) {}

  @Get('facilities')
  @Returns(facilitySearchResultSchema)
  searchFacilities(
    @Query({ schema: facilitySearchQuerySchema }) query: FacilitySearchQuery,
  ): Promise<FacilitySearchResult> {
    return this.facilitySearchService.searchFacilities(query);
  }

  @Get('facilities/:facilityId')
  @Returns(facilitySchema)
  getFacility(@IdParam('facilityId') facilityId: string): Promise<FacilityResponse> {
    return this.directoryService.getFacility(facilityId);
  }

  @Get('directory/counties')
  @Returns(countyCountListSchema)
  listCounties(): Promise<CountyCountList> {
    return this.directoryService.listCounties();
  }

  @Get('directory/version')
  @Returns(directoryVersionSchema)
  getDirectoryVersion(): Promise<DirectoryVersion> {
    return this.directoryService.getDirectoryVersion();
  }

  @Get('directory/download')
  @Returns(directoryDownloadPageSchema)
  downloadDirectory(@Query({ schema: pageQuerySchema }) query: PageQuery): Promise<DirectoryDownloadPage> {
    return this.directoryService.downloadDirectory(query);
  }
}
