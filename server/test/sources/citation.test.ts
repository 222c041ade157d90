import { describe, expect, it } from 'vitest';
import { buildOfficialUrl, formatCitationLabel, parseCitation } from '../../src/sources/citation.js';

describe('parseCitation', () => {
  it.each([
    ['429.076', 'statute', '429.076'],
    ['429.28(1)(k)', 'statute', '429.28'],
    ['435.04(2)(iii)', 'statute', '435.04'],
    ['59A-36.010(3)(a)4.', 'rule', '59A-36.010'],
    ['59A-36.020(2)(b)1.a.(III)', 'rule', '59A-36.020'],
    ['POLICY-2(1)', 'other', 'POLICY-2'],
  ])('parses %s', (citation, kind, sectionCitation) => {
    expect(parseCitation(citation)).toEqual({ kind, sectionCitation });
  });

  it.each(['', '429', 's. 429.28', '429.28 (1)', '429.28(1', '429.281.', '59A-36', '59A-36.010(3)(a)4', '429.28\n'])(
    'rejects %j',
    (citation) => {
      expect(parseCitation(citation)).toBeNull();
    },
  );
});

describe('formatCitationLabel', () => {
  it.each([
    ['429.28(1)(k)', 's. 429.28(1)(k), F.S.'],
    ['59A-36.010(3)(a)4.', 'Rule 59A-36.010(3)(a)4., F.A.C.'],
  ])('labels %s as %s', (citation, expectedLabel) => {
    expect(formatCitationLabel(citation)).toBe(expectedLabel);
  });
});

describe('buildOfficialUrl', () => {
  it.each([
    ['2027-09-30', 2026],
    ['2027-10-01', 2027],
  ])('on %s links a statute in the %i edition', (date, editionYear) => {
    expect(buildOfficialUrl('429.52(3)', date)).toBe(`https://www.flsenate.gov/Laws/Statutes/${editionYear}/429.52`);
  });
});
