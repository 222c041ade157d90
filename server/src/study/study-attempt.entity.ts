import { Column, Entity, ManyToOne, PrimaryColumn, type Relation } from 'typeorm';
import { TimestampColumn } from '../database/timestamp-column.js';
import { User } from '../users/user.entity.js';
import { Question } from './question.entity.js';

/** The log of every answer. Its primary key makes a replayed edit a no-op. */
@Entity('study_attempts')
export class StudyAttempt {
  @PrimaryColumn('uuid')
  userId!: string;

  @PrimaryColumn('uuid')
  editId!: string;

  @PrimaryColumn('text')
  questionId!: string;

  @ManyToOne(() => User, { onDelete: 'CASCADE', nullable: false })
  user!: Relation<User>;

  @ManyToOne(() => Question, { onDelete: 'RESTRICT', nullable: false })
  question!: Relation<Question>;

  @Column('smallint')
  choiceIndex!: number;

  @Column('boolean')
  isCorrect!: boolean;

  @TimestampColumn()
  answeredAt!: Date;
}
