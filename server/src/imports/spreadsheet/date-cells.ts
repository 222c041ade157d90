import { addToDate } from '../../common/calendar-date.js';
import { calendarDateSchema } from '../../common/schemas.js';
import { ImportRefusedError } from '../import-summary.js';
import { createCellSchema } from './parse-rows.js';

type DateOrder = 'month_first' | 'day_first';

interface DateCell {
  location: string;
  text: string;
}

const MONTH_NAMES = 'january february march april may june july august september october november december'.split(' ');
const TIME_PATTERN = /(?:T|,? )\d{1,2}:\d\d.*$/;
const NUMERIC_PATTERN = /^(\d\d?)[-/.](\d\d?)(?:[-/.](\d{4})|[/.](\d\d))$/;
const UNAMBIGUOUS_PATTERNS = [
  /^(?<year>\d{4})[-/.](?<month>\d\d?)[-/.](?<day>\d\d?)$/,
  /^(?<year>\d{4})(?<month>\d\d)(?<day>\d\d)$/,
  /^(?<month>[a-z]{3,9})\.? (?<day>\d\d?),? (?<year>\d{4})$/i,
  /^(?<day>\d\d?)[- ](?<month>[a-z]{3,9})\.?[- ](?<year>\d\d|\d{4})$/i,
];
/** AHCA writes its dates month first and at midnight, as in `6/7/2027 12:00:00 AM`. */
const AHCA_PATTERN = /^[1-9]\d?\/[1-9]\d?\/\d{4} 12:00:00 AM$/;
const SERIAL_NUMBER_PATTERN = /^[3-6]\d{4}(\.\d+)?$/;
const SERIAL_NUMBER_EPOCH = '1899-12-30';
const FORMAT_ADVICE = 'Format the dates as YYYY-MM-DD, or import the original export.';

function buildDate(year = '', month = '', day = ''): string | undefined {
  const monthNumber = Number(month) || MONTH_NAMES.findIndex((name) => name.startsWith(month.toLowerCase())) + 1;
  const date = `${year.padStart(4, '20')}-${String(monthNumber).padStart(2, '0')}-${day.padStart(2, '0')}`;
  return calendarDateSchema.safeParse(date).data;
}

function parseDate(text: string, order: DateOrder): string | undefined {
  const dateText = text.replace(TIME_PATTERN, '');
  const [, first, second, longYear, shortYear] = NUMERIC_PATTERN.exec(dateText) ?? [];
  const year = longYear ?? shortYear;
  if (year) return order === 'month_first' ? buildDate(year, first, second) : buildDate(year, second, first);
  if (SERIAL_NUMBER_PATTERN.test(dateText)) return addToDate(SERIAL_NUMBER_EPOCH, { days: Number.parseInt(dateText) });
  const parts = UNAMBIGUOUS_PATTERNS.map((pattern) => pattern.exec(dateText)?.groups).find(Boolean);
  return parts && buildDate(parts.year, parts.month, parts.day);
}

function describeCell({ location, text }: DateCell): string {
  return `"${text}" (${location})`;
}

/**
 * A spreadsheet program with the other date order converts the dates that it can, swapping day and month, and leaves
 * the rest as text. No converted date then has a day over 12.
 */
function assertNotPartlyConverted(cells: DateCell[], textCell: DateCell): void {
  const convertedCells = cells.filter(({ text }) => text && !NUMERIC_PATTERN.test(text.replace(TIME_PATTERN, '')));
  const dates = convertedCells.flatMap(({ text }) => parseDate(text, 'month_first') ?? []);
  if (dates.length === 0 || dates.some((date) => date.slice(8) > '12')) return;
  throw new ImportRefusedError(
    `The file has both converted dates (${dates[0]}) and text dates such as ${describeCell(textCell)}, so a spreadsheet program may have swapped day and month. Import the original export.`,
  );
}

function detectDateOrder(cells: DateCell[]): DateOrder {
  const readings = cells.map((cell) => ({
    ...cell,
    monthFirstDate: parseDate(cell.text, 'month_first'),
    dayFirstDate: parseDate(cell.text, 'day_first'),
  }));
  const monthFirstCell = readings.find(({ monthFirstDate, dayFirstDate }) => monthFirstDate && !dayFirstDate);
  const dayFirstCell = readings.find(({ monthFirstDate, dayFirstDate }) => dayFirstDate && !monthFirstDate);
  if (monthFirstCell && dayFirstCell) {
    throw new ImportRefusedError(
      `${describeCell(monthFirstCell)} has the month first and ${describeCell(dayFirstCell)} the day. ${FORMAT_ADVICE}`,
    );
  }
  const ambiguousCells = readings.filter(
    ({ monthFirstDate, dayFirstDate }) => monthFirstDate && dayFirstDate && monthFirstDate !== dayFirstDate,
  );
  const decisiveCell = monthFirstCell ?? dayFirstCell;
  if (decisiveCell) {
    if (ambiguousCells.length === 0) assertNotPartlyConverted(cells, decisiveCell);
    return monthFirstCell ? 'month_first' : 'day_first';
  }
  const undecidedCell = ambiguousCells.find(({ text }) => !AHCA_PATTERN.test(text));
  if (undecidedCell) {
    throw new ImportRefusedError(
      `${describeCell(undecidedCell)} may have the month or the day first. ${FORMAT_ADVICE}`,
    );
  }
  return 'month_first';
}

/**
 * Returns the schema of a date cell: YYYY-MM-DD, or null when empty. Takes the order of day and month from `cells`,
 * all the dates of the file, and refuses the file when they do not settle it.
 */
export function createDateCellSchema(cells: DateCell[]) {
  const order = detectDateOrder(cells);
  return createCellSchema((text) => (text ? parseDate(text, order) : null), 'is not a date');
}
