import { In, type EntityManager, type FindOperator } from 'typeorm';
import { ListingAccessRequest } from './listing-access-request.entity.js';
import { Listing } from './listing.entity.js';

/**
 * Revokes the approved and pending requests for `facilityId`, of `userId` or else of every user, and deletes the
 * listing if it was saved under one of them. `manager` must be in a transaction.
 */
export async function revokeListingAccess(
  manager: EntityManager,
  { facilityId, userId }: { facilityId: string; userId?: string | FindOperator<string> },
): Promise<void> {
  await manager.update(
    ListingAccessRequest,
    { facilityId, ...(userId && { userId }), status: In(['pending', 'approved']) },
    { status: 'revoked' },
  );
  await manager
    .createQueryBuilder()
    .delete()
    .from(Listing)
    .where({ facilityId })
    .andWhere("EXISTS (SELECT 1 FROM listing_access_requests WHERE id = access_request_id AND status = 'revoked')")
    .execute();
}
