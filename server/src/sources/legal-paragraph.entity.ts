import { Column, Entity, JoinColumn, ManyToOne, PrimaryColumn, type Relation } from 'typeorm';
import { LegalSection } from './legal-section.entity.js';

@Entity('legal_paragraphs')
export class LegalParagraph {
  @PrimaryColumn('text')
  sectionCitation!: string;

  @ManyToOne(() => LegalSection, { onDelete: 'CASCADE' })
  @JoinColumn({ name: 'section_citation' })
  section!: Relation<LegalSection>;

  /** The zero-based order within the section. */
  @PrimaryColumn('int')
  position!: number;

  /** The pinpoint citation. Not unique: unlabelled text carries the citation of the paragraph that encloses it. */
  @Column('text')
  citation!: string;

  /** The number of labels in `citation`. */
  @Column('int')
  depth!: number;

  /** The paragraph's own label, such as `(k)` or `4.`. Empty for unlabelled text. */
  @Column('text')
  label!: string;

  /** Without the label and the nested paragraphs. Empty for the `(3)` of a line that opens with `(3)(a)`. */
  @Column('text')
  text!: string;

  /** The number of the section's note that applies to this paragraph. */
  @Column('text', { nullable: true })
  footnoteMarker!: string | null;

  /** The date on which an import last changed this paragraph or one nested in it. Null after the first load. */
  @Column('date', { nullable: true })
  changedOn!: string | null;
}
