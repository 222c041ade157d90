function createWordSet(words: string): Set<string> {
  return new Set(words.split(' '));
}

/** A word without a vowel is taken for initials too, unless it is in ABBREVIATIONS. */
const ACRONYMS = createWordSet('ALF AFH ACLF CEO CNA DBA II III IV VI VII VIII IX NE SE PGA TBI UCF US USA VIP');
const ABBREVIATIONS = createWordSet(
  'BCH BLDG BLVD CRT CT CTR DR FT HTS JR LN LTD MGR MNR MR MRS MT PL PLZ PT RD SQ SR ST STR TR TRL',
);
const MINOR_WORDS = createWordSet('AND AT BY DE DEL FOR IN OF ON THE TO Y');

function capitalizeWord(word: string): string {
  return word.charAt(0) + word.slice(1).toLowerCase();
}

function formatWord(word: string): string {
  const [, stem, apostrophe, suffix] = /^(.+?)(['’])(.+)$/.exec(word) ?? [];
  if (stem && suffix) {
    const isElision = stem.length === 1 && suffix.length > 2;
    return `${formatWord(stem)}${apostrophe}${isElision ? capitalizeWord(suffix) : suffix.toLowerCase()}`;
  }
  if (/^\d+(ST|ND|RD|TH)$/.test(word)) return word.toLowerCase();
  if (/^MC\p{L}{3}/u.test(word)) return `Mc${capitalizeWord(word.slice(2))}`;
  const isInitials = ACRONYMS.has(word) || (/^[B-DF-HJ-NP-TV-XZ]+$/.test(word) && !ABBREVIATIONS.has(word));
  return isInitials || /\d/.test(word) ? word : capitalizeWord(word);
}

/** `MARY'S HOME OF MCINTOSH II, LLC` gives `Mary's Home of McIntosh II, LLC`. Text with lower case stays as it is. */
export function formatTitleCase(text: string): string {
  if (text !== text.toUpperCase()) return text;
  return text.replace(/[\p{L}\d]+(?:['’]\p{L}+)*/gu, (word, offset: number) => {
    const isInsidePhrase = /[\p{L}\d] $/u.test(text.slice(0, offset)) && text[offset + word.length] === ' ';
    return isInsidePhrase && MINOR_WORDS.has(word) ? word.toLowerCase() : formatWord(word);
  });
}
