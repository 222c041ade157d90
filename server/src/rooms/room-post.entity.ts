import { Column, Entity, Index, ManyToOne, PrimaryGeneratedColumn, type Relation } from 'typeorm';
import { TimestampColumn } from '../database/timestamp-column.js';
import { Facility } from '../directory/facility.entity.js';
import { User } from '../users/user.entity.js';

export const ROOM_TYPES = ['private', 'semi_private', 'shared'] as const;
export const ROOM_POST_STATUSES = ['open', 'closed'] as const;

@Entity('room_posts')
@Index(['updatedAt', 'id'], { where: "status = 'open'" })
@Index(['county', 'updatedAt', 'id'], { where: "status = 'open'" })
export class RoomPost {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Index()
  @Column('uuid')
  facilityId!: string;

  @ManyToOne(() => Facility, { nullable: false })
  facility!: Relation<Facility>;

  /** The facility's county, so that one index serves a county's feed. Only database triggers write it. */
  @Column({ type: 'text', insert: false, update: false, select: false })
  county!: string;

  @Index()
  @Column('uuid')
  authorId!: string;

  @ManyToOne(() => User, { onDelete: 'CASCADE', nullable: false })
  author!: Relation<User>;

  @Column('enum', { enum: ROOM_TYPES })
  roomType!: (typeof ROOM_TYPES)[number];

  @Column('int')
  count!: number;

  /** Whole dollars per resident per month; 0 means "Call for rate". */
  @Column('int')
  monthlyRate!: number;

  @Column('date')
  availableFrom!: string;

  @Column('text')
  notes!: string;

  /** A post stored as open reads as closed from the moment its eligibility ends. */
  @Column('enum', { enum: ROOM_POST_STATUSES })
  status!: (typeof ROOM_POST_STATUSES)[number];

  /** Set by a moderator. */
  @Column('boolean', { default: false })
  isHidden!: boolean;

  @TimestampColumn()
  createdAt!: Date;

  /** The last edit or "Still available". Closing leaves it alone. */
  @TimestampColumn()
  updatedAt!: Date;
}
