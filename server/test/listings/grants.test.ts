import { describe, expect, it } from 'vitest';
import { User } from '../../src/users/user.entity.js';
import { createClaim, createListingGrant, createListingRequest } from '../factories/cases.js';
import { createFacility } from '../factories/facilities.js';
import { createModerator, createUser, type TestUser } from '../factories/users.js';
import { createClaimedFacility, createMember } from '../factories/workspaces.js';
import { waitForMail } from '../support/moderation.js';
import { clock, createClient, getManager, useTestServer } from '../support/test-server.js';
import { getListingState, saveListing } from './requests.js';

useTestServer();

function listGrants(user: TestUser, facility: { id: string }) {
  return createClient(user).get(`/facilities/${facility.id}/listing/grants`);
}

function revokeGrant(user: TestUser, grant: { id: string }) {
  return createClient(user).delete(`/listing-grants/${grant.id}`);
}

async function listDecisions(): Promise<unknown[]> {
  return (await createClient(await createModerator()).get('/moderation/decisions')).body.items;
}

/** Creates an owned facility whose listing a non-member may edit. */
async function createGrantedFacility() {
  const claimedFacility = await createClaimedFacility({ name: 'Casa Uno' });
  const grantee = await createUser({ displayName: 'Priya Raman' });
  return { ...claimedFacility, grantee, grant: await createListingGrant(grantee, claimedFacility.facility) };
}

describe('the list of grants', () => {
  it("shows the owner each grantee's role and the listing's author, without addresses", async () => {
    const { owner, facility, workspace } = await createGrantedFacility();
    const manager = await createMember(workspace, 'manager');
    clock.advanceTime({ minutes: 1 });
    await createListingGrant(manager, facility);
    await saveListing(manager, facility.id);

    const response = await listGrants(owner, facility);

    expect(response.body.items).toMatchObject([
      { displayName: 'Priya Raman', email: null, memberRole: null, isListingAuthor: false, canRevoke: true },
      { email: null, memberRole: 'manager', isListingAuthor: true, canRevoke: true },
    ]);
  });

  it('shows a moderator the addresses', async () => {
    const { facility, grantee } = await createGrantedFacility();

    const response = await listGrants(await createModerator(), facility);

    expect(response.body.items).toMatchObject([{ email: grantee.email, canRevoke: true }]);
  });

  it.each(['pending', 'rejected', 'revoked'] as const)('leaves out a %s request', async (status) => {
    const { owner, facility } = await createClaimedFacility();
    await createListingRequest(await createUser(), facility, { status });

    expect((await listGrants(owner, facility)).body.items).toEqual([]);
  });

  it('is offered to the owner and moderators only', async () => {
    const { owner, facility, workspace, grantee } = await createGrantedFacility();
    const users = [owner, await createModerator(), await createMember(workspace, 'manager'), grantee];

    const states = await Promise.all(users.map((user) => getListingState(facility.id, user)));

    expect(states.map(({ canManageGrants }) => canManageGrants)).toEqual([true, true, false, false]);
  });
});

it("refuses to list or revoke for a manager, a grantee or another facility's owner", async () => {
  const { facility, workspace, grantee, grant } = await createGrantedFacility();
  const users = [await createMember(workspace, 'manager'), grantee, (await createClaimedFacility()).owner];

  const responses = await Promise.all(users.flatMap((user) => [listGrants(user, facility), revokeGrant(user, grant)]));

  expect(responses.map(({ status }) => status)).toEqual([403, 403, 403, 403, 403, 403]);
});

describe("the owner's revocation", () => {
  it('ends the access of someone who never was a member', async () => {
    const { owner, facility, grantee, grant } = await createGrantedFacility();

    await revokeGrant(owner, grant).expect(204);

    expect((await saveListing(grantee, facility.id)).body.code).toBe('listing_access_required');
  });

  it('deletes the listing that the grantee last saved', async () => {
    const { owner, facility, grantee, grant } = await createGrantedFacility();
    await createListingGrant(owner, facility);
    await saveListing(grantee, facility.id).expect(200);

    await revokeGrant(owner, grant);

    expect((await getListingState(facility.id)).listing).toBeNull();
  });

  it('leaves later access alone when it is repeated', async () => {
    const { owner, facility, grantee, grant } = await createGrantedFacility();
    await revokeGrant(owner, grant);
    await createListingGrant(grantee, facility);

    await revokeGrant(owner, grant).expect(204);

    expect((await saveListing(grantee, facility.id)).status).toBe(200);
  });

  it('is not a logged decision, even when the owner is a moderator', async () => {
    const { owner, grant } = await createGrantedFacility();
    await getManager().update(User, { id: owner.id }, { role: 'moderator' });

    await revokeGrant(owner, grant).expect(204);

    expect(await listDecisions()).toEqual([]);
  });

  it("shows in the case of the grantee's next request", async () => {
    const { owner, facility, grantee, grant } = await createGrantedFacility();
    await revokeGrant(owner, grant);
    const request = await createListingRequest(grantee, facility);

    const response = await createClient(await createModerator()).get(`/moderation/listing-requests/${request.id}`);

    expect(response.body.hasRevokedRequest).toBe(true);
  });
});

describe("a moderator's revocation", () => {
  it('ends access to a facility that has no owner', async () => {
    const [facility, grantee] = [await createFacility(), await createUser()];
    const grant = await createListingGrant(grantee, facility);

    await revokeGrant(await createModerator(), grant).expect(204);

    expect((await saveListing(grantee, facility.id)).body.code).toBe('listing_access_required');
  });

  it('is logged once when it is repeated', async () => {
    const { grant } = await createGrantedFacility();
    const moderator = await createModerator();

    await Promise.all([revokeGrant(moderator, grant), revokeGrant(moderator, grant)]);

    expect(await listDecisions()).toMatchObject([
      { action: 'listing_revoked', subjectName: 'Priya Raman', facilityName: 'Casa Uno' },
    ]);
  });

  it('is e-mailed to the grantee', async () => {
    const { grantee, grant } = await createGrantedFacility();

    await revokeGrant(await createModerator(), grant);

    expect(await waitForMail(grantee)).toMatchObject([{ subject: 'You can no longer edit the listing of Casa Uno' }]);
  });

  it('is refused while the moderator is claiming the facility', async () => {
    const { facility, grant } = await createGrantedFacility();
    const moderator = await createModerator();
    await createClaim(moderator, facility);

    expect((await listGrants(moderator, facility)).body.items).toMatchObject([{ canRevoke: false }]);
    expect((await revokeGrant(moderator, grant)).body).toMatchObject({ status: 409, code: 'own_case' });
  });
});
