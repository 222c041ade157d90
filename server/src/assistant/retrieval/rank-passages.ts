import { getSectionCitation } from '../../sources/citation.js';
import type { ScoredDocument } from './score-documents.js';
import { DOCUMENT_KINDS, type DocumentKind } from './search-document.entity.js';

/** The share that the best document of each kind has in a section's score. */
const KIND_WEIGHTS: Record<DocumentKind, number> = {
  passage: 1,
  section: 0.8,
  outline: 0.7,
  topic: 0.9,
  library: 0.6,
  question: 0.4,
  lesson: 0.1,
};
const WHOLE_SECTION_KINDS = new Set<DocumentKind>(['section', 'outline', 'topic']);
/** A content item that cites n sections gives each of them its score divided by n to this power. */
const CITATION_DILUTION = 0.2;
/** The share of its score with which a content item supports a paragraph nested in the one that it cites. */
const NESTED_PARAGRAPH_SHARE = 0.8;
const MAX_PASSAGE_COUNT = 4;
const MIN_SHARE_OF_BEST_SCORE = 0.45;

export interface Passage {
  /** A pinpoint citation such as `429.28(1)(k)`. */
  citation: string;
  /** Comparable within one answer only. */
  score: number;
}

function sumBestScores(documents: ScoredDocument[]): number {
  return DOCUMENT_KINDS.reduce((sum, kind) => {
    const scores = documents.filter((document) => document.kind === kind).map(({ score }) => score);
    return sum + KIND_WEIGHTS[kind] * Math.max(0, ...scores);
  }, 0);
}

/** Lists each document under every section that it cites, with that section's citations and share of the score. */
function groupBySection(documents: ScoredDocument[]): Map<string, ScoredDocument[]> {
  const documentsBySection = new Map<string, ScoredDocument[]>();
  for (const document of documents) {
    const sections = new Set(document.citations.map(getSectionCitation));
    const score = document.score / sections.size ** CITATION_DILUTION;
    for (const section of sections) {
      const citations = document.citations.filter((citation) => getSectionCitation(citation) === section);
      documentsBySection.set(section, [...(documentsBySection.get(section) ?? []), { ...document, citations, score }]);
    }
  }
  return documentsBySection;
}

/** Returns the citation that the documents of one section support most. */
function selectPinpoint(section: string, documents: ScoredDocument[]): string {
  const pinpointDocuments = documents.filter(({ kind }) => !WHOLE_SECTION_KINDS.has(kind));
  const candidates = [...new Set(pinpointDocuments.flatMap(({ citations }) => citations))].map((citation) => {
    const supportingDocuments = pinpointDocuments.flatMap((document) => {
      if (document.citations.includes(citation)) return document;
      const isNested = document.kind !== 'passage' && document.citations.some((cited) => citation.startsWith(cited));
      return isNested ? { ...document, score: document.score * NESTED_PARAGRAPH_SHARE } : [];
    });
    return { citation, score: sumBestScores(supportingDocuments) };
  });
  return candidates.toSorted((first, second) => second.score - first.score)[0]?.citation ?? section;
}

function rankSections(documents: ScoredDocument[]): Passage[] {
  const sections = [...groupBySection(documents)]
    .map(([section, sectionDocuments]) => ({ section, sectionDocuments, score: sumBestScores(sectionDocuments) }))
    .toSorted((first, second) => second.score - first.score)
    .slice(0, MAX_PASSAGE_COUNT);
  const minScore = (sections[0]?.score ?? 0) * MIN_SHARE_OF_BEST_SCORE;
  return sections
    .filter(({ score }) => score >= minScore)
    .map(({ section, sectionDocuments, score }) => ({ citation: selectPinpoint(section, sectionDocuments), score }));
}

/** Returns `typedCitations`, then the best paragraph of each of the best other sections. */
export function rankPassages(documents: ScoredDocument[], typedCitations: string[]): Passage[] {
  const rankedPassages = rankSections(documents);
  const typedPassages = typedCitations.map((typedCitation) => ({
    // The question's other words narrow a typed section to one of its paragraphs.
    citation:
      rankedPassages.find(({ citation }) => getSectionCitation(citation) === typedCitation)?.citation ?? typedCitation,
    score: rankedPassages[0]?.score ?? 1,
  }));
  const typedSections = new Set(typedCitations.map(getSectionCitation));
  const otherPassages = rankedPassages.filter(({ citation }) => !typedSections.has(getSectionCitation(citation)));
  return [...typedPassages, ...otherPassages].slice(0, MAX_PASSAGE_COUNT);
}
