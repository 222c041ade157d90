import type { LibraryItem } from '@/api/generated/types.gen';

import { splitSearchWords } from './search-words';

/** From the title alone to everything, so that the index of the first matching text is the rank. */
type SearchTexts = [title: string, summary: string, all: string];

// Normalizing the whole library takes too long to repeat for each keystroke.
const searchTextsByItem = new WeakMap<LibraryItem, SearchTexts>();

function normalizeText(...parts: (string | null | undefined)[]): string {
  return ` ${splitSearchWords(parts.join(' ')).join(' ')}`;
}

function getSearchTexts(item: LibraryItem): SearchTexts {
  const cachedTexts = searchTextsByItem.get(item);
  if (cachedTexts) return cachedTexts;
  const { title, summary, checklistGroup, appliesTo, act, content } = item;
  const summaryText = normalizeText(title, summary, checklistGroup?.title);
  const labels = content?.citations.map(({ label }) => label) ?? [];
  const texts: SearchTexts = [
    normalizeText(title),
    summaryText,
    summaryText + normalizeText(appliesTo, act, content?.body, ...labels),
  ];
  searchTextsByItem.set(item, texts);
  return texts;
}

/** Returns the items in which every word of `query` starts a word: title matches first, guidance matches last. */
export function searchLibrary(items: LibraryItem[], query: string): LibraryItem[] {
  const words = splitSearchWords(query);
  if (words.length === 0) return [];
  return items
    .map((item) => ({
      item,
      rank: getSearchTexts(item).findIndex((text) => words.every((word) => text.includes(` ${word}`))),
    }))
    .filter(({ rank }) => rank >= 0)
    .sort((first, second) => first.rank - second.rank)
    .map(({ item }) => item);
}
