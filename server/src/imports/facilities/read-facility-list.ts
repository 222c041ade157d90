import { basename } from 'node:path';
import { calendarDateSchema } from '../../common/schemas.js';
import { ImportRefusedError, type ImportProblem } from '../import-summary.js';
import { createDateCellSchema } from '../spreadsheet/date-cells.js';
import { parseRows } from '../spreadsheet/parse-rows.js';
import { readSpreadsheet, type Spreadsheet } from '../spreadsheet/read-spreadsheet.js';
import {
  createFacilityRowSchema,
  FACILITY_HEADERS,
  isAssistedLivingType,
  OPTIONAL_COLUMNS,
  type FacilityColumn,
  type ListedFacility,
} from './facility-row.js';

export interface FacilityList {
  facilities: ListedFacility[];
  problems: ImportProblem[];
  /** The upper-cased cells of the rejected rows, by which the import recognizes facilities that are still listed. */
  rejectedValues: Set<string>;
}

/** AHCA's export has its date only in the file name, as in `FacilityData_2027_01_04_09_30_00.csv`. */
export function parseFileNameDate(filePath: string): string | undefined {
  const date = /(?<!\d)\d{4}([-_])\d\d\1\d\d(?!\d)/.exec(basename(filePath))?.[0].replaceAll('_', '-');
  return calendarDateSchema.safeParse(date).data;
}

function assertStateExport({ columns, rows }: Spreadsheet<FacilityColumn>): void {
  const missingHeaders = (Object.keys(FACILITY_HEADERS) as FacilityColumn[])
    .filter((column) => !columns.includes(column) && !OPTIONAL_COLUMNS.includes(column))
    .map((column) => `"${FACILITY_HEADERS[column][0]}"`);
  if (missingHeaders.length > 0) {
    throw new ImportRefusedError(
      `The file lacks the columns ${missingHeaders.join(', ')}. On FloridaHealthFinder, use "Export Facility Data": the export of the results table has no license columns.`,
    );
  }
  const facilityTypes = rows.map(({ cells }) => cells.facilityType ?? '');
  if (!facilityTypes.some(isAssistedLivingType)) {
    throw new ImportRefusedError(
      `The file lists the facility type "${facilityTypes[0]}", not "Assisted Living Facility". Export that type.`,
    );
  }
}

export async function readFacilityList(filePath: string): Promise<FacilityList> {
  const spreadsheet = await readSpreadsheet(filePath, FACILITY_HEADERS);
  assertStateExport(spreadsheet);
  const dateCellSchema = createDateCellSchema(
    spreadsheet.rows.flatMap(({ location, cells }) =>
      [cells.listedLicenseExpires, cells.effectiveDate].map((text = '') => ({ location, text })),
    ),
  );
  const { validRows, invalidRows } = parseRows(spreadsheet, FACILITY_HEADERS, createFacilityRowSchema(dateCellSchema));
  const problems = invalidRows.map(({ location, message }) => ({ location, message }));
  if (validRows.length === 0) {
    throw new ImportRefusedError(`The file has no valid row. In ${problems[0]?.location}: ${problems[0]?.message}`);
  }

  const rowsByFileNumber = new Map<string, (typeof validRows)[number]>();
  for (const row of validRows) {
    const { ahcaFileNumber } = row.value;
    const firstRow = rowsByFileNumber.get(ahcaFileNumber);
    if (firstRow) {
      problems.push({ location: row.location, message: `File number ${ahcaFileNumber} repeats ${firstRow.location}` });
    } else {
      rowsByFileNumber.set(ahcaFileNumber, row);
    }
  }
  return {
    facilities: Array.from(rowsByFileNumber.values(), ({ value }) => value),
    problems,
    rejectedValues: new Set(invalidRows.flatMap(({ values }) => values.map((value) => value.toUpperCase()))),
  };
}
