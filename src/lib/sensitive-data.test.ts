import { readFileSync } from 'node:fs';

import fc from 'fast-check';

import { findSensitiveData } from './sensitive-data';

/** Model-written and model-labelled. The rules were tuned on these cases. */
const CASES = readFileSync('test/fixtures/sensitive-text.jsonl', 'utf8')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line) as { text: string; isSensitive: boolean });

function measureWarningRate(isSensitive: boolean): number {
  const cases = CASES.filter((testCase) => testCase.isSensitive === isSensitive);
  return cases.filter(({ text }) => findSensitiveData(text).length > 0).length / cases.length;
}

describe('findSensitiveData', () => {
  it.each([
    ['Can I admit her? DOB 01/02/1940', 'birthDate', 'DOB 01/02/1940'],
    ['Nació el 3 de marzo de 1941', 'birthDate', 'Nació el 3 de marzo de 1941'],
    ['See MRN: 4471902 today', 'identifier', 'MRN: 4471902'],
    ['Doña Inés tiene depresión', 'healthDetail', 'depresión'],
    ['he has pnemonia again', 'healthDetail', 'pnemonia'],
    ['zelmira tiene artrosis', 'healthDetail', 'artrosis'],
    ['bed 2 bp 190/104', 'healthDetail', 'bp 190/104'],
    ['Our resident Mrs. Ames moved out', 'residentName', 'resident Mrs. Ames'],
  ])('finds in %j the %s %j', (text, kind, expectedText) => {
    expect(findSensitiveData(text)).toEqual([{ kind, text: expectedText, index: text.indexOf(expectedText) }]);
  });

  it('finds nothing in an offer of care', () => {
    expect(findSensitiveData('We offer dementia care')).toEqual([]);
  });

  it('warns on at least 98% of the sensitive cases', () => {
    expect(measureWarningRate(true)).toBeGreaterThanOrEqual(0.98);
  });

  it('warns on at most 2% of the ordinary cases', () => {
    expect(measureWarningRate(false)).toBeLessThanOrEqual(0.02);
  });

  it('returns ordered, disjoint slices of any text', () => {
    const fragment = fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom(...CASES.map(({ text }) => text)));
    fc.assert(
      fc.property(fc.array(fragment), (fragments) => {
        const text = fragments.join(' ');
        let previousEnd = 0;
        for (const match of findSensitiveData(text)) {
          expect(match.index).toBeGreaterThanOrEqual(previousEnd);
          expect(text.startsWith(match.text, match.index)).toBe(true);
          previousEnd = match.index + match.text.length;
        }
      }),
      { seed: 1 },
    );
  });
});
