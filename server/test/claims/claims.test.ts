import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { Claim } from '../../src/claims/claim.entity.js';
import { ProofPhoto } from '../../src/claims/proof-photo.entity.js';
import { createClaim } from '../factories/cases.js';
import { createFacility } from '../factories/facilities.js';
import { createModerator, createUser, type TestUser } from '../factories/users.js';
import { createClaimedFacility, createMember } from '../factories/workspaces.js';
import { getClaimState, rejectRequest } from '../support/moderation.js';
import { clock, createClient, getManager, runSweep, useTestServer } from '../support/test-server.js';

useTestServer();

function createImage(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: 'white' } });
}

const JPEG = await createImage(40, 20).jpeg().toBuffer();

function submitClaim(user: TestUser, facility: { id: string }, { id = randomUUID(), image = JPEG as Buffer } = {}) {
  const body = { id, facilityId: facility.id, claimantRole: 'owner', licenseNumber: '90001' };
  return createClient(user)
    .post('/claims')
    .send({ ...body, photo: image.toString('base64') });
}

describe('submitting a claim', () => {
  it('lists the claim as pending with its facility', async () => {
    const [user, facility] = [await createUser(), await createFacility()];

    await submitClaim(user, facility).expect(200);

    const { body } = await createClient(user).get('/claims');
    expect(body.items).toMatchObject([{ status: 'pending', facility: { id: facility.id } }]);
  });

  it('stores one claim when the same request arrives twice at once', async () => {
    const [user, facility, id] = [await createUser(), await createFacility(), randomUUID()];

    const responses = await Promise.all([submitClaim(user, facility, { id }), submitClaim(user, facility, { id })]);

    expect(responses.map(({ status }) => status)).toEqual([200, 200]);
    expect(await getManager().count(Claim)).toBe(1);
  });

  it("refuses the id of another user's claim", async () => {
    const facility = await createFacility();
    const { body } = await submitClaim(await createUser(), facility);

    const response = await submitClaim(await createUser(), facility, { id: body.id });

    expect(response.body).toMatchObject({ status: 409, code: 'id_conflict' });
  });

  it.each(['pending', 'confirmed'] as const)('refuses a second claim beside a %s one', async (status) => {
    const [user, facility] = [await createUser(), await createFacility()];
    await createClaim(user, facility, { status });

    const response = await submitClaim(user, facility);

    expect(response.body).toMatchObject({ status: 409, code: 'claim_exists' });
  });

  it('accepts a new claim after a rejection', async () => {
    const [user, facility] = [await createUser(), await createFacility()];
    await rejectRequest(await createModerator(), 'claim', await createClaim(user, facility)).expect(204);
    clock.advanceTime({ minutes: 1 });

    await submitClaim(user, facility);

    expect((await getClaimState(user, facility)).claim.status).toBe('pending');
  });

  it('refuses a 21st pending claim', async () => {
    const user = await createUser();
    for (let index = 0; index < 20; index++) await createClaim(user, await createFacility());

    const response = await submitClaim(user, await createFacility());

    expect(response.body).toMatchObject({ status: 409, code: 'too_many_claims' });
  });

  it('returns 404 for an unknown facility', async () => {
    const response = await submitClaim(await createUser(), { id: randomUUID() });

    expect(response.status).toBe(404);
  });
});

describe('the proof photo', () => {
  it('is stored upright, at most 1600 pixels long and without metadata', async () => {
    const image = await createImage(3200, 1600)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '25/1 51/1 0/1' } })
      .jpeg()
      .toBuffer();
    const { body: claim } = await submitClaim(await createUser(), await createFacility(), { image });

    const { body } = await createClient(await createModerator()).get(`/moderation/claims/${claim.id}/photo`);

    const { width, height, exif } = await sharp(Buffer.from(body.base64, 'base64')).metadata();
    expect({ width, height, exif }).toEqual({ width: 800, height: 1600, exif: undefined });
  });

  it.each([
    ['an SVG', async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ['a truncated JPEG', async () => JPEG.subarray(0, 100)],
    ['over 25 megapixels', () => createImage(5001, 5000).png().toBuffer()],
  ])('is refused when it is %s', async (_description, createInput) => {
    const response = await submitClaim(await createUser(), await createFacility(), { image: await createInput() });

    expect(response.body).toMatchObject({ status: 422, fieldErrors: [{ field: 'photo', code: 'unreadable_photo' }] });
  });

  it.each([
    [4_000_000, 200],
    [5_000_000, 413],
  ])('of %i bytes gets status %i', async (byteCount, status) => {
    const image = Buffer.concat([JPEG], byteCount);

    const response = await submitClaim(await createUser(), await createFacility(), { image });

    expect(response.status).toBe(status);
  });

  it('is deleted 30 days after the decision and not before', async () => {
    const [moderator, facility] = [await createModerator(), await createFacility()];
    const claims = [];
    for (let index = 0; index < 3; index++) claims.push((await submitClaim(await createUser(), facility)).body);
    const [expiredClaim, recentClaim, pendingClaim] = claims;
    await rejectRequest(moderator, 'claim', expiredClaim);
    clock.advanceTime({ minutes: 1 });
    await rejectRequest(moderator, 'claim', recentClaim);
    clock.advanceTime({ hours: 30 * 24, minutes: -1 });

    await runSweep('delete-expired-proof-photos');

    const photos = await getManager().find(ProofPhoto);
    expect(new Set(photos.map(({ claimId }) => claimId))).toEqual(new Set([recentClaim.id, pendingClaim.id]));
  });
});

describe('withdrawing a claim', () => {
  it('deletes the claim with its photo', async () => {
    const user = await createUser();
    const { body: claim } = await submitClaim(user, await createFacility());

    await createClient(user).delete(`/claims/${claim.id}`).expect(204);

    expect([await getManager().count(Claim), await getManager().count(ProofPhoto)]).toEqual([0, 0]);
  });

  it("returns 404 for another user's claim", async () => {
    const claim = await createClaim(await createUser(), await createFacility());

    const response = await createClient(await createUser()).delete(`/claims/${claim.id}`);

    expect(response.status).toBe(404);
  });

  it('refuses a decided claim', async () => {
    const user = await createUser();
    const claim = await createClaim(user, await createFacility(), { status: 'confirmed' });

    const response = await createClient(user).delete(`/claims/${claim.id}`);

    expect(response.body).toMatchObject({ status: 409, code: 'already_decided' });
  });
});

describe('the claim state', () => {
  it("does not disclose another user's pending claim", async () => {
    const facility = await createFacility();
    await createClaim(await createUser(), facility);

    expect(await getClaimState(await createUser(), facility)).toMatchObject({ owner: 'nobody', claim: null });
  });

  it('tells the owner from other users', async () => {
    const { owner, facility } = await createClaimedFacility();

    expect(await getClaimState(owner, facility)).toMatchObject({ owner: 'caller', claim: { status: 'confirmed' } });
    expect(await getClaimState(await createUser(), facility)).toMatchObject({ owner: 'other', claim: null });
  });
});

describe('requesting a license check', () => {
  function requestCheck(user: TestUser, facility: { id: string }, id = randomUUID()) {
    return createClient(user).post('/license-checks').send({ id, facilityId: facility.id, note: '' });
  }

  it('returns the same pending check on a retry', async () => {
    const { owner, facility } = await createClaimedFacility();
    const { body: check } = await requestCheck(owner, facility);

    const response = await requestCheck(owner, facility, check.id);

    expect(response.body).toMatchObject({ id: check.id, status: 'pending' });
  });

  it('refuses a second pending check', async () => {
    const { owner, facility } = await createClaimedFacility();
    await requestCheck(owner, facility);

    expect((await requestCheck(owner, facility)).body).toMatchObject({ code: 'license_check_pending' });
  });

  it('refuses a manager', async () => {
    const { workspace, facility } = await createClaimedFacility();

    const response = await requestCheck(await createMember(workspace, 'manager'), facility);

    expect(response.body).toMatchObject({ status: 409, code: 'claim_not_confirmed' });
  });
});
