import type { ScopeRule } from './vocabulary.js';

/** True when `words` meets a rule: a phrase from each list of its `allOf`, and none from its `noneOf`. */
export function isOutOfScope(words: string[], rules: ScopeRule[]): boolean {
  const text = ` ${words.join(' ')} `;
  const containsAny = (phrases: string[][]) =>
    phrases.some((phrase) => text.includes(` ${phrase.join(' ')} `) || text.includes(` ${phrase.join(' ')}s `));
  return rules.some(({ allOf, noneOf }) => allOf.every(containsAny) && !containsAny(noneOf));
}
