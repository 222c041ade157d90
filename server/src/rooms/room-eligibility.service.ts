import { Injectable } from '@nestjs/common';
import { EntityManager, In } from 'typeorm';
import { Claim } from '../claims/claim.entity.js';
import { ConflictError, InvalidFieldError } from '../common/api-error.js';
import { addToDate } from '../common/calendar-date.js';
import { Clock } from '../common/clock.js';
import { mapFacility, type FacilityResponse } from '../directory/directory.schemas.js';
import { buildIneligibilityReasonSql } from './room-eligibility.js';
import type { IneligibilityReason, RoomEligibility } from './rooms.schemas.js';

const MAX_DAYS_AHEAD = 365;

interface IneligibilityRow {
  code: 'claim_required' | 'license_inactive' | 'license_expired' | null;
}

const NO_CLAIM: IneligibilityRow = { code: 'claim_required' };

/** Refines the rule's code into the reason that decides the owner's next step. */
function getIneligibilityReason({ code }: IneligibilityRow, facility: FacilityResponse): IneligibilityReason | null {
  switch (code) {
    case 'claim_required':
      return 'claim_pending';
    case 'license_inactive':
      return facility.licenseStatus === 'expired' ? 'license_expired' : 'license_inactive';
    case 'license_expired':
      return facility.licenseDisplayCode === 'renewal_in_review' ? 'renewal_in_review' : 'date_passed';
    case null:
      return null;
  }
}

@Injectable()
export class RoomEligibilityService {
  constructor(
    private readonly manager: EntityManager,
    private readonly clock: Clock,
  ) {}

  async getEligibility(userId: string): Promise<RoomEligibility> {
    const today = this.clock.getToday();
    const { entities: claims, raw: rows } = await this.createClaimsQuery(this.manager)
      .where({ userId, status: In(['pending', 'confirmed']) })
      .orderBy({ 'facility.name': 'ASC', 'claim.id': 'ASC' })
      .getRawAndEntities<IneligibilityRow>();
    const items = claims.map((claim, index) => {
      const facility = mapFacility(claim.facility, today);
      return { facility, reason: getIneligibilityReason(rows[index] ?? NO_CLAIM, facility) };
    });
    return { items, today, maxAvailableFrom: this.getMaxAvailableFrom() };
  }

  /** Locks the claim until the transaction of `manager` ends, which orders this post with other posts and revocations. */
  async assertEligible(manager: EntityManager, userId: string, facilityId: string): Promise<void> {
    const { code } =
      (await this.createClaimsQuery(manager)
        .where({ userId, facilityId, status: 'confirmed' })
        .setLock('for_no_key_update', undefined, ['claim'])
        .getRawOne<IneligibilityRow>()) ?? NO_CLAIM;
    if (code) throw new ConflictError(code, `The caller may not post rooms for facilityId ${facilityId}`);
  }

  assertAvailableFrom(availableFrom: string): void {
    const maxDate = this.getMaxAvailableFrom();
    if (availableFrom > maxDate) {
      throw new InvalidFieldError('availableFrom', 'date_too_late', `availableFrom is after ${maxDate}`);
    }
  }

  private getMaxAvailableFrom(): string {
    return addToDate(this.clock.getToday(), { days: MAX_DAYS_AHEAD });
  }

  private createClaimsQuery(manager: EntityManager) {
    return manager
      .createQueryBuilder(Claim, 'claim')
      .innerJoinAndSelect('claim.facility', 'facility')
      .addSelect(buildIneligibilityReasonSql('facility', 'claim.user_id'), 'code')
      .setParameter('today', this.clock.getToday());
  }
}
