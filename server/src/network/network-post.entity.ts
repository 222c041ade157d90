import { Column, Entity, Index, ManyToOne, PrimaryGeneratedColumn, type Relation } from 'typeorm';
import { TimestampColumn } from '../database/timestamp-column.js';
import { Workspace } from '../members/workspace.entity.js';
import { User } from '../users/user.entity.js';

@Entity('network_posts')
@Index(['createdAt', 'id'])
@Index(['county', 'createdAt', 'id'])
export class NetworkPost {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Index()
  @Column('uuid')
  authorId!: string;

  @ManyToOne(() => User, { onDelete: 'CASCADE', nullable: false })
  author!: Relation<User>;

  /** The facility that the author posts as. */
  @Index()
  @Column('uuid')
  workspaceId!: string;

  @ManyToOne(() => Workspace, { onDelete: 'CASCADE', nullable: false })
  workspace!: Relation<Workspace>;

  /** The facility's county, so that one index serves a county's feed. Only database triggers write it. */
  @Column({ type: 'text', insert: false, update: false, select: false })
  county!: string;

  @Column('text')
  text!: string;

  /** Set by a moderator. */
  @Column('boolean', { default: false })
  isHidden!: boolean;

  @TimestampColumn()
  createdAt!: Date;
}
