import type { DownloadedFacility, SearchFacilitiesData, SpecialtyFilter } from '@/api/generated/types.gen';

import { splitSearchWords } from './search-words';

export type DirectorySearch = Omit<NonNullable<SearchFacilitiesData['query']>, 'cursor'>;

/** `searchText` is "name / city / other fields". */
const SEGMENT_SEPARATOR = '/';
const RANK_COUNT = 5;

/** Returns the offset of the first word of `text` that starts with `prefix`, or Infinity. */
function findWordOffset(text: string, prefix: string): number {
  let offset = text.indexOf(prefix);
  while (offset > 0 && text[offset - 1] !== ' ') offset = text.indexOf(prefix, offset + 1);
  return offset < 0 ? Infinity : offset;
}

/** Returns the offset in `text` by which each of `words` has started a word, or Infinity when one starts none. */
function findMatchOffset(text: string, words: string[]): number {
  let offset = 0;
  for (const word of words) {
    offset = Math.max(offset, findWordOffset(text, word));
    if (offset === Infinity) break;
  }
  return offset;
}

function matchesSpecialties({ specialties }: DownloadedFacility, filter: SpecialtyFilter[]): boolean {
  if (filter.length === 0) return true;
  if (specialties === null) return filter.includes('not_recorded');
  const required = filter.filter((value) => value !== 'not_recorded');
  return required.length > 0 && required.every((specialty) => specialties.includes(specialty));
}

function matchesFilters(facility: DownloadedFacility, search: DirectorySearch): boolean {
  const { county, minBeds = 0, maxBeds = Infinity, specialty = [] } = search;
  const isInBedRange = facility.beds >= minBeds && facility.beds <= maxBeds;
  return isInBedRange && (!county || facility.county === county) && matchesSpecialties(facility, specialty);
}

function isCityQuery(city: string, citySegment: string, words: string[]): boolean {
  return words.every((word) => citySegment.includes(` ${word} `)) && city.split(/[ -]/).length === words.length;
}

/** 0: the name starts with the query, or it is the license number. 1: it is the city. 2: in the name. 3: in both. */
function getRank(facility: DownloadedFacility, words: string[], phrase: string, matchOffset: number): number {
  const { searchText, licenseNumber, city } = facility;
  if (searchText.startsWith(phrase) || licenseNumber === phrase) return 0;
  const nameEnd = searchText.indexOf(SEGMENT_SEPARATOR);
  const cityEnd = searchText.indexOf(SEGMENT_SEPARATOR, nameEnd + 1);
  if (isCityQuery(city, searchText.slice(nameEnd, cityEnd), words)) return 1;
  if (matchOffset < nameEnd) return 2;
  return matchOffset < cityEnd ? 3 : 4;
}

/** Matches as the server does, without its typo correction. Within a rank, results keep the order of `facilities`. */
export function searchDirectory(facilities: DownloadedFacility[], search: DirectorySearch): DownloadedFacility[] {
  if (!search.query?.trim()) return facilities.filter((facility) => matchesFilters(facility, search));
  const words = splitSearchWords(search.query);
  if (words.length === 0) return [];
  const phrase = words.join(' ');
  const matchesByRank = Array.from({ length: RANK_COUNT }, (): DownloadedFacility[] => []);
  for (const facility of facilities) {
    const matchOffset = findMatchOffset(facility.searchText, words);
    if (matchOffset < Infinity && matchesFilters(facility, search)) {
      matchesByRank[getRank(facility, words, phrase, matchOffset)]?.push(facility);
    }
  }
  return matchesByRank.flat();
}
