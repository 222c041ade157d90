import { Column, Entity, PrimaryColumn } from 'typeorm';

/** One posting list of the inverted index. */
@Entity('search_terms')
export class SearchTerm {
  /** A stem, or two adjacent stems joined by a space. */
  @PrimaryColumn('text')
  term!: string;

  /** The inverse document frequency, scaled so that a term in no document has 1. */
  @Column('real')
  idf!: number;

  @Column('int', { array: true })
  documentIds!: number[];

  /** The saturated, length-normalized term frequency in each of `documentIds`, between 0 and 1. */
  @Column('real', { array: true })
  weights!: number[];
}
