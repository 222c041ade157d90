import { In, IsNull, type EntityManager } from 'typeorm';
import { rebuildSearchIndex } from '../../assistant/retrieval/rebuild-search-index.js';
import { addToDate } from '../../common/calendar-date.js';
import { upsertInBatches } from '../../database/upsert-in-batches.js';
import { LegalParagraph } from '../../sources/legal-paragraph.entity.js';
import { LegalSection } from '../../sources/legal-section.entity.js';
import { listContentCitations, type ContentCitation } from '../content/content-citations.js';
import { ImportRefusedError, type ImportSummary } from '../import-summary.js';
import { exceedsRemovalLimit } from '../removal-limit.js';
import { findChangedCitations, isSectionUnchanged, type StoredSection } from './compare-section.js';
import type { LawScope } from './law-scope.js';
import type { ParsedSection } from './parse-law-file.js';
import { readLawDirectory } from './read-law-directory.js';

export interface LawImportInput {
  directory: string;
  scope: LawScope;
  asOf: string;
  today: string;
  allowRemovals?: boolean;
}

export interface LawImportSummary extends ImportSummary {
  affectedCitationCount: number;
  /** The content's citations of a paragraph that this import changed or removed. */
  affectedCitations: ContentCitation[];
}

/** Returns the as-of date of the loaded law, or null when none is loaded. */
export async function findLawAsOf(manager: EntityManager): Promise<string | null> {
  const section = await manager.findOne(LegalSection, { where: { publication: IsNull() }, order: { asOf: 'DESC' } });
  return section?.asOf ?? null;
}

async function assertAsOfInRange(manager: EntityManager, { asOf, today }: LawImportInput): Promise<void> {
  // A mistyped year would otherwise block every later import.
  if (asOf > addToDate(today, { years: 1 })) throw new ImportRefusedError(`--as-of ${asOf} is over a year ahead.`);
  const loadedAsOf = await findLawAsOf(manager);
  if (loadedAsOf && asOf < loadedAsOf) {
    throw new ImportRefusedError(`--as-of ${asOf} is older than the loaded text, which is as of ${loadedAsOf}.`);
  }
}

async function loadStoredSections(manager: EntityManager): Promise<Map<string, StoredSection>> {
  const sections = await manager.findBy(LegalSection, { publication: IsNull() });
  const storedSections = new Map<string, StoredSection>(
    sections.map((section) => [section.citation, { ...section, paragraphs: [] }]),
  );
  for (const paragraph of await manager.find(LegalParagraph, { order: { position: 'ASC' } })) {
    storedSections.get(paragraph.sectionCitation)?.paragraphs.push(paragraph);
  }
  return storedSections;
}

/** Returns the stored sections that `sections` lacks, as repealed ones. */
function listRemovedSections(storedSections: Map<string, StoredSection>, sections: ParsedSection[]): ParsedSection[] {
  const citations = new Set(sections.map(({ citation }) => citation));
  return [...storedSections.values()]
    .filter(({ citation, isRepealed }) => !isRepealed && !citations.has(citation))
    .map(({ citation, title, notes }) => ({ citation, title, notes, isRepealed: true, paragraphs: [] }));
}

/** Replaces `sections` and their paragraphs. Returns the citations whose text changed. */
async function writeSections(
  manager: EntityManager,
  sections: ParsedSection[],
  storedSections: Map<string, StoredSection>,
  { asOf, today }: LawImportInput,
): Promise<Set<string>> {
  const changedCitations = new Set<string>();
  const previousChangeDates = new Map<string, string | null>();
  for (const section of sections) {
    const storedSection = storedSections.get(section.citation);
    if (!storedSection) continue;
    for (const citation of findChangedCitations(storedSection, section)) changedCitations.add(citation);
    for (const row of [...storedSection.paragraphs, storedSection])
      previousChangeDates.set(row.citation, row.changedOn);
  }
  // A review between `asOf` and today may have read the old text, so the later of the two dates counts.
  const changeDate = asOf > today ? asOf : today;
  const getChangedOn = (citation: string) =>
    changedCitations.has(citation) ? changeDate : (previousChangeDates.get(citation) ?? null);

  const sectionRows = sections.map(({ citation, title, notes, isRepealed }) => {
    return { citation, title, notes, isRepealed, asOf, changedOn: getChangedOn(citation) };
  });
  const paragraphRows = sections
    .flatMap(({ paragraphs }) => paragraphs)
    .map((paragraph) => ({ ...paragraph, changedOn: getChangedOn(paragraph.citation) }));
  await upsertInBatches(manager, LegalSection, sectionRows);
  await manager.delete(LegalParagraph, { sectionCitation: In(sections.map(({ citation }) => citation)) });
  await upsertInBatches(manager, LegalParagraph, paragraphRows);
  return changedCitations;
}

export async function importLaw(manager: EntityManager, input: LawImportInput): Promise<LawImportSummary> {
  await assertAsOfInRange(manager, input);
  const { sections, problems } = await readLawDirectory(input.directory, input.scope);
  const storedSections = await loadStoredSections(manager);
  const removedSections = listRemovedSections(storedSections, sections);
  if (!input.allowRemovals && exceedsRemovalLimit(removedSections.length, storedSections.size)) {
    throw new ImportRefusedError(
      `${input.directory} lacks ${removedSections.length} of the ${storedSections.size} loaded sections. Pass --allow-removals to mark them as repealed.`,
    );
  }

  const createdSections = sections.filter(({ citation }) => !storedSections.has(citation));
  const updatedSections = sections.filter((section) => {
    const storedSection = storedSections.get(section.citation);
    return storedSection && !isSectionUnchanged(storedSection, section);
  });
  const writtenSections = [...createdSections, ...updatedSections, ...removedSections];
  const changedCitations = await writeSections(manager, writtenSections, storedSections, input);
  await manager.update(LegalSection, { publication: IsNull() }, { asOf: input.asOf });
  await rebuildSearchIndex(manager);

  const contentCitations = await listContentCitations(manager);
  const affectedCitations = contentCitations.filter(({ citation }) => changedCitations.has(citation));
  for (const { kind, id, citation } of affectedCitations) {
    problems.push({ location: `${kind} ${id}`, message: `cites ${citation}, which changed or was removed` });
  }
  return {
    createdCount: createdSections.length,
    updatedCount: updatedSections.length,
    unchangedCount: sections.length - createdSections.length - updatedSections.length,
    removedCount: removedSections.length,
    rejectedCount: 0,
    affectedCitationCount: affectedCitations.length,
    affectedCitations,
    problems,
  };
}
