import type { DownloadedFacility } from '@/api/generated/types.gen';

type FieldName = keyof DownloadedFacility;

interface EncodedFacilities {
  fieldNames: FieldName[];
  rows: unknown[][];
}

function compareText(first: string, second: string): number {
  return first < second ? -1 : Number(first > second);
}

/** Sorts as the server's search does, and writes the field names once: they are two fifths of the plain JSON. */
export function encodeFacilities(facilities: DownloadedFacility[]): string {
  const fieldNames = Object.keys(facilities[0] ?? {}) as FieldName[];
  const rows = [...facilities]
    .sort((first, second) => compareText(first.searchText, second.searchText) || compareText(first.id, second.id))
    .map((facility) => fieldNames.map((name) => facility[name]));
  return JSON.stringify({ fieldNames, rows } satisfies EncodedFacilities);
}

/** A license date that is before `today` shows as passed, however old the stored copy is. Throws on invalid JSON. */
export function decodeFacilities(text: string, today: string): DownloadedFacility[] {
  const { fieldNames, rows } = JSON.parse(text) as EncodedFacilities;
  return rows.map((row) => {
    const fields: Partial<Record<FieldName, unknown>> = {};
    fieldNames.forEach((name, index) => {
      fields[name] = row[index];
    });
    const facility = fields as DownloadedFacility;
    const { licenseStatus, licenseExpires, licenseDisplayCode } = facility;
    const hasDatePassed = licenseStatus === 'active' && licenseExpires !== null && licenseExpires < today;
    if (hasDatePassed && licenseDisplayCode !== 'renewal_in_review') facility.licenseDisplayCode = 'date_passed';
    return facility;
  });
}
