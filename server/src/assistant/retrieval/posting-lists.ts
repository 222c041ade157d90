import type { DocumentKind } from './search-document.entity.js';
import type { SearchTerm } from './search-term.entity.js';
import { listBigrams } from './terms.js';

// BM25F's parameters: k1, b, and the term frequency that an occurrence in a heading counts for.
const SATURATION = 1.2;
const LENGTH_NORMALIZATION = 0.5;
const HEADING_FREQUENCY = 2;

export interface StemmedDocument {
  kind: DocumentKind;
  headingStems: string[];
  bodyStems: string[];
}

function computeMeanLength(documents: StemmedDocument[], kind: DocumentKind): number {
  const lengths = documents.filter((document) => document.kind === kind).map(({ bodyStems }) => bodyStems.length);
  return Math.max(1, lengths.reduce((sum, length) => sum + length, 0) / lengths.length);
}

function countTerms({ headingStems, bodyStems }: StemmedDocument, meanLength: number): Map<string, number> {
  const bodyFrequency = 1 / (1 - LENGTH_NORMALIZATION + (LENGTH_NORMALIZATION * bodyStems.length) / meanLength);
  const frequencies = new Map([...headingStems, ...listBigrams(headingStems)].map((term) => [term, HEADING_FREQUENCY]));
  for (const term of [...bodyStems, ...listBigrams(bodyStems)]) {
    frequencies.set(term, (frequencies.get(term) ?? 0) + bodyFrequency);
  }
  return frequencies;
}

function computeIdf(documentFrequency: number, documentCount: number): number {
  // The floor keeps the terms of a tiny corpus, each of which is in a large share of it, from counting as common.
  const corpusSize = Math.max(documentCount, 1000);
  return Math.log((corpusSize + 1) / (documentFrequency + 0.5)) / Math.log((corpusSize + 1) / 0.5);
}

/** Inverts `documents`. A document's id is its index. */
export function buildPostingLists(documents: StemmedDocument[]): SearchTerm[] {
  const kinds = [...new Set(documents.map(({ kind }) => kind))];
  const meanLengths = new Map(kinds.map((kind) => [kind, computeMeanLength(documents, kind)]));
  const postingLists = new Map<string, Omit<SearchTerm, 'idf'>>();
  for (const [documentId, document] of documents.entries()) {
    for (const [term, frequency] of countTerms(document, meanLengths.get(document.kind) ?? 1)) {
      const postingList = postingLists.get(term) ?? { term, documentIds: [], weights: [] };
      postingList.documentIds.push(documentId);
      postingList.weights.push(Math.round((1000 * frequency) / (frequency + SATURATION)) / 1000);
      postingLists.set(term, postingList);
    }
  }
  return [...postingLists.values()].map((postingList) => ({
    ...postingList,
    idf: computeIdf(postingList.documentIds.length, documents.length),
  }));
}
