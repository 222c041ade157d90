import { formatCityName } from './city-name.js';
import { SEGMENT_SEPARATOR, splitSearchWords } from './search-text.js';

/** SQL over the alias `facility`. `rankSql` gives a text of fixed width, which sorts the best matches first. */
export interface SearchMatch {
  conditionSql: string;
  rankSql: string;
  parameters: Record<string, string>;
}

const TEXT_SQL = 'facility.search_text';
const NAME_SEGMENT_SQL = `split_part(${TEXT_SQL}, '${SEGMENT_SEPARATOR}', 1)`;
const CITY_SEGMENT_SQL = `split_part(${TEXT_SQL}, '${SEGMENT_SEPARATOR}', 2)`;

/** A shorter word is one edit away from too many others, and a number with a typo is another facility's. */
const CORRECTABLE_WORD_PATTERN = /^[a-z]{4,20}$/;

/** Words that people add to a name or a city, and that the state list often lacks. */
const STOP_WORDS = new Set('the and of at inc llc corp alf assisted living facility county fl florida'.split(' '));

/** Matches a word that starts with `word`, or that is one insertion, deletion, substitution or transposition away. */
function buildTypoPattern(word: string): string {
  if (!CORRECTABLE_WORD_PATTERN.test(word)) return `\\m${word}`;
  const edits = Array.from(word, (letter, index) => {
    const prefix = word.slice(0, index);
    const transposition = `${prefix}${word.charAt(index + 1)}${letter}${word.slice(index + 2)}`;
    return `${prefix}[a-z]?${word.slice(index + 1)}|${prefix}[a-z]${word.slice(index)}|${transposition}`;
  });
  return `\\m(?:${word}|(?:${edits.join('|')})\\M)`;
}

function buildMatch(query: string, patterns: string[]): SearchMatch {
  const buildAllWordsSql = (textSql: string) =>
    patterns.map((_, index) => `${textSql} ~ :pattern${index}`).join(' AND ') || 'FALSE';
  return {
    conditionSql: buildAllWordsSql(TEXT_SQL),
    rankSql: `CASE
      WHEN starts_with(${TEXT_SQL}, :phrase) OR facility.license_number = :phrase THEN '0'
      WHEN facility.city = :city THEN '1'
      WHEN ${buildAllWordsSql(NAME_SEGMENT_SQL)} THEN '2'
      WHEN ${buildAllWordsSql(`(${NAME_SEGMENT_SQL} || ' ' || ${CITY_SEGMENT_SQL})`)} THEN '3'
      ELSE '4' END`,
    parameters: {
      phrase: splitSearchWords(query).join(' '),
      city: formatCityName(query),
      ...Object.fromEntries(patterns.map((pattern, index) => [`pattern${index}`, pattern])),
    },
  };
}

/** Each word of `query` starts a word of the search text. A query without letters or digits matches nothing. */
export function buildExactMatch(query: string): SearchMatch {
  return buildMatch(
    query,
    splitSearchWords(query).map((word) => `\\m${word}`),
  );
}

/** Drops the stop words of `query` and allows one typo in each other word. Rows that need fewer corrections rank first. */
export function buildTypoMatch(query: string): SearchMatch {
  const words = splitSearchWords(query).filter((word) => !STOP_WORDS.has(word));
  const match = buildMatch(words.join(' '), words.map(buildTypoPattern));
  const typoCountSql = words.map((_, index) => `(${TEXT_SQL} !~ :exactPattern${index})::int`).join(' + ') || '0';
  const exactPatterns = Object.fromEntries(words.map((word, index) => [`exactPattern${index}`, `\\m${word}`]));
  return {
    ...match,
    rankSql: `to_char(${typoCountSql}, 'FM00') || ${match.rankSql}`,
    parameters: { ...match.parameters, ...exactPatterns },
  };
}
