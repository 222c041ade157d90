import { Injectable } from '@nestjs/common';
import { EntityManager, In } from 'typeorm';
import { NotFoundError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { correctEditTime } from '../common/queued-edit.js';
import { Question } from './question.entity.js';
import type { RecordAttemptsRequest } from './study.schemas.js';

// One statement, so the two tables cannot diverge. The fixed row order prevents a deadlock between two phones.
const RECORD_ATTEMPTS_SQL = `
  WITH inserted AS (
    INSERT INTO study_attempts (user_id, edit_id, answered_at, question_id, choice_index, is_correct)
    SELECT $1, $2, $3, question.id, answer.choice_index, answer.choice_index = question.answer_index
    FROM unnest($4::text[], $5::int[]) AS answer (question_id, choice_index)
    JOIN questions question ON question.id = answer.question_id
    ORDER BY question.id
    ON CONFLICT DO NOTHING
    RETURNING user_id, question_id, is_correct, answered_at
  )
  INSERT INTO latest_attempts (user_id, question_id, is_correct, answered_at)
  SELECT * FROM inserted ORDER BY question_id
  ON CONFLICT (user_id, question_id) DO UPDATE
  SET is_correct = excluded.is_correct, answered_at = excluded.answered_at
  WHERE excluded.answered_at >= latest_attempts.answered_at`;

@Injectable()
export class AttemptsService {
  constructor(
    private readonly manager: EntityManager,
    private readonly clock: Clock,
  ) {}

  /**
   * Grades and stores the answers once per `editId`. A question that was retired or locked after the session started is
   * accepted: progress does not count it, so the attempt reveals nothing.
   */
  async recordAttempts(userId: string, request: RecordAttemptsRequest): Promise<void> {
    const questionIds = request.answers.map(({ questionId }) => questionId);
    const questions = await this.manager.find(Question, { select: { id: true }, where: { id: In(questionIds) } });
    const unknownId = questionIds.find((questionId) => !questions.some(({ id }) => id === questionId));
    if (unknownId) throw new NotFoundError('Question', unknownId);
    await this.manager.query(RECORD_ATTEMPTS_SQL, [
      userId,
      request.editId,
      correctEditTime(request, this.clock.getNow()),
      questionIds,
      request.answers.map(({ choiceIndex }) => choiceIndex),
    ]);
  }
}
