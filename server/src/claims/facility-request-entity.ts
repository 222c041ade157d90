import { Column, ManyToOne, PrimaryGeneratedColumn, type Relation } from 'typeorm';
import { TimestampColumn } from '../database/timestamp-column.js';
import { Facility } from '../directory/facility.entity.js';
import { User } from '../users/user.entity.js';

/** The columns of a user's request about a facility, which a moderator decides. */
export abstract class FacilityRequest {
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

  abstract status: string;

  @Column('text', { nullable: true })
  rejectionReason!: string | null;

  @TimestampColumn()
  createdAt!: Date;

  @TimestampColumn({ nullable: true })
  reviewedAt!: Date | null;
}
