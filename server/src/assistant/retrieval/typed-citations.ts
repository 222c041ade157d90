import type { EntityManager } from 'typeorm';
import { ANY_LABEL_SOURCE } from '../../sources/citation.js';
import { loadCitedTexts } from '../../sources/cited-text.js';

const TYPED_CITATION_PATTERN = new RegExp(
  String.raw`\b(?<section>\d{2}[a-z]{1,3}-\d{1,3}\.\d{3,5}|\d{3}\.\d{2,6})\b(?<labels>(?=\()${ANY_LABEL_SOURCE}{1,5})?`,
  'gi',
);

export function removeTypedCitations(question: string): string {
  return question.replace(TYPED_CITATION_PATTERN, ' ');
}

/** Returns the citations in `question` that have loaded text. An unknown paragraph falls back to its section. */
export async function findTypedCitations(manager: EntityManager, question: string): Promise<string[]> {
  const alternatives = [...question.matchAll(TYPED_CITATION_PATTERN)].map(
    ({ groups: { section = '', labels = '' } = {} }) => [section.toUpperCase() + labels, section.toUpperCase()],
  );
  if (alternatives.length === 0) return [];
  const citedTexts = await loadCitedTexts(manager, alternatives.flat());
  const hasText = (citation: string) => Boolean(citedTexts.get(citation)?.paragraphs.length);
  return [...new Set(alternatives.flatMap((citations) => citations.find(hasText) ?? []))];
}
