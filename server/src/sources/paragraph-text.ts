import type { LegalParagraph } from './legal-paragraph.entity.js';

export const MAX_QUOTE_LENGTH = 900;

type PrintedParagraph = Pick<LegalParagraph, 'label' | 'text'> & Partial<Pick<LegalParagraph, 'footnoteMarker'>>;

/** Returns the paragraphs of one section that `citation` covers: the cited one and those nested in it. */
export function filterCitedParagraphs<Paragraph extends { citation: string }>(
  paragraphs: Paragraph[],
  citation: string,
): Paragraph[] {
  // Every label ends in `)` or `.`, so `(a)1.` is no prefix of `(a)10.`
  return paragraphs.filter((paragraph) => paragraph.citation.startsWith(citation));
}

/** Returns the paragraphs as printed, one per line. A paragraph without text shares the line of the next one. */
export function joinParagraphs(paragraphs: PrintedParagraph[]): string {
  return paragraphs
    .map(({ footnoteMarker, label, text }) => [footnoteMarker, label, text && `${text}\n`].filter(Boolean).join(' '))
    .join('')
    .trimEnd();
}

/** Cuts `text` to MAX_QUOTE_LENGTH: at a line end in the second half where there is one, else between words. */
export function truncateQuote(text: string): string {
  if (text.length <= MAX_QUOTE_LENGTH) return text;
  const lineEndIndex = text.lastIndexOf('\n', MAX_QUOTE_LENGTH);
  if (lineEndIndex >= MAX_QUOTE_LENGTH / 2) return text.slice(0, lineEndIndex);
  const wordEndIndex = text.lastIndexOf(' ', MAX_QUOTE_LENGTH);
  return text.slice(0, wordEndIndex > 0 ? wordEndIndex : MAX_QUOTE_LENGTH);
}
