import { describe, expect, it } from 'vitest';
import { readContentDirectory, SHIPPED_CONTENT_DIRECTORY } from '../../src/imports/content/read-content-directory.js';
import { TOPICS } from '../../src/study/question.entity.js';

const MAX_STEM_SIMILARITY = 0.75;

const { libraryItems, questions, recordings, trainingModules, draftTemplates } =
  await readContentDirectory(SHIPPED_CONTENT_DIRECTORY);

/** The Jaccard index of two sets of words. */
function computeSimilarity(firstWords: Set<string>, secondWords: Set<string>): number {
  const sharedCount = [...firstWords].filter((word) => secondWords.has(word)).length;
  return sharedCount / (firstWords.size + secondWords.size - sharedCount);
}

describe('the shipped library', () => {
  it.each([
    ['checklist', 100],
    ['survey', 20],
    ['lawwatch', 16],
  ])('has in the section %s at least %i items', (section, minimumCount) => {
    expect(libraryItems.filter((item) => item.section === section).length).toBeGreaterThanOrEqual(minimumCount);
  });

  it('has no premium checklist item', () => {
    expect(libraryItems.filter(({ section, tier }) => section === 'checklist' && tier === 'premium')).toEqual([]);
  });
});

describe('the shipped questions', () => {
  it('number at least 300', () => {
    expect(questions.length).toBeGreaterThanOrEqual(300);
  });

  it.each(TOPICS)('number at least 40 in %s', (topic) => {
    expect(questions.filter((question) => question.topic === topic).length).toBeGreaterThanOrEqual(40);
  });

  it.each(TOPICS)('include ten free ones in %s', (topic) => {
    expect(questions.filter((question) => question.topic === topic && question.isFree)).toHaveLength(10);
  });

  it('include three samples', () => {
    expect(questions.filter(({ isSample }) => isSample)).toHaveLength(3);
  });

  it.each([0, 1, 2, 3])('have about a quarter of their answers at index %i', (index) => {
    const share = questions.filter(({ answerIndex }) => answerIndex === index).length / questions.length;

    expect(Math.abs(share - 0.25)).toBeLessThanOrEqual(0.03);
  });

  it('have the longest choice as the answer in at most 35%', () => {
    // A tie, as between `2 hours` and `4 hours`, counts as a guess among the longest choices.
    const scores = questions.map(({ choices, answerIndex }) => {
      const maxLength = Math.max(...choices.map(({ length }) => length));
      const longestCount = choices.filter(({ length }) => length === maxLength).length;
      return choices[answerIndex]?.length === maxLength ? 1 / longestCount : 0;
    });

    expect(scores.reduce((total, score) => total + score) / questions.length).toBeLessThanOrEqual(0.35);
  });

  it('have no near-duplicate stems', () => {
    const stems = questions.map(({ id, stem }) => ({ id, words: new Set(stem.toLowerCase().match(/\w+/g)) }));

    const similarPairs = stems.flatMap((stem, index) =>
      stems
        .slice(index + 1)
        .filter(({ words }) => computeSimilarity(stem.words, words) > MAX_STEM_SIMILARITY)
        .map(({ id }) => [stem.id, id]),
    );

    expect(similarPairs).toEqual([]);
  });
});

describe('the shipped training', () => {
  it('has at least ten published modules', () => {
    expect(trainingModules.filter(({ status }) => status === 'published').length).toBeGreaterThanOrEqual(10);
  });

  it('has three to five lessons in each module', () => {
    expect(trainingModules.filter(({ lessons }) => lessons.length < 3 || lessons.length > 5)).toEqual([]);
  });
});

describe('the shipped recordings', () => {
  it('cover each topic once', () => {
    expect(recordings.map(({ topic }) => topic).toSorted()).toEqual(TOPICS.toSorted());
  });

  it('last two to four minutes each', () => {
    const outliers = recordings.filter(({ durationSeconds }) => durationSeconds < 120 || durationSeconds > 240);

    expect(outliers.map(({ id }) => id)).toEqual([]);
  });

  it('include one free recording', () => {
    expect(recordings.filter(({ isFree }) => isFree).map(({ id }) => id)).toHaveLength(1);
  });
});

describe('the shipped drafting templates', () => {
  it('number at least eight', () => {
    expect(draftTemplates.length).toBeGreaterThanOrEqual(8);
  });
});
