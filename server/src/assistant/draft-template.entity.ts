import { Column, Entity } from 'typeorm';
import { ContentEntity } from '../database/content-entity.js';

@Entity('draft_templates')
export class DraftTemplate extends ContentEntity {
  @Column('text')
  title!: string;

  /** Phrases that ask for this template, in English and Spanish. */
  @Column('text', { array: true })
  keywords!: string[];

  @Column('text')
  guidance!: string;

  /** Plain text with blanks in square brackets. */
  @Column('text')
  body!: string;
}
