import { Injectable } from '@nestjs/common';
import { EntityManager, IsNull } from 'typeorm';
import { acquireOwnershipLock } from '../claims/ownership-lock.js';
import { ForbiddenError, NotFoundError } from '../common/api-error.js';
import { Facility } from '../directory/facility.entity.js';
import { findGrantAuthority, type GrantAuthority } from '../listings/grant-authority.js';
import { ListingAccessRequest } from '../listings/listing-access-request.entity.js';
import { Listing } from '../listings/listing.entity.js';
import { revokeListingAccess } from '../listings/revoke-listing-access.js';
import { Membership } from '../members/membership.entity.js';
import type { User } from '../users/user.entity.js';
import { assertNotOwnCase, isPartyToFacility, isPartyToRequest, loadRequest } from './case-rules.js';
import { DecisionsService } from './decisions.service.js';
import type { ListingGrantList } from './listing-grants.schemas.js';

async function requireAuthority(manager: EntityManager, user: User, facilityId: string): Promise<GrantAuthority> {
  const authority = await findGrantAuthority(manager, user, facilityId);
  if (!authority) throw new ForbiddenError(`The user is neither a moderator nor the owner of facility ${facilityId}`);
  return authority;
}

/** Lets a facility's owner and moderators see who may edit its listing, and revoke that access. */
@Injectable()
export class ListingGrantsService {
  constructor(
    private readonly manager: EntityManager,
    private readonly decisionsService: DecisionsService,
  ) {}

  /** Not paged: a moderator approved each item. */
  async listGrants(user: User, facilityId: string): Promise<ListingGrantList> {
    const facility = await this.manager.findOneBy(Facility, { id: facilityId });
    if (!facility) throw new NotFoundError('Facility', facilityId);
    const authority = await requireAuthority(this.manager, user, facilityId);
    const grants = await this.manager.find(ListingAccessRequest, {
      where: { facilityId, status: 'approved' },
      relations: { user: true },
      order: { reviewedAt: 'ASC', id: 'ASC' },
    });
    const memberships = await this.manager.findBy(Membership, {
      status: 'active',
      workspace: { facilityId, archivedAt: IsNull() },
    });
    const [listing] = await this.manager.find(Listing, { where: { facilityId }, relations: { accessRequest: true } });
    const isRecused = authority === 'moderator' && (await isPartyToFacility(this.manager, facilityId, user.id));

    const items = grants.map((grant) => {
      const isOwn = grant.userId === user.id;
      return {
        id: grant.id,
        displayName: grant.user.displayName,
        email: authority === 'moderator' ? grant.user.email : null,
        memberRole: memberships.find(({ userId }) => userId === grant.userId)?.role ?? null,
        approvedAt: (grant.reviewedAt ?? grant.createdAt).toISOString(),
        isOwn,
        isListingAuthor: grant.userId === listing?.accessRequest.userId,
        canRevoke: !isOwn && !isRecused,
      };
    });
    return { facilityName: facility.name, items };
  }

  /** A moderator's revocation is a logged decision. A request that is not approved stays as it is, so a retry is safe. */
  revokeGrant(user: User, grantId: string): Promise<void> {
    return this.manager.transaction(async (manager) => {
      await acquireOwnershipLock(manager);
      const grant = await loadRequest(manager, ListingAccessRequest, grantId);
      const { facilityId, userId } = grant;
      const authority = await requireAuthority(manager, user, facilityId);
      if (grant.status !== 'approved') return;
      if (authority === 'moderator') {
        assertNotOwnCase(await isPartyToRequest(manager, grant, user.id));
        await this.decisionsService.recordDecision(manager, user.id, {
          logEntry: { action: 'listing_revoked', subjectId: userId, facilityId, listingRequestId: grantId },
        });
      }
      await revokeListingAccess(manager, { facilityId, userId });
    });
  }
}
