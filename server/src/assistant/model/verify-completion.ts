import type { DraftTemplate } from '../draft-template.entity.js';

const MARKER_PATTERN = / ?\[\d{1,3}(?:, ?\d{1,3})*\]/g;
// A statute such as 429.28, unless it is an amount of money, or a rule such as 59A-36.010.
const SECTION_PATTERN = /(?<![\w$,.-])(?:\d{3}\.\d{2,6}|\d{1,2}[A-Z]{1,3}\d{0,2}-\d{1,3}\.\d{3,5})/g;
const SENTENCE_BOUNDARY_PATTERN = /(?<=[.!?\]])(?= +[\p{Lu}¿¡*])|(?=\n)/u;
const BLANK_PATTERN = /\[[^\]\n]+\]/g;

function listSections(text: string): string[] {
  return text.match(SECTION_PATTERN) ?? [];
}

function hasUnknownSection(text: string, sourceText: string): boolean {
  const knownSections = listSections(sourceText);
  return listSections(text).some((section) => !knownSections.includes(section));
}

function removeLinks(text: string): string {
  return text
    .replace(/!?\[([^\]\n]*)\]\((?:[a-z]+:|www\.|\/)[^)\n]*\)/gi, '$1')
    .replace(/ ?<?\b(?:[a-z]+:\/\/|www\.|mailto:|tel:(?=[+\d]))\S*[^\s.,;)]/gi, '');
}

/** Returns the members of `citations` that `sentence` cites, or null when it rests on a source that was not retrieved. */
function listCitedSources(sentence: string, citations: string[], sourceText: string): string[] | null {
  const sourceNumbers = sentence.match(MARKER_PATTERN)?.join().match(/\d+/g)?.map(Number) ?? [];
  const sections = listSections(sentence);
  const citedSources = citations.filter(
    (citation, index) =>
      sourceNumbers.includes(index + 1) || listSections(citation).some((section) => sections.includes(section)),
  );
  const isUnsupported = sourceNumbers.length > 0 && citedSources.length === 0;
  return isUnsupported || hasUnknownSection(sentence, sourceText) ? null : citedSources;
}

/**
 * Drops each citation that was not retrieved, with the sentence that rests on it, and removes links and markers.
 * `citations` are the numbered sources of the prompt, and `sourceText` is their text.
 */
export function verifyAnswer(completion: string, citations: string[], sourceText: string) {
  const sentences = removeLinks(completion)
    .split(SENTENCE_BOUNDARY_PATTERN)
    .map((sentence) => ({ sentence, citedSources: listCitedSources(sentence, citations, sourceText) }))
    .filter(({ citedSources }) => citedSources !== null);
  const text = sentences.map(({ sentence }) => sentence.replace(MARKER_PATTERN, '')).join('');
  return { text: text.trim(), citations: [...new Set(sentences.flatMap(({ citedSources }) => citedSources ?? []))] };
}

/** Returns null when the draft fills a blank for a resident's details or cites a section that `template` does not. */
export function verifyDraft(
  completion: string,
  { body, guidance, citations }: Pick<DraftTemplate, 'body' | 'guidance' | 'citations'>,
): string | null {
  const text = removeLinks(completion);
  const residentBlanks = (body.match(BLANK_PATTERN) ?? []).filter((blank) => /resident|representative/i.test(blank));
  const hasBlanks = text.match(BLANK_PATTERN) !== null && residentBlanks.every((blank) => text.includes(blank));
  return hasBlanks && !hasUnknownSection(text, [body, guidance, ...citations].join('\n')) ? text : null;
}
