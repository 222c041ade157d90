import { Column, Entity, Index, ManyToOne, PrimaryGeneratedColumn, type Relation } from 'typeorm';
import { TimestampColumn } from '../database/timestamp-column.js';
import { Facility } from '../directory/facility.entity.js';

/** Holds a facility's private data. A later owner of the facility gets a new, empty workspace. */
@Entity('workspaces')
export class Workspace {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Index({ unique: true, where: 'archived_at IS NULL' })
  @Column('uuid')
  facilityId!: string;

  @ManyToOne(() => Facility, { nullable: false })
  facility!: Relation<Facility>;

  @TimestampColumn()
  createdAt!: Date;

  /** Archiving revokes every membership in the same transaction. */
  @TimestampColumn({ nullable: true })
  archivedAt!: Date | null;
}
