import { ImportRefusedError, type ImportProblem } from '../import-summary.js';
import { createDateCellSchema } from '../spreadsheet/date-cells.js';
import { parseRows } from '../spreadsheet/parse-rows.js';
import { normalizeLabel, readSpreadsheet, type Spreadsheet } from '../spreadsheet/read-spreadsheet.js';
import { getOrderStatus, isRefundEntry } from './order-status.js';
import {
  createPurchaseRowSchema,
  PURCHASE_HEADERS,
  type OrderStatus,
  type PurchaseColumn,
  type PurchaseRow,
} from './purchase-row.js';

export interface Order {
  email: string;
  /** Empty when the file has no order numbers. An address has at most one such order. */
  orderId: string;
  status: OrderStatus;
}

export interface OrderList {
  orders: Order[];
  problems: ImportProblem[];
}

interface OrderRows {
  location: string;
  email: string;
  orderId: string;
  rows: PurchaseRow[];
}

const UNMATCHED_REFUND_MESSAGE = 'The refund has no sale with its order number. Export both under one number.';
const OUTCOME_COLUMNS: PurchaseColumn[] = ['status', 'shopifyStatus', 'refundedAmount', 'isRefunded', 'refundDate'];

function assertOrderExport({ columns, headers }: Spreadsheet<PurchaseColumn>): void {
  if (!columns.includes('email')) throw new ImportRefusedError('The file has no e-mail column. Name it "Email".');
  const unknownHeader = headers.find((header) => /refund|status/i.test(header));
  if (unknownHeader && !OUTCOME_COLUMNS.some((column) => columns.includes(column))) {
    throw new ImportRefusedError(
      `The column "${unknownHeader}" may mark refunds, but is not a known header. Name it "Status" or "Refunded", or delete it.`,
    );
  }
}

/** Gives each row its order's number and address, and keeps a date only where no order number relates the rows. */
function normalizeCells({ rows }: Spreadsheet<PurchaseColumn>): void {
  const emailsByOrderId = new Map<string, string>();
  for (const { cells } of rows) {
    // Shopify numbers an order under "Name", and fills "Id" and "Financial Status" on its first row only.
    const isShopifyRow = cells.shopifyStatus !== undefined;
    const orderId = (isShopifyRow ? cells.shopifyOrderName : undefined) ?? cells.orderId ?? '';
    cells.orderId = orderId.replace(/^#|[.,]00?$/g, '');
    cells.status = cells.shopifyStatus ?? cells.status;
    if (!cells.orderId) continue;
    delete cells.date;
    if (cells.email) emailsByOrderId.set(cells.orderId, cells.email);
  }
  for (const { cells } of rows) cells.email ||= emailsByOrderId.get(cells.orderId ?? '') ?? '';
}

function buildOrderKey({ email = '', orderId = '' }: { email?: string; orderId?: string }): string {
  return `${email.toLowerCase()} ${orderId}`;
}

function groupOrderRows(spreadsheet: Spreadsheet<PurchaseColumn>) {
  const dateCells = spreadsheet.rows.map(({ location, cells }) => ({ location, text: cells.date ?? '' }));
  const schema = createPurchaseRowSchema(createDateCellSchema(dateCells));
  const { validRows, invalidRows } = parseRows(spreadsheet, PURCHASE_HEADERS, schema);
  const problems = invalidRows.map(({ location, message }) => ({ location, message }));
  // The rejected row of an order may be its refund, so the order's other rows decide nothing.
  const incompleteKeys = new Set(invalidRows.map(({ cells }) => buildOrderKey(cells)));
  const groups = new Map<string, OrderRows>();
  for (const { location, cells, value } of validRows) {
    const { email, orderId } = value;
    if (!email) problems.push({ location, message: 'Email is empty' });
    if (!email || incompleteKeys.has(buildOrderKey(cells))) continue;
    const key = buildOrderKey({ email, orderId });
    const group = groups.get(key) ?? { location, email, orderId, rows: [] };
    group.rows.push(value);
    groups.set(key, group);
  }
  return { groups: [...groups.values()], problems };
}

/** Without order numbers, the latest payment or refund of an address decides. Undefined when the dates do not tell. */
function getLatestStatus(rows: PurchaseRow[]): OrderStatus | undefined {
  const findLatestDate = (status: OrderStatus) =>
    rows
      .filter((row) => getOrderStatus([row]) === status)
      .map(({ date }) => date ?? '')
      .toSorted()
      .at(-1);
  const paymentDate = findLatestDate('paid');
  const refundDate = findLatestDate('refunded');
  if (paymentDate === undefined) return getOrderStatus(rows);
  if (refundDate === undefined || getOrderStatus(rows) === 'paid') return 'paid';
  if (!paymentDate || !refundDate || paymentDate === refundDate) return undefined;
  return paymentDate > refundDate ? 'paid' : 'refunded';
}

/** A refund row without its sale may be partial, or may carry an id of its own instead of the sale's order number. */
function isUnmatchedRefund({ email, rows }: OrderRows, buyerEmails: Set<string>): boolean {
  return rows.every(isRefundEntry) && (buyerEmails.has(email) || !rows.some(({ status }) => status === 'refunded'));
}

function selectProductOrders(groups: OrderRows[], product: string): OrderRows[] {
  const isProductRow = (row: PurchaseRow) => normalizeLabel(row.product ?? '').includes(normalizeLabel(product));
  const productGroups = groups
    .filter(({ rows }) => rows.some(isProductRow))
    .map((group) => (group.orderId ? group : { ...group, rows: group.rows.filter(isProductRow) }));
  if (productGroups.length === 0) throw new ImportRefusedError(`No row has a product that contains "${product}".`);
  return productGroups;
}

/** Reads a shop's export. With `product`, keeps only the orders with an item whose name contains it. */
export async function readOrders(filePath: string, product?: string): Promise<OrderList> {
  const spreadsheet = await readSpreadsheet(filePath, PURCHASE_HEADERS);
  assertOrderExport(spreadsheet);
  normalizeCells(spreadsheet);
  const { groups, problems } = groupOrderRows(spreadsheet);
  if (groups.length === 0) {
    throw new ImportRefusedError(`The file has no valid order. In ${problems[0]?.location}: ${problems[0]?.message}`);
  }

  const saleGroups = groups.filter(({ rows }) => !rows.every(isRefundEntry));
  const buyerEmails = new Set(saleGroups.map(({ email }) => email));
  const orders: Order[] = [];
  for (const group of product ? selectProductOrders(groups, product) : groups) {
    const { location, email, orderId, rows } = group;
    const status = orderId ? getOrderStatus(rows) : getLatestStatus(rows);
    if (isUnmatchedRefund(group, buyerEmails)) problems.push({ location, message: UNMATCHED_REFUND_MESSAGE });
    else if (status) orders.push({ email, orderId, status });
    else if (!getOrderStatus(rows)) problems.push({ location, message: 'Status is empty' });
    else problems.push({ location, message: `${email} has a payment and a refund. Add an "Order Number" column.` });
  }
  return { orders, problems };
}
