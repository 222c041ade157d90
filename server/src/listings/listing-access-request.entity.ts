import { Column, Entity, Index, ManyToOne, PrimaryGeneratedColumn, type Relation } from 'typeorm';
import { TimestampColumn } from '../database/timestamp-column.js';
import { Facility } from '../directory/facility.entity.js';
import { User } from '../users/user.entity.js';

export const LISTING_ACCESS_STATUSES = ['pending', 'approved', 'rejected', 'revoked'] as const;

/** An approved request is the user's access to the facility's public listing. Membership gives none. */
@Entity('listing_access_requests')
@Index(['facilityId', 'userId'], { unique: true, where: "status IN ('pending', 'approved')" })
@Index(['userId', 'facilityId', 'createdAt'])
@Index(['createdAt', 'id'], { where: "status = 'pending'" })
export class ListingAccessRequest {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('uuid')
  facilityId!: string;

  @ManyToOne(() => Facility, { nullable: false })
  facility!: Relation<Facility>;

  @Column('uuid')
  userId!: string;

  @ManyToOne(() => User, { onDelete: 'CASCADE', nullable: false })
  user!: Relation<User>;

  /** For the moderator: how the user is connected to the facility. */
  @Column('text')
  note!: string;

  @Column('enum', { enum: LISTING_ACCESS_STATUSES })
  status!: (typeof LISTING_ACCESS_STATUSES)[number];

  @Column('text', { nullable: true })
  rejectionReason!: string | null;

  @TimestampColumn()
  createdAt!: Date;

  @TimestampColumn({ nullable: true })
  reviewedAt!: Date | null;
}
