import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { verifyAnswer } from '../../src/assistant/model/verify-completion.js';

const CITATIONS = ['999.01(1)', '99A-1.002(3)'];
const SOURCE_TEXT = '[1] s. 999.01(1), F.S.\nSee s. 998.05.\n[2] Rule 99A-1.002(3), F.A.C.';

describe('verifyAnswer', () => {
  it.each([
    ['One [2]. Two [1, 9].', 'One. Two.', ['99A-1.002(3)', '999.01(1)']],
    ['One. [1] Two. [3]', 'One.', ['999.01(1)']],
    ['Do this [1]:\n- One [2]\n- Two [5]', 'Do this:\n- One', CITATIONS],
    ['See s. 999.01, F.S. Rule 99A-1.999 agrees [1].', 'See s. 999.01, F.S.', ['999.01(1)']],
    ['Pay $500.00 under s. 998.05 [1].', 'Pay $500.00 under s. 998.05.', ['999.01(1)']],
    ['Read [this](https://example.com/a) or www.example.com/b [1].', 'Read this or.', ['999.01(1)']],
    ['NO SOURCE', 'NO SOURCE', []],
  ])('verifies %j', (completion, text, citations) => {
    expect(verifyAnswer(completion, CITATIONS, SOURCE_TEXT)).toEqual({ text, citations });
  });

  it('never keeps an invented section', () => {
    const fragment = fc.constantFrom('Yes', 'no', '.', '\n', '[1]', '[3]', 's. 429.999', '999.01', '[429.999]');
    const property = fc.property(fc.array(fragment), (fragments) => {
      expect(verifyAnswer(fragments.join(' '), CITATIONS, SOURCE_TEXT).text).not.toContain('429.999');
    });

    fc.assert(property, { seed: 1 });
  });
});
