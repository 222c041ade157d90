import { Column, Entity, PrimaryColumn } from 'typeorm';

/**
 * `section` and `passage` are legal text. The other kinds lead to the law that they cite.
 * An `outline` is all the topics of one section.
 */
export const DOCUMENT_KINDS = ['section', 'passage', 'outline', 'topic', 'library', 'question', 'lesson'] as const;
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

/** One unit of ranked text. It holds no text, so the index cannot disclose a locked item. */
@Entity('search_documents')
export class SearchDocument {
  /** Valid until the next rebuild. */
  @PrimaryColumn('int')
  id!: number;

  @Column('enum', { enum: DOCUMENT_KINDS })
  kind!: DocumentKind;

  /** The citation of legal text, or those that a content item cites. */
  @Column('text', { array: true })
  citations!: string[];

  /** Set for the kind `library`. The item's current tier decides who may match this document. */
  @Column('text', { nullable: true })
  libraryItemId!: string | null;
}
