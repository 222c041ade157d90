import { Column, Entity, ManyToOne, PrimaryColumn, type Relation } from 'typeorm';
import { TimestampColumn } from '../database/timestamp-column.js';
import { Assignment } from './assignment.entity.js';
import type { LocalizedText } from './training-module.entity.js';

@Entity('lesson_completions')
export class LessonCompletion {
  @PrimaryColumn('uuid')
  assignmentId!: string;

  @ManyToOne(() => Assignment, { onDelete: 'CASCADE', nullable: false })
  assignment!: Relation<Assignment>;

  @PrimaryColumn('text')
  lessonId!: string;

  /** A copy, because the record outlives a lesson that is removed from its module. */
  @Column('jsonb')
  lessonTitle!: LocalizedText;

  @TimestampColumn()
  completedAt!: Date;
}
