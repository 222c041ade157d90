import { Column, Entity, Index, ManyToOne, PrimaryGeneratedColumn, type Relation } from 'typeorm';
import { TimestampColumn } from '../database/timestamp-column.js';
import { Workspace } from '../members/workspace.entity.js';
import { Conversation } from './conversation.entity.js';

export const MAX_TURN_COUNT = 50;
export const TURN_STATUSES = ['pending', 'answered', 'failed', 'hidden'] as const;

/** Holds ids in place of library text, so that each read applies the access that the user has then. */
export interface StoredAnswer {
  /** Empty when no source was found. */
  citations: string[];
  libraryItemIds: string[];
  templateId?: string;
  /** The wording of the answer or draft. It can repeat the text of any of `libraryItemIds`. */
  modelText?: string;
  hasModelFailed?: boolean;
}

/** One question and its answer. */
@Entity('conversation_turns')
@Index(['conversationId', 'position'], { unique: true })
@Index(['conversationId'], { unique: true, where: "status = 'pending'" })
export class Turn {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('uuid')
  conversationId!: string;

  @ManyToOne(() => Conversation, { onDelete: 'CASCADE', nullable: false })
  conversation!: Relation<Conversation>;

  @Column('int')
  position!: number;

  /** The facility whose membership opens the member tier for this turn. */
  @Index()
  @Column('uuid', { nullable: true })
  workspaceId!: string | null;

  @ManyToOne(() => Workspace, { onDelete: 'SET NULL' })
  workspace!: Relation<Workspace> | null;

  @Column('text')
  question!: string;

  /** `hidden` is set by a moderator. */
  @Column('enum', { enum: TURN_STATUSES })
  status!: (typeof TURN_STATUSES)[number];

  @Column('jsonb', { nullable: true })
  answer!: StoredAnswer | null;

  @TimestampColumn()
  askedAt!: Date;
}
