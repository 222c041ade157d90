import { isDeepStrictEqual } from 'node:util';
import type { LegalParagraph } from '../../sources/legal-paragraph.entity.js';
import type { LegalSection } from '../../sources/legal-section.entity.js';
import { filterCitedParagraphs } from '../../sources/paragraph-text.js';
import type { SplitParagraph } from '../../sources/split-paragraphs.js';
import type { ParsedSection } from './parse-law-file.js';

export interface StoredSection extends LegalSection {
  paragraphs: LegalParagraph[];
}

/** Footnote markers and spacing are editorial, so they do not count as a change of the text. */
function listCitedTexts(paragraphs: SplitParagraph[], citation: string): string[] {
  return filterCitedParagraphs(paragraphs, citation).map((paragraph) =>
    `${paragraph.citation} ${paragraph.text}`.replace(/\s+/g, ' '),
  );
}

/** Returns the citations whose covered text differs: each changed, added or removed paragraph and its ancestors. */
export function findChangedCitations(storedSection: StoredSection, section: ParsedSection): string[] {
  const allParagraphs = [...storedSection.paragraphs, ...section.paragraphs];
  const citations = new Set([section.citation, ...allParagraphs.map(({ citation }) => citation)]);
  return [...citations].filter(
    (citation) =>
      !isDeepStrictEqual(
        listCitedTexts(storedSection.paragraphs, citation),
        listCitedTexts(section.paragraphs, citation),
      ),
  );
}

function listComparedValues({ title, notes, isRepealed, paragraphs }: ParsedSection): unknown[] {
  const paragraphValues = paragraphs.map(({ citation, text, footnoteMarker }) => [citation, text, footnoteMarker]);
  return [title, notes, isRepealed, paragraphValues];
}

export function isSectionUnchanged(storedSection: StoredSection, section: ParsedSection): boolean {
  return isDeepStrictEqual(listComparedValues(storedSection), listComparedValues(section));
}
