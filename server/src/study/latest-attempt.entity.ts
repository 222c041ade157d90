import { Column, Entity, ManyToOne, PrimaryColumn, type Relation } from 'typeorm';
import { TimestampColumn } from '../database/timestamp-column.js';
import { User } from '../users/user.entity.js';
import { Question } from './question.entity.js';

/** One row per user and question, so that progress and question order never read the log of attempts. */
@Entity('latest_attempts')
export class LatestAttempt {
  @PrimaryColumn('uuid')
  userId!: string;

  @PrimaryColumn('text')
  questionId!: string;

  @ManyToOne(() => User, { onDelete: 'CASCADE', nullable: false })
  user!: Relation<User>;

  @ManyToOne(() => Question, { onDelete: 'RESTRICT', nullable: false })
  question!: Relation<Question>;

  @Column('boolean')
  isCorrect!: boolean;

  @TimestampColumn()
  answeredAt!: Date;
}
