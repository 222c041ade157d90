import { Column, Entity, Index, ManyToOne, PrimaryColumn, type Relation } from 'typeorm';
import { TimestampColumn } from '../database/timestamp-column.js';
import { Workspace } from '../members/workspace.entity.js';
import { User } from '../users/user.entity.js';
import { LibraryItem } from './library-item.entity.js';

export const CHECKLIST_FIELDS = ['done', 'due_date', 'not_applicable'] as const;
export type ChecklistField = (typeof CHECKLIST_FIELDS)[number];

/**
 * An append-only log, from which all progress is derived. For each field the greatest `(editedAt, id)` wins, so the
 * order of arrival has no effect and no write needs a lock.
 */
@Entity('checklist_edits')
@Index(['workspaceId', 'itemId', 'field', 'editedAt', 'id'])
export class ChecklistEdit {
  /** The phone's `editId`. */
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid')
  workspaceId!: string;

  @ManyToOne(() => Workspace, { onDelete: 'CASCADE', nullable: false })
  workspace!: Relation<Workspace>;

  @Column('text')
  itemId!: string;

  @ManyToOne(() => LibraryItem, { nullable: false })
  item!: Relation<LibraryItem>;

  @Index()
  @Column('uuid', { nullable: true })
  userId!: string | null;

  @ManyToOne(() => User, { onDelete: 'SET NULL' })
  user!: Relation<User> | null;

  @Column('enum', { enum: CHECKLIST_FIELDS })
  field!: ChecklistField;

  /** False when the edit clears the field. */
  @Column('boolean')
  isSet!: boolean;

  /** The value of a `due_date` edit. */
  @Column('date', { nullable: true })
  dueOn!: string | null;

  /** In server time. */
  @TimestampColumn()
  editedAt!: Date;
}
