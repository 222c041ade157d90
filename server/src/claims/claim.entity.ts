import { Column, Entity, Index, ManyToOne, PrimaryGeneratedColumn, type Relation } from 'typeorm';
import { TimestampColumn } from '../database/timestamp-column.js';
import { Facility } from '../directory/facility.entity.js';
import { User } from '../users/user.entity.js';

export const CLAIM_STATUSES = ['pending', 'confirmed', 'rejected', 'revoked'] as const;
export const CLAIMANT_ROLES = ['owner', 'administrator', 'representative'] as const;

@Entity('claims')
@Index(['facilityId'], { unique: true, where: "status = 'confirmed'" })
@Index(['facilityId', 'userId'], { unique: true, where: "status = 'pending'" })
@Index(['createdAt', 'id'], { where: "status = 'pending'" })
export class Claim {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('uuid')
  facilityId!: string;

  @ManyToOne(() => Facility, { nullable: false })
  facility!: Relation<Facility>;

  @Index()
  @Column('uuid')
  userId!: string;

  @ManyToOne(() => User, { onDelete: 'CASCADE', nullable: false })
  user!: Relation<User>;

  @Column('enum', { enum: CLAIMANT_ROLES })
  claimantRole!: (typeof CLAIMANT_ROLES)[number];

  /** As the claimant typed it. */
  @Column('text')
  licenseNumber!: string;

  @Column('enum', { enum: CLAIM_STATUSES })
  status!: (typeof CLAIM_STATUSES)[number];

  @Column('text', { nullable: true })
  rejectionReason!: string | null;

  @TimestampColumn()
  createdAt!: Date;

  @TimestampColumn({ nullable: true })
  reviewedAt!: Date | null;
}
