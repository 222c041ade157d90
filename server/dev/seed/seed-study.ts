import { randomUUID } from 'node:crypto';
import { subHours } from 'date-fns';
import { LatestAttempt } from '../../src/study/latest-attempt.entity.js';
import { Question, type Topic } from '../../src/study/question.entity.js';
import { StudyAttempt } from '../../src/study/study-attempt.entity.js';
import type { User } from '../../src/users/user.entity.js';
import type { SeedContext } from './seed-context.js';

type TopicCounts = Partial<Record<Topic, { seenCount: number; missedCount: number }>>;

const LEARNER_COUNTS: TopicCounts = {
  'law-and-rules': { seenCount: 28, missedCount: 4 },
  'resident-rights': { seenCount: 21, missedCount: 4 },
  'special-needs': { seenCount: 11, missedCount: 3 },
  'food-service': { seenCount: 13, missedCount: 3 },
  medication: { seenCount: 24, missedCount: 9 },
  'fire-safety': { seenCount: 10, missedCount: 1 },
};

const OWNER_COUNTS: TopicCounts = {
  'law-and-rules': { seenCount: 10, missedCount: 1 },
  'resident-rights': { seenCount: 10, missedCount: 2 },
  medication: { seenCount: 8, missedCount: 1 },
  'fire-safety': { seenCount: 6, missedCount: 2 },
};

async function seedAttempts({ manager, now }: SeedContext, user: User, topicCounts: TopicCounts): Promise<void> {
  const questions = await manager.find(Question, { order: { isFree: 'DESC', id: 'ASC' } });
  const attempts = Object.entries(topicCounts).flatMap(([topic, { seenCount, missedCount }]) =>
    questions
      .filter((question) => question.topic === topic)
      .slice(0, seenCount)
      .map(({ id, answerIndex, choices }, index) => ({
        userId: user.id,
        editId: randomUUID(),
        questionId: id,
        choiceIndex: index < missedCount ? (answerIndex + 1) % choices.length : answerIndex,
        isCorrect: index >= missedCount,
        answeredAt: subHours(now, 20 + index * 11),
      })),
  );
  await manager.insert(StudyAttempt, attempts);
  await manager.insert(LatestAttempt, attempts);
}

export async function seedStudy(context: SeedContext): Promise<void> {
  await seedAttempts(context, context.users.learner, LEARNER_COUNTS);
  await seedAttempts(context, context.users.owner, OWNER_COUNTS);
}
