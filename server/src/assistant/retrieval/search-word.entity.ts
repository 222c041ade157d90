import { Column, Entity, PrimaryColumn } from 'typeorm';

/** An unstemmed word of the indexed text, for spelling correction. */
@Entity('search_words')
export class SearchWord {
  @PrimaryColumn('text')
  word!: string;

  @Column('int')
  occurrenceCount!: number;
}
