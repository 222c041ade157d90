import { formatCityName } from './city-name.js';
import type { FacilitySearchQuery } from './directory.schemas.js';
import { SEGMENTS, type SearchIndex, type SearchRow } from './search-index.js';
import type { SearchTerm } from './search-terms.js';

/** The matching rows by rank, best first. The rows of one rank are ordered by `(searchText, id)`. */
export type RankedRows = SearchRow[][];

/** Where the terms match, best first. */
const TIERS = { nameStartOrLicense: 0, wholeCity: 1, name: 2, nameOrCity: 3, anyField: 4 };
const TIER_COUNT = Object.keys(TIERS).length;

function matchesSpecialties(
  { specialties }: SearchRow,
  filter: NonNullable<FacilitySearchQuery['specialty']>,
): boolean {
  if (specialties === null) return filter.includes('not_recorded');
  const requiredSpecialties = filter.filter((value) => value !== 'not_recorded');
  return requiredSpecialties.length > 0 && requiredSpecialties.every((value) => specialties.includes(value));
}

function matchesFilters(row: SearchRow, { county, minBeds, maxBeds, specialty }: FacilitySearchQuery): boolean {
  return (
    (minBeds === undefined || row.beds >= minBeds) &&
    (maxBeds === undefined || row.beds <= maxBeds) &&
    (county === undefined || row.county === county) &&
    (specialty === undefined || matchesSpecialties(row, specialty))
  );
}

/** `lastSegment` is the last one that a term needs, `phrase` the terms as typed, and `city` the phrase as a city's name. */
function getTier(row: SearchRow, lastSegment: number, phrase: string, city: string): number {
  const startsName = lastSegment === SEGMENTS.name && row.searchText.startsWith(phrase);
  if (startsName || row.licenseNumber === phrase) return TIERS.nameStartOrLicense;
  if (row.city === city) return TIERS.wholeCity;
  if (lastSegment === SEGMENTS.name) return TIERS.name;
  return lastSegment === SEGMENTS.city ? TIERS.nameOrCity : TIERS.anyField;
}

function matchTerm(index: SearchIndex, { prefix, corrections }: SearchTerm) {
  const words = index.findWordsWithPrefix(prefix);
  const exactOccurrences = index.findOccurrences(words);
  const occurrences = corrections.length > 0 ? index.findOccurrences([...words, ...corrections]) : exactOccurrences;
  return { ...occurrences, exactSegments: exactOccurrences.segments };
}

/** Returns the rows that pass the filters of `search`, all with one rank. */
export function findFilteredRows(index: SearchIndex, search: FacilitySearchQuery): RankedRows {
  const { county, minBeds, maxBeds, specialty } = search;
  const rows = county ? index.listCountyRows(county) : index.rows;
  const hasOtherFilter = [minBeds, maxBeds, specialty].some((value) => value !== undefined);
  return [hasOtherFilter ? rows.filter((row) => matchesFilters(row, search)) : rows];
}

/** Returns the rows that pass the filters of `search` and match every term, ranked by typo count and then by tier. */
export function findMatchingRows(index: SearchIndex, search: FacilitySearchQuery, terms: SearchTerm[]): RankedRows {
  const distinctTerms = new Map(terms.map((term) => [term.prefix, term])).values();
  const matches = Array.from(distinctTerms, (term) => matchTerm(index, term));
  const [rarestMatch] = matches.toSorted((left, right) => left.rowIndexes.length - right.rowIndexes.length);
  if (!rarestMatch) return [];

  const phrase = terms.map(({ prefix }) => prefix).join(' ');
  const city = formatCityName(phrase);
  const rankedRows: RankedRows = Array.from({ length: (matches.length + 1) * TIER_COUNT }, () => []);
  for (const rowIndex of new Uint32Array(rarestMatch.rowIndexes).sort()) {
    let typoCount = 0;
    let lastSegment = SEGMENTS.name;
    for (const { exactSegments, segments } of matches) {
      if (exactSegments[rowIndex] === SEGMENTS.none) typoCount++;
      lastSegment = Math.max(lastSegment, segments[rowIndex] ?? SEGMENTS.none);
    }
    const row = index.rows[rowIndex];
    if (lastSegment === SEGMENTS.none || !row || !matchesFilters(row, search)) continue;
    rankedRows[typoCount * TIER_COUNT + getTier(row, lastSegment, phrase, city)]?.push(row);
  }
  return rankedRows;
}
