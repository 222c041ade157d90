import { Column, Entity } from 'typeorm';
import { ContentEntity } from '../database/content-entity.js';

/** The core training topics of s. 429.52(3), F.S., in the statute's order. */
export const TOPICS = [
  'law-and-rules',
  'resident-rights',
  'special-needs',
  'food-service',
  'medication',
  'fire-safety',
  'dementia-care',
] as const;
export type Topic = (typeof TOPICS)[number];

@Entity('questions')
export class Question extends ContentEntity {
  @Column('enum', { enum: TOPICS })
  topic!: Topic;

  @Column('text')
  stem!: string;

  @Column('text', { array: true })
  choices!: string[];

  @Column('int')
  answerIndex!: number;

  @Column('text')
  explanation!: string;

  /** Open to accounts without exam-prep access. */
  @Column('boolean')
  isFree!: boolean;

  /** Open to guests. */
  @Column('boolean')
  isSample!: boolean;

  /** Set by a moderator. An import clears it when the question's values change. */
  @Column('boolean', { default: false })
  isHidden!: boolean;
}
