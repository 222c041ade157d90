import { formatCityName } from './city-name.js';
import { SEGMENT_SEPARATOR, splitSearchWords } from './search-text.js';

/** SQL over the alias `facility`. `rankSql` gives a text of fixed width, which sorts the best matches first. */
export interface SearchMatch {
  conditionSql: string;
  rankSql: string;
  parameters: Record<string, string>;
}

/** The expression of the trigram index. The padding lets LIKE match the start and the end of any word. */
const TEXT_SQL = "(' ' || facility.search_text || ' ')";
const NAME_SEGMENT_SQL = `split_part(${TEXT_SQL}, '${SEGMENT_SEPARATOR}', 1)`;
const CITY_SEGMENT_SQL = `split_part(${TEXT_SQL}, '${SEGMENT_SEPARATOR}', 2)`;

/** A shorter word is one edit away from too many others, and a number with a typo is another facility's. */
const CORRECTABLE_WORD_PATTERN = /^[a-z]{4,20}$/;
const MAX_APPROXIMATE_WORD_COUNT = 6;

/** Words that people add to a name or a city, and that the state list often lacks. */
const STOP_WORDS = new Set('the and of at inc llc corp alf assisted living facility county fl florida'.split(' '));

/** Matches a whole word that is one insertion, deletion, substitution or transposition away from `word`. */
function buildTypoPattern(word: string): string {
  const edits = Array.from(word, (letter, index) => {
    const prefix = word.slice(0, index);
    const transposition = `${prefix}${word.charAt(index + 1)}${letter}${word.slice(index + 2)}`;
    return `${prefix}[a-z]?${word.slice(index + 1)}|${prefix}[a-z]${word.slice(index)}|${transposition}`;
  });
  return ` (?:${edits.join('|')})(?: |$)`;
}

function buildWordParameters(word: string, index: number): [string, string][] {
  const middleIndex = Math.floor(word.length / 2);
  return [
    [`prefix${index}`, `% ${word}%`],
    [`firstHalf${index}`, `% ${word.slice(0, middleIndex)}%`],
    [`secondHalf${index}`, `%${word.slice(middleIndex + 1)} %`],
    [`typo${index}`, buildTypoPattern(word)],
  ];
}

function buildMatch(words: string[], isCorrectable: (word: string) => boolean): SearchMatch {
  const distinctWords = [...new Set(words)];
  const buildAllWordsSql = (textSql: string) =>
    distinctWords
      .map((word, index) => {
        const prefixSql = `${textSql} LIKE :prefix${index}`;
        // CASE hides the typo pattern from the planner, which would look it up in the index.
        return isCorrectable(word) ? `CASE WHEN ${prefixSql} THEN TRUE ELSE ${textSql} ~ :typo${index} END` : prefixSql;
      })
      .join(' AND ') || 'FALSE';
  // One edit leaves one half of a word intact, which the index finds far sooner than it finds the typo pattern.
  const halfConditions = distinctWords.flatMap((word, index) =>
    isCorrectable(word) ? `(${TEXT_SQL} LIKE :firstHalf${index} OR ${TEXT_SQL} LIKE :secondHalf${index})` : [],
  );
  const typoCountTerms = distinctWords.flatMap((word, index) =>
    isCorrectable(word) ? `(${TEXT_SQL} NOT LIKE :prefix${index})::int` : [],
  );
  const phrase = words.join(' ');
  return {
    conditionSql: [...halfConditions, buildAllWordsSql(TEXT_SQL)].join(' AND '),
    rankSql: `(${typoCountTerms.join(' + ') || 0})::text || CASE
      WHEN starts_with(facility.search_text, :phrase) OR facility.license_number = :phrase THEN '0'
      WHEN facility.city = :city THEN '1'
      WHEN ${buildAllWordsSql(NAME_SEGMENT_SQL)} THEN '2'
      WHEN ${buildAllWordsSql(`(${NAME_SEGMENT_SQL} || ' ' || ${CITY_SEGMENT_SQL})`)} THEN '3'
      ELSE '4' END`,
    parameters: {
      phrase,
      city: formatCityName(phrase),
      ...Object.fromEntries(distinctWords.flatMap(buildWordParameters)),
    },
  };
}

/** Each word of `query` starts a word of the search text. A query without letters or digits matches nothing. */
export function buildExactMatch(query: string): SearchMatch {
  return buildMatch(splitSearchWords(query), () => false);
}

/** Drops the stop words of `query` and allows one typo in each other word. Rows with fewer typos rank first. */
export function buildTypoMatch(query: string): SearchMatch {
  const words = splitSearchWords(query).filter((word) => !STOP_WORDS.has(word));
  return buildMatch(words.slice(0, MAX_APPROXIMATE_WORD_COUNT), (word) => CORRECTABLE_WORD_PATTERN.test(word));
}
