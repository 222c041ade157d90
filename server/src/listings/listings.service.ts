import { Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { ConflictError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { AVAILABLE_USER } from '../users/available-user.js';
import type { User } from '../users/user.entity.js';
import { findGrantAuthority } from './grant-authority.js';
import { ListingAccessRequest } from './listing-access-request.entity.js';
import { ListingAccessService } from './listing-access.service.js';
import { Listing } from './listing.entity.js';
import type { ListingResponse, ListingState, SaveListingRequest } from './listings.schemas.js';

function mapListing(listing: Omit<Listing, 'facility' | 'accessRequest'>): ListingResponse {
  const { description, phone, website, languages, paymentTypes, updatedAt } = listing;
  return { description, phone, website, languages, paymentTypes, updatedAt: updatedAt.toISOString() };
}

@Injectable()
export class ListingsService {
  constructor(
    private readonly manager: EntityManager,
    private readonly clock: Clock,
    private readonly listingAccessService: ListingAccessService,
  ) {}

  /** A listing shows only while its author is neither suspended nor awaiting deletion. */
  async getListingState(user: User, facilityId: string): Promise<ListingState> {
    const [listing] = await this.manager.findBy(Listing, { facilityId, accessRequest: { user: AVAILABLE_USER } });
    return {
      listing: listing ? mapListing(listing) : null,
      access: await this.listingAccessService.findLatestAccess(user.id, facilityId),
      canManageGrants: (await findGrantAuthority(this.manager, user, facilityId)) !== null,
    };
  }

  saveListing(userId: string, facilityId: string, request: SaveListingRequest): Promise<ListingResponse> {
    return this.manager.transaction(async (manager) => {
      const listing = {
        ...request,
        languages: [...new Set(request.languages)],
        paymentTypes: [...new Set(request.paymentTypes)],
        facilityId,
        accessRequestId: await this.lockAccess(manager, userId, facilityId),
        updatedAt: this.clock.getNow(),
      };
      await manager.upsert(Listing, listing, ['facilityId']);
      return mapListing(listing);
    });
  }

  deleteListing(userId: string, facilityId: string): Promise<void> {
    return this.manager.transaction(async (manager) => {
      await this.lockAccess(manager, userId, facilityId);
      await manager.delete(Listing, { facilityId });
    });
  }

  /** Returns the id of the user's approved request. The row lock makes a concurrent revocation wait for this write. */
  private async lockAccess(manager: EntityManager, userId: string, facilityId: string): Promise<string> {
    const request = await manager.findOne(ListingAccessRequest, {
      where: { userId, facilityId, status: 'approved' },
      lock: { mode: 'pessimistic_read' },
    });
    if (!request) {
      throw new ConflictError('listing_access_required', `The user has no approved request for facility ${facilityId}`);
    }
    return request.id;
  }
}
