// English and Spanish write numbers alike in the United States.
const numberFormat = new Intl.NumberFormat('en-US');
const MAX_EXACT_COUNT = 99;

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** For a count that the server stops at 100. */
export function formatCappedCount(count: number): string {
  return count > MAX_EXACT_COUNT ? `${MAX_EXACT_COUNT}+` : String(count);
}

export function formatDollars(wholeDollars: number): string {
  return `$${formatNumber(wholeDollars)}`;
}

/** Formats ten digits as (305) 555-0142, and returns any other text unchanged. */
export function formatPhone(phone: string): string {
  return phone.replace(/^(\d{3})(\d{3})(\d{4})$/, '($1) $2-$3');
}
