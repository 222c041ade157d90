import { Column, Entity, Index, ManyToOne, PrimaryGeneratedColumn, type Relation } from 'typeorm';
import { TimestampColumn } from '../database/timestamp-column.js';
import { Facility } from '../directory/facility.entity.js';
import { User } from '../users/user.entity.js';

export const LICENSE_CHECK_STATUSES = ['pending', 'verified', 'rejected'] as const;

/** An owner's request that a moderator verify a license. The verified values are stored on the facility. */
@Entity('license_checks')
@Index(['facilityId'], { unique: true, where: "status = 'pending'" })
@Index(['createdAt', 'id'], { where: "status = 'pending'" })
export class LicenseCheck {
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

  @Column('text')
  note!: string;

  @Column('enum', { enum: LICENSE_CHECK_STATUSES })
  status!: (typeof LICENSE_CHECK_STATUSES)[number];

  @Column('text', { nullable: true })
  rejectionReason!: string | null;

  @TimestampColumn()
  createdAt!: Date;

  @TimestampColumn({ nullable: true })
  reviewedAt!: Date | null;
}
