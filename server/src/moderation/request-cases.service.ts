import { Injectable } from '@nestjs/common';
import { EntityManager, IsNull, type EntityTarget } from 'typeorm';
import { Claim } from '../claims/claim.entity.js';
import { findFacilityOwner } from '../claims/facility-owner.js';
import type { FacilityRequest } from '../claims/facility-request-entity.js';
import { LicenseCheck } from '../claims/license-check.entity.js';
import { ProofPhoto } from '../claims/proof-photo.entity.js';
import { NotFoundError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { PAGE_SIZE } from '../common/pagination.js';
import { mapFacility } from '../directory/directory.schemas.js';
import { ListingAccessRequest } from '../listings/listing-access-request.entity.js';
import { Membership } from '../members/membership.entity.js';
import { isPartyToRequest, loadRequest } from './case-rules.js';
import {
  mapAccount,
  mapSubmission,
  type ClaimCase,
  type LicenseCheckCase,
  type ListingRequestCase,
  type ProofPhotoResponse,
} from './cases.schemas.js';
import { getVerifiableDates } from './license-verification.js';

/** Claimants type prefixes such as `AL` or `#`, and leading zeros. */
function normalizeLicenseNumber(licenseNumber: string): string {
  return licenseNumber.replace(/\D/g, '').replace(/^0+/, '');
}

/** Reads the open cases about a facility. A case with nothing left to decide is a 404. */
@Injectable()
export class RequestCasesService {
  constructor(
    private readonly manager: EntityManager,
    private readonly clock: Clock,
  ) {}

  /** Returns the oldest 30 pending claims on the facility of `claimId`. */
  async getClaimCase(moderatorId: string, claimId: string): Promise<ClaimCase> {
    const request = await loadRequest(this.manager, Claim, claimId);
    const { facility, facilityId } = request;
    const claims = await this.manager.find(Claim, {
      where: { facilityId, status: 'pending', user: { deletionRequestedAt: IsNull() } },
      relations: { user: true },
      order: { createdAt: 'ASC', id: 'ASC' },
      take: PAGE_SIZE,
    });
    if (claims.length === 0) throw new NotFoundError('Pending claim', claimId);
    const owner = await findFacilityOwner(this.manager, facilityId);
    const listedNumber = normalizeLicenseNumber(facility.licenseNumber);
    return {
      ...(await this.mapFacilityCase(request, moderatorId)),
      owner: owner && mapAccount(owner),
      verifiableDates: getVerifiableDates(facility, this.clock.getToday()),
      claims: claims.map((claim) => ({
        ...mapSubmission(claim),
        claimantRole: claim.claimantRole,
        licenseNumber: claim.licenseNumber,
        isLicenseNumberMatch: listedNumber !== '' && normalizeLicenseNumber(claim.licenseNumber) === listedNumber,
      })),
    };
  }

  async getProofPhoto(claimId: string): Promise<ProofPhotoResponse> {
    const photo = await this.manager.findOneBy(ProofPhoto, { claimId });
    if (!photo) throw new NotFoundError('ProofPhoto', claimId);
    return { base64: photo.jpeg.toString('base64') };
  }

  async getLicenseCheckCase(moderatorId: string, checkId: string): Promise<LicenseCheckCase> {
    const check = await this.loadPendingRequest(LicenseCheck, checkId);
    return {
      ...(await this.mapFacilityCase(check, moderatorId)),
      ...mapSubmission(check),
      note: check.note,
      verifiableDates: getVerifiableDates(check.facility, this.clock.getToday()),
    };
  }

  async getListingRequestCase(moderatorId: string, requestId: string): Promise<ListingRequestCase> {
    const request = await this.loadPendingRequest(ListingAccessRequest, requestId);
    const { userId, facilityId } = request;
    const membership = await this.manager.findOneBy(Membership, {
      userId,
      status: 'active',
      workspace: { facilityId },
    });
    return {
      ...(await this.mapFacilityCase(request, moderatorId)),
      ...mapSubmission(request),
      note: request.note,
      memberRole: membership?.role ?? null,
      hasRevokedRequest: await this.manager.existsBy(ListingAccessRequest, { userId, facilityId, status: 'revoked' }),
    };
  }

  private async loadPendingRequest<Request extends FacilityRequest>(entity: EntityTarget<Request>, id: string) {
    const request = await loadRequest(this.manager, entity, id);
    if (request.status !== 'pending') throw new NotFoundError('Pending request', id);
    return request;
  }

  private async mapFacilityCase(request: FacilityRequest, moderatorId: string) {
    return {
      facility: mapFacility(request.facility, this.clock.getToday()),
      isOwnCase: await isPartyToRequest(this.manager, request, moderatorId),
    };
  }
}
