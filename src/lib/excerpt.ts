const EXCERPT_LENGTH = 200;
const EXCERPT_LINE_COUNT = 5;
/** Text is truncated only when that hides enough to be worth a tap. */
const MAX_UNTRUNCATED_LENGTH = 280;
const MAX_UNTRUNCATED_LINE_COUNT = 8;

/** Returns short text unchanged, and the start of long text, cut at a word, with an ellipsis. */
export function getExcerpt(text: string): string {
  const lines = text.split('\n');
  if (Array.from(text).length <= MAX_UNTRUNCATED_LENGTH && lines.length <= MAX_UNTRUNCATED_LINE_COUNT) return text;
  const characters = Array.from(lines.slice(0, EXCERPT_LINE_COUNT).join('\n'));
  const start = characters.slice(0, EXCERPT_LENGTH).join('');
  const wholeWords = characters.length > EXCERPT_LENGTH ? start.replace(/\s\S{0,30}$/, '') : start;
  return `${wholeWords.trimEnd()}…`;
}
