import { Column, Entity, Index, ManyToOne, PrimaryColumn, type Relation } from 'typeorm';
import { TimestampColumn } from '../database/timestamp-column.js';
import { User } from '../users/user.entity.js';
import { Thread } from './thread.entity.js';
import type { ThreadTopic } from './topic.js';

/** One user's state in a thread. */
@Entity('thread_members')
@Index(['userId', 'lastMessageAt', 'threadId'])
@Index(['userId'], { where: 'unread_since IS NOT NULL' })
@Index(['unreadSince'], { where: 'unread_since IS NOT NULL AND NOT is_email_queued' })
export class ThreadMember {
  @PrimaryColumn('uuid')
  threadId!: string;

  @ManyToOne(() => Thread, { onDelete: 'CASCADE', nullable: false })
  thread!: Relation<Thread>;

  @PrimaryColumn('uuid')
  userId!: string;

  @ManyToOne(() => User, { onDelete: 'CASCADE', nullable: false })
  user!: Relation<User>;

  /** Null while the thread has no message. It is stored per member so that one index orders a user's threads. */
  @TimestampColumn({ nullable: true })
  lastMessageAt!: Date | null;

  @Column('int', { default: 0 })
  lastReadSequenceNumber!: number;

  /** The time of the oldest unread message, or null when there is none. */
  @TimestampColumn({ nullable: true })
  unreadSince!: Date | null;

  /** True from the e-mail about unread messages until the user next reads the thread. */
  @Column('boolean', { default: false })
  isEmailQueued!: boolean;

  /** The topic that this user's next message introduces. */
  @Column('jsonb', { nullable: true })
  pendingTopic!: ThreadTopic | null;
}
