import { readFile, stat } from 'node:fs/promises';
import { extname } from 'node:path';
import { parse } from 'csv-parse/sync';
import readExcelFile from 'read-excel-file/node';
import { ImportRefusedError } from '../import-summary.js';

export const MAX_HEADER_ROW_NUMBER = 20;
const MAX_FILE_MEGABYTES = 100;
const DELIMITERS = [',', ';', '\t', '|'];

/** A sheet of a workbook, or a CSV file under one delimiter. Only the table that has the header is read in full. */
export interface Table {
  /** Absent for a CSV file. */
  sheetName?: string;
  firstRows: string[][];
  readRows: () => string[][];
}

function formatCell(cell: unknown): string {
  if (cell instanceof Date) return cell.toJSON();
  return typeof cell === 'string' || typeof cell === 'number' || typeof cell === 'boolean' ? String(cell) : '';
}

async function readWorkbookTables(bytes: Buffer): Promise<Table[]> {
  const sheets = await readExcelFile(bytes).catch((error: unknown) => {
    throw new ImportRefusedError(`The file is not a readable XLSX workbook: ${String(error)}`);
  });
  return sheets.map(({ sheet, data }) => {
    const rows = data.map((row) => row.map(formatCell));
    return { sheetName: sheet, firstRows: rows.slice(0, MAX_HEADER_ROW_NUMBER), readRows: () => rows };
  });
}

function decodeText(bytes: Buffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ImportRefusedError('The file is not UTF-8 text. Save it as "CSV UTF-8" or as .xlsx.');
  }
}

function readCsvTables(text: string): Table[] {
  return DELIMITERS.map((delimiter) => {
    const options = { delimiter, record_delimiter: ['\r\n', '\n', '\r'], relax_column_count: true, relax_quotes: true };
    return {
      firstRows: parse(text, { ...options, to: MAX_HEADER_ROW_NUMBER, skip_records_with_error: true }),
      readRows() {
        try {
          return parse(text, { ...options, ltrim: true });
        } catch (error) {
          throw new ImportRefusedError(`The file is not valid CSV: ${String(error)}`);
        }
      },
    };
  });
}

export async function readTables(filePath: string): Promise<Table[]> {
  const stats = await stat(filePath).catch(() => undefined);
  if (!stats?.isFile()) throw new ImportRefusedError(`${filePath} is not a file.`);
  if (stats.size > MAX_FILE_MEGABYTES * 1024 * 1024) {
    throw new ImportRefusedError(`The file exceeds the limit of ${MAX_FILE_MEGABYTES} MB.`);
  }
  const bytes = await readFile(filePath);
  return extname(filePath).toLowerCase() === '.xlsx' ? readWorkbookTables(bytes) : readCsvTables(decodeText(bytes));
}
