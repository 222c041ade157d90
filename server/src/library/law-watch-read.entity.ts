import { Entity, ManyToOne, PrimaryColumn, type Relation } from 'typeorm';
import { User } from '../users/user.entity.js';
import { LibraryItem } from './library-item.entity.js';

/** A row exists once the user has opened the Law Watch entry. */
@Entity('law_watch_reads')
export class LawWatchRead {
  @PrimaryColumn('uuid')
  userId!: string;

  @ManyToOne(() => User, { onDelete: 'CASCADE' })
  user!: Relation<User>;

  @PrimaryColumn('text')
  itemId!: string;

  @ManyToOne(() => LibraryItem)
  item!: Relation<LibraryItem>;
}
