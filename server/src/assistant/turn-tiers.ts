import type { EntityManager } from 'typeorm';
import type { AccessTier } from '../library/library-item.entity.js';
import { listReadableTiers } from '../library/readable-tiers.js';
import { Membership } from '../members/membership.entity.js';
import type { User } from '../users/user.entity.js';
import type { Turn } from './turn.entity.js';

/** Returns a function that lists the tiers that `user` may read now, in the workspace of a turn. */
export async function loadTurnTiers(manager: EntityManager, user: User): Promise<(turn: Turn) => AccessTier[]> {
  const memberships = await manager.findBy(Membership, { userId: user.id, status: 'active' });
  const rolesByWorkspaceId = new Map<string | null, Membership['role']>(
    memberships.map(({ workspaceId, role }) => [workspaceId, role]),
  );
  return ({ workspaceId }) => listReadableTiers(user, rolesByWorkspaceId.get(workspaceId) ?? null);
}
