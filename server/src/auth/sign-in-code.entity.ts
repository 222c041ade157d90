import { Column, Entity, Index, PrimaryGeneratedColumn } from 'typeorm';
import { LANGUAGES, type Language } from '../common/schemas.js';
import { TimestampColumn } from '../database/timestamp-column.js';

/** One request for a code. Rows stay for a day, because the per-address limits count them. */
@Entity('sign_in_codes')
@Index(['email', 'createdAt'])
export class SignInCode {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('text')
  email!: string;

  @Column('enum', { enum: LANGUAGES })
  language!: Language;

  /** Null until the mail job generates the code, so that no job payload holds one. */
  @Column('text', { nullable: true })
  codeHash!: string | null;

  @Column('int', { default: 0 })
  wrongGuessCount!: number;

  /** False once the code is used or replaced. */
  @Column('boolean', { default: true })
  isActive!: boolean;

  @TimestampColumn()
  createdAt!: Date;
}
