import { Controller, Delete, Get } from '@nestjs/common';
import { Access, CurrentUser } from '../auth/access.decorators.js';
import { IdParam, Returns, ReturnsNoContent } from '../common/route.decorators.js';
import type { User } from '../users/user.entity.js';
import { listingGrantListSchema, type ListingGrantList } from './listing-grants.schemas.js';
import { ListingGrantsService } from './listing-grants.service.js';

@Controller()
@Access('signed_in')
export class ListingGrantsController {
  constructor(private readonly listingGrantsService: ListingGrantsService) {}

  @Get('facilities/:facilityId/listing/grants')
  @Returns(listingGrantListSchema)
  listListingGrants(@CurrentUser() user: User, @IdParam('facilityId') facilityId: string): Promise<ListingGrantList> {
    return this.listingGrantsService.listGrants(user, facilityId);
  }

  @Delete('listing-grants/:grantId')
  @ReturnsNoContent()
  revokeListingGrant(@CurrentUser() user: User, @IdParam('grantId') grantId: string): Promise<void> {
    return this.listingGrantsService.revokeGrant(user, grantId);
  }
}
