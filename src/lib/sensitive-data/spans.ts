export interface Span {
  start: number;
  end: number;
}

const FOLDED_CHARACTERS: Partial<Record<string, string>> = {
  á: 'a',
  é: 'e',
  í: 'i',
  ó: 'o',
  ú: 'u',
  ü: 'u',
  ñ: 'n',
  '’': "'",
  '–': '-',
  '\u00a0': ' ',
};

/** Lower-cases `text` and removes accents without changing its length, so an index applies to both. */
export function foldText(text: string): string {
  return text.replace(/[A-ZÁÉÍÓÚÜÑáéíóúüñ’–\u00a0]/g, (character) => {
    const lowerCase = character.toLowerCase();
    return FOLDED_CHARACTERS[lowerCase] ?? lowerCase;
  });
}

/**
 * Returns a pattern group for a comma-separated list of folded terms. A term is a pattern itself, in which `~` stands
 * for up to 12 letters.
 */
export function joinTerms(termList: string): string {
  const terms = termList.trim().split(/,\s+/);
  return `(?:${terms.join('|').replace(/~/g, '[a-z]{0,12}')})`;
}

/** Matches any of `sources` as whole words. Every quantifier in them must be bounded, which keeps matching linear. */
export function compileWords(...sources: string[]): RegExp {
  return new RegExp(`\\b(?:${sources.join('|')})\\b`, 'g');
}

export function findSpans(text: string, pattern: RegExp): Span[] {
  return Array.from(text.matchAll(pattern), (match) => ({ start: match.index, end: match.index + match[0].length }));
}

/** Returns all spans in text order. Of overlapping spans it keeps the first, then the one whose kind is listed first. */
export function mergeSpans<Kind extends string>(spansByKind: Record<Kind, Span[]>): (Span & { kind: Kind })[] {
  const kinds = Object.keys(spansByKind) as Kind[];
  const spans = kinds.flatMap((kind, rank) => spansByKind[kind].map((span) => ({ ...span, kind, rank })));
  spans.sort((first, second) => first.start - second.start || first.rank - second.rank);
  const mergedSpans: (Span & { kind: Kind })[] = [];
  let previousEnd = 0;
  for (const span of spans) {
    if (span.start < previousEnd) continue;
    mergedSpans.push(span);
    previousEnd = span.end;
  }
  return mergedSpans;
}
