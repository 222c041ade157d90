import { afterEach, describe, expect, it, vi } from 'vitest';
import { Claim } from '../../src/claims/claim.entity.js';
import { Facility } from '../../src/directory/facility.entity.js';
import { closeIneligibleRoomPosts } from '../../src/rooms/room-eligibility.js';
import { createRoomPost } from '../factories/rooms.js';
import { createUser, type TestUser } from '../factories/users.js';
import { createClaimedFacility, createMember } from '../factories/workspaces.js';
import { clock, createClient, getManager, useTestServer } from '../support/test-server.js';
import { getPage, listBoardIds, sendRoomPost } from './room-requests.js';

useTestServer();

const YESTERDAY = '2027-01-14';

async function getEligibility(user: TestUser): Promise<unknown> {
  return (await createClient(user).get('/room-posts/eligibility').expect(200)).body;
}

describe('room eligibility', () => {
  it('lists no facility for a user without a claim', async () => {
    await createClaimedFacility();

    expect(await getEligibility(await createUser())).toEqual({
      items: [],
      today: '2027-01-15',
      maxAvailableFrom: '2028-01-15',
    });
  });

  it('refuses a post from a manager', async () => {
    const { facility, workspace } = await createClaimedFacility();

    const response = await sendRoomPost({ owner: await createMember(workspace, 'manager'), facility });

    expect(response.body).toMatchObject({ status: 409, code: 'claim_required' });
  });

  it('refuses a post while the claim is pending', async () => {
    const claimed = await createClaimedFacility();
    await getManager().update(Claim, { userId: claimed.owner.id }, { status: 'pending' });

    expect(await getEligibility(claimed.owner)).toMatchObject({ items: [{ reason: 'claim_pending' }] });
    expect((await sendRoomPost(claimed)).body).toMatchObject({ status: 409, code: 'claim_required' });
  });

  it.each<[string, string, Partial<Facility>]>([
    ['date_passed', 'license_expired', { listedLicenseExpires: YESTERDAY }],
    ['date_passed', 'license_expired', { listedLicenseExpires: null }],
    ['renewal_in_review', 'license_expired', { listedLicenseExpires: YESTERDAY, ahcaStatus: 'IN REVIEW' }],
    ['license_expired', 'license_inactive', { licenseStatus: 'expired', ahcaStatus: 'EXPIRED' }],
    ['license_inactive', 'license_inactive', { licenseStatus: 'unknown', ahcaStatus: 'SUSPENDED' }],
  ])('gives the reason %s and refuses with %s for %j', async (reason, code, overrides) => {
    const claimed = await createClaimedFacility(overrides);

    expect(await getEligibility(claimed.owner)).toMatchObject({ items: [{ reason }] });
    expect((await sendRoomPost(claimed)).body).toMatchObject({ status: 409, code });
  });

  it('accepts a post on a verified expiry date', async () => {
    const claimed = await createClaimedFacility({
      listedLicenseExpires: YESTERDAY,
      verifiedLicenseExpires: '2027-04-01',
    });

    expect((await sendRoomPost(claimed)).status).toBe(200);
  });

  it('closes an open post when the license date passes', async () => {
    const claimed = await createClaimedFacility({ listedLicenseExpires: clock.getToday() });
    await createRoomPost(claimed);

    clock.advanceTime({ days: 1 });

    expect(await listBoardIds(claimed.owner)).toEqual([]);
    expect((await getPage(claimed.owner, '/room-posts/mine')).items).toMatchObject([{ status: 'closed' }]);
  });

  it('keeps a post closed after a renewal', async () => {
    const claimed = await createClaimedFacility({ listedLicenseExpires: YESTERDAY });
    await createRoomPost(claimed);

    await closeIneligibleRoomPosts(getManager(), clock.getToday());
    await getManager().update(Facility, claimed.facility.id, { listedLicenseExpires: '2029-01-14' });

    expect(await listBoardIds(claimed.owner)).toEqual([]);
  });
});

describe.each([
  ['America/New_York', 300],
  ['UTC', 0],
  ['Asia/Tokyo', -540],
])('a license that expires on March 1, in the process time zone %s', (timeZone, expectedOffset) => {
  afterEach(() => {
    vi.unstubAllEnvs();
  });

  it.each([
    ['2027-03-02T04:59:00Z', null, 200],
    ['2027-03-02T05:00:00Z', 'date_passed', 409],
  ])('at %s has the reason %s', async (time, reason, expectedStatus) => {
    vi.stubEnv('TZ', timeZone);
    clock.setTime(time);
    const claimed = await createClaimedFacility({ listedLicenseExpires: '2027-03-01' });

    const eligibility = await getEligibility(claimed.owner);

    expect(clock.getNow().getTimezoneOffset()).toBe(expectedOffset);
    expect(eligibility).toMatchObject({ items: [{ reason, facility: { licenseExpires: '2027-03-01' } }] });
    expect((await sendRoomPost(claimed)).status).toBe(expectedStatus);
  });
});
