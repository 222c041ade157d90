import type { EntityManager } from 'typeorm';
import { parseCitation } from './citation.js';
import type { LegalParagraph } from './legal-paragraph.entity.js';
import type { LegalSection } from './legal-section.entity.js';

export interface CitedText extends Pick<LegalSection, 'title' | 'publication' | 'asOf' | 'changedOn'> {
  citation: string;
  /** The cited paragraph and those nested in it. Empty when the section lacks that paragraph or is repealed. */
  paragraphs: Pick<LegalParagraph, 'label' | 'text'>[];
}

// A citation of the whole section, or of a paragraph that no longer exists, takes the section's changed_on.
const CITED_TEXT_SQL = `
  SELECT cited.citation, section.title, section.publication, section.as_of::text AS "asOf",
    (CASE WHEN cited.citation = section.citation OR covered.paragraphs IS NULL THEN section.changed_on
      ELSE covered.changed_on END)::text AS "changedOn",
    coalesce(covered.paragraphs, '[]') AS paragraphs
  FROM unnest($1::text[], $2::text[]) AS cited (citation, section_citation)
  JOIN legal_sections section ON section.citation = cited.section_citation
  CROSS JOIN LATERAL (
    SELECT json_agg(json_build_object('label', label, 'text', text) ORDER BY position) AS paragraphs,
      max(changed_on) AS changed_on
    FROM legal_paragraphs paragraph
    WHERE paragraph.section_citation = section.citation AND starts_with(paragraph.citation, cited.citation)
  ) covered`;

/** Loads the text of `citations` in one query. The map omits a citation whose section is not loaded. */
export async function loadCitedTexts(manager: EntityManager, citations: string[]): Promise<Map<string, CitedText>> {
  const distinctCitations = [...new Set(citations)];
  const sectionCitations = distinctCitations.map((citation) => parseCitation(citation)?.sectionCitation ?? null);
  const citedTexts = await manager.query<CitedText[]>(CITED_TEXT_SQL, [distinctCitations, sectionCitations]);
  return new Map(citedTexts.map((citedText) => [citedText.citation, citedText]));
}
