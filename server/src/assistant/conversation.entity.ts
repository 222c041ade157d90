import { Column, Entity, Index, ManyToOne, PrimaryGeneratedColumn, type Relation } from 'typeorm';
import { TimestampColumn } from '../database/timestamp-column.js';
import { User } from '../users/user.entity.js';

@Entity('conversations')
@Index(['userId', 'lastAskedAt', 'id'])
export class Conversation {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('uuid')
  userId!: string;

  @ManyToOne(() => User, { onDelete: 'CASCADE', nullable: false })
  user!: Relation<User>;

  @Column('text')
  title!: string;

  @TimestampColumn()
  createdAt!: Date;

  @TimestampColumn()
  lastAskedAt!: Date;
}
