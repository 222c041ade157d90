import type { EntityManager } from 'typeorm';
import { listTerms, type Concept } from './concept.js';
import type { ResolvedQuestion } from './follow-up.js';
import type { ScoredDocument } from './score-documents.js';

const MIN_CONFIDENCE = 0.46;
const TRADE_WORD_BONUS = 0.13;
const RULE_QUESTION_BONUS = 0.2;
/** Stands for the IDF of a concept that no document contains, which is the strongest sign of another subject. */
const UNKNOWN_CONCEPT_IDF = 2;
const COMPARED_KIND_COUNT = 3;

/** Returns the sum of the weighted IDFs of `concepts`: how much a document would have to explain. */
async function computeSpecificity(manager: EntityManager, concepts: Concept[]): Promise<number> {
  const rows = await manager.query<{ term: string; idf: number }[]>(
    'SELECT term, idf FROM search_terms WHERE term = ANY($1)',
    [concepts.flatMap(listTerms)],
  );
  const idfsByTerm = new Map(rows.map(({ term, idf }) => [term, idf]));
  return concepts.reduce((sum, concept) => {
    const terms = listTerms(concept);
    // An amount or a date says nothing about the subject.
    const unknownIdf = terms.every((term) => /^\d/.test(term)) ? 0 : UNKNOWN_CONCEPT_IDF;
    return sum + concept.weight * Math.min(...terms.map((term) => idfsByTerm.get(term) ?? unknownIdf));
  }, 0);
}

/**
 * Returns how well `documents`, which are best first, explain `concepts`. It averages several kinds of document,
 * since a chance match is seldom repeated in the law, the topics and the content.
 */
async function computeConfidence(
  manager: EntityManager,
  concepts: Concept[],
  documents: ScoredDocument[],
): Promise<number> {
  const bestScores = documents
    .filter((document, index) => documents.findIndex(({ kind }) => kind === document.kind) === index)
    .slice(0, COMPARED_KIND_COUNT)
    .map(({ score }) => score);
  if (bestScores.length === 0) return 0;
  const meanScore = bestScores.reduce((sum, score) => sum + score, 0) / bestScores.length;
  // The square root lets a long question contain more words that no single document has.
  return meanScore / Math.sqrt(await computeSpecificity(manager, concepts));
}

/** True when `documents` explain the question well enough to cite them. */
export async function isConfident(
  manager: EntityManager,
  { concepts, hasTradeWord, isRuleQuestion }: ResolvedQuestion,
  documents: ScoredDocument[],
): Promise<boolean> {
  const confidence = await computeConfidence(manager, concepts, documents);
  const bonus = (hasTradeWord ? TRADE_WORD_BONUS : 0) + (isRuleQuestion ? RULE_QUESTION_BONUS : 0);
  return confidence + bonus >= MIN_CONFIDENCE;
}
