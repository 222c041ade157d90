import { Column, Entity, Index, ManyToOne, PrimaryGeneratedColumn, Unique, type Relation } from 'typeorm';
import { TimestampColumn } from '../database/timestamp-column.js';
import { User } from '../users/user.entity.js';
import { Thread } from './thread.entity.js';
import type { ThreadTopic } from './topic.js';

@Entity('messages')
@Unique(['threadId', 'sequenceNumber'])
export class Message {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('uuid')
  threadId!: string;

  @ManyToOne(() => Thread, { onDelete: 'CASCADE', nullable: false })
  thread!: Relation<Thread>;

  /** Counts from 1 without gaps, in commit order. */
  @Column('int')
  sequenceNumber!: number;

  @Index()
  @Column('uuid')
  senderId!: string;

  @ManyToOne(() => User, { onDelete: 'CASCADE', nullable: false })
  sender!: Relation<User>;

  @Column('text')
  text!: string;

  /** Set when this message starts the thread or changes its topic. */
  @Column('jsonb', { nullable: true })
  topic!: ThreadTopic | null;

  /** Set by a moderator. */
  @Column('boolean', { default: false })
  isHidden!: boolean;

  @TimestampColumn()
  sentAt!: Date;
}
