import { Column, Entity, Index, ManyToOne, PrimaryGeneratedColumn, type Relation } from 'typeorm';
import { Claim } from '../claims/claim.entity.js';
import { LicenseCheck } from '../claims/license-check.entity.js';
import { TimestampColumn } from '../database/timestamp-column.js';
import { Facility } from '../directory/facility.entity.js';
import { ListingAccessRequest } from '../listings/listing-access-request.entity.js';
import { REPORT_TARGET_TYPES, type ReportTargetType } from '../reports/report.entity.js';
import { User } from '../users/user.entity.js';

export const ACCOUNT_ACTIONS = ['account_suspended', 'account_reinstated', 'ai_enabled', 'ai_disabled'] as const;
export const DECISION_ACTIONS = [
  'claim_confirmed',
  'owner_replaced',
  'claim_rejected',
  'license_verified',
  'license_check_rejected',
  'listing_approved',
  'listing_rejected',
  'listing_revoked',
  'report_dismissed',
  'content_hidden',
  ...ACCOUNT_ACTIONS,
] as const;
export type DecisionAction = (typeof DECISION_ACTIONS)[number];

/** The decision log. Names and rejection reasons stay behind foreign keys, so a purge removes them from the log. */
@Entity('decisions')
@Index(['createdAt', 'id'])
export class Decision {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('enum', { enum: DECISION_ACTIONS })
  action!: DecisionAction;

  @Index()
  @Column('uuid', { nullable: true })
  moderatorId!: string | null;

  @ManyToOne(() => User, { onDelete: 'SET NULL' })
  moderator!: Relation<User> | null;

  /** The user whom the decision is about. */
  @Index()
  @Column('uuid', { nullable: true })
  subjectId!: string | null;

  @ManyToOne(() => User, { onDelete: 'SET NULL' })
  subject!: Relation<User> | null;

  @Column('uuid', { nullable: true })
  facilityId!: string | null;

  @ManyToOne(() => Facility)
  facility!: Relation<Facility> | null;

  @Index()
  @Column('uuid', { nullable: true })
  claimId!: string | null;

  @ManyToOne(() => Claim, { onDelete: 'SET NULL' })
  claim!: Relation<Claim> | null;

  @Index()
  @Column('uuid', { nullable: true })
  licenseCheckId!: string | null;

  @ManyToOne(() => LicenseCheck, { onDelete: 'SET NULL' })
  licenseCheck!: Relation<LicenseCheck> | null;

  @Index()
  @Column('uuid', { nullable: true })
  listingRequestId!: string | null;

  @ManyToOne(() => ListingAccessRequest, { onDelete: 'SET NULL' })
  listingRequest!: Relation<ListingAccessRequest> | null;

  @Column('enum', { enum: REPORT_TARGET_TYPES, nullable: true })
  targetType!: ReportTargetType | null;

  @Column('date', { nullable: true })
  verifiedLicenseExpires!: string | null;

  @TimestampColumn()
  createdAt!: Date;
}
