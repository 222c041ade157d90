import { Body, Controller, Delete, Get, Post, Put } from '@nestjs/common';
import { Access, CurrentUser } from '../auth/access.decorators.js';
import { IdParam, Returns, ReturnsNoContent } from '../common/route.decorators.js';
import type { User } from '../users/user.entity.js';
import { ListingAccessService } from './listing-access.service.js';
import {
  listingAccessSchema,
  listingSchema,
  listingStateSchema,
  requestListingAccessSchema,
  saveListingRequestSchema,
  type ListingAccess,
  type ListingResponse,
  type ListingState,
  type RequestListingAccess,
  type SaveListingRequest,
} from './listings.schemas.js';
import { ListingsService } from './listings.service.js';

@Controller('facilities/:facilityId/listing')
@Access('signed_in')
export class ListingsController {
  constructor(
    private readonly listingsService: ListingsService,
    private readonly listingAccessService: ListingAccessService,
  ) {}

  @Get()
  @Returns(listingStateSchema)
  getListingState(@CurrentUser() user: User, @IdParam('facilityId') facilityId: string): Promise<ListingState> {
    return this.listingsService.getListingState(user, facilityId);
  }

  @Put()
  @Returns(listingSchema)
  saveListing(
    @CurrentUser() user: User,
    @IdParam('facilityId') facilityId: string,
    @Body({ schema: saveListingRequestSchema }) body: SaveListingRequest,
  ): Promise<ListingResponse> {
    return this.listingsService.saveListing(user.id, facilityId, body);
  }

  @Delete()
  @ReturnsNoContent()
  deleteListing(@CurrentUser() user: User, @IdParam('facilityId') facilityId: string): Promise<void> {
    return this.listingsService.deleteListing(user.id, facilityId);
  }

  @Post('access-requests')
  @Returns(listingAccessSchema)
  requestListingAccess(
    @CurrentUser() user: User,
    @IdParam('facilityId') facilityId: string,
    @Body({ schema: requestListingAccessSchema }) body: RequestListingAccess,
  ): Promise<ListingAccess> {
    return this.listingAccessService.requestAccess(user.id, facilityId, body);
  }
}
