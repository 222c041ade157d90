import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseCitation } from '../../src/sources/citation.js';
import { joinParagraphs, MAX_QUOTE_LENGTH, truncateQuote } from '../../src/sources/paragraph-text.js';
import { splitParagraphs } from '../../src/sources/split-paragraphs.js';

const STATUTE = '999.01';
const RULE = '99Z-1.001';
const SEED = 20270110;

function listPinpoints(lines: string[]): string[] {
  return splitParagraphs(STATUTE, lines).map(({ citation }) => citation.slice(STATUTE.length));
}

const lineArbitrary = fc
  .tuple(
    fc.constantFrom('', '', '1 '),
    fc.array(fc.constantFrom('(1)', '(12)', '(a)', '(i)', '(ii)', '3.', 'b.', '(I)', '(IV)'), { maxLength: 3 }),
    fc.constantFrom(' Text.', ' The following:', ' left | right', '  Spaced.', 'Joined', ' 4. Number'),
  )
  .map(([marker, labels, text]) => `${marker}${labels.join('')}${text}`.trim());
const sectionArbitrary = fc.tuple(fc.constantFrom(STATUTE, RULE), fc.array(lineArbitrary, { maxLength: 30 }));

describe('splitParagraphs', () => {
  it('tells the letter (i) from the numeral (I)', () => {
    const pinpoints = listPinpoints(['(1) A.', '(h) B.', '1. C.', 'a. D.', '(I) E.', '(II) F.', '(i) G.']);

    expect(pinpoints.slice(4)).toEqual(['(1)(h)1.a.(I)', '(1)(h)1.a.(II)', '(1)(i)']);
  });

  it('reads repeated letters as siblings of single letters', () => {
    const pinpoints = listPinpoints(['(2) A.', '(z) B.', '(ii) C.', '(iii) D.']);

    expect(pinpoints).toEqual(['(2)', '(2)(z)', '(2)(ii)', '(2)(iii)']);
  });

  it('opens one paragraph for each label of a line', () => {
    expect(splitParagraphs(STATUTE, ['(1)(a)1. Text.'])).toMatchObject([
      { citation: '999.01(1)', depth: 1, text: '' },
      { citation: '999.01(1)(a)', depth: 2, text: '' },
      { citation: '999.01(1)(a)1.', depth: 3, text: 'Text.' },
    ]);
  });

  it('gives unlabelled text after a list in a statute to the enclosing paragraph', () => {
    const pinpoints = listPinpoints(['Introduction.', '(1) Whoever:', '(a) Runs,', 'pays a fine.', '(2) End.']);

    expect(pinpoints).toEqual(['', '(1)', '(1)(a)', '(1)', '(2)']);
  });

  it('appends unlabelled text in a rule to the paragraph before it', () => {
    expect(splitParagraphs(RULE, ['(1) Gates.', 'Gates close at dusk.'])).toMatchObject([
      { text: 'Gates.\nGates close at dusk.' },
    ]);
  });

  it('keeps a table in the paragraph that introduces it', () => {
    expect(splitParagraphs(STATUTE, ['(1) Lamps.', 'Beds | Lamps', '1- 5 | 2'])).toMatchObject([
      { text: 'Lamps.\nBeds | Lamps\n1- 5 | 2' },
    ]);
  });

  it('reads the label behind a footnote marker', () => {
    expect(splitParagraphs(STATUTE, ['1 (17) Text.'])).toMatchObject([
      { citation: '999.01(17)', footnoteMarker: '1', text: 'Text.' },
    ]);
  });

  it('returns paragraphs that join back to any text', () => {
    fc.assert(
      fc.property(sectionArbitrary, ([sectionCitation, lines]) => {
        expect(joinParagraphs(splitParagraphs(sectionCitation, lines))).toBe(lines.join('\n'));
      }),
      { seed: SEED },
    );
  });

  it('returns citations that parse to their section', () => {
    fc.assert(
      fc.property(sectionArbitrary, ([sectionCitation, lines]) => {
        for (const { citation } of splitParagraphs(sectionCitation, lines)) {
          expect(parseCitation(citation)?.sectionCitation).toBe(sectionCitation);
        }
      }),
      { seed: SEED },
    );
  });
});

describe('truncateQuote', () => {
  it('cuts at the end of a paragraph when one is near the limit', () => {
    const firstParagraph = `(1) ${'word '.repeat(120)}end.`;

    expect(truncateQuote(`${firstParagraph}\n(2) ${'word '.repeat(120)}`)).toBe(firstParagraph);
  });

  it('cuts a long paragraph between words, within the limit', () => {
    const quote = truncateQuote('seventy '.repeat(200));

    expect(quote).toMatch(/ seventy$/);
    expect(quote.length).toBeLessThanOrEqual(MAX_QUOTE_LENGTH);
  });
});
