import { describe, expect, it } from 'vitest';
import { splitWords } from '../../../src/assistant/retrieval/terms.js';
import { readTopics } from '../../../src/assistant/retrieval/vocabulary.js';
import { readLawScope } from '../../../src/imports/law/law-scope.js';

describe('splitWords', () => {
  it.each([
    ['Class I or class III', ['class', '1', 'or', 'class', '3']],
    ['Can I have six?', ['can', 'i', 'have', '6']],
    ['$1,000', ['1000']],
    ['¿Inspección?', ['inspeccion']],
  ])('normalizes %s', (text, expectedWords) => {
    expect(splitWords(text)).toEqual(expectedWords);
  });
});

describe('topics.yaml', () => {
  it('names only sections that import-law loads', async () => {
    const { ruleChapters, statuteSections } = await readLawScope();

    const unknownSections = Object.keys(await readTopics()).filter(
      (section) =>
        !statuteSections.includes(section) && !ruleChapters.some((chapter) => section.startsWith(`${chapter}.`)),
    );

    expect(unknownSections).toEqual([]);
  });
});
