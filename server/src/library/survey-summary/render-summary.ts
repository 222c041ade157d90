import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import PDFDocument from 'pdfkit';
import type { ChecklistStatus } from '../derive-progress.js';
import type { SummaryRow, SummaryTable, SurveySummary } from './build-summary.js';
import { formatPrintableText } from './printable-text.js';

const { resolve: resolvePackageFile } = createRequire(import.meta.url);
const FONT_PATHS = {
  regular: resolvePackageFile('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  bold: resolvePackageFile('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf'),
};

const COLORS = { text: '#16211C', muted: '#5A665F', brand: '#1F6B4A', divider: '#E4E8E3', tint: '#F4F6F3' };
const STATUS_COLORS: Record<ChecklistStatus, string> = {
  done: '#17663F',
  to_do: '#80500A',
  overdue: '#B3261E',
  not_applicable: COLORS.muted,
};

// In points, on US Letter.
const MARGIN = 48;
const CONTENT_WIDTH = 516;
const CONTENT_BOTTOM = 732;
const COLUMNS = [
  { x: MARGIN, width: 234 },
  { x: MARGIN + 244, width: 124 },
  { x: MARGIN + 376, width: 140 },
] as const;
const ROW_PADDING = 4;
/** A table's heading, column titles and first row stay on one page. */
const TABLE_START_HEIGHT = 110;

interface TextRun {
  text: string | undefined;
  size?: number;
  color?: string;
  font?: keyof typeof FONT_PATHS;
}

interface TextBox {
  x: number;
  width: number;
  align?: 'right';
}

const FULL_WIDTH: TextBox = { x: MARGIN, width: CONTENT_WIDTH };

function applyStyle(document: PDFKit.PDFDocument, { size = 9.5, color = COLORS.text, font = 'regular' }: TextRun) {
  return document.font(FONT_PATHS[font]).fontSize(size).fillColor(color);
}

function measureRuns(document: PDFKit.PDFDocument, runs: TextRun[], { width }: TextBox): number {
  const heights = runs.map((run) =>
    run.text ? applyStyle(document, run).heightOfString(formatPrintableText(run.text), { width }) : 0,
  );
  return heights.reduce((total, height) => total + height, 0);
}

/** Draws `runs` one under another from `y`, and leaves `document.y` below them. */
function drawRuns(document: PDFKit.PDFDocument, runs: TextRun[], { x, width, align }: TextBox, y: number): void {
  document.y = y;
  for (const run of runs) {
    if (run.text) applyStyle(document, run).text(formatPrintableText(run.text), x, document.y, { width, align });
  }
}

function drawDivider(document: PDFKit.PDFDocument, y: number): void {
  document.rect(MARGIN, y, CONTENT_WIDTH, 0.6).fill(COLORS.divider);
  document.y = y;
}

function drawHeader(document: PDFKit.PDFDocument, summary: SurveySummary): void {
  const titleRuns: TextRun[] = [
    { text: summary.title, size: 12, font: 'bold', color: COLORS.brand },
    { text: summary.facilityName, size: 24, font: 'bold' },
  ];
  drawRuns(document, titleRuns, FULL_WIDTH, MARGIN);
  drawRuns(
    document,
    summary.detailLines.map((text) => ({ text, color: COLORS.muted })),
    FULL_WIDTH,
    document.y + 4,
  );

  const noticeTop = document.y + 12;
  const noticeBox = { x: MARGIN + 12, width: CONTENT_WIDTH - 24 };
  const noticeHeight = measureRuns(document, [{ text: summary.notice }], noticeBox) + 20;
  document.roundedRect(MARGIN, noticeTop, CONTENT_WIDTH, noticeHeight, 8).fill(COLORS.tint);
  drawRuns(document, [{ text: summary.notice }], noticeBox, noticeTop + 10);

  const totalWidth = CONTENT_WIDTH / summary.totals.length;
  for (const [index, { status, label, count }] of summary.totals.entries()) {
    const runs: TextRun[] = [
      { text: String(count), size: 22, font: 'bold', color: STATUS_COLORS[status] },
      { text: label },
    ];
    drawRuns(document, runs, { x: MARGIN + index * totalWidth, width: totalWidth }, noticeTop + noticeHeight + 14);
  }
}

function drawTableHeading(document: PDFKit.PDFDocument, table: SummaryTable, top: number): void {
  drawRuns(
    document,
    [{ text: table.detail, font: 'bold', color: COLORS.brand }],
    { ...FULL_WIDTH, align: 'right' },
    top + 3,
  );
  drawRuns(document, [{ text: table.title, size: 13, font: 'bold' }], { x: MARGIN, width: CONTENT_WIDTH - 110 }, top);
  const columnTop = document.y + 5;
  for (const [index, column] of COLUMNS.entries()) {
    drawRuns(document, [{ text: table.columnTitles[index], size: 8, color: COLORS.muted }], column, columnTop);
  }
  drawDivider(document, document.y + 3);
}

function listCells(row: SummaryRow): { box: TextBox; runs: TextRun[] }[] {
  const detailStyle = { size: 8, color: COLORS.muted };
  const statusRun: TextRun = { text: row.statusLabel, font: 'bold', color: STATUS_COLORS[row.status] };
  return [
    { box: COLUMNS[0], runs: [{ text: row.title }] },
    { box: COLUMNS[1], runs: [statusRun, { ...detailStyle, text: row.statusDetail }] },
    { box: COLUMNS[2], runs: [{ text: row.personName }, { ...detailStyle, text: row.personDetail }] },
  ];
}

async function drawTable(document: PDFKit.PDFDocument, table: SummaryTable): Promise<void> {
  if (document.y + TABLE_START_HEIGHT > CONTENT_BOTTOM) document.addPage();
  else document.y += 20;
  drawTableHeading(document, table, document.y);
  for (const row of table.rows) {
    const cells = listCells(row);
    const height = Math.max(...cells.map(({ box, runs }) => measureRuns(document, runs, box))) + 2 * ROW_PADDING;
    if (document.y + height > CONTENT_BOTTOM) drawTableHeading(document.addPage(), table, MARGIN);
    const top = document.y;
    for (const { box, runs } of cells) drawRuns(document, runs, box, top + ROW_PADDING);
    drawDivider(document, top + height);
    // Text layout is synchronous, and would otherwise hold up every other request until the last row.
    await setImmediate();
  }
  if (table.note) drawRuns(document, [{ text: table.note, color: COLORS.muted }], FULL_WIDTH, document.y + 8);
}

function drawFooters(document: PDFKit.PDFDocument, footer: string): void {
  const { count: pageCount } = document.bufferedPageRange();
  const style = { size: 8, color: COLORS.muted };
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    document.switchToPage(pageIndex);
    // Text inside the bottom margin would start a new page.
    document.page.margins.bottom = 0;
    const pageLabel = `${pageIndex + 1} / ${pageCount}`;
    drawRuns(document, [{ ...style, text: footer }], { x: MARGIN, width: CONTENT_WIDTH - 50 }, CONTENT_BOTTOM + 20);
    drawRuns(document, [{ ...style, text: pageLabel }], { ...FULL_WIDTH, align: 'right' }, CONTENT_BOTTOM + 20);
  }
}

export async function renderSummary(summary: SurveySummary): Promise<Buffer> {
  const document = new PDFDocument({
    size: 'LETTER',
    margin: MARGIN,
    bufferPages: true,
    font: FONT_PATHS.regular,
    lang: summary.language,
    info: { Title: `${summary.title}: ${summary.facilityName}`, Creator: 'Sabal' },
  });
  drawHeader(document, summary);
  for (const table of summary.tables) await drawTable(document, table);
  drawFooters(document, summary.footer);
  document.end();
  return buffer(document);
}
