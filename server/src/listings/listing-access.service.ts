import { Injectable } from '@nestjs/common';
import { EntityManager, In, Not } from 'typeorm';
import { mapReview } from '../claims/claims.schemas.js';
import { ConflictError, NotFoundError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { acquireTransactionLock } from '../database/advisory-lock.js';
import { insertOnce } from '../database/insert-once.js';
import { Facility } from '../directory/facility.entity.js';
import { ListingAccessRequest } from './listing-access-request.entity.js';
import type { ListingAccess, RequestListingAccess } from './listings.schemas.js';

/** Keeps one account from flooding the review queue. */
export const MAX_PENDING_REQUEST_COUNT = 20;

@Injectable()
export class ListingAccessService {
  constructor(
    private readonly manager: EntityManager,
    private readonly clock: Clock,
  ) {}

  async findLatestAccess(userId: string, facilityId: string): Promise<ListingAccess | null> {
    const request = await this.manager.findOne(ListingAccessRequest, {
      where: { userId, facilityId },
      // PostgreSQL orders an enum as declared, so an open request wins a tie.
      order: { createdAt: 'DESC', status: 'ASC' },
    });
    return request && mapReview(request);
  }

  requestAccess(userId: string, facilityId: string, { id, note }: RequestListingAccess): Promise<ListingAccess> {
    return this.manager.transaction(async (manager) => {
      if (!(await manager.existsBy(Facility, { id: facilityId }))) throw new NotFoundError('Facility', facilityId);
      await acquireTransactionLock(manager, `listing-access:${userId}`);
      const otherRequests = { userId, id: Not(id) };
      const openStatus = In(['pending', 'approved']);
      if (await manager.existsBy(ListingAccessRequest, { ...otherRequests, facilityId, status: openStatus })) {
        throw new ConflictError('listing_access_exists', `The user has an open request for facility ${facilityId}`);
      }
      const pendingCount = await manager.countBy(ListingAccessRequest, { ...otherRequests, status: 'pending' });
      if (pendingCount >= MAX_PENDING_REQUEST_COUNT) {
        throw new ConflictError('too_many_listing_requests', `The user has ${pendingCount} pending requests`);
      }
      const values = { id, facilityId, userId, note, status: 'pending' as const, createdAt: this.clock.getNow() };
      const { row } = await insertOnce(manager, ListingAccessRequest, values, { userId, facilityId });
      return mapReview(row);
    });
  }
}
