import { describe, expect, it } from 'vitest';
import { TOPICS, type Question } from '../../src/study/question.entity.js';
import type { StudyQuestionList } from '../../src/study/study.schemas.js';
import { createQuestion } from '../factories/content.js';
import { answerQuestion } from '../factories/study.js';
import { createUser, type TestUser } from '../factories/users.js';
import { clock, createClient, useTestServer } from '../support/test-server.js';

useTestServer();

function createQuestions(count: number, overrides: Partial<Question> = {}): Promise<Question[]> {
  return Promise.all(Array.from({ length: count }, () => createQuestion(overrides)));
}

async function listSessionIds(user: TestUser, scope = 'all', questionCount = 10): Promise<string[]> {
  const response = await createClient(user).get('/study/session-questions').query({ scope, questionCount });
  return (response.body as StudyQuestionList).items.map(({ id }) => id);
}

describe('sample questions', () => {
  it('gives a guest three sample questions and no other', async () => {
    await createQuestion({ id: 'a-regular-question' });
    await createQuestions(4, { isSample: true, stem: 'Sample' });

    const response = await createClient().get('/study/sample-questions');

    expect(response.body.items).toMatchObject([{ stem: 'Sample' }, { stem: 'Sample' }, { stem: 'Sample' }]);
  });
});

describe('session questions', () => {
  it('orders missed questions, then unseen ones, then the oldest', async () => {
    const user = await createUser();
    await answerQuestion(user, await createQuestion({ id: 'oldest' }), 'correct');
    await answerQuestion(user, await createQuestion({ id: 'newest' }), 'correct');
    await answerQuestion(user, await createQuestion({ id: 'missed' }), 'wrong');
    await createQuestion({ id: 'unseen' });

    expect(await listSessionIds(user)).toEqual(['missed', 'unseen', 'oldest', 'newest']);
  });

  it.each([10, 20, 40])('returns %i distinct questions', async (questionCount) => {
    await createQuestions(41);

    const questionIds = await listSessionIds(await createUser(), 'all', questionCount);

    expect(new Set(questionIds).size).toBe(questionCount);
  });

  it('refuses another length', async () => {
    const client = createClient(await createUser());

    const response = await client.get('/study/session-questions').query({ scope: 'all', questionCount: 300 });

    expect(response.body).toMatchObject({ status: 422, fieldErrors: [{ field: 'questionCount' }] });
  });

  it('keeps to the requested topic', async () => {
    await createQuestion({ topic: 'fire-safety' });
    const question = await createQuestion({ topic: 'medication' });

    expect(await listSessionIds(await createUser(), 'medication')).toEqual([question.id]);
  });

  it('counts a question as missed by its latest attempt', async () => {
    const user = await createUser();
    const correctedQuestion = await createQuestion();
    await answerQuestion(user, correctedQuestion, 'wrong');
    await answerQuestion(user, correctedQuestion, 'correct');
    await answerQuestion(user, await createQuestion({ id: 'missed' }), 'wrong');
    await createQuestion({ id: 'unseen' });

    expect(await listSessionIds(user, 'missed')).toEqual(['missed']);
  });

  it.each([
    { examPrepAccess: false, expectedIds: [] },
    { examPrepAccess: true, expectedIds: ['premium'] },
  ])('returns $expectedIds when examPrepAccess is $examPrepAccess', async ({ examPrepAccess, expectedIds }) => {
    await createQuestion({ id: 'premium', isFree: false });

    expect(await listSessionIds(await createUser({ examPrepAccess }))).toEqual(expectedIds);
  });

  it('omits a retired question', async () => {
    await createQuestion({ retiredAt: clock.getNow() });

    expect(await listSessionIds(await createUser())).toEqual([]);
  });

  it('omits a reported question for its reporter only', async () => {
    const [reporter, otherUser, question] = [await createUser(), await createUser(), await createQuestion()];

    await createClient(reporter)
      .post('/reports')
      .send({ targetType: 'question', targetId: question.id, reason: 'other' });

    expect([await listSessionIds(reporter), await listSessionIds(otherUser)]).toEqual([[], [question.id]]);
  });
});

describe('exam questions', () => {
  it('spreads 100 questions evenly over the topics', async () => {
    for (const topic of TOPICS) await createQuestions(topic === 'medication' ? 60 : 15, { topic, isFree: false });

    const response = await createClient(await createUser({ examPrepAccess: true })).get('/study/exam-questions');

    const { items } = response.body as StudyQuestionList;
    const topicCounts = TOPICS.map((topic) => items.filter((item) => item.topic === topic).length);
    expect(topicCounts.toSorted((left, right) => left - right)).toEqual([14, 14, 14, 14, 14, 15, 15]);
  });
});
