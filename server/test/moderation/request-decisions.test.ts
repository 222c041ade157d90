import { describe, expect, it } from 'vitest';
import { Claim } from '../../src/claims/claim.entity.js';
import { ListingAccessRequest } from '../../src/listings/listing-access-request.entity.js';
import { Decision } from '../../src/moderation/decision.entity.js';
import { RoomPost } from '../../src/rooms/room-post.entity.js';
import { User } from '../../src/users/user.entity.js';
import { createClaim, createLicenseCheck, createListingRequest } from '../factories/cases.js';
import { createFacility } from '../factories/facilities.js';
import { createRoomPost } from '../factories/rooms.js';
import { createModerator, createUser } from '../factories/users.js';
import { createClaimedFacility } from '../factories/workspaces.js';
import { confirmClaim, getClaimState, listMemberships, rejectRequest, waitForMail } from '../support/moderation.js';
import { createClient, getManager, useTestServer } from '../support/test-server.js';

useTestServer();

const RENEWAL_IN_REVIEW = { ahcaStatus: 'IN REVIEW', listedLicenseExpires: '2026-12-31' };

describe.each([
  { kind: 'claim', createRequest: createClaim },
  { kind: 'license_check', createRequest: createLicenseCheck },
  { kind: 'listing_request', createRequest: createListingRequest },
])('rejecting a $kind', ({ kind, createRequest }) => {
  it('logs and mails the reason', async () => {
    const [moderator, user] = [await createModerator(), await createUser()];

    await rejectRequest(moderator, kind, await createRequest(user, await createFacility()), 'Wrong facility.');

    const { body } = await createClient(moderator).get('/moderation/decisions');
    expect(body.items).toMatchObject([
      { moderatorName: 'Test Moderator', subjectName: 'Test User', rejectionReason: 'Wrong facility.' },
    ]);
    expect(await waitForMail(user)).toMatchObject([{ text: expect.stringContaining('Reason: Wrong facility.') }]);
  });

  it("refuses the moderator's own request", async () => {
    const moderator = await createModerator();

    const response = await rejectRequest(moderator, kind, await createRequest(moderator, await createFacility()));

    expect(response.body).toMatchObject({ status: 409, code: 'own_case' });
  });

  it('applies one of two simultaneous decisions', async () => {
    const moderators = [await createModerator(), await createModerator()];
    const request = await createRequest(await createUser(), await createFacility());

    const responses = await Promise.all(moderators.map((moderator) => rejectRequest(moderator, kind, request)));

    expect(new Set(responses.map(({ body }) => body.code))).toEqual(new Set([undefined, 'already_decided']));
    expect(await getManager().count(Decision)).toBe(1);
  });

  it('leaves no name or reason in the log once the requester is purged', async () => {
    const [moderator, user] = [await createModerator(), await createUser()];
    await rejectRequest(moderator, kind, await createRequest(user, await createFacility()));

    await getManager().delete(User, { id: user.id });

    const { body } = await createClient(moderator).get('/moderation/decisions');
    expect(body.items).toMatchObject([{ subjectName: null, rejectionReason: null, facilityName: 'Test Facility' }]);
  });
});

describe('deciding a claim', () => {
  it('requires a reason for a rejection', async () => {
    const claim = await createClaim(await createUser(), await createFacility());

    const response = await rejectRequest(await createModerator(), 'claim', claim, '  ');

    expect(response.body).toMatchObject({ status: 422, fieldErrors: [{ field: 'reason' }] });
  });

  it('refuses a moderator who owns the facility', async () => {
    const moderator = await createModerator();
    const { facility } = await createClaimedFacility({}, moderator);

    const response = await rejectRequest(moderator, 'claim', await createClaim(await createUser(), facility));

    expect(response.body.code).toBe('own_case');
  });

  it('refuses a moderator with a competing claim', async () => {
    const [moderator, facility] = [await createModerator(), await createFacility()];
    await createClaim(moderator, facility);

    const response = await rejectRequest(moderator, 'claim', await createClaim(await createUser(), facility));

    expect(response.body.code).toBe('own_case');
  });

  it('records a verified expiry 180 days ahead for a renewal', async () => {
    const [user, facility] = [await createUser(), await createFacility(RENEWAL_IN_REVIEW)];
    const claim = await createClaim(user, facility);

    await confirmClaim(await createModerator(), claim, { verifiedLicenseExpires: '2027-07-14' });

    expect((await getClaimState(user, facility)).facility.licenseExpires).toBe('2027-07-14');
  });

  it.each(['2027-01-14', '2027-07-15'])('changes nothing when the verified expiry of a renewal is %s', async (date) => {
    const user = await createUser();
    const claim = await createClaim(user, await createFacility(RENEWAL_IN_REVIEW));

    const response = await confirmClaim(await createModerator(), claim, { verifiedLicenseExpires: date });

    expect(response.body).toMatchObject({ status: 422, fieldErrors: [{ field: 'verifiedLicenseExpires' }] });
    expect(await getManager().find(Claim)).toMatchObject([{ status: 'pending' }]);
    expect(await listMemberships(user)).toEqual([]);
  });
});

describe('verifying a license', () => {
  async function verifyLicense({ owner, facility }: Awaited<ReturnType<typeof createClaimedFacility>>, body: object) {
    const check = await createLicenseCheck(owner, facility);
    return createClient(await createModerator())
      .post(`/moderation/license-checks/${check.id}/verification`)
      .send(body);
  }

  it('records the expiry and the specialties', async () => {
    const claimed = await createClaimedFacility({ listedLicenseExpires: '2027-01-01' });

    await verifyLicense(claimed, { verifiedLicenseExpires: '2029-01-01', verifiedSpecialties: ['lns', 'ecc', 'lns'] });

    expect(await getClaimState(claimed.owner, claimed.facility)).toMatchObject({
      facility: { licenseExpires: '2029-01-01', specialties: ['ecc', 'lns'] },
      licenseCheck: { status: 'verified' },
    });
  });

  it('does not reopen a post that closed when the date passed', async () => {
    const claimed = await createClaimedFacility(RENEWAL_IN_REVIEW);
    await createRoomPost(claimed);

    await verifyLicense(claimed, { verifiedLicenseExpires: '2027-03-01' });

    expect(await getManager().find(RoomPost)).toMatchObject([{ status: 'closed' }]);
  });

  it('refuses a date for a revoked license', async () => {
    const claimed = await createClaimedFacility({ ahcaStatus: 'REVOKED', licenseStatus: 'revoked' });

    const response = await verifyLicense(claimed, { verifiedLicenseExpires: '2027-03-01' });

    expect(response.body).toMatchObject({ status: 409, code: 'license_not_verifiable' });
  });

  it('refuses a verification with no value', async () => {
    expect((await verifyLicense(await createClaimedFacility(), {})).status).toBe(422);
  });
});

describe('approving a listing request', () => {
  it('grants the access and mails the requester', async () => {
    const user = await createUser();
    const request = await createListingRequest(user, await createFacility());

    await createClient(await createModerator()).post(`/moderation/listing-requests/${request.id}/approval`);

    expect(await getManager().find(ListingAccessRequest)).toMatchObject([{ status: 'approved' }]);
    expect(await waitForMail(user)).toMatchObject([{ subject: 'You can now edit the listing of Test Facility' }]);
  });
});
