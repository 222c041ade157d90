const INVISIBLE_PATTERN = /[\p{Format}\p{Variation_Selector}]/gu;
// The scripts and signs that the embedded font covers.
const UNPRINTABLE_PATTERN =
  /[^\u0300-\u036f\p{Script=Latin}\p{Script=Greek}\p{Script=Cyrillic} -~\u00a1-\u00ff\u2010-\u2027\u02bb\u02bc]/gu;

/** Returns `text` on one line, with `?` for each character that the PDF's font cannot draw. */
export function formatPrintableText(text: string): string {
  return text.normalize('NFC').replace(INVISIBLE_PATTERN, '').replace(/\s+/g, ' ').replace(UNPRINTABLE_PATTERN, '?');
}
