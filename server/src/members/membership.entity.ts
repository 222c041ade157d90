import { Column, Entity, Index, ManyToOne, PrimaryGeneratedColumn, type Relation } from 'typeorm';
import { LANGUAGES, type Language } from '../common/schemas.js';
import { TimestampColumn } from '../database/timestamp-column.js';
import { User } from '../users/user.entity.js';
import { Workspace } from './workspace.entity.js';

export const MEMBER_ROLES = ['owner', 'manager', 'staff'] as const;
const MEMBERSHIP_STATUSES = ['invited', 'active', 'revoked'] as const;
export type MemberRole = (typeof MEMBER_ROLES)[number];

@Entity('memberships')
@Index(['workspaceId'], { unique: true, where: "role = 'owner' AND status = 'active'" })
@Index(['workspaceId', 'userId'], { unique: true, where: "status = 'active'" })
@Index(['invitedEmail', 'workspaceId'], { unique: true, where: "status <> 'revoked'" })
export class Membership {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Index()
  @Column('uuid')
  workspaceId!: string;

  @ManyToOne(() => Workspace, { onDelete: 'CASCADE', nullable: false })
  workspace!: Relation<Workspace>;

  /** Null while the invite is pending. */
  @Index()
  @Column('uuid', { nullable: true })
  userId!: string | null;

  @ManyToOne(() => User, { onDelete: 'CASCADE' })
  user!: Relation<User> | null;

  @Column('enum', { enum: MEMBER_ROLES })
  role!: MemberRole;

  @Column('enum', { enum: MEMBERSHIP_STATUSES })
  status!: (typeof MEMBERSHIP_STATUSES)[number];

  /** Null for an owner whose membership a claim created. */
  @Index()
  @Column('text', { nullable: true })
  invitedEmail!: string | null;

  /** The language of the invite e-mail, for an address without an account. */
  @Column('enum', { enum: LANGUAGES, default: 'en' })
  inviteLanguage!: Language;

  @Column('int', { default: 0 })
  resendCount!: number;

  @TimestampColumn({ nullable: true })
  resentAt!: Date | null;

  @TimestampColumn()
  createdAt!: Date;
}
