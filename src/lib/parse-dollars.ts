const WHOLE_DOLLARS = /^\$? ?(\d{1,9}|[1-9]\d{0,2}(?:,\d{3}){1,2})(?:\.00)?$/;

/** Reads `4200`, `4,200` or `$4,200.00`. Returns null for cents and for `4.200`, which could mean either amount. */
export function parseDollars(text: string): number | null {
  const digits = WHOLE_DOLLARS.exec(text.trim())?.[1];
  return digits === undefined ? null : Number(digits.replace(/,/g, ''));
}
