// English and Spanish write numbers alike in the United States.
const numberFormat = new Intl.NumberFormat('en-US');

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

export function formatDollars(wholeDollars: number): string {
  return `$${formatNumber(wholeDollars)}`;
}

/** Formats ten digits as (305) 555-0142, and returns any other text unchanged. */
export function formatPhone(phone: string): string {
  return phone.replace(/^(\d{3})(\d{3})(\d{4})$/, '($1) $2-$3');
}
