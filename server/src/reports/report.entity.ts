import { Column, Entity, Index, ManyToOne, PrimaryGeneratedColumn, type Relation } from 'typeorm';
import { TimestampColumn } from '../database/timestamp-column.js';
import { User } from '../users/user.entity.js';

export const REPORT_TARGET_TYPES = ['post', 'room', 'message', 'user', 'assistant_answer', 'question'] as const;
const REPORT_STATUSES = ['open', 'actioned', 'dismissed'] as const;
export const REPORT_REASONS = [
  'resident_information',
  'unavailable',
  'misleading',
  'spam',
  'harassment',
  'impersonation',
  'incorrect',
  'unclear',
  'offensive',
  'other',
] as const;
export type ReportTargetType = (typeof REPORT_TARGET_TYPES)[number];

@Entity('reports')
@Index(['reporterId', 'targetType', 'targetId'], { unique: true })
@Index(['targetType', 'targetId', 'createdAt'], { where: "status = 'open'" })
@Index(['createdAt', 'id'], { where: "status = 'open'" })
export class Report {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('uuid')
  reporterId!: string;

  @ManyToOne(() => User, { onDelete: 'CASCADE', nullable: false })
  reporter!: Relation<User>;

  @Column('enum', { enum: REPORT_TARGET_TYPES })
  targetType!: ReportTargetType;

  /** A UUID, or the content id of a question. */
  @Column('text')
  targetId!: string;

  /** The author of the content, or the reported user. Null for content that no user wrote. */
  @Index()
  @Column('uuid', { nullable: true })
  authorId!: string | null;

  @ManyToOne(() => User, { onDelete: 'CASCADE' })
  author!: Relation<User> | null;

  /** The content when it was reported: its author can edit or delete the original. */
  @Column('text')
  contentCopy!: string;

  @Column('enum', { enum: REPORT_REASONS })
  reason!: (typeof REPORT_REASONS)[number];

  @Column('enum', { enum: REPORT_STATUSES })
  status!: (typeof REPORT_STATUSES)[number];

  @TimestampColumn()
  createdAt!: Date;
}
