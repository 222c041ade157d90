import { Column, Entity, Index } from 'typeorm';
import { FacilityRequest } from './facility-request-entity.js';

export const LICENSE_CHECK_STATUSES = ['pending', 'verified', 'rejected'] as const;

/** An owner's request that a moderator verify a license. The verified values are stored on the facility. */
@Entity('license_checks')
@Index(['facilityId'], { unique: true, where: "status = 'pending'" })
@Index(['createdAt', 'id', 'userId'], { where: "status = 'pending'" })
@Index(['userId'])
export class LicenseCheck extends FacilityRequest {
  @Column('text')
  note!: string;

  @Column('enum', { enum: LICENSE_CHECK_STATUSES })
  status!: (typeof LICENSE_CHECK_STATUSES)[number];
}
