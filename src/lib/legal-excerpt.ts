import type { LegalParagraph } from '@/api/generated/types.gen';

/** Returns the cited paragraphs with the paragraphs that they are nested in, or all of them when none is cited. */
export function filterExcerptParagraphs(paragraphs: LegalParagraph[]): LegalParagraph[] {
  const firstCited = paragraphs.find((paragraph) => paragraph.isCited);
  if (!firstCited) return paragraphs;
  return paragraphs.filter(
    ({ isCited, citation, label, position }) =>
      isCited || (label !== '' && position < firstCited.position && firstCited.citation.startsWith(citation)),
  );
}
