import type { EntityManager } from 'typeorm';
import { buildPostingLists } from './posting-lists.js';
import { loadSourceDocuments } from './source-documents.js';
import { loadStemmer, splitWords } from './terms.js';
import { readFunctionWords } from './vocabulary.js';

/** One JSON parameter loads 100,000 rows several times faster than batched inserts. The keys are column names. */
async function replaceRows(manager: EntityManager, tableName: string, rows: object[]): Promise<void> {
  // Unlike TRUNCATE, DELETE lets questions read the previous index until the commit.
  await manager.query(`DELETE FROM ${tableName}`);
  await manager.query(`INSERT INTO ${tableName} SELECT * FROM json_populate_recordset(NULL::${tableName}, $1)`, [
    JSON.stringify(rows),
  ]);
  await manager.query(`ANALYZE ${tableName}`);
}

function countWords(words: string[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const word of words) counts.set(word, (counts.get(word) ?? 0) + 1);
  return counts;
}

/** Rebuilds the `search_*` tables from the stored law and content. Call it in the transaction that changes either. */
export async function rebuildSearchIndex(manager: EntityManager): Promise<void> {
  const { stopWords } = await readFunctionWords();
  const splitContentWords = (text: string) => splitWords(text).filter((word) => !stopWords.en.has(word));
  const documents = (await loadSourceDocuments(manager)).map((document) => ({
    ...document,
    headingWords: splitContentWords(document.heading),
    bodyWords: splitContentWords(document.body),
  }));
  const wordCounts = countWords(documents.flatMap(({ headingWords, bodyWords }) => [...headingWords, ...bodyWords]));
  const stemWord = await loadStemmer(manager, 'en', [...wordCounts.keys()]);
  const postingLists = buildPostingLists(
    documents.map(({ kind, headingWords, bodyWords }) => {
      return { kind, headingStems: headingWords.map(stemWord), bodyStems: bodyWords.map(stemWord) };
    }),
  );

  const documentRows = documents.map(({ kind, citations, libraryItemId }, id) => {
    return { id, kind, citations, library_item_id: libraryItemId };
  });
  const termRows = postingLists.map(({ documentIds, ...columns }) => ({ ...columns, document_ids: documentIds }));
  const wordRows = [...wordCounts].map(([word, count]) => ({ word, occurrence_count: count }));
  await replaceRows(manager, 'search_documents', documentRows);
  await replaceRows(manager, 'search_terms', termRows);
  await replaceRows(manager, 'search_words', wordRows);
}
