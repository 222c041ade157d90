import { randomUUID } from 'node:crypto';
import type { Question } from '../../src/study/question.entity.js';
import type { RecordAttemptsRequest } from '../../src/study/study.schemas.js';
import { clock, createClient } from '../support/test-server.js';
import type { TestUser } from './users.js';

export function buildAttemptsRequest(
  question: Question,
  outcome: 'correct' | 'wrong',
  overrides: Partial<RecordAttemptsRequest> = {},
): RecordAttemptsRequest {
  const now = clock.getNow().toISOString();
  const choiceIndex = outcome === 'correct' ? question.answerIndex : (question.answerIndex + 1) % 4;
  const answers = [{ questionId: question.id, choiceIndex }];
  return { editId: randomUUID(), editedAt: now, sentAt: now, answers, ...overrides };
}

/** Advances the clock by a minute first, so that consecutive attempts have distinct times. */
export async function answerQuestion(user: TestUser, question: Question, outcome: 'correct' | 'wrong'): Promise<void> {
  clock.advanceTime({ minutes: 1 });
  await createClient(user).post('/study/attempts').send(buildAttemptsRequest(question, outcome)).expect(204);
}
