import { Column, Entity, ManyToOne, PrimaryGeneratedColumn, Unique, type Relation } from 'typeorm';
import { TimestampColumn } from '../database/timestamp-column.js';
import { User } from '../users/user.entity.js';
import { Facility } from './facility.entity.js';

@Entity('saved_contacts')
@Unique(['userId', 'facilityId'])
export class SavedContact {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('uuid')
  userId!: string;

  @ManyToOne(() => User, { onDelete: 'CASCADE', nullable: false })
  user!: Relation<User>;

  @Column('uuid')
  facilityId!: string;

  @ManyToOne(() => Facility, { nullable: false })
  facility!: Relation<Facility>;

  /** Private to the user. */
  @Column('text')
  note!: string;

  @TimestampColumn()
  createdAt!: Date;
}
