import { randomUUID } from 'node:crypto';
import type { ListingState } from '../../src/listings/listings.schemas.js';
import { createUser, type TestUser } from '../factories/users.js';
import { createClient } from '../support/test-server.js';

export const CONTENT = {
  description: 'A quiet home.',
  phone: '3055550144',
  website: 'https://home.example/tours',
  languages: ['spanish'],
  paymentTypes: ['medicaid'],
};

export function requestAccess(user: TestUser, facilityId: string, id = randomUUID()) {
  return createClient(user).post(`/facilities/${facilityId}/listing/access-requests`).send({ id, note: 'I own it.' });
}

export function saveListing(user: TestUser, facilityId: string, overrides: object = {}) {
  return createClient(user)
    .put(`/facilities/${facilityId}/listing`)
    .send({ ...CONTENT, ...overrides });
}

export async function getListingState(facilityId: string, user?: TestUser): Promise<ListingState> {
  return (await createClient(user ?? (await createUser())).get(`/facilities/${facilityId}/listing`))
    .body as ListingState;
}
