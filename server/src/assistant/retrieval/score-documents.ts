import type { EntityManager } from 'typeorm';
import type { AccessTier } from '../../library/library-item.entity.js';
import { listTerms, type Concept } from './concept.js';
import type { SearchDocument } from './search-document.entity.js';

const EXPANSION_WEIGHT = 0.85;
/** A concept scores its best term, and at most this share more for its other terms. */
const SYNONYM_BONUS = 0.3;
const BIGRAM_WEIGHT = 0.3;
const MAX_DOCUMENTS_PER_KIND = 80;

export interface DocumentQuery {
  concepts: Concept[];
  /** Those of `concepts` of which a document must contain at least one. */
  subjectConcepts: Concept[];
  readableTiers: AccessTier[];
}

export interface ScoredDocument extends Omit<SearchDocument, 'id'> {
  score: number;
}

const SCORE_SQL = `
  WITH term_scores AS (
    SELECT posting.document_id, query.concept_index, query.weight * term.idf * posting.weight AS score
    FROM unnest($1::int[], $2::text[], $3::float8[]) AS query (concept_index, term, weight)
    JOIN search_terms term USING (term)
    CROSS JOIN LATERAL unnest(term.document_ids, term.weights) AS posting (document_id, weight)
  ), concept_scores AS (
    SELECT document_id, concept_index, max(score) + ${SYNONYM_BONUS} * least(max(score), sum(score) - max(score)) AS score
    FROM term_scores GROUP BY document_id, concept_index
  ), document_scores AS (
    SELECT document_id AS id, sum(score) AS score
    FROM concept_scores GROUP BY document_id HAVING bool_or(concept_index = ANY($4))
  )
  SELECT kind, citations, library_item_id AS "libraryItemId", score
  FROM (
    SELECT *, row_number() OVER (PARTITION BY kind ORDER BY score DESC, id) AS rank
    FROM document_scores JOIN search_documents USING (id)
    WHERE library_item_id IS NULL
      OR library_item_id IN (SELECT id FROM library_items WHERE tier::text = ANY($5) AND retired_at IS NULL)
  ) ranked
  WHERE rank <= ${MAX_DOCUMENTS_PER_KIND}
  ORDER BY score DESC, id`;

/** Returns a concept for each two adjacent `concepts`, which rewards a document that has them side by side. */
function buildBigramConcepts(concepts: Concept[]): Concept[] {
  return concepts.flatMap((first, index) => {
    const second = concepts[index + 1];
    if (!second) return [];
    const firstStems = listTerms(first).map((term) => term.split(' ').at(-1));
    const secondStems = listTerms(second).map((term) => term.split(' ').at(0));
    // Both orders count, since Spanish puts the modifier last.
    const typedTerms = firstStems.flatMap((left) =>
      secondStems.flatMap((right) => [`${left} ${right}`, `${right} ${left}`]),
    );
    const weight = BIGRAM_WEIGHT * Math.min(first.weight, second.weight);
    return { typedTerms, expandedTerms: [], weight, isWeak: true };
  });
}

/** Returns the best documents of each kind by BM25F, best first. Library items outside `readableTiers` take no part. */
export function scoreDocuments(
  manager: EntityManager,
  { concepts, subjectConcepts, readableTiers }: DocumentQuery,
): Promise<ScoredDocument[]> {
  const queryTerms = [...concepts, ...buildBigramConcepts(concepts)].flatMap((concept, conceptIndex) =>
    listTerms(concept).map((term) => {
      const weight = concept.weight * (concept.typedTerms.includes(term) ? 1 : EXPANSION_WEIGHT);
      return { conceptIndex, term, weight };
    }),
  );
  return manager.query(SCORE_SQL, [
    queryTerms.map(({ conceptIndex }) => conceptIndex),
    queryTerms.map(({ term }) => term),
    queryTerms.map(({ weight }) => weight),
    subjectConcepts.map((concept) => concepts.indexOf(concept)),
    readableTiers,
  ]);
}
