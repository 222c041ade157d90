import type { EntityManager } from 'typeorm';
import { Claim } from '../claims/claim.entity.js';
import { LicenseCheck } from '../claims/license-check.entity.js';
import { revokeListingAccess } from '../listings/revoke-listing-access.js';
import { closeIneligibleRoomPosts } from '../rooms/room-eligibility.js';

/** Ends what a former owner could do in the facility's name: the claim, license check, listing access and room posts. */
export async function revokeClaim(
  manager: EntityManager,
  { facilityId, userId }: Pick<Claim, 'facilityId' | 'userId'>,
  today: string,
): Promise<void> {
  await manager.update(Claim, { facilityId, userId, status: 'confirmed' }, { status: 'revoked' });
  await manager.delete(LicenseCheck, { facilityId, userId, status: 'pending' });
  await revokeListingAccess(manager, { facilityId, userId });
  await closeIneligibleRoomPosts(manager, today, facilityId);
}
