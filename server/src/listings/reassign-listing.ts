import type { EntityManager } from 'typeorm';
import { findFacilityOwner } from '../claims/facility-owner.js';
import { AVAILABLE_USER } from '../users/available-user.js';
import { User } from '../users/user.entity.js';
import { ListingAccessRequest } from './listing-access-request.entity.js';
import { Listing } from './listing.entity.js';

/**
 * Makes the facility's owner the author of a listing that `userId` last saved, if the owner has listing access. The
 * listing of a user who is suspended or awaiting deletion is hidden, and is left alone so that it does not reappear.
 */
export async function reassignListingToOwner(
  manager: EntityManager,
  { facilityId, userId }: Pick<ListingAccessRequest, 'facilityId' | 'userId'>,
): Promise<void> {
  if (!(await manager.existsBy(User, { id: userId, ...AVAILABLE_USER }))) return;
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
