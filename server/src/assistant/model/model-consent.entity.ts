import { Column, Entity, ManyToOne, PrimaryColumn, type Relation } from 'typeorm';
import { TimestampColumn } from '../../database/timestamp-column.js';
import { User } from '../../users/user.entity.js';

/** Whether the user's questions may go to the model server. No row means that the user has not decided. */
@Entity('model_consents')
export class ModelConsent {
  @PrimaryColumn('uuid')
  userId!: string;

  @ManyToOne(() => User, { onDelete: 'CASCADE', nullable: false })
  user!: Relation<User>;

  @Column('boolean')
  isGranted!: boolean;

  @TimestampColumn()
  decidedAt!: Date;
}
