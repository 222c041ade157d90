import { Injectable } from '@nestjs/common';
import { EntityManager, Not } from 'typeorm';
import { ConflictError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { insertOnce } from '../database/insert-once.js';
import { Claim } from './claim.entity.js';
import { mapReview, type LicenseCheckRequest, type OwnLicenseCheck } from './claims.schemas.js';
import { LicenseCheck } from './license-check.entity.js';
import { acquireOwnershipLock } from './ownership-lock.js';

@Injectable()
export class LicenseChecksService {
  constructor(
    private readonly manager: EntityManager,
    private readonly clock: Clock,
  ) {}

  requestLicenseCheck(userId: string, request: LicenseCheckRequest): Promise<OwnLicenseCheck> {
    const { id, facilityId } = request;
    return this.manager.transaction(async (manager) => {
      await acquireOwnershipLock(manager);
      if (!(await manager.existsBy(Claim, { userId, facilityId, status: 'confirmed' }))) {
        throw new ConflictError('claim_not_confirmed', `The user has no confirmed claim on facilityId ${facilityId}`);
      }
      if (await manager.existsBy(LicenseCheck, { id: Not(id), facilityId, status: 'pending' })) {
        throw new ConflictError('license_check_pending', `facilityId ${facilityId} has a pending license check`);
      }
      const values = { ...request, userId, status: 'pending' as const, createdAt: this.clock.getNow() };
      const { row } = await insertOnce(manager, LicenseCheck, values, { userId });
      return mapReview(row);
    });
  }
}
