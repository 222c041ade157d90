import type { Stemmer } from './terms.js';
import type { GlossaryEntry } from './vocabulary.js';

export interface GlossaryMatch {
  wordCount: number;
  /** The phrases, as words, that the law uses for the matched words. */
  expansions: string[][];
}

const MAX_PHRASE_WORD_COUNT = 6;

function indexExpansions(entries: GlossaryEntry[], normalizeWord: Stemmer): Map<string, string[][]> {
  const expansionsByPhrase = new Map<string, string[][]>();
  for (const { phrases, expansions } of entries) {
    for (const key of new Set(phrases.map((words) => words.map(normalizeWord).join(' ')))) {
      expansionsByPhrase.set(key, [...(expansionsByPhrase.get(key) ?? []), ...expansions]);
    }
  }
  return expansionsByPhrase;
}

/** Maps the phrases of one language to the law's wording. */
export class Glossary {
  readonly words: Set<string>;
  private readonly expansionsByWords: Map<string, string[][]>;
  private readonly expansionsByStems: Map<string, string[][]>;

  constructor(entries: GlossaryEntry[], stemWord: Stemmer) {
    this.words = new Set(entries.flatMap(({ phrases }) => phrases.flat()));
    this.expansionsByWords = indexExpansions(entries, (word) => word);
    this.expansionsByStems = indexExpansions(entries, stemWord);
  }

  /** Returns the longest phrase that `words` starts with. The exact form wins, since "casa" and "caso" share a stem. */
  matchPrefix(words: string[], stemWord: Stemmer): GlossaryMatch | null {
    for (let wordCount = Math.min(words.length, MAX_PHRASE_WORD_COUNT); wordCount > 0; wordCount--) {
      const phrase = words.slice(0, wordCount);
      const expansions =
        this.expansionsByWords.get(phrase.join(' ')) ?? this.expansionsByStems.get(phrase.map(stemWord).join(' '));
      if (expansions) return { wordCount, expansions };
    }
    return null;
  }
}
