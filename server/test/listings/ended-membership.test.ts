import { describe, expect, it } from 'vitest';
import { Listing } from '../../src/listings/listing.entity.js';
import { Membership } from '../../src/members/membership.entity.js';
import { User } from '../../src/users/user.entity.js';
import { createClaim, createListingGrant, createListingRequest } from '../factories/cases.js';
import { createFacility } from '../factories/facilities.js';
import { createModerator, createUser, type TestUser } from '../factories/users.js';
import { createClaimedFacility, createMember } from '../factories/workspaces.js';
import { revokeMember } from '../members/requests.js';
import { confirmClaim } from '../support/moderation.js';
import { clock, createClient, getManager, useTestServer } from '../support/test-server.js';
import { getListingState, saveListing } from './requests.js';

useTestServer();

async function createTeam() {
  const claimedFacility = await createClaimedFacility();
  return { ...claimedFacility, member: await createMember(claimedFacility.workspace, 'manager') };
}

type Team = Awaited<ReturnType<typeof createTeam>>;

async function getAccessStatus(user: TestUser, facility: { id: string }) {
  return (await getListingState(facility.id, user)).access?.status;
}

async function removeMember({ owner, workspace, member }: Team): Promise<void> {
  await revokeMember(owner, workspace, member);
}

async function leaveFacility({ workspace, member }: Team): Promise<void> {
  await createClient(member).delete(`/workspaces/${workspace.id}/own-membership`).expect(204);
}

describe.each([
  ['removing a member', removeMember],
  ['leaving a facility', leaveFacility],
])('%s', (_name, endMembership) => {
  it("ends the member's listing access", async () => {
    const team = await createTeam();
    await createListingGrant(team.member, team.facility);

    await endMembership(team);

    expect((await saveListing(team.member, team.facility.id)).body.code).toBe('listing_access_required');
  });

  it("revokes the member's pending request", async () => {
    const team = await createTeam();
    await createListingRequest(team.member, team.facility);

    await endMembership(team);

    expect(await getAccessStatus(team.member, team.facility)).toBe('revoked');
  });

  it("keeps the member's access to another facility", async () => {
    const team = await createTeam();
    const otherFacility = await createFacility();
    await createListingGrant(team.member, otherFacility);

    await endMembership(team);

    expect(await getAccessStatus(team.member, otherFacility)).toBe('approved');
  });

  it('keeps the access of someone who never was a member', async () => {
    const team = await createTeam();
    const consultant = await createUser();
    await createListingGrant(consultant, team.facility);

    await endMembership(team);

    expect(await getAccessStatus(consultant, team.facility)).toBe('approved');
  });

  it("reassigns the member's listing to an owner who has listing access", async () => {
    const team = await createTeam();
    const ownerGrant = await createListingGrant(team.owner, team.facility);
    await createListingGrant(team.member, team.facility);
    await saveListing(team.member, team.facility.id).expect(200);

    await endMembership(team);

    expect(await getManager().find(Listing)).toMatchObject([{ accessRequestId: ownerGrant.id }]);
  });

  it("keeps the member's listing published when the owner has no listing access", async () => {
    const team = await createTeam();
    await createListingGrant(team.member, team.facility);
    await saveListing(team.member, team.facility.id).expect(200);

    await endMembership(team);

    expect((await getListingState(team.facility.id)).listing).not.toBeNull();
  });
});

describe('a removal', () => {
  it.each(['suspendedAt', 'deletionRequestedAt'])(
    'does not republish the listing of a member with %s set',
    async (key) => {
      const team = await createTeam();
      await createListingGrant(team.owner, team.facility);
      await createListingGrant(team.member, team.facility);
      await saveListing(team.member, team.facility.id).expect(200);
      await getManager().update(User, { id: team.member.id }, { [key]: clock.getNow() });

      await removeMember(team);

      expect((await getListingState(team.facility.id)).listing).toBeNull();
    },
  );
});

it("reassigns the former owner's listing to a successor who has listing access", async () => {
  const { owner, member, facility, workspace } = await createTeam();
  await createListingGrant(owner, facility);
  const successorGrant = await createListingGrant(member, facility);
  await saveListing(owner, facility.id).expect(200);
  const { id: membershipId } = await getManager().findOneByOrFail(Membership, { userId: member.id });

  await createClient(owner).post(`/workspaces/${workspace.id}/ownership-transfer`).send({ membershipId }).expect(204);

  expect(await getManager().find(Listing)).toMatchObject([{ accessRequestId: successorGrant.id }]);
});

describe("a removed member's listing", () => {
  async function createFormerMemberListing(): Promise<Team> {
    const team = await createTeam();
    await createListingGrant(team.member, team.facility);
    await saveListing(team.member, team.facility.id).expect(200);
    await removeMember(team);
    return team;
  }

  it("stays when another user's access is removed", async () => {
    const { owner, facility } = await createFormerMemberListing();
    const grant = await createListingGrant(await createUser(), facility);

    await createClient(owner).delete(`/listing-grants/${grant.id}`).expect(204);

    expect((await getListingState(facility.id)).listing).not.toBeNull();
  });

  it('is deleted when a moderator replaces the owner', async () => {
    const { owner, facility } = await createFormerMemberListing();
    const claim = await createClaim(await createUser(), facility);

    await confirmClaim(await createModerator(), claim, { replacedOwnerId: owner.id }).expect(204);

    expect(await getManager().find(Listing)).toEqual([]);
  });
});

describe('a removed member', () => {
  it('keeps later access when the removal is repeated', async () => {
    const team = await createTeam();
    const { id } = await getManager().findOneByOrFail(Membership, { userId: team.member.id });
    await removeMember(team);
    await createListingGrant(team.member, team.facility);

    await createClient(team.owner).delete(`/workspaces/${team.workspace.id}/members/${id}`).expect(204);

    expect(await getAccessStatus(team.member, team.facility)).toBe('approved');
  });

  it('gets no access from a simultaneous approval', async () => {
    const team = await createTeam();
    const request = await createListingRequest(team.member, team.facility);
    const moderatorClient = createClient(await createModerator());

    await Promise.all([
      moderatorClient.post(`/moderation/listing-requests/${request.id}/approval`),
      leaveFacility(team),
    ]);

    expect(await getAccessStatus(team.member, team.facility)).toBe('revoked');
  });
});

it("ends the listing access of a suspended member whom the owner's account deletion removes", async () => {
  const { owner, member, facility } = await createTeam();
  await createListingGrant(member, facility);
  await getManager().update(User, { id: member.id }, { suspendedAt: clock.getNow() });

  await createClient(owner).post('/account/deletion').expect(204);

  await getManager().update(User, { id: member.id }, { suspendedAt: null });
  expect(await getAccessStatus(member, facility)).toBe('revoked');
});
