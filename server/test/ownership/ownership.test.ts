import { describe, expect, it, vi } from 'vitest';
import { Claim } from '../../src/claims/claim.entity.js';
import { acquireOwnershipLock } from '../../src/claims/ownership-lock.js';
import { ListingAccessRequest } from '../../src/listings/listing-access-request.entity.js';
import { Membership } from '../../src/members/membership.entity.js';
import type { Workspace } from '../../src/members/workspace.entity.js';
import { RoomPost } from '../../src/rooms/room-post.entity.js';
import { User } from '../../src/users/user.entity.js';
import { createClaim, createLicenseCheck, createListingRequest } from '../factories/cases.js';
import { createFacility } from '../factories/facilities.js';
import { createRoomPost } from '../factories/rooms.js';
import { createModerator, createUser, type TestUser } from '../factories/users.js';
import { createClaimedFacility, createMember, revokeMembership } from '../factories/workspaces.js';
import { confirmClaim, getClaimState, listMemberships, waitForMail } from '../support/moderation.js';
import { clock, createClient, getManager, useTestServer } from '../support/test-server.js';

useTestServer();

async function transferOwnership({ owner, workspace }: { owner: TestUser; workspace: Workspace }, successor: TestUser) {
  const { id: membershipId } = await getManager().findOneByOrFail(Membership, { userId: successor.id });
  return createClient(owner).post(`/workspaces/${workspace.id}/ownership-transfer`).send({ membershipId });
}

function countOwners(): Promise<number> {
  return getManager().countBy(Membership, { role: 'owner', status: 'active' });
}

function listStatuses(responses: { status: number }[]): number[] {
  return responses.map(({ status }) => status).toSorted((first, second) => first - second);
}

async function waitForLockWaiter(): Promise<void> {
  const sql = "SELECT 1 FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'advisory'";
  await vi.waitUntil(async () => (await getManager().query<unknown[]>(sql)).length > 0, { timeout: 10_000 });
}

describe('confirming a claim', () => {
  it("makes the claimant the owner of a workspace and sends the e-mail in the claimant's language", async () => {
    const user = await createUser({ language: 'es' });
    const claim = await createClaim(user, await createFacility());

    await confirmClaim(await createModerator(), claim).expect(204);

    expect(await listMemberships(user)).toMatchObject([{ role: 'owner', facility: { id: claim.facilityId } }]);
    expect(await waitForMail(user)).toMatchObject([{ subject: 'Se confirmó su reclamo de Test Facility' }]);
  });

  it.each(['deletionRequestedAt', 'suspendedAt'])('refuses a claimant whose %s is set', async (column) => {
    const claim = await createClaim(await createUser({ [column]: clock.getNow() }), await createFacility());

    const response = await confirmClaim(await createModerator(), claim);

    expect(response.body).toMatchObject({ status: 409, code: 'account_unavailable' });
  });

  it('refuses an owned facility unless replacedOwnerId names the current owner', async () => {
    const { facility } = await createClaimedFacility();
    const [moderator, claim] = [await createModerator(), await createClaim(await createUser(), facility)];

    const responses = [
      await confirmClaim(moderator, claim),
      await confirmClaim(moderator, claim, { replacedOwnerId: moderator.id }),
    ];

    expect(responses.map(({ body }) => body.code)).toEqual(['facility_owned', 'facility_owned']);
  });

  it('creates a new workspace when the former owner was purged', async () => {
    const { owner, facility, workspace } = await createClaimedFacility();
    await getManager().delete(User, { id: owner.id });
    const user = await createUser();

    await confirmClaim(await createModerator(), await createClaim(user, facility)).expect(204);

    expect(await listMemberships(user)).toMatchObject([{ workspaceId: expect.not.stringMatching(workspace.id) }]);
  });
});

describe('replacing an owner', () => {
  it("starts a new workspace and ends the old one's memberships", async () => {
    const { owner, facility, workspace } = await createClaimedFacility();
    const [staff, buyer] = [await createMember(workspace, 'staff'), await createMember(workspace, 'manager')];

    await confirmClaim(await createModerator(), await createClaim(buyer, facility), { replacedOwnerId: owner.id });

    expect([await listMemberships(owner), await listMemberships(staff)]).toEqual([[], []]);
    expect(await listMemberships(buyer)).toMatchObject([
      { role: 'owner', workspaceId: expect.not.stringMatching(workspace.id) },
    ]);
    expect(await waitForMail(owner)).toMatchObject([{ subject: 'Test Facility has a new owner on Sabal' }]);
  });

  it("revokes the old claim, posts and license check, and all listing access but the claimant's", async () => {
    const { owner, facility } = await createClaimedFacility();
    const buyer = await createUser();
    await createRoomPost({ owner, facility });
    await createLicenseCheck(owner, facility);
    for (const user of [owner, buyer, await createUser()]) {
      await createListingRequest(user, facility, { status: 'approved' });
    }

    await confirmClaim(await createModerator(), await createClaim(buyer, facility), { replacedOwnerId: owner.id });

    expect(await getClaimState(owner, facility)).toMatchObject({ claim: { status: 'revoked' }, licenseCheck: null });
    expect(await getManager().find(RoomPost)).toMatchObject([{ status: 'closed' }]);
    expect(await getManager().findBy(ListingAccessRequest, { status: 'approved' })).toMatchObject([
      { userId: buyer.id },
    ]);
  });
});

describe('transferring ownership', () => {
  it('swaps the roles in the same workspace and mails the new owner', async () => {
    const claimed = await createClaimedFacility();
    const successor = await createMember(claimed.workspace, 'staff');

    await transferOwnership(claimed, successor);

    expect(await listMemberships(claimed.owner)).toMatchObject([{ role: 'manager' }]);
    expect(await listMemberships(successor)).toMatchObject([{ role: 'owner', workspaceId: claimed.workspace.id }]);
    expect(await waitForMail(successor)).toMatchObject([{ subject: 'You now own Test Facility on Sabal' }]);
  });

  it("revokes the former owner's claim, listing access and posts", async () => {
    const claimed = await createClaimedFacility();
    await createRoomPost(claimed);
    await createListingRequest(claimed.owner, claimed.facility, { status: 'approved' });

    await transferOwnership(claimed, await createMember(claimed.workspace, 'manager'));

    expect(await getManager().find(Claim)).toMatchObject([{ status: 'revoked' }]);
    expect(await getManager().find(ListingAccessRequest)).toMatchObject([{ status: 'revoked' }]);
    expect(await getManager().find(RoomPost)).toMatchObject([{ status: 'closed' }]);
  });

  it("keeps the workspace when the new owner's claim is confirmed", async () => {
    const claimed = await createClaimedFacility();
    const successor = await createMember(claimed.workspace, 'manager');
    await transferOwnership(claimed, successor);

    await confirmClaim(await createModerator(), await createClaim(successor, claimed.facility)).expect(204);

    expect(await listMemberships(successor)).toMatchObject([{ role: 'owner', workspaceId: claimed.workspace.id }]);
  });

  it('refuses a revoked member, a member of another workspace and the current owner', async () => {
    const claimed = await createClaimedFacility();
    const revokedMember = await createMember(claimed.workspace, 'manager');
    await revokeMembership(claimed.workspace, revokedMember);
    const otherMember = await createMember((await createClaimedFacility()).workspace, 'manager');

    const responses = await Promise.all(
      [revokedMember, otherMember, claimed.owner].map((user) => transferOwnership(claimed, user)),
    );

    expect(responses.map(({ body }) => body.code)).toEqual(Array(3).fill('successor_not_active'));
  });

  it('refuses a member who is awaiting deletion', async () => {
    const claimed = await createClaimedFacility();
    const successor = await createMember(claimed.workspace, 'manager', { deletionRequestedAt: clock.getNow() });

    expect((await transferOwnership(claimed, successor)).body).toMatchObject({ code: 'account_unavailable' });
  });
});

describe('concurrent requests', () => {
  it('confirm one of four competing claims', async () => {
    const [moderator, facility] = [await createModerator(), await createFacility()];
    const claims = await Promise.all([1, 2, 3, 4].map(async () => createClaim(await createUser(), facility)));

    const responses = await Promise.all(claims.map((claim) => confirmClaim(moderator, claim)));

    expect(listStatuses(responses)).toEqual([204, 409, 409, 409]);
    expect(await countOwners()).toBe(1);
  });

  it('apply one of two transfers', async () => {
    const claimed = await createClaimedFacility();
    const members = [await createMember(claimed.workspace, 'manager'), await createMember(claimed.workspace, 'staff')];

    const responses = await Promise.all(members.map((member) => transferOwnership(claimed, member)));

    expect(listStatuses(responses)).toEqual([204, 403]);
    expect(await countOwners()).toBe(1);
  });

  it('apply either a transfer or a replacement of the same owner', async () => {
    const claimed = await createClaimedFacility();
    const [moderator, successor] = [await createModerator(), await createMember(claimed.workspace, 'manager')];
    const claim = await createClaim(await createUser(), claimed.facility);

    const responses = await Promise.all([
      transferOwnership(claimed, successor),
      confirmClaim(moderator, claim, { replacedOwnerId: claimed.owner.id }),
    ]);

    expect(listStatuses(responses)).toEqual([204, expect.toBeOneOf([403, 409])]);
    expect(await countOwners()).toBe(1);
  });

  it('keep an owner when the successor leaves during the transfer', async () => {
    const claimed = await createClaimedFacility();
    const successor = await createMember(claimed.workspace, 'manager');

    const responses = await Promise.all([
      transferOwnership(claimed, successor),
      createClient(successor).delete(`/workspaces/${claimed.workspace.id}/own-membership`),
    ]);

    expect(listStatuses(responses)).toEqual([204, expect.toBeOneOf([403, 409])]);
    expect(await countOwners()).toBe(1);
  });

  it("apply either a transfer or the successor's deletion request", async () => {
    const claimed = await createClaimedFacility();
    const successor = await createMember(claimed.workspace, 'manager');

    const responses = await Promise.all([
      transferOwnership(claimed, successor),
      createClient(successor).post('/account/deletion'),
    ]);

    expect(listStatuses(responses)).toEqual([204, 409]);
    expect(await countOwners()).toBe(1);
  });

  it("refuse a confirmation that arrives during the claimant's deletion request", async () => {
    const [moderator, user] = [await createModerator(), await createUser()];
    const claim = await createClaim(user, await createFacility());

    const { confirmation } = await getManager().transaction(async (manager) => {
      await acquireOwnershipLock(manager);
      const pendingCode = confirmClaim(moderator, claim).then(({ body }) => body.code);
      await waitForLockWaiter();
      await manager.update(User, { id: user.id }, { deletionRequestedAt: clock.getNow() });
      return { confirmation: pendingCode };
    });

    expect(await confirmation).toBe('account_unavailable');
  });
});
