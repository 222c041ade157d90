import { Entity, PrimaryGeneratedColumn } from 'typeorm';

/**
 * A trigger replaces these rows after each statement that writes facilities, so no writer has to. The table holds one
 * row, or one for each of the last transactions that overlapped.
 */
@Entity('directory_revisions')
export class DirectoryRevision {
  @PrimaryGeneratedColumn('uuid')
  id!: string;
}
