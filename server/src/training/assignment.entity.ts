import { Column, Entity, Index, ManyToOne, PrimaryGeneratedColumn, type Relation } from 'typeorm';
import { TimestampColumn } from '../database/timestamp-column.js';
import { Workspace } from '../members/workspace.entity.js';
import { User } from '../users/user.entity.js';
import { TrainingModule } from './training-module.entity.js';

@Entity('assignments')
@Index(['workspaceId', 'dueDate', 'moduleId', 'id'])
@Index(['workspaceId', 'userId', 'moduleId'], { unique: true, where: 'completed_at IS NULL' })
@Index(['requestId', 'workspaceId', 'moduleId', 'userId'], { unique: true })
export class Assignment {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  /** The client-generated id of the request that created this row and those of the other assignees. */
  @Column('uuid')
  requestId!: string;

  @Column('uuid')
  workspaceId!: string;

  @ManyToOne(() => Workspace, { onDelete: 'CASCADE', nullable: false })
  workspace!: Relation<Workspace>;

  @Column('text')
  moduleId!: string;

  @ManyToOne(() => TrainingModule, { nullable: false })
  module!: Relation<TrainingModule>;

  /** Null once the account is purged. */
  @Index()
  @Column('uuid', { nullable: true })
  userId!: string | null;

  @ManyToOne(() => User, { onDelete: 'SET NULL' })
  user!: Relation<User> | null;

  @Column('date')
  dueDate!: string;

  @TimestampColumn()
  assignedAt!: Date;

  /** The time of the last lesson. Once set it stays, whatever happens to the module. */
  @TimestampColumn({ nullable: true })
  completedAt!: Date | null;
}
