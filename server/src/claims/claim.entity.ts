import { Column, Entity, Index } from 'typeorm';
import { FacilityRequest } from './facility-request-entity.js';

export const CLAIM_STATUSES = ['pending', 'confirmed', 'rejected', 'revoked'] as const;
export const CLAIMANT_ROLES = ['owner', 'administrator', 'representative'] as const;

@Entity('claims')
@Index(['facilityId'], { unique: true, where: "status = 'confirmed'" })
@Index(['facilityId', 'userId'], { unique: true, where: "status = 'pending'" })
@Index(['createdAt', 'id'], { where: "status = 'pending'" })
@Index(['userId'])
export class Claim extends FacilityRequest {
  @Column('enum', { enum: CLAIMANT_ROLES })
  claimantRole!: (typeof CLAIMANT_ROLES)[number];

  /** As the claimant typed it. */
  @Column('text')
  licenseNumber!: string;

  @Column('enum', { enum: CLAIM_STATUSES })
  status!: (typeof CLAIM_STATUSES)[number];
}
