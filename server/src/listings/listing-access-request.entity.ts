import { Column, Entity, Index } from 'typeorm';
import { FacilityRequest } from '../claims/facility-request-entity.js';

export const LISTING_ACCESS_STATUSES = ['pending', 'approved', 'rejected', 'revoked'] as const;

/** An approved request, or grant, is the user's access to the facility's public listing. Membership gives none. */
@Entity('listing_access_requests')
@Index(['facilityId', 'userId'], { unique: true, where: "status IN ('pending', 'approved')" })
@Index(['userId', 'facilityId', 'createdAt'])
@Index(['createdAt', 'id', 'userId'], { where: "status = 'pending'" })
export class ListingAccessRequest extends FacilityRequest {
  /** For the moderator: how the user is connected to the facility. */
  @Column('text')
  note!: string;

  @Column('enum', { enum: LISTING_ACCESS_STATUSES })
  status!: (typeof LISTING_ACCESS_STATUSES)[number];
}
