import type { EntityManager } from 'typeorm';

// A shorter word is too often one edit away from an unrelated word.
const MIN_CORRECTED_LENGTH = 6;
const MIN_SUBSTITUTED_LENGTH = 7;

const CANDIDATES_SQL = `
  SELECT word FROM search_words
  WHERE (left(word, 1), length(word)) IN (
    SELECT left(typed_word, 1), length(typed_word) + difference
    FROM unnest($1::text[]) AS typed_word, generate_series(-1, 1) AS difference
  )
  ORDER BY occurrence_count DESC, word`;

/** True when one insertion, deletion, transposition or, in a long word, substitution turns `first` into `second`. */
export function isOneEditApart(first: string, second: string): boolean {
  if (first === second) return false;
  let index = 0;
  while (first[index] === second[index]) index++;
  const [firstRest, secondRest] = [first.slice(index), second.slice(index)];
  return (
    firstRest.slice(1) === secondRest ||
    firstRest === secondRest.slice(1) ||
    (firstRest.slice(1) === secondRest.slice(1) && first.length >= MIN_SUBSTITUTED_LENGTH) ||
    `${firstRest.charAt(1)}${firstRest.charAt(0)}${firstRest.slice(2)}` === secondRest
  );
}

/** Maps each of `unknownWords` to a word of `glossaryWords` or of the index that is one edit away, if there is one. */
export async function findCorrections(
  manager: EntityManager,
  unknownWords: string[],
  glossaryWords: string[],
): Promise<Map<string, string>> {
  const typedWords = unknownWords.filter((word) => word.length >= MIN_CORRECTED_LENGTH && !/\d/.test(word));
  if (typedWords.length === 0) return new Map();
  const rows = await manager.query<{ word: string }[]>(CANDIDATES_SQL, [typedWords]);
  const candidates = [...rows.map(({ word }) => word), ...glossaryWords];
  return new Map(
    typedWords.map((typedWord) => [
      typedWord,
      candidates.find((word) => word[0] === typedWord[0] && isOneEditApart(word, typedWord)) ?? typedWord,
    ]),
  );
}
