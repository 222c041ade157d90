import { Injectable } from '@nestjs/common';
import { Claim } from '../claims/claim.entity.js';
import type { FacilityRequest } from '../claims/facility-request-entity.js';
import { LicenseCheck } from '../claims/license-check.entity.js';
import { Clock } from '../common/clock.js';
import { ListingAccessRequest } from '../listings/listing-access-request.entity.js';
import { grantOwnership, lockAvailableUser } from '../ownership/ownership-changes.js';
import { closeIneligibleRoomPosts } from '../rooms/room-eligibility.js';
import { loadDecidableRequest } from './case-rules.js';
import type { ClaimConfirmation, LicenseVerification, Rejection } from './decisions.schemas.js';
import { DecisionsService } from './decisions.service.js';
import { saveLicenseVerification } from './license-verification.js';

const REJECTIONS_BY_KIND = {
  claim: { entity: Claim, action: 'claim_rejected', foreignKey: 'claimId' },
  license_check: { entity: LicenseCheck, action: 'license_check_rejected', foreignKey: 'licenseCheckId' },
  listing_request: { entity: ListingAccessRequest, action: 'listing_rejected', foreignKey: 'listingRequestId' },
} as const;

function buildLogKeys({ userId, facilityId }: FacilityRequest) {
  return { subjectId: userId, facilityId };
}

/** Decides claims, license checks and listing requests. */
@Injectable()
export class RequestDecisionsService {
  constructor(
    private readonly decisionsService: DecisionsService,
    private readonly clock: Clock,
  ) {}

  confirmClaim(moderatorId: string, claimId: string, confirmation: ClaimConfirmation): Promise<void> {
    const { replacedOwnerId, verifiedLicenseExpires } = confirmation;
    return this.decisionsService.runDecision(moderatorId, async (manager) => {
      const [now, today] = [this.clock.getNow(), this.clock.getToday()];
      const claim = await loadDecidableRequest(manager, Claim, claimId, moderatorId);
      await closeIneligibleRoomPosts(manager, today, claim.facilityId);
      const formerOwnerId = await grantOwnership(manager, claim, replacedOwnerId, now);
      await manager.update(Claim, { id: claimId }, { status: 'confirmed', reviewedAt: now });
      await saveLicenseVerification(manager, claim.facility, { verifiedLicenseExpires }, today);
      await closeIneligibleRoomPosts(manager, today, claim.facilityId);
      const action = formerOwnerId ? 'owner_replaced' : 'claim_confirmed';
      return {
        logEntry: { ...buildLogKeys(claim), action, claimId, verifiedLicenseExpires },
        otherMails: formerOwnerId ? [{ userId: formerOwnerId, template: 'ownership_ended' }] : [],
      };
    });
  }

  verifyLicense(moderatorId: string, licenseCheckId: string, verification: LicenseVerification): Promise<void> {
    const { verifiedLicenseExpires } = verification;
    return this.decisionsService.runDecision(moderatorId, async (manager) => {
      const today = this.clock.getToday();
      const check = await loadDecidableRequest(manager, LicenseCheck, licenseCheckId, moderatorId);
      await closeIneligibleRoomPosts(manager, today, check.facilityId);
      await saveLicenseVerification(manager, check.facility, verification, today);
      await closeIneligibleRoomPosts(manager, today, check.facilityId);
      await manager.update(LicenseCheck, { id: check.id }, { status: 'verified', reviewedAt: this.clock.getNow() });
      return {
        logEntry: { ...buildLogKeys(check), action: 'license_verified', licenseCheckId, verifiedLicenseExpires },
      };
    });
  }

  approveListingRequest(moderatorId: string, listingRequestId: string): Promise<void> {
    return this.decisionsService.runDecision(moderatorId, async (manager) => {
      const request = await loadDecidableRequest(manager, ListingAccessRequest, listingRequestId, moderatorId);
      await lockAvailableUser(manager, request.userId);
      const changes = { status: 'approved' as const, reviewedAt: this.clock.getNow() };
      await manager.update(ListingAccessRequest, { id: request.id }, changes);
      return { logEntry: { ...buildLogKeys(request), action: 'listing_approved', listingRequestId } };
    });
  }

  rejectRequest(moderatorId: string, { kind, requestId, reason }: Rejection): Promise<void> {
    const { entity, action, foreignKey } = REJECTIONS_BY_KIND[kind];
    return this.decisionsService.runDecision(moderatorId, async (manager) => {
      const request = await loadDecidableRequest<FacilityRequest>(manager, entity, requestId, moderatorId);
      const changes = { status: 'rejected', rejectionReason: reason, reviewedAt: this.clock.getNow() };
      await manager.update<FacilityRequest>(entity, { id: requestId }, changes);
      return { logEntry: { ...buildLogKeys(request), action, [foreignKey]: requestId } };
    });
  }
}
