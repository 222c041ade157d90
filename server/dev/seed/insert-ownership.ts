import type { EntityManager } from 'typeorm';
import { Claim } from '../../src/claims/claim.entity.js';
import type { Facility } from '../../src/directory/facility.entity.js';
import { createOwnedWorkspace } from '../../src/members/create-workspace.js';
import type { Workspace } from '../../src/members/workspace.entity.js';
import type { User } from '../../src/users/user.entity.js';

/** Inserts the rows that a confirmed claim leaves: the claim, the workspace and the owner's membership. */
export async function insertOwnership(
  manager: EntityManager,
  { id: facilityId, licenseNumber }: Facility,
  { id: userId }: User,
  createdAt: Date,
): Promise<Workspace> {
  await manager.insert(Claim, {
    facilityId,
    userId,
    claimantRole: 'owner',
    licenseNumber,
    status: 'confirmed',
    createdAt,
    reviewedAt: createdAt,
  });
  return createOwnedWorkspace(manager, { facilityId, userId }, createdAt);
}
