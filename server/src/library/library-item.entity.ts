import { Column, Entity } from 'typeorm';
import { ContentEntity } from '../database/content-entity.js';

export const LIBRARY_SECTIONS = ['survey', 'checklist', 'lawwatch'] as const;
export const ACCESS_TIERS = ['free', 'member', 'premium'] as const;
export const RECURRENCE_UNITS = ['day', 'week', 'month', 'year'] as const;
export type AccessTier = (typeof ACCESS_TIERS)[number];

export interface Recurrence {
  count: number;
  unit: (typeof RECURRENCE_UNITS)[number];
}

export interface ChecklistGroup {
  id: string;
  title: string;
  position: number;
}

@Entity('library_items')
export class LibraryItem extends ContentEntity {
  @Column('enum', { enum: LIBRARY_SECTIONS })
  section!: (typeof LIBRARY_SECTIONS)[number];

  /** The order within the section, or within the checklist group. */
  @Column('int')
  position!: number;

  @Column('text')
  title!: string;

  @Column('text')
  summary!: string;

  /** Markdown. */
  @Column('text')
  body!: string;

  @Column('enum', { enum: ACCESS_TIERS })
  tier!: AccessTier;

  /** Checklist items only. */
  @Column('jsonb', { nullable: true })
  checklistGroup!: ChecklistGroup | null;

  /** Checklist items only. */
  @Column('text', { nullable: true })
  appliesTo!: string | null;

  @Column('jsonb', { nullable: true })
  recurrence!: Recurrence | null;

  /** Law Watch entries only, as are the two dates. */
  @Column('text', { nullable: true })
  act!: string | null;

  @Column('date', { nullable: true })
  publishedOn!: string | null;

  @Column('date', { nullable: true })
  effectiveOn!: string | null;
}
