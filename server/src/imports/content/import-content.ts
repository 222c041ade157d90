import type { EntityManager } from 'typeorm';
import { DraftTemplate } from '../../assistant/draft-template.entity.js';
import { rebuildSearchIndex } from '../../assistant/retrieval/rebuild-search-index.js';
import { LibraryItem } from '../../library/library-item.entity.js';
import { loadCitedTexts } from '../../sources/cited-text.js';
import { Question } from '../../study/question.entity.js';
import { Recording } from '../../study/recording.entity.js';
import { completeFinishedAssignments } from '../../training/complete-assignments.js';
import { TrainingModule } from '../../training/training-module.entity.js';
import type { ImportProblem, ImportSummary } from '../import-summary.js';
import { findLawAsOf } from '../law/import-law.js';
import { listContentCitations, type ContentCitation } from './content-citations.js';
import { restoreRevisedQuestions } from './hidden-questions.js';
import { readContentDirectory } from './read-content-directory.js';
import { writeContentRows } from './write-content-rows.js';

export interface ContentImportSummary extends ImportSummary {
  unresolvedCitationCount: number;
  /** The citations that name no paragraph of the loaded law. A repealed section has none. */
  unresolvedCitations: ContentCitation[];
}

async function listUnresolvedCitations(manager: EntityManager): Promise<ContentCitation[]> {
  const contentCitations = await listContentCitations(manager);
  const citations = contentCitations.map(({ citation }) => citation);
  const citedTexts = await loadCitedTexts(manager, citations);
  return contentCitations.filter(({ citation }) => !citedTexts.get(citation)?.paragraphs.length);
}

async function describeUnresolvedCitations(
  manager: EntityManager,
  unresolvedCitations: ContentCitation[],
): Promise<ImportProblem[]> {
  if (!(await findLawAsOf(manager))) {
    return [{ location: 'citations', message: 'no law is loaded, so items show no quotes until import-law runs' }];
  }
  return unresolvedCitations.map(({ kind, id, citation }) => ({
    location: `${kind} ${id}`,
    message: `cites ${citation}, which is repealed or not in the loaded law`,
  }));
}

export async function importContent(
  manager: EntityManager,
  { directory, now }: { directory: string; now: Date },
): Promise<ContentImportSummary> {
  const content = await readContentDirectory(directory);
  const hiddenQuestionProblems = await restoreRevisedQuestions(manager, content.questions);
  const summaries = [
    await writeContentRows(manager, LibraryItem, content.libraryItems, now),
    await writeContentRows(manager, Question, content.questions, now),
    await writeContentRows(manager, Recording, content.recordings, now),
    await writeContentRows(manager, TrainingModule, content.trainingModules, now),
    await writeContentRows(manager, DraftTemplate, content.draftTemplates, now),
  ];
  await rebuildSearchIndex(manager);
  await completeFinishedAssignments(manager);
  const sumCounts = (key: Exclude<keyof ImportSummary, 'problems'>) =>
    summaries.reduce((total, summary) => total + summary[key], 0);
  const unresolvedCitations = await listUnresolvedCitations(manager);
  return {
    createdCount: sumCounts('createdCount'),
    updatedCount: sumCounts('updatedCount'),
    unchangedCount: sumCounts('unchangedCount'),
    removedCount: sumCounts('removedCount'),
    rejectedCount: sumCounts('rejectedCount'),
    unresolvedCitationCount: unresolvedCitations.length,
    unresolvedCitations,
    problems: [
      ...summaries.flatMap(({ problems }) => problems),
      ...hiddenQuestionProblems,
      ...(await describeUnresolvedCitations(manager, unresolvedCitations)),
    ],
  };
}
