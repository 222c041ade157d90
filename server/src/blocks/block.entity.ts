import { Entity, Index, ManyToOne, PrimaryColumn, type Relation } from 'typeorm';
import { TimestampColumn } from '../database/timestamp-column.js';
import { User } from '../users/user.entity.js';

@Entity('blocks')
export class Block {
  @PrimaryColumn('uuid')
  blockerId!: string;

  @ManyToOne(() => User, { onDelete: 'CASCADE', nullable: false })
  blocker!: Relation<User>;

  @Index()
  @PrimaryColumn('uuid')
  blockedId!: string;

  @ManyToOne(() => User, { onDelete: 'CASCADE', nullable: false })
  blocked!: Relation<User>;

  @TimestampColumn()
  createdAt!: Date;
}
