import { Column, ManyToOne, PrimaryColumn, type Relation } from 'typeorm';
import { TimestampColumn } from '../database/timestamp-column.js';
import { User } from '../users/user.entity.js';
import { Question } from './question.entity.js';

/** The columns of a user's answer to a question. */
export abstract class Attempt {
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
