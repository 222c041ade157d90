import { IsNull, type EntityManager } from 'typeorm';
import { LibraryItem } from '../../library/library-item.entity.js';
import { loadCitedTexts } from '../../sources/cited-text.js';
import { LegalParagraph } from '../../sources/legal-paragraph.entity.js';
import { LegalSection } from '../../sources/legal-section.entity.js';
import { filterCitedParagraphs } from '../../sources/paragraph-text.js';
import { Question } from '../../study/question.entity.js';
import { TrainingModule } from '../../training/training-module.entity.js';
import type { SearchDocument } from './search-document.entity.js';
import { readTopics } from './vocabulary.js';

const MAX_HEADING_LENGTH = 200;

export interface SourceDocument extends Omit<SearchDocument, 'id'> {
  heading: string;
  body: string;
}

/** Returns the first sentence of `text`: a catchline such as "STAFFING STANDARDS." or the lead-in of a list. */
function extractHeading(text: string): string {
  return text.slice(0, MAX_HEADING_LENGTH).split(/\.(?=[\s—]|$)/, 1)[0] ?? '';
}

function joinTexts(paragraphs: LegalParagraph[]): string {
  return paragraphs.map(({ text }) => text).join('\n');
}

/** Returns the whole section, and one passage per citation with the paragraphs that are nested in it. */
function buildLegalDocuments(section: LegalSection, paragraphs: LegalParagraph[]): SourceDocument[] {
  const labelledParagraphs = paragraphs.filter(({ label }) => label);
  const passages = [...new Set(paragraphs.map(({ citation }) => citation))].map((citation): SourceDocument => {
    const enclosingParagraphs = labelledParagraphs.filter(
      (paragraph) => paragraph.citation !== citation && citation.startsWith(paragraph.citation),
    );
    const heading = [section.title, ...enclosingParagraphs.map(({ text }) => extractHeading(text))].join('\n');
    const citedParagraphs =
      citation === section.citation
        ? paragraphs.filter((paragraph) => paragraph.citation === citation)
        : filterCitedParagraphs(paragraphs, citation);
    return { kind: 'passage', citations: [citation], libraryItemId: null, heading, body: joinTexts(citedParagraphs) };
  });
  const body = joinTexts(paragraphs);
  return [
    { kind: 'section', citations: [section.citation], libraryItemId: null, heading: section.title, body },
    ...passages,
  ];
}

async function loadLegalDocuments(manager: EntityManager): Promise<SourceDocument[]> {
  const sections = await manager.find(LegalSection, { where: { isRepealed: false }, order: { citation: 'ASC' } });
  const paragraphsBySection = new Map(sections.map(({ citation }) => [citation, [] as LegalParagraph[]]));
  for (const paragraph of await manager.find(LegalParagraph, { order: { position: 'ASC' } })) {
    paragraphsBySection.get(paragraph.sectionCitation)?.push(paragraph);
  }
  return sections.flatMap((section) => buildLegalDocuments(section, paragraphsBySection.get(section.citation) ?? []));
}

async function loadContentDocuments(manager: EntityManager): Promise<SourceDocument[]> {
  const options = { where: { retiredAt: IsNull() }, order: { id: 'ASC' } } as const;
  const libraryItems = await manager.find(LibraryItem, options);
  const questions = await manager.find(Question, options);
  const trainingModules = await manager.find(TrainingModule, {
    ...options,
    where: { ...options.where, status: 'published' },
  });
  return [
    ...libraryItems.map(({ id, citations, title, summary, body }): SourceDocument => {
      return { kind: 'library', citations, libraryItemId: id, heading: title, body: `${summary}\n${body}` };
    }),
    ...questions.map(({ citations, stem, choices, answerIndex, explanation }): SourceDocument => {
      const body = [stem, choices[answerIndex], explanation].join('\n');
      return { kind: 'question', citations, libraryItemId: null, heading: '', body };
    }),
    ...trainingModules.flatMap(({ citations, lessons }) =>
      lessons.flatMap(({ title, body }) =>
        (['en', 'es'] as const).map((language): SourceDocument => {
          return { kind: 'lesson', citations, libraryItemId: null, heading: title[language], body: body[language] };
        }),
      ),
    ),
  ];
}

async function readTopicDocuments(legalDocuments: SourceDocument[]): Promise<SourceDocument[]> {
  const loadedCitations = new Set(legalDocuments.flatMap(({ citations }) => citations));
  return Object.entries(await readTopics())
    .filter(([citation]) => loadedCitations.has(citation))
    .flatMap(([citation, topics]): SourceDocument[] => {
      const values = { citations: [citation], libraryItemId: null, heading: '' };
      return [
        { ...values, kind: 'outline', body: topics.join('\n') },
        ...topics.map((body) => ({ ...values, kind: 'topic' as const, body })),
      ];
    });
}

/** Drops each citation of a repealed section or a removed paragraph. One whose section is not loaded stays. */
async function removeStaleCitations(manager: EntityManager, documents: SourceDocument[]): Promise<SourceDocument[]> {
  const citedTexts = await loadCitedTexts(
    manager,
    documents.flatMap(({ citations }) => citations),
  );
  const isCurrent = (citation: string) => citedTexts.get(citation)?.paragraphs.length !== 0;
  return documents
    .map((document) => ({ ...document, citations: document.citations.filter(isCurrent) }))
    .filter(({ citations }) => citations.length > 0);
}

export async function loadSourceDocuments(manager: EntityManager): Promise<SourceDocument[]> {
  const contentDocuments = await removeStaleCitations(manager, await loadContentDocuments(manager));
  const legalDocuments = await loadLegalDocuments(manager);
  return [...legalDocuments, ...(await readTopicDocuments(legalDocuments)), ...contentDocuments];
}
