import { Column, Entity } from 'typeorm';
import type { Language } from '../common/schemas.js';
import { ContentEntity } from '../database/content-entity.js';

export const TRAINING_MODULE_STATUSES = ['draft', 'published'] as const;

export type LocalizedText = Record<Language, string>;

export interface Lesson {
  id: string;
  title: LocalizedText;
  /** Markdown. */
  body: LocalizedText;
}

@Entity('training_modules')
export class TrainingModule extends ContentEntity {
  @Column('int')
  position!: number;

  @Column('enum', { enum: TRAINING_MODULE_STATUSES })
  status!: (typeof TRAINING_MODULE_STATUSES)[number];

  @Column('jsonb')
  title!: LocalizedText;

  @Column('jsonb')
  summary!: LocalizedText;

  @Column('jsonb')
  lessons!: Lesson[];
}
