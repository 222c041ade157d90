import { Column, PrimaryColumn } from 'typeorm';
import { TimestampColumn } from './timestamp-column.js';

/** The columns of every row that `import-content` writes. */
export abstract class ContentEntity {
  @PrimaryColumn('text')
  id!: string;

  /** Pinpoint citations such as `429.28(1)(k)`. */
  @Column('text', { array: true })
  citations!: string[];

  @Column('date')
  reviewedOn!: string;

  /** False for rows that no import created. An import never retires those. */
  @Column('boolean', { default: false })
  isImported!: boolean;

  @TimestampColumn({ nullable: true })
  retiredAt!: Date | null;
}
