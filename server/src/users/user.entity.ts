import { Column, Entity, Index, PrimaryGeneratedColumn } from 'typeorm';
import { LANGUAGES, type Language } from '../common/schemas.js';
import { TimestampColumn } from '../database/timestamp-column.js';

export const USER_ROLES = ['user', 'moderator'] as const;
export const MODES = ['owner', 'consultant', 'placement', 'learning'] as const;
export const FOCUS_AREAS = ['network', 'learning', 'staff_training', 'assistant'] as const;

@Entity('users')
export class User {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('text', { unique: true })
  email!: string;

  @Column('text')
  displayName!: string;

  @Column('enum', { enum: USER_ROLES, default: 'user' })
  role!: (typeof USER_ROLES)[number];

  /** Null until the user picks a mode. */
  @Column('enum', { enum: MODES, nullable: true })
  mode!: (typeof MODES)[number] | null;

  @Column('text', { array: true, default: '{}' })
  focus!: (typeof FOCUS_AREAS)[number][];

  /** The language of the user's e-mail. */
  @Column('enum', { enum: LANGUAGES, default: 'en' })
  language!: Language;

  @Column('boolean', { default: false })
  aiEligible!: boolean;

  @Column('boolean', { default: false })
  examPrepAccess!: boolean;

  @Column('boolean', { default: false })
  isCreatedFromStaffInvite!: boolean;

  @Column('boolean', { default: true })
  isMessageEmailEnabled!: boolean;

  /** Also the time at which the user accepted the terms. */
  @TimestampColumn()
  createdAt!: Date;

  @TimestampColumn({ nullable: true })
  suspendedAt!: Date | null;

  @Index({ where: 'deletion_requested_at IS NOT NULL' })
  @TimestampColumn({ nullable: true })
  deletionRequestedAt!: Date | null;
}
