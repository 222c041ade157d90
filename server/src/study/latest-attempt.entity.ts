import { Entity } from 'typeorm';
import { Attempt } from './attempt-entity.js';

/** One row per user and question, so that progress and question order never read the log of attempts. */
@Entity('latest_attempts')
export class LatestAttempt extends Attempt {}
