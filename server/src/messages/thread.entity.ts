import { Check, Column, Entity, Index, ManyToOne, PrimaryGeneratedColumn, Unique, type Relation } from 'typeorm';
import { User } from '../users/user.entity.js';
import type { ThreadTopic } from './topic.js';

/** The one conversation of a pair of users. Every write to its messages or read state locks this row first. */
@Entity('threads')
@Unique(['firstUserId', 'secondUserId'])
@Check('first_user_id < second_user_id')
export class Thread {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('uuid')
  firstUserId!: string;

  @ManyToOne(() => User, { onDelete: 'CASCADE', nullable: false })
  firstUser!: Relation<User>;

  @Index()
  @Column('uuid')
  secondUserId!: string;

  @ManyToOne(() => User, { onDelete: 'CASCADE', nullable: false })
  secondUser!: Relation<User>;

  /** 0 while the thread has no message. */
  @Column('int', { default: 0 })
  lastSequenceNumber!: number;

  /** The topic of the latest message that has one. */
  @Column('jsonb', { nullable: true })
  topic!: ThreadTopic | null;
}
