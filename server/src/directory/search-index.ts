import type { Facility, Specialty } from './facility.entity.js';
import { SEGMENT_SEPARATOR } from './search-text.js';

/** The segments of a search text in their order, and a larger value for none of them. */
export const SEGMENTS = { name: 0, city: 1, otherFields: 2, none: 3 };

/** A longer key would spare a look-up few comparisons, and multiply the index's size. */
const PREFIX_KEY_LENGTH = 3;

/** The values of a listed facility that a search matches, filters or ranks by. */
export interface SearchRow extends Pick<Facility, 'id' | 'searchText' | 'city' | 'county' | 'licenseNumber' | 'beds'> {
  specialties: Specialty[] | null;
}

interface Posting {
  rowIndex: number;
  segment: number;
}

function appendValue<Value>(valuesByKey: Map<string, Value[]>, key: string, value: Value): void {
  const values = valuesByKey.get(key);
  if (values) values.push(value);
  else valuesByKey.set(key, [value]);
}

/** An immutable index of facilities by county and by word. */
export class SearchIndex {
  private readonly rowsByCounty = new Map<string, SearchRow[]>();
  private readonly postingsByWord = new Map<string, Posting[]>();
  private readonly wordsByPrefix = new Map<string, string[]>();

  /** `rows` are ordered by `(searchText, id)`. */
  constructor(readonly rows: SearchRow[]) {
    for (const [rowIndex, row] of rows.entries()) {
      appendValue(this.rowsByCounty, row.county, row);
      for (const [segment, segmentText] of row.searchText.split(SEGMENT_SEPARATOR).entries()) {
        const posting = { rowIndex, segment };
        for (const word of segmentText.split(' ')) appendValue(this.postingsByWord, word, posting);
      }
    }
    for (const word of this.postingsByWord.keys()) {
      for (let length = 1; length <= Math.min(word.length, PREFIX_KEY_LENGTH); length++) {
        appendValue(this.wordsByPrefix, word.slice(0, length), word);
      }
    }
  }

  listCountyRows(county: string): SearchRow[] {
    return this.rowsByCounty.get(county) ?? [];
  }

  hasWord(word: string): boolean {
    return this.postingsByWord.has(word);
  }

  findWordsWithPrefix(prefix: string): string[] {
    const words = this.wordsByPrefix.get(prefix.slice(0, PREFIX_KEY_LENGTH)) ?? [];
    return words.filter((word) => word.startsWith(prefix));
  }

  /** Returns the unordered indexes of the rows that have one of `words` and, by row index, the first segment with one. */
  findOccurrences(words: string[]): { rowIndexes: number[]; segments: Uint8Array } {
    const rowIndexes: number[] = [];
    const segments = new Uint8Array(this.rows.length).fill(SEGMENTS.none);
    for (const word of words) {
      for (const { rowIndex, segment } of this.postingsByWord.get(word) ?? []) {
        if (segments[rowIndex] === SEGMENTS.none) rowIndexes.push(rowIndex);
        segments[rowIndex] = Math.min(segments[rowIndex] ?? segment, segment);
      }
    }
    return { rowIndexes, segments };
  }
}
