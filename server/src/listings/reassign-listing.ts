import type { EntityManager } from 'typeorm';
import { findFacilityOwner } from '../claims/facility-owner.js';
import { ListingAccessRequest } from './listing-access-request.entity.js';
import { Listing } from './listing.entity.js';

/** Makes the facility's owner the author of a listing that `userId` last saved, if the owner has listing access. */
export async function reassignListingToOwner(
  manager: EntityManager,
  { facilityId, userId }: Pick<ListingAccessRequest, 'facilityId' | 'userId'>,
): Promise<void> {
  const owner = await findFacilityOwner(manager, facilityId);
  // The row locks wait for a concurrent save, which may change the author.
  const grants = await manager.find(ListingAccessRequest, {
    where: { facilityId, status: 'approved' },
    lock: { mode: 'for_no_key_update' },
  });
  const userGrant = grants.find((grant) => grant.userId === userId);
  const ownerGrant = grants.find((grant) => grant.userId === owner?.id);
  if (userGrant && ownerGrant) {
    await manager.update(Listing, { accessRequestId: userGrant.id }, { accessRequestId: ownerGrant.id });
  }
}
