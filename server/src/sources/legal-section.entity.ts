import { Column, Entity, PrimaryColumn } from 'typeorm';

/** One statute section or one rule. */
@Entity('legal_sections')
export class LegalSection {
  /** Such as `429.28` or `59A-36.010`. */
  @PrimaryColumn('text')
  citation!: string;

  @Column('text')
  title!: string;

  /** The history line and the editorial notes that follow the text. */
  @Column('text', { array: true })
  notes!: string[];

  /** A repealed section has no paragraphs. One that a later import no longer finds counts as repealed. */
  @Column('boolean')
  isRepealed!: boolean;

  @Column('date')
  asOf!: string;

  /** The date on which an import last changed, added or removed one of its paragraphs. Null after the first load. */
  @Column('date', { nullable: true })
  changedOn!: string | null;

  /** The name of a source other than Florida's statutes and rules. `import-law` leaves such a section alone. */
  @Column('text', { nullable: true })
  publication!: string | null;
}
