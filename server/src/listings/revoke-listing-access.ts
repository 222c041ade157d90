import { In, type EntityManager, type FindOperator } from 'typeorm';
import { ListingAccessRequest } from './listing-access-request.entity.js';
import { Listing } from './listing.entity.js';

interface RequestFilter {
  facilityId: string;
  userId: string | FindOperator<string>;
}

/** Revokes the approved and pending requests that match `filter`. A listing that was saved under one stays published. */
export async function revokeListingRequests(manager: EntityManager, filter: RequestFilter): Promise<void> {
  await manager.update(ListingAccessRequest, { ...filter, status: In(['pending', 'approved']) }, { status: 'revoked' });
}

/** Like revokeListingRequests, and deletes a listing that a matching user saved last. `manager` must be in a transaction. */
export async function revokeListingAccess(manager: EntityManager, filter: RequestFilter): Promise<void> {
  await revokeListingRequests(manager, filter);
  const requests = await manager.findBy(ListingAccessRequest, filter);
  await manager.delete(Listing, { accessRequestId: In(requests.map(({ id }) => id)) });
}
