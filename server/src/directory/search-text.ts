import type { Facility } from './facility.entity.js';

/** Sorts before digits and letters, so a name precedes the longer names that it starts. */
export const SEGMENT_SEPARATOR = ' / ';

const SYNONYM_GROUPS = [
  ['st', 'saint'],
  ['ft', 'fort'],
  ['bch', 'beach'],
  ['mt', 'mount'],
  ['pt', 'port'],
  ['ii', '2'],
  ['iii', '3'],
  ['alf', 'assisted living facility'],
];
const SYNONYMS = new Map(
  SYNONYM_GROUPS.flatMap((group) => group.map((term) => [term.split(' ')[0], group.join(' ').split(' ')] as const)),
);

/** Returns words of `a-z` and `0-9` only. The app's offline search splits a query by the same rule. */
export function splitSearchWords(text: string): string[] {
  const plainText = text
    .replace(/['‘’ʼ`´]/g, '')
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
  return plainText.match(/[a-z0-9]+/g) ?? [];
}

/** The words of `text` in their order, then the other spellings that a user may type for them. */
function buildSegment(text: string): string {
  const words = splitSearchWords(text);
  const joinedWords = splitSearchWords(text.replace(/[.-]/g, '').replaceAll('&', ' and '));
  const spellings = [...words, ...joinedWords].flatMap((word) => SYNONYMS.get(word) ?? word);
  return [...words, ...new Set(spellings.filter((spelling) => !words.includes(spelling)))].join(' ');
}

/** Three segments: name, city, and the remaining fields. A query matches when each of its words starts a word here. */
export function buildSearchText(facility: Pick<Facility, 'name' | 'city' | 'county' | 'zip' | 'licenseNumber'>) {
  const { name, city, county, zip, licenseNumber } = facility;
  const segments = [name, city, `${county.replace('-', ' ')} ${zip.replace('-', ' ')} ${licenseNumber}`];
  return segments.map(buildSegment).join(SEGMENT_SEPARATOR);
}
