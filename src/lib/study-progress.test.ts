import { buildTopicProgress } from '@test/factories/study';
import fc from 'fast-check';

import { countScopeQuestions, findWeakestTopic, getPercent, PASS_PERCENT } from './study-progress';

const TOPICS = [
  buildTopicProgress({ topic: 'law-and-rules', seenCount: 10, correctCount: 8 }),
  buildTopicProgress({ topic: 'medication', seenCount: 2, correctCount: 1, questionCount: 12 }),
  buildTopicProgress({ topic: 'fire-safety' }),
];

describe('study progress', () => {
  it('reaches the pass mark exactly when three quarters are correct', () => {
    const property = fc.property(
      fc.nat({ max: 400 }),
      fc.integer({ min: 1, max: 140 }),
      (correctCount, missedCount) => {
        const percent = getPercent(correctCount, correctCount + missedCount) ?? 0;

        expect(percent >= PASS_PERCENT).toBe(correctCount >= 3 * missedCount);
      },
    );
    fc.assert(property, { seed: 1, examples: [[47, 16]] });
  });

  it('has no percent for a topic that is not started', () => {
    expect(getPercent(0, 0)).toBeNull();
  });

  it.each([
    ['all', 32],
    ['missed', 3],
    ['medication', 12],
  ] as const)('counts the questions of the scope %s', (scope, expectedCount) => {
    expect(countScopeQuestions(TOPICS, scope)).toBe(expectedCount);
  });

  it('finds the weakest among the started topics', () => {
    expect(findWeakestTopic(TOPICS)).toBe('medication');
  });

  it('names no weakest topic while only one is started', () => {
    expect(findWeakestTopic(TOPICS.slice(1))).toBeUndefined();
  });
});
