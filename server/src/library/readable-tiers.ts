import type { MemberRole } from '../members/membership.entity.js';
import type { User } from '../users/user.entity.js';
import type { AccessTier } from './library-item.entity.js';

/** `memberRole` is the user's active role in the selected workspace, or null without one. */
export function listReadableTiers(user: Pick<User, 'examPrepAccess'>, memberRole: MemberRole | null): AccessTier[] {
  const tiers: AccessTier[] = ['free'];
  if (memberRole === 'owner' || memberRole === 'manager') tiers.push('member');
  if (user.examPrepAccess) tiers.push('premium');
  return tiers;
}
