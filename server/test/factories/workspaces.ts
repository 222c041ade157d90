import { Claim } from '../../src/claims/claim.entity.js';
import type { Facility } from '../../src/directory/facility.entity.js';
import { Membership, type MemberRole } from '../../src/members/membership.entity.js';
import { Workspace } from '../../src/members/workspace.entity.js';
import type { User } from '../../src/users/user.entity.js';
import { clock, getManager } from '../support/test-server.js';
import { createFacility } from './facilities.js';
import { createUser, type TestUser } from './users.js';

/** Creates a facility with a confirmed claim, its workspace and its owner. */
export async function createClaimedFacility(facilityOverrides: Partial<Facility> = {}, existingOwner?: TestUser) {
  const manager = getManager();
  const createdAt = clock.getNow();
  const owner = existingOwner ?? (await createUser({ displayName: 'Test Owner' }));
  const facility = await createFacility(facilityOverrides);
  const { id: facilityId, licenseNumber } = facility;
  await manager.insert(Claim, {
    facilityId,
    userId: owner.id,
    claimantRole: 'owner',
    licenseNumber,
    status: 'confirmed',
    createdAt,
    reviewedAt: createdAt,
  });
  const workspace = await manager.save(manager.create(Workspace, { facilityId, createdAt }));
  await manager.insert(Membership, {
    workspaceId: workspace.id,
    userId: owner.id,
    role: 'owner',
    status: 'active',
    createdAt,
  });
  return { owner, facility, workspace };
}

/** Creates an account with an active membership in `workspace`. */
export async function createMember(
  workspace: Workspace,
  role: MemberRole,
  userOverrides: Partial<User> = {},
): Promise<TestUser> {
  const user = await createUser(userOverrides);
  await getManager().insert(Membership, {
    workspaceId: workspace.id,
    userId: user.id,
    invitedEmail: user.email,
    role,
    status: 'active',
    createdAt: clock.getNow(),
  });
  return user;
}

export async function revokeMembership(workspace: Workspace, user: User): Promise<void> {
  await getManager().update(Membership, { workspaceId: workspace.id, userId: user.id }, { status: 'revoked' });
}
