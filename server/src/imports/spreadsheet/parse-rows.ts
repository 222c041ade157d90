import { z } from 'zod';
import type { ImportProblem } from '../import-summary.js';
import type { ColumnHeaders, Spreadsheet, SpreadsheetRow } from './read-spreadsheet.js';

const MAX_QUOTED_VALUE_LENGTH = 60;

/** Validates each row's cells with `schema`, whose keys are the columns. A problem names the column and its value. */
export function parseRows<Column extends string, Value>(
  { rows, headers }: Spreadsheet<Column>,
  columnHeaders: ColumnHeaders<Column>,
  schema: z.ZodType<Value>,
) {
  const validRows: (SpreadsheetRow<Column> & { value: Value })[] = [];
  const invalidRows: (SpreadsheetRow<Column> & ImportProblem)[] = [];
  for (const row of rows) {
    const result = schema.safeParse(row.cells);
    if (row.values.slice(headers.length).some(Boolean)) {
      invalidRows.push({ ...row, message: 'The row has more cells than the header. Quote a value that has a comma.' });
    } else if (result.success) {
      validRows.push({ ...row, value: result.data });
    } else {
      const messages = result.error.issues.map(({ path, message }) => {
        const column = path[0] as Column;
        const cell = row.cells[column]?.slice(0, MAX_QUOTED_VALUE_LENGTH);
        return `${columnHeaders[column][0]} ${cell ? `"${cell}" ${message}` : 'is empty'}`;
      });
      invalidRows.push({ ...row, message: [...new Set(messages)].join('; ') });
    }
  }
  return { validRows, invalidRows };
}

/** A cell that `parseCell` converts. A result of undefined rejects the row with `message`. */
export function createCellSchema<Value>(parseCell: (cell: string) => Value | undefined, message: string) {
  return z.string().transform((cell, context) => {
    const value = parseCell(cell);
    if (value !== undefined) return value;
    context.addIssue(message);
    return z.NEVER;
  });
}
