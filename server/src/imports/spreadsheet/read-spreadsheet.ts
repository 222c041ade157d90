import { ImportRefusedError } from '../import-summary.js';
import { MAX_HEADER_ROW_NUMBER, readTables, type Table } from './read-tables.js';

/** The accepted headers of each column, preferred first. Case, spaces and punctuation do not count. */
export type ColumnHeaders<Column extends string> = Record<Column, readonly string[]>;

export interface SpreadsheetRow<Column extends string> {
  /** Such as `row 12`, counted as a spreadsheet program does. */
  location: string;
  /** Trimmed. A column that the file lacks has no entry. */
  cells: Partial<Record<Column, string>>;
  /** Every cell of the row, including those of unknown columns. */
  values: string[];
}

export interface Spreadsheet<Column extends string> {
  headers: string[];
  columns: Column[];
  rows: SpreadsheetRow<Column>[];
}

/** Reduces a header or an enumerated value to its letters and digits: `E-mail Address` gives `emailaddress`. */
export function normalizeLabel(label: string): string {
  return label.toLowerCase().replace(/[^a-z0-9]/g, '');
}

function cleanCell(cell: string): string {
  return cell
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .replace(/\p{Cf}/gu, '')
    .trim()
    .normalize();
}

function findColumnIndexes<Column extends string>(row: string[], columnHeaders: ColumnHeaders<Column>) {
  const labels = row.map(normalizeLabel);
  return (Object.keys(columnHeaders) as Column[]).flatMap((column) => {
    const indexes = columnHeaders[column].map((header) => labels.indexOf(normalizeLabel(header)));
    const index = indexes.find((candidateIndex) => candidateIndex >= 0);
    return index === undefined ? [] : [[column, index] as const];
  });
}

/** The header is the row that names the most columns, which settles the sheet, the delimiter and any title rows. */
function findHeader<Column extends string>(tables: Table[], columnHeaders: ColumnHeaders<Column>) {
  const candidates = tables.flatMap((table) =>
    table.firstRows.map((row, rowIndex) => ({ table, row, rowIndex, indexes: findColumnIndexes(row, columnHeaders) })),
  );
  const [header, ...others] = candidates.toSorted(
    (left, right) => right.indexes.length - left.indexes.length || right.row.length - left.row.length,
  );
  if (!header?.indexes.length) {
    const examples = Object.values<readonly string[]>(columnHeaders)
      .slice(0, 3)
      .map(([name]) => `"${name}"`);
    throw new ImportRefusedError(
      `The first ${MAX_HEADER_ROW_NUMBER} rows have no header with columns such as ${examples.join(', ')}.`,
    );
  }
  const otherSheet = others.find(
    ({ table, indexes }) => table.sheetName !== header.table.sheetName && indexes.length === header.indexes.length,
  );
  if (otherSheet) {
    throw new ImportRefusedError(
      `The sheets "${header.table.sheetName}" and "${otherSheet.table.sheetName}" both hold a table. Save each as its own file.`,
    );
  }
  return header;
}

/** Reads a CSV or XLSX file. Skips title rows, empty rows, repeated headers and a totals row. */
export async function readSpreadsheet<Column extends string>(
  filePath: string,
  columnHeaders: ColumnHeaders<Column>,
): Promise<Spreadsheet<Column>> {
  const { table, row: headers, rowIndex: headerIndex, indexes } = findHeader(await readTables(filePath), columnHeaders);
  const isHeader = (values: string[]) =>
    indexes.every(([, index]) => normalizeLabel(values[index] ?? '') === normalizeLabel(headers[index] ?? ''));
  const rows = table.readRows().flatMap((row, rowIndex) => {
    const values = row.map(cleanCell);
    const firstValue = values.find(Boolean);
    if (rowIndex <= headerIndex || !firstValue || /^totals?:?$/i.test(firstValue) || isHeader(values)) return [];
    const cells: Partial<Record<Column, string>> = {};
    for (const [column, index] of indexes) cells[column] = values[index] ?? '';
    return { location: `row ${rowIndex + 1}`, cells, values };
  });
  if (rows.length === 0) throw new ImportRefusedError('The file has a header and no rows.');
  return { headers, columns: indexes.map(([column]) => column), rows };
}
