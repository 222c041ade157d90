import type { EntityManager } from 'typeorm';
import { Membership } from '../members/membership.entity.js';
import type { User } from '../users/user.entity.js';

/** Returns the owner of the facility's workspace. After a transfer, that user has no confirmed claim yet. */
export async function findFacilityOwner(manager: EntityManager, facilityId: string): Promise<User | null> {
  const membership = await manager
    .createQueryBuilder(Membership, 'membership')
    .innerJoin('membership.workspace', 'workspace')
    .innerJoinAndSelect('membership.user', 'user')
    .where({ role: 'owner', status: 'active' })
    .andWhere('workspace.facility_id = :facilityId AND workspace.archived_at IS NULL', { facilityId })
    .getOne();
  return membership?.user ?? null;
}
