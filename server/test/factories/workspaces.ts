import { insertOwnership } from '../../dev/seed/insert-ownership.js';
import type { Facility } from '../../src/directory/facility.entity.js';
import { Membership, type MemberRole } from '../../src/members/membership.entity.js';
import type { Workspace } from '../../src/members/workspace.entity.js';
import type { User } from '../../src/users/user.entity.js';
import { clock, getManager } from '../support/test-server.js';
import { createFacility } from './facilities.js';
import { createUser, type TestUser } from './users.js';

/** Creates a facility with a confirmed claim, its workspace and its owner. */
export async function createClaimedFacility(facilityOverrides: Partial<Facility> = {}, existingOwner?: TestUser) {
  const owner = existingOwner ?? (await createUser({ displayName: 'Test Owner' }));
  const facility = await createFacility(facilityOverrides);
  const workspace = await insertOwnership(getManager(), facility, owner, clock.getNow());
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
