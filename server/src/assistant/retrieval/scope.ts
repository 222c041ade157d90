import type { ScopeRule } from './vocabulary.js';

/** A phrase matches whole words, with an optional final "s". */
export function containsAnyPhrase(words: string[], phrases: string[][]): boolean {
  const text = ` ${words.join(' ')} `;
  return phrases.some((phrase) => text.includes(` ${phrase.join(' ')} `) || text.includes(` ${phrase.join(' ')}s `));
}

/** True when `words` meets a rule: a phrase from each list of its `allOf`, and none from its `noneOf`. */
export function isOutOfScope(words: string[], rules: ScopeRule[]): boolean {
  return rules.some(
    ({ allOf, noneOf }) =>
      allOf.every((phrases) => containsAnyPhrase(words, phrases)) && !containsAnyPhrase(words, noneOf),
  );
}
