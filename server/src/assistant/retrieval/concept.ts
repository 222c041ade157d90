/** A word or glossary phrase of a question. */
export interface Concept {
  /** The terms of the words as typed. */
  typedTerms: string[];
  /** The terms that the glossary gives for them. */
  expandedTerms: string[];
  weight: number;
  /** True for a word such as "need" or "often", which names no subject. */
  isWeak: boolean;
}

export function listTerms({ typedTerms, expandedTerms }: Concept): string[] {
  return [...new Set([...typedTerms, ...expandedTerms])];
}
