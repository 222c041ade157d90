import type { EntityManager } from 'typeorm';
import { Membership } from '../members/membership.entity.js';
import type { User } from '../users/user.entity.js';

export type GrantAuthority = 'owner' | 'moderator';

/** Returns the role in which `user` may list and revoke the listing access to `facilityId`, or null. */
export async function findGrantAuthority(
  manager: EntityManager,
  user: User,
  facilityId: string,
): Promise<GrantAuthority | null> {
  const isOwner = await manager.existsBy(Membership, {
    userId: user.id,
    role: 'owner',
    status: 'active',
    workspace: { facilityId },
  });
  if (isOwner) return 'owner';
  return user.role === 'moderator' ? 'moderator' : null;
}
