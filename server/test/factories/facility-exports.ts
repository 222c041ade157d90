type ExportRow = Record<string, string>;

/** A row of AHCA's export, for a fictional facility. */
export function buildExportRow(index: number, overrides: ExportRow = {}): ExportRow {
  return {
    Name: `TAMARIND HOUSE ${index}`,
    'Facility Type': 'Assisted Living Facility',
    'AHCA Number (File Number)': String(99_000_000 + index),
    'Phone Number': '(772) 555-0100',
    'Licensed Beds': '6',
    'License Number': String(90_000 + index),
    'License Status': 'LICENSED',
    'License Expiration Date': '6/14/2028 12:00:00 AM',
    'Street Address': '12 SW HERON AVE',
    'Street Address 2': '',
    'Street City': 'PORT SAINT LUCIE',
    'Street Zip': '34952-1200',
    'Street County': 'St. Lucie',
    Owner: 'NOT IMPORTED',
    ...overrides,
  };
}

export function buildExportRows(rowCount: number): ExportRow[] {
  return Array.from({ length: rowCount }, (_, index) => buildExportRow(index));
}

export function formatCsv(rows: ExportRow[], delimiter = ','): string {
  const records = [Object.keys(rows[0] ?? {}), ...rows.map((row) => Object.values(row))];
  return records.map((cells) => cells.map((cell) => `"${cell}"`).join(delimiter)).join('\n');
}
