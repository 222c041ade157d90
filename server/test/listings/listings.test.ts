import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { ListingAccessRequest } from '../../src/listings/listing-access-request.entity.js';
import { MAX_PENDING_REQUEST_COUNT } from '../../src/listings/listing-access.service.js';
import { Listing } from '../../src/listings/listing.entity.js';
import { revokeListingAccess } from '../../src/listings/revoke-listing-access.js';
import { User } from '../../src/users/user.entity.js';
import { createFacility } from '../factories/facilities.js';
import { createUser } from '../factories/users.js';
import { createClaimedFacility } from '../factories/workspaces.js';
import { clock, createClient, getManager, useTestServer } from '../support/test-server.js';
import { CONTENT, getListingState, requestAccess, saveListing } from './requests.js';

useTestServer();

async function createRequest(values: Partial<ListingAccessRequest>) {
  const user = await createUser();
  const facilityId = values.facilityId ?? (await createFacility()).id;
  await requestAccess(user, facilityId);
  await getManager().update(ListingAccessRequest, { userId: user.id }, values);
  return { user, facilityId };
}

async function createListing() {
  const { user, facilityId } = await createRequest({ status: 'approved' });
  await saveListing(user, facilityId);
  return { user, facilityId };
}

function revokeAccess(facilityId: string, userId: string) {
  return getManager().transaction((manager) => revokeListingAccess(manager, { facilityId, userId }));
}

describe('listing access', () => {
  it('shows a rejection and its reason to the requester alone', async () => {
    const { user, facilityId } = await createRequest({ status: 'rejected', rejectionReason: 'No proof.' });

    expect((await getListingState(facilityId, user)).access).toMatchObject({
      status: 'rejected',
      rejectionReason: 'No proof.',
    });
    expect((await getListingState(facilityId)).access).toBeNull();
  });

  it.each(['rejected', 'revoked'] as const)('accepts a new request after a %s one', async (status) => {
    const { user, facilityId } = await createRequest({ status });

    await requestAccess(user, facilityId);

    expect((await getListingState(facilityId, user)).access?.status).toBe('pending');
  });

  it.each([
    ['one id, as a retry does', true, [200, 200]],
    ['different ids', false, [200, 409]],
  ])('stores one of two simultaneous requests with %s', async (_name, isRetry, expectedStatuses) => {
    const [user, facility, id] = [await createUser(), await createFacility(), randomUUID()];

    const responses = await Promise.all(
      [id, isRetry ? id : randomUUID()].map((requestId) => requestAccess(user, facility.id, requestId)),
    );

    expect(responses.map(({ status }) => status).toSorted((first, second) => first - second)).toEqual(expectedStatuses);
    expect(await getManager().count(ListingAccessRequest)).toBe(1);
  });

  it('limits the pending requests of one user', async () => {
    const user = await createUser();
    for (let index = 0; index < MAX_PENDING_REQUEST_COUNT; index++)
      await requestAccess(user, (await createFacility()).id);

    const response = await requestAccess(user, (await createFacility()).id);

    expect(response.body).toMatchObject({ status: 409, code: 'too_many_listing_requests' });
  });

  it('refuses an unknown facility', async () => {
    expect((await requestAccess(await createUser(), randomUUID())).status).toBe(404);
  });
});

describe('listing', () => {
  it('shows the latest saved content to other users', async () => {
    const { user, facilityId } = await createListing();

    await saveListing(user, facilityId, { website: null });

    expect((await getListingState(facilityId)).listing).toMatchObject({ ...CONTENT, website: null });
  });

  it.each(['pending', 'rejected', 'revoked'] as const)('cannot be saved under a %s request', async (status) => {
    const { user, facilityId } = await createRequest({ status });

    expect((await saveListing(user, facilityId)).body).toMatchObject({ code: 'listing_access_required' });
  });

  it('cannot be saved through ownership alone', async () => {
    const { owner, facility } = await createClaimedFacility();

    expect((await saveListing(owner, facility.id)).body).toMatchObject({ code: 'listing_access_required' });
  });

  it('is deleted only by a user with access', async () => {
    const { user, facilityId } = await createListing();
    const path = `/facilities/${facilityId}/listing`;

    const refusal = await createClient(await createUser()).delete(path);
    await createClient(user).delete(path);

    expect(refusal.status).toBe(409);
    expect((await getListingState(facilityId)).listing).toBeNull();
  });

  it.each(['http://home.example', 'javascript:alert(1)', 'https://state.example@other.example', 'https://'])(
    'refuses the website %s',
    async (website) => {
      const { user, facilityId } = await createRequest({ status: 'approved' });

      const response = await saveListing(user, facilityId, { website });

      expect(response.body).toMatchObject({ status: 422, fieldErrors: [{ field: 'website' }] });
    },
  );

  it.each(['suspendedAt', 'deletionRequestedAt'])("is hidden once its author's %s is set", async (column) => {
    const { user, facilityId } = await createListing();

    await getManager().update(User, user.id, { [column]: clock.getNow() });

    expect((await getListingState(facilityId)).listing).toBeNull();
  });

  it('is purged with its author', async () => {
    const { user } = await createListing();

    await getManager().delete(User, user.id);

    expect(await getManager().count(Listing)).toBe(0);
  });

  it("is deleted when its author's access is revoked", async () => {
    const { user, facilityId } = await createListing();

    await revokeAccess(facilityId, user.id);

    expect(await getManager().count(Listing)).toBe(0);
    expect((await getListingState(facilityId, user)).access?.status).toBe('revoked');
  });

  it("stays when another user's access is revoked", async () => {
    const { facilityId } = await createListing();
    const { user: otherUser } = await createRequest({ facilityId, status: 'approved' });

    await revokeAccess(facilityId, otherUser.id);

    expect((await getListingState(facilityId)).listing).toMatchObject(CONTENT);
  });
});
