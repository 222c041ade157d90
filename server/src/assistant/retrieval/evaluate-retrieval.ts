import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import type { AccessTier } from '../../library/library-item.entity.js';
import { getSectionCitation } from '../../sources/citation.js';
import type { RetrievalService } from './retrieval.service.js';

const HIT_CITATION_COUNT = 3;

const evaluationCaseSchema = z.object({
  question: z.string(),
  previousQuestions: z.array(z.string()).default([]),
  /** Empty for a question that must be refused. */
  expectedSections: z.array(z.string()),
});

type EvaluationCase = z.infer<typeof evaluationCaseSchema>;

export interface EvaluationOutcome extends EvaluationCase {
  citations: string[];
  isCorrect: boolean;
}

function parseCase(line: string, location: string): EvaluationCase {
  try {
    return evaluationCaseSchema.parse(JSON.parse(line));
  } catch (error) {
    throw new Error(`${location}: expected JSON with question and expectedSections.`, { cause: error });
  }
}

export async function readEvaluationCases(path: string): Promise<EvaluationCase[]> {
  const lines = (await readFile(path, 'utf8')).split('\n').map((line) => line.trim());
  return lines.flatMap((line, index) => (line ? parseCase(line, `${path}:${index + 1}`) : []));
}

export async function evaluateCase(
  retrieval: RetrievalService,
  evaluationCase: EvaluationCase,
  readableTiers: AccessTier[],
): Promise<EvaluationOutcome> {
  const { question, previousQuestions, expectedSections } = evaluationCase;
  const { passages } = await retrieval.findPassages({ question, previousQuestions, readableTiers });
  const citations = passages.slice(0, HIT_CITATION_COUNT).map(({ citation }) => citation);
  const isCorrect =
    expectedSections.length > 0
      ? citations.some((citation) => expectedSections.includes(getSectionCitation(citation)))
      : citations.length === 0;
  return { ...evaluationCase, citations, isCorrect };
}

export function countOutcomes(outcomes: EvaluationOutcome[]) {
  const answerable = outcomes.filter(({ expectedSections }) => expectedSections.length > 0);
  const unanswerable = outcomes.filter(({ expectedSections }) => expectedSections.length === 0);
  return {
    answerableCount: answerable.length,
    hitCount: answerable.filter(({ isCorrect }) => isCorrect).length,
    unanswerableCount: unanswerable.length,
    refusedCount: unanswerable.filter(({ isCorrect }) => isCorrect).length,
  };
}
