import { Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { NotFoundError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { buildOfficialUrl, formatCitationLabel, getSectionCitation } from './citation.js';
import { loadCitedTexts, type CitedText } from './cited-text.js';
import { LegalParagraph } from './legal-paragraph.entity.js';
import { LegalSection } from './legal-section.entity.js';
import { filterCitedParagraphs, joinParagraphs, truncateQuote } from './paragraph-text.js';
import type { Citation, LegalSectionResponse } from './sources.schemas.js';

export interface CitingItem {
  citations: string[];
  /** Without it, `isSourceChanged` is false. */
  reviewedOn?: string;
}

function buildCitation(citation: string, citedText: CitedText | undefined, today: string) {
  const fullText = joinParagraphs(citedText?.paragraphs ?? []);
  const quote = truncateQuote(fullText);
  return {
    citation,
    label: formatCitationLabel(citation, citedText?.publication),
    sectionTitle: citedText?.title ?? null,
    officialUrl: buildOfficialUrl(citation, citedText?.asOf ?? today),
    quote: quote || null,
    isQuoteTruncated: quote !== fullText,
    asOf: citedText?.asOf ?? null,
  };
}

@Injectable()
export class SourcesService {
  constructor(
    private readonly manager: EntityManager,
    private readonly clock: Clock,
  ) {}

  /** Returns the citations of each item, in the order of `items`. Runs one query. */
  async resolveCitations(items: CitingItem[]): Promise<Citation[][]> {
    const allCitations = items.flatMap(({ citations }) => citations);
    const citedTexts = await loadCitedTexts(this.manager, allCitations);
    const today = this.clock.getToday();
    return items.map(({ citations, reviewedOn }) =>
      citations.map((citation) => {
        const citedText = citedTexts.get(citation);
        const isSourceChanged = Boolean(reviewedOn && citedText?.changedOn && reviewedOn <= citedText.changedOn);
        return { ...buildCitation(citation, citedText, today), isSourceChanged };
      }),
    );
  }

  async getLegalSection(citation: string): Promise<LegalSectionResponse> {
    const sectionCitation = getSectionCitation(citation);
    const section = await this.manager.findOneBy(LegalSection, { citation: sectionCitation });
    if (!section) throw new NotFoundError('Legal section', sectionCitation);
    const paragraphs = await this.manager.find(LegalParagraph, {
      where: { sectionCitation },
      order: { position: 'ASC' },
    });
    const citedParagraphs = new Set(citation === sectionCitation ? [] : filterCitedParagraphs(paragraphs, citation));
    return {
      ...section,
      label: formatCitationLabel(sectionCitation, section.publication),
      officialUrl: buildOfficialUrl(sectionCitation, section.asOf),
      paragraphs: paragraphs.map((paragraph) => ({ ...paragraph, isCited: citedParagraphs.has(paragraph) })),
    };
  }
}
