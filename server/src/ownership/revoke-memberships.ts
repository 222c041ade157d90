import type { EntityManager, FindOptionsWhere } from 'typeorm';
import { reassignListingToOwner } from '../listings/reassign-listing.js';
import { revokeListingRequests } from '../listings/revoke-listing-access.js';
import { Membership } from '../members/membership.entity.js';

/**
 * Revokes the memberships that match `where`, and the listing access of those that were active. The caller holds the
 * ownership lock, so that no moderator approves a request that this revokes.
 */
export async function revokeMemberships(manager: EntityManager, where: FindOptionsWhere<Membership>): Promise<void> {
  const memberships = await manager.find(Membership, { where, relations: { workspace: true } });
  await manager.update(Membership, where, { status: 'revoked' });
  for (const { status, userId, workspace } of memberships) {
    if (status !== 'active' || !userId) continue;
    const access = { facilityId: workspace.facilityId, userId };
    await reassignListingToOwner(manager, access);
    await revokeListingRequests(manager, access);
  }
}
