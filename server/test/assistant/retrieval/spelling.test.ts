import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { isOneEditApart } from '../../../src/assistant/retrieval/spelling.js';

const wordArbitrary = fc.stringMatching(/^[a-c]{1,9}$/);

describe('isOneEditApart', () => {
  it.each([
    ['deficency', 'deficiency', true],
    ['recieve', 'receive', true],
    ['calender', 'calendar', true],
    ['router', 'roster', false],
    ['license', 'license', false],
    ['lisense', 'licence', false],
  ])('returns for %s and %s: %s', (first, second, expected) => {
    expect(isOneEditApart(first, second)).toBe(expected);
  });

  it('accepts the deletion of any one letter', () => {
    const property = fc.property(wordArbitrary, fc.nat(), (word, offset) => {
      const index = offset % word.length;
      expect(isOneEditApart(word.slice(0, index) + word.slice(index + 1), word)).toBe(true);
    });

    fc.assert(property, { seed: 1 });
  });

  it('is symmetric', () => {
    const property = fc.property(wordArbitrary, wordArbitrary, (first, second) => {
      expect(isOneEditApart(first, second)).toBe(isOneEditApart(second, first));
    });

    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});
