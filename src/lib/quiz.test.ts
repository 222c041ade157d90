import { buildQuestion } from '@test/factories/study';
import fc from 'fast-check';

import { formatDuration } from './format-duration';
import { countCorrectAnswers, createQuiz, getRemainingExamMs, listAnswers, removeQuestion, setChoice } from './quiz';

const MINUTE_MS = 60_000;

function buildQuiz(questionIds = ['a', 'b', 'c']) {
  return createQuiz(questionIds.map(buildQuestion), 0);
}

describe('quiz', () => {
  it('counts neither a wrong nor an unanswered question as correct', () => {
    const quiz = setChoice(setChoice(buildQuiz(), 'a', 0), 'b', 1);

    expect(countCorrectAnswers(quiz)).toBe(1);
  });

  it('lists only the last choice of each answered question', () => {
    const quiz = setChoice(setChoice(buildQuiz(), 'b', 1), 'b', 0);

    expect(listAnswers(quiz)).toEqual([{ questionId: 'b', choiceIndex: 0 }]);
  });

  it('keeps the current question when another is removed', () => {
    const indexArbitrary = fc.nat({ max: 2 });
    const property = fc.property(indexArbitrary, indexArbitrary, (currentIndex, removedIndex) => {
      fc.pre(currentIndex !== removedIndex);
      const quiz = { ...buildQuiz(['0', '1', '2']), currentIndex };

      const nextQuiz = removeQuestion(quiz, String(removedIndex));

      expect(nextQuiz?.questions[nextQuiz.currentIndex]?.id).toBe(String(currentIndex));
    });
    fc.assert(property, { seed: 1 });
  });

  it('moves back when the last question is current and removed', () => {
    expect(removeQuestion({ ...buildQuiz(), currentIndex: 2 }, 'c')?.currentIndex).toBe(1);
  });

  it('ends when its only question is removed', () => {
    expect(removeQuestion(buildQuiz(['a']), 'a')).toBeNull();
  });
});

describe('exam time', () => {
  it.each([
    { elapsedMinutes: 0, expected: '2:00:00' },
    { elapsedMinutes: 114.5, expected: '5:30' },
    { elapsedMinutes: 3000, expected: '0:00' },
    { elapsedMinutes: -60, expected: '2:00:00' },
  ])('has $expected left after $elapsedMinutes minutes', ({ elapsedMinutes, expected }) => {
    expect(formatDuration(getRemainingExamMs(buildQuiz(), elapsedMinutes * MINUTE_MS) / 1000)).toBe(expected);
  });
});
