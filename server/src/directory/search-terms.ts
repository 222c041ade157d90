import type { SearchIndex } from './search-index.js';
import { splitSearchWords } from './search-text.js';

/** Matches a word that starts with `prefix` or, at the cost of one typo, a word that equals one of `corrections`. */
export interface SearchTerm {
  prefix: string;
  corrections: string[];
}

/** A shorter word is one edit away from too many others, and a number with a typo is another facility's. */
const CORRECTABLE_WORD_PATTERN = /^[a-z]{4,20}$/;
const MAX_APPROXIMATE_WORD_COUNT = 6;
const LETTERS = 'abcdefghijklmnopqrstuvwxyz'.split('');

/** Words that people add to a name or a city, and that the state list often lacks. */
const STOP_WORDS = new Set('the and of at inc llc corp alf assisted living facility county fl florida'.split(' '));

/** Returns every string that is one insertion, deletion, substitution or transposition away from `word`. */
function listSingleEdits(word: string): string[] {
  return Array.from(word).flatMap((letter, index) => {
    const head = word.slice(0, index);
    const tail = word.slice(index + 1);
    return [
      head + tail,
      head + tail.charAt(0) + letter + tail.slice(1),
      ...LETTERS.map((otherLetter) => head + otherLetter + tail),
      ...LETTERS.map((otherLetter) => head + otherLetter + letter + tail),
    ];
  });
}

function findCorrections(index: SearchIndex, word: string): string[] {
  if (!CORRECTABLE_WORD_PATTERN.test(word)) return [];
  return [...new Set(listSingleEdits(word).filter((edit) => edit !== word && index.hasWord(edit)))];
}

export function buildExactTerms(query: string): SearchTerm[] {
  return splitSearchWords(query).map((prefix) => ({ prefix, corrections: [] }));
}

/** Drops the stop words of `query` and allows one typo in each other word. */
export function buildApproximateTerms(index: SearchIndex, query: string): SearchTerm[] {
  return splitSearchWords(query)
    .filter((word) => !STOP_WORDS.has(word))
    .slice(0, MAX_APPROXIMATE_WORD_COUNT)
    .map((prefix) => ({ prefix, corrections: findCorrections(index, prefix) }));
}
