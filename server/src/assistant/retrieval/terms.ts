import type { EntityManager } from 'typeorm';
import type { Language } from '../../common/schemas.js';
import { splitSearchWords } from '../../directory/search-text.js';

export type Stemmer = (word: string) => string;

const MAX_WORD_LENGTH = 40;
const STEMMER_CONFIGURATIONS = { en: 'english_stem', es: 'spanish_stem' } satisfies Record<Language, string>;

// The law writes "six" and "class III" where users type "6" and "class 3", and the reverse.
const NUMBER_WORDS = 'zero one two three four five six seven eight nine ten eleven twelve'.split(' ');
const DIGITS_BY_WORD = new Map([
  ...NUMBER_WORDS.map((word, value) => [word, String(value)] as const),
  ...Object.entries({ ii: '2', iii: '3', iv: '4' }),
]);

// Snowball would merge each of these with another word: "medication" with "medical", "aide" with "first aid".
const UNSTEMMED_WORD_PATTERN =
  /^(administrator|aide|aids|applicable|bedding|communicable|marketing|medication|organizer|positive|provider|receiver)s?$/;

/** Returns lowercase words without accents, and small numbers as digits. */
export function splitWords(text: string): string[] {
  const normalizedText = text
    .replace(/\b(class|clase|level|nivel) I\b/gi, '$1 1')
    .replace(/(\d),(\d{3})/g, '$1$2')
    // Otherwise every mention of the industry would match "assist" and "live".
    .replace(/\bassisted living(?: facilit(?:y|ies))?\b/gi, 'ALF');
  return splitSearchWords(normalizedText)
    .filter((word) => word.length <= MAX_WORD_LENGTH)
    .map((word) => DIGITS_BY_WORD.get(word) ?? word);
}

/** Stems `words` with PostgreSQL's Snowball dictionary. The result returns its stop words and other words unchanged. */
export async function loadStemmer(manager: EntityManager, language: Language, words: string[]): Promise<Stemmer> {
  const rows = await manager.query<{ word: string; stem: string | null }[]>(
    'SELECT word, (ts_lexize($1::regdictionary, word))[1] AS stem FROM unnest($2::text[]) AS word',
    [STEMMER_CONFIGURATIONS[language], [...new Set(words)]],
  );
  const stemsByWord = new Map(rows.map(({ word, stem }) => [word, stem]));
  return (word) => UNSTEMMED_WORD_PATTERN.exec(word)?.[1] ?? stemsByWord.get(word) ?? word;
}

/** Returns each two adjacent `stems` as one term. */
export function listBigrams(stems: string[]): string[] {
  return stems.slice(1).map((stem, index) => `${stems[index]} ${stem}`);
}
