import { Injectable } from '@nestjs/common';
import { subHours } from 'date-fns';
import { EntityManager, In } from 'typeorm';
import { ConflictError, NotFoundError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { applyNewestFirstPage, buildPage, type PageQuery } from '../common/pagination.js';
import { insertOnce } from '../database/insert-once.js';
import { mapFacility } from '../directory/directory.schemas.js';
import { DirectoryService } from '../directory/directory.service.js';
import { JobsService } from '../jobs/jobs.service.js';
import { Claim } from './claim.entity.js';
import { mapReview, type ClaimRequest, type ClaimState, type OwnClaim, type OwnClaimPage } from './claims.schemas.js';
import { encodeProofPhoto } from './encode-proof-photo.js';
import { findFacilityOwner } from './facility-owner.js';
import { LicenseCheck } from './license-check.entity.js';
import { acquireOwnershipLock } from './ownership-lock.js';
import { ProofPhoto } from './proof-photo.entity.js';

const MAX_PENDING_CLAIM_COUNT = 20;
const PHOTO_RETENTION_HOURS = 30 * 24;

@Injectable()
export class ClaimsService {
  constructor(
    private readonly manager: EntityManager,
    private readonly clock: Clock,
    private readonly directoryService: DirectoryService,
    jobsService: JobsService,
  ) {
    jobsService.createQueue({
      name: 'delete-expired-proof-photos',
      schedule: '20 * * * *',
      handle: () => this.deleteExpiredPhotos(),
    });
  }

  async submitClaim(userId: string, { photo, ...request }: ClaimRequest): Promise<OwnClaim> {
    await this.directoryService.getFacility(request.facilityId);
    const jpeg = await encodeProofPhoto(photo);
    return this.manager.transaction(async (manager) => {
      await acquireOwnershipLock(manager);
      const isReplay = await manager.existsBy(Claim, { id: request.id });
      if (!isReplay) await this.assertCanClaim(manager, userId, request.facilityId);
      const values = { ...request, userId, status: 'pending' as const, createdAt: this.clock.getNow() };
      const { row, isCreated } = await insertOnce(manager, Claim, values, { userId });
      if (isCreated) await manager.insert(ProofPhoto, { claimId: row.id, jpeg });
      return mapReview(row);
    });
  }

  /** Deletes a pending claim and its photo. */
  withdrawClaim(userId: string, id: string): Promise<void> {
    return this.manager.transaction(async (manager) => {
      await acquireOwnershipLock(manager);
      const claim = await manager.findOneBy(Claim, { id, userId });
      if (!claim) throw new NotFoundError('Claim', id);
      if (claim.status !== 'pending') throw new ConflictError('already_decided', `Claim ${id} is ${claim.status}`);
      await manager.delete(Claim, { id });
    });
  }

  /** Newest first. */
  async listOwnClaims(userId: string, { cursor }: PageQuery): Promise<OwnClaimPage> {
    const builder = this.manager
      .createQueryBuilder(Claim, 'claim')
      .innerJoinAndSelect('claim.facility', 'facility')
      .where({ userId });
    const claims = await applyNewestFirstPage(builder, ['claim.created_at', 'claim.id'], cursor).getMany();
    const today = this.clock.getToday();
    const items = claims.map((claim) => ({ ...mapReview(claim), facility: mapFacility(claim.facility, today) }));
    return buildPage(items, ({ createdAt }) => createdAt);
  }

  async getClaimState(userId: string, facilityId: string): Promise<ClaimState> {
    const facility = await this.directoryService.getFacility(facilityId);
    const owner = await findFacilityOwner(this.manager, facilityId);
    const latestRowOptions = { where: { userId, facilityId }, order: { createdAt: 'DESC' } } as const;
    const claim = await this.manager.findOne(Claim, latestRowOptions);
    const licenseCheck = await this.manager.findOne(LicenseCheck, latestRowOptions);
    const ownerRelation = owner?.id === userId ? 'caller' : 'other';
    return {
      facility,
      owner: owner ? ownerRelation : 'nobody',
      claim: claim && mapReview(claim),
      licenseCheck: licenseCheck && mapReview(licenseCheck),
    };
  }

  private async assertCanClaim(manager: EntityManager, userId: string, facilityId: string): Promise<void> {
    if (await manager.existsBy(Claim, { userId, facilityId, status: In(['pending', 'confirmed']) })) {
      throw new ConflictError('claim_exists', `The user has a pending or confirmed claim on facilityId ${facilityId}`);
    }
    if ((await manager.countBy(Claim, { userId, status: 'pending' })) >= MAX_PENDING_CLAIM_COUNT) {
      throw new ConflictError('too_many_claims', `A user can have at most ${MAX_PENDING_CLAIM_COUNT} pending claims`);
    }
  }

  private async deleteExpiredPhotos(): Promise<void> {
    await this.manager.query('DELETE FROM proof_photos USING claims WHERE claims.id = claim_id AND reviewed_at <= $1', [
      subHours(this.clock.getNow(), PHOTO_RETENTION_HOURS),
    ]);
  }
}
