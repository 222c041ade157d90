import type { DownloadedFacility, SearchFacilitiesData, SpecialtyFilter } from '@/api/generated/types.gen';

import { splitSearchWords } from './search-words';

export type DirectorySearch = Omit<NonNullable<SearchFacilitiesData['query']>, 'cursor'>;

const SEGMENT_SEPARATOR = ' / ';
const RANK_COUNT = 5;

function hasWordPrefixes(text: string, words: string[]): boolean {
  return words.every((word) => text.startsWith(word) || text.includes(` ${word}`));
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

/** 0: the name starts with the query, or it is the license number. 1: it is the city. 2: in the name. 3: in both. */
function getRank({ searchText, licenseNumber, city }: DownloadedFacility, words: string[], phrase: string): number {
  if (searchText.startsWith(phrase) || licenseNumber === phrase) return 0;
  const [nameSegment = '', citySegment = ''] = searchText.split(SEGMENT_SEPARATOR);
  const hasCityWords = words.every((word) => ` ${citySegment} `.includes(` ${word} `));
  if (hasCityWords && city.split(/[ -]/).length === words.length) return 1;
  if (hasWordPrefixes(nameSegment, words)) return 2;
  return hasWordPrefixes(`${nameSegment} ${citySegment}`, words) ? 3 : 4;
}

/** Matches as the server does, without its typo correction. Within a rank, results keep the order of `facilities`. */
export function searchDirectory(facilities: DownloadedFacility[], search: DirectorySearch): DownloadedFacility[] {
  const candidates = facilities.filter((facility) => matchesFilters(facility, search));
  if (!search.query?.trim()) return candidates;
  const words = splitSearchWords(search.query);
  if (words.length === 0) return [];
  const phrase = words.join(' ');
  const matchesByRank = Array.from({ length: RANK_COUNT }, (): DownloadedFacility[] => []);
  for (const facility of candidates) {
    if (hasWordPrefixes(facility.searchText, words)) matchesByRank[getRank(facility, words, phrase)]?.push(facility);
  }
  return matchesByRank.flat();
}
