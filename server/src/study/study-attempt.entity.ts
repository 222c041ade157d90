import { Column, Entity, PrimaryColumn } from 'typeorm';
import { Attempt } from './attempt-entity.js';

/** The log of every answer. Its primary key makes a replayed edit a no-op. */
@Entity('study_attempts')
export class StudyAttempt extends Attempt {
  @PrimaryColumn('uuid')
  editId!: string;

  @Column('smallint')
  choiceIndex!: number;
}
