import type { Topic, TopicProgress } from '@/api/generated/types.gen';

export const PASS_PERCENT = 75;

export type SessionScope = 'all' | 'missed' | Topic;

type Counts = Omit<TopicProgress, 'topic'>;

/** Rounds down, so that a score under the pass mark never displays as the pass mark. Null when `totalCount` is 0. */
export function getPercent(correctCount: number, totalCount: number): number | null {
  return totalCount === 0 ? null : Math.floor((correctCount * 100) / totalCount);
}

export function sumTopicCounts(topics: TopicProgress[]): Counts {
  function sumField(field: keyof Counts): number {
    return topics.reduce((sum, topic) => sum + topic[field], 0);
  }
  return {
    questionCount: sumField('questionCount'),
    lockedCount: sumField('lockedCount'),
    seenCount: sumField('seenCount'),
    correctCount: sumField('correctCount'),
  };
}

/** Returns the number of questions that a session of `scope` can take. */
export function countScopeQuestions(topics: TopicProgress[], scope: SessionScope): number {
  const { questionCount, seenCount, correctCount } = sumTopicCounts(topics);
  if (scope === 'all') return questionCount;
  if (scope === 'missed') return seenCount - correctCount;
  return topics.find(({ topic }) => topic === scope)?.questionCount ?? 0;
}

/** Returns the least accurate topic with a missed question, once at least two topics are started. */
export function findWeakestTopic(topics: TopicProgress[]): Topic | undefined {
  const startedTopics = topics.filter(({ seenCount }) => seenCount > 0);
  if (startedTopics.length < 2) return undefined;
  return startedTopics
    .filter(({ seenCount, correctCount }) => correctCount < seenCount)
    .sort((left, right) => left.correctCount / left.seenCount - right.correctCount / right.seenCount)[0]?.topic;
}
