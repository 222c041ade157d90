import { describe, expect, it } from 'vitest';
import { createClaim, createLicenseCheck, createListingRequest, createReport } from '../factories/cases.js';
import { createFacility } from '../factories/facilities.js';
import { createModerator, createUser } from '../factories/users.js';
import { createClaimedFacility, createMember } from '../factories/workspaces.js';
import { clock, createClient, useTestServer } from '../support/test-server.js';

useTestServer();

async function getAsModerator(path: string, query = {}) {
  return (
    await createClient(await createModerator())
      .get(`/moderation/${path}`)
      .query(query)
  ).body;
}

describe('the review queue', () => {
  it('counts the open cases of each kind', async () => {
    const { owner, facility } = await createClaimedFacility();
    await createLicenseCheck(owner, facility);
    for (const user of [await createUser(), await createUser()]) {
      await createClaim(user, facility);
      await createListingRequest(user, facility);
    }
    await createReport({ targetId: (await createReport()).targetId });
    await createReport({ status: 'dismissed' });

    expect(await getAsModerator('case-counts')).toEqual({ claim: 1, license_check: 1, listing_request: 2, report: 1 });
  });

  it('stops counting at 100', async () => {
    const reporter = await createUser();
    await Promise.all(Array.from({ length: 101 }, () => createReport({ reporter })));

    expect((await getAsModerator('case-counts')).report).toBe(100);
  });

  it('lists competing claims as one case, at the position of the oldest', async () => {
    const contestedFacility = await createFacility({ name: 'Contested' });
    for (const facility of [contestedFacility, await createFacility({ name: 'Other' }), contestedFacility]) {
      await createClaim(await createUser(), facility);
      clock.advanceTime({ minutes: 1 });
    }

    const { items } = await getAsModerator('cases', { kind: 'claim' });

    expect(items).toMatchObject([
      { facilityName: 'Contested', submissionCount: 2 },
      { facilityName: 'Other', submissionCount: 1 },
    ]);
  });

  it('pages through cases that share one timestamp', async () => {
    const reporter = await createUser();
    for (let index = 0; index < 31; index++) await createReport({ reporter });

    const firstPage = await getAsModerator('cases', { kind: 'report' });
    const secondPage = await getAsModerator('cases', { kind: 'report', cursor: firstPage.nextCursor });

    expect(new Set([...firstPage.items, ...secondPage.items].map(({ id }) => id)).size).toBe(31);
    expect(secondPage).toMatchObject({ items: [expect.anything()], nextCursor: null });
  });

  it('leaves out the claim of an account awaiting deletion', async () => {
    await createClaim(await createUser({ deletionRequestedAt: clock.getNow() }), await createFacility());

    expect((await getAsModerator('cases', { kind: 'claim' })).items).toEqual([]);
  });
});

describe('a case', () => {
  it('shows competing claims beside the state record and the current owner', async () => {
    const { owner, facility } = await createClaimedFacility({ licenseNumber: '5120' });
    const claim = await createClaim(await createUser(), facility, { licenseNumber: 'AL 05120' });
    clock.advanceTime({ minutes: 1 });
    await createClaim(await createUser(), facility, { licenseNumber: '5121' });

    expect(await getAsModerator(`claims/${claim.id}`)).toMatchObject({
      facility: { licenseNumber: '5120' },
      owner: { id: owner.id },
      claims: [
        { licenseNumber: 'AL 05120', isLicenseNumberMatch: true },
        { licenseNumber: '5121', isLicenseNumberMatch: false },
      ],
    });
  });

  it("shows a listing requester's role at the facility", async () => {
    const { workspace, facility } = await createClaimedFacility();
    const request = await createListingRequest(await createMember(workspace, 'manager'), facility);

    expect(await getAsModerator(`listing-requests/${request.id}`)).toMatchObject({ memberRole: 'manager' });
  });

  it('offers suspension but no hiding for a reported user', async () => {
    const { id } = await createUser();
    const report = await createReport({ targetType: 'user', targetId: id, authorId: id });

    expect(await getAsModerator(`reports/${report.id}`)).toMatchObject({ actions: ['dismiss', 'suspend'] });
  });
});
