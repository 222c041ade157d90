import type { AssistantAnswer, Citation } from '@/api/generated/types.gen';

import { countBlanks, formatAnswer } from './assistant';

const CITATION: Citation = {
  citation: '999.01(1)',
  label: 's. 999.01(1), F.S.',
  sectionTitle: 'Porch lights',
  officialUrl: null,
  quote: 'Keep the light on',
  isQuoteTruncated: true,
  asOf: '2026-11-30',
  isSourceChanged: false,
};

const ANSWER: AssistantAnswer = {
  citations: [CITATION],
  guidance: [{ id: 'light', title: 'Light', summary: 'Light the porch.', body: 'At **night**.\n\n## Have on hand' }],
  modelText: null,
  draft: null,
  hasLockedText: false,
  hasModelFailed: false,
};

describe('formatAnswer', () => {
  it.each([
    [null, 'Light the porch.\n\nAt night.'],
    ['**All** night.', 'All night.'],
  ])('gives plain text and the source when modelText is %j', (modelText, expectedText) => {
    expect(formatAnswer({ ...ANSWER, modelText })).toBe(`${expectedText}\n\ns. 999.01(1), F.S.\n“Keep the light on…”`);
  });
});

describe('countBlanks', () => {
  it('counts closed brackets on one line', () => {
    expect(countBlanks("Dear [Resident's name], on [Date] [] [open\n]")).toBe(2);
  });
});
