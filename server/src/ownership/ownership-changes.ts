import { IsNull, Not, type EntityManager } from 'typeorm';
import type { Claim } from '../claims/claim.entity.js';
import { findFacilityOwner } from '../claims/facility-owner.js';
import { ConflictError } from '../common/api-error.js';
import { formatFloridaDate } from '../common/calendar-date.js';
import { reassignListingToOwner } from '../listings/reassign-listing.js';
import { revokeListingAccess } from '../listings/revoke-listing-access.js';
import { createOwnedWorkspace } from '../members/create-workspace.js';
import { Membership } from '../members/membership.entity.js';
import { lockWorkspaceAs } from '../members/workspace-lock.js';
import { Workspace } from '../members/workspace.entity.js';
import { AVAILABLE_USER } from '../users/available-user.js';
import { User } from '../users/user.entity.js';
import { revokeClaim } from './revoke-claim.js';

/** Refuses an account that is suspended or awaiting deletion, and keeps it from becoming so until the commit. */
export async function lockAvailableUser(manager: EntityManager, id: string): Promise<void> {
  const user = await manager.findOne(User, { where: { id, ...AVAILABLE_USER }, lock: { mode: 'pessimistic_read' } });
  if (!user) {
    throw new ConflictError('account_unavailable', `User ${id} is suspended or awaiting deletion`);
  }
}

async function archiveWorkspace(manager: EntityManager, facilityId: string, now: Date): Promise<void> {
  const workspace = await manager.findOneBy(Workspace, { facilityId, archivedAt: IsNull() });
  if (!workspace) return;
  await manager.update(Workspace, { id: workspace.id }, { archivedAt: now });
  await manager.update(Membership, { workspaceId: workspace.id }, { status: 'revoked' });
}

/**
 * Makes the claimant the owner of a new, empty workspace, unless the claimant already owns the facility's workspace.
 * `replacedOwnerId` must name any other owner. Returns that owner's id. The caller holds the ownership lock.
 */
export async function grantOwnership(
  manager: EntityManager,
  { facilityId, userId }: Claim,
  replacedOwnerId: string | undefined,
  now: Date,
): Promise<string | undefined> {
  await lockAvailableUser(manager, userId);
  const owner = await findFacilityOwner(manager, facilityId);
  if (owner?.id === userId) return undefined;
  if (owner && owner.id !== replacedOwnerId) {
    throw new ConflictError('facility_owned', `replacedOwnerId must be ${owner.id}, the facility's current owner`);
  }
  if (owner) {
    await revokeClaim(manager, { facilityId, userId: owner.id }, formatFloridaDate(now));
    // Whoever edited the listing for the former owner loses access too.
    await revokeListingAccess(manager, { facilityId, userId: Not(userId) });
  }
  await archiveWorkspace(manager, facilityId, now);
  await createOwnedWorkspace(manager, { facilityId, userId }, now);
  return owner?.id;
}

/**
 * Makes the member `membershipId` the owner, and `owner`, the membership of `userId`, a manager. The caller holds the
 * ownership lock.
 */
export async function transferOwnership(
  manager: EntityManager,
  { userId, owner, membershipId }: { userId: string; owner: Membership; membershipId: string },
  today: string,
): Promise<void> {
  const { workspaceId } = owner;
  await lockWorkspaceAs(manager, owner);
  const successor = await manager.findOneBy(Membership, {
    id: membershipId,
    workspaceId,
    role: Not('owner'),
    status: 'active',
  });
  if (!successor?.userId) {
    throw new ConflictError('successor_not_active', `membershipId ${membershipId} is not another active member`);
  }
  await lockAvailableUser(manager, successor.userId);

  await manager.update(Membership, { id: owner.id }, { role: 'manager' });
  await manager.update(Membership, { id: successor.id }, { role: 'owner' });
  const { facilityId } = await manager.findOneByOrFail(Workspace, { id: workspaceId });
  await reassignListingToOwner(manager, { facilityId, userId });
  await revokeClaim(manager, { facilityId, userId }, today);
}
