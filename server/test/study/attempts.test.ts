import { subMinutes } from 'date-fns';
import { describe, expect, it } from 'vitest';
import { LatestAttempt } from '../../src/study/latest-attempt.entity.js';
import { TOPICS } from '../../src/study/question.entity.js';
import { StudyAttempt } from '../../src/study/study-attempt.entity.js';
import type { StudyProgress } from '../../src/study/study.schemas.js';
import { User } from '../../src/users/user.entity.js';
import { createQuestion } from '../factories/content.js';
import { answerQuestion, buildAttemptsRequest } from '../factories/study.js';
import { createUser, type TestUser } from '../factories/users.js';
import { clock, createClient, getManager, useTestServer } from '../support/test-server.js';

useTestServer();

/** Returns the progress in the topic of `createQuestion`. */
async function getTopicProgress(user: TestUser) {
  const { topics } = (await createClient(user).get('/study/progress')).body as StudyProgress;
  return topics.find(({ topic }) => topic === 'law-and-rules');
}

describe('progress', () => {
  it('lists every topic for a new account', async () => {
    const response = await createClient(await createUser()).get('/study/progress');

    expect(response.body.topics).toMatchObject(TOPICS.map((topic) => ({ topic, seenCount: 0 })));
  });

  it('counts the latest attempt of each question', async () => {
    const [user, question] = [await createUser(), await createQuestion()];
    await createQuestion();
    await answerQuestion(user, question, 'wrong');
    await answerQuestion(user, question, 'correct');

    expect(await getTopicProgress(user)).toMatchObject({ questionCount: 2, seenCount: 1, correctCount: 1 });
  });

  it("ignores another account's attempts", async () => {
    await answerQuestion(await createUser(), await createQuestion(), 'correct');

    expect(await getTopicProgress(await createUser())).toMatchObject({ questionCount: 1, seenCount: 0 });
  });

  it('does not reveal whether an answer to a locked question is correct', async () => {
    const user = await createUser();
    await answerQuestion(user, await createQuestion({ isFree: false }), 'correct');

    expect(await getTopicProgress(user)).toMatchObject({ lockedCount: 1, seenCount: 0, correctCount: 0 });
  });
});

describe('attempts', () => {
  it('grades each answer of a batch', async () => {
    const [user, question] = [await createUser(), await createQuestion()];
    const otherQuestion = await createQuestion({ answerIndex: 2 });
    const answers = [question, otherQuestion].map(({ id }) => ({ questionId: id, choiceIndex: 2 }));

    await createClient(user)
      .post('/study/attempts')
      .send(buildAttemptsRequest(question, 'wrong', { answers }));

    expect(await getTopicProgress(user)).toMatchObject({ seenCount: 2, correctCount: 1 });
  });

  it('stores an edit once when it arrives twice at the same time', async () => {
    const client = createClient(await createUser());
    const request = buildAttemptsRequest(await createQuestion(), 'correct');

    await Promise.all([1, 2].map(() => client.post('/study/attempts').send(request).expect(204)));

    expect(await getManager().count(StudyAttempt)).toBe(1);
  });

  it('keeps a newer attempt when an older edit is replayed', async () => {
    const [user, question] = [await createUser(), await createQuestion()];
    const request = buildAttemptsRequest(question, 'wrong');
    await createClient(user).post('/study/attempts').send(request);
    await answerQuestion(user, question, 'correct');

    await createClient(user).post('/study/attempts').send(request).expect(204);

    expect(await getTopicProgress(user)).toMatchObject({ correctCount: 1 });
  });

  it('keeps a newer attempt when an older offline one arrives late', async () => {
    const [user, question] = [await createUser(), await createQuestion()];
    await answerQuestion(user, question, 'correct');
    const request = buildAttemptsRequest(question, 'wrong', { editedAt: subMinutes(clock.getNow(), 30).toISOString() });

    await createClient(user).post('/study/attempts').send(request).expect(204);

    expect(await getTopicProgress(user)).toMatchObject({ correctCount: 1 });
  });

  it.each([
    { name: 'an unknown question', status: 404, extraAnswer: { questionId: 'unknown', choiceIndex: 0 } },
    { name: 'a repeated question', status: 422, extraAnswer: { questionId: 'first', choiceIndex: 1 } },
    { name: 'a choice out of range', status: 422, extraAnswer: { questionId: 'second', choiceIndex: 4 } },
  ])('refuses the whole batch with $name', async ({ status, extraAnswer }) => {
    const request = buildAttemptsRequest(await createQuestion({ id: 'first' }), 'correct');
    await createQuestion({ id: 'second' });

    const response = await createClient(await createUser())
      .post('/study/attempts')
      .send({ ...request, answers: [...request.answers, extraAnswer] });

    expect([response.status, await getManager().count(StudyAttempt)]).toEqual([status, 0]);
  });

  it('deletes the attempts with their account', async () => {
    const user = await createUser();
    await answerQuestion(user, await createQuestion(), 'correct');

    await getManager().delete(User, user.id);

    expect([await getManager().count(StudyAttempt), await getManager().count(LatestAttempt)]).toEqual([0, 0]);
  });
});
