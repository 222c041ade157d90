import { splitSearchWords } from './search-text.js';

/** The postal abbreviations in AHCA's list, and the words whose spelling here is not plain title case. */
const WORD_SPELLINGS = new Map(
  Object.entries({
    saint: 'St.',
    st: 'St.',
    ft: 'Fort',
    mt: 'Mount',
    pt: 'Port',
    prt: 'Port',
    bch: 'Beach',
    gdns: 'Gardens',
    hts: 'Heights',
    is: 'Island',
    pk: 'Park',
    plm: 'Palm',
    rch: 'Ranch',
    rchy: 'Richey',
    spgs: 'Springs',
    n: 'North',
    s: 'South',
    e: 'East',
    w: 'West',
    o: "O'",
    debary: 'DeBary',
    defuniak: 'DeFuniak',
    deland: 'DeLand',
    labelle: 'LaBelle',
    hallandle: 'Hallandale',
  }),
);

/** Returns one spelling per city: `PORT SAINT LUCIE` and `pt st. lucie` both give `Port St. Lucie`. */
export function formatCityName(city: string): string {
  return splitSearchWords(city)
    .map((word) => WORD_SPELLINGS.get(word) ?? word.charAt(0).toUpperCase() + word.slice(1))
    .join(' ');
}
