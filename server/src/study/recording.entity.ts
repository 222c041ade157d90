import { Column, Entity } from 'typeorm';
import { ContentEntity } from '../database/content-entity.js';
import { TOPICS, type Topic } from './question.entity.js';

@Entity('recordings')
export class Recording extends ContentEntity {
  @Column('enum', { enum: TOPICS })
  topic!: Topic;

  @Column('text')
  title!: string;

  @Column('text')
  transcript!: string;

  @Column('int')
  durationSeconds!: number;

  @Column('boolean')
  isComputerVoice!: boolean;

  /** Open to accounts without exam-prep access. */
  @Column('boolean')
  isFree!: boolean;

  /** AAC in an MP4 container. */
  @Column('bytea', { select: false })
  audio!: Buffer;
}
