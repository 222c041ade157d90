import { z } from 'zod';
import { emailSchema } from '../../common/schemas.js';
import { createCellSchema } from '../spreadsheet/parse-rows.js';
import { normalizeLabel } from '../spreadsheet/read-spreadsheet.js';

export const PURCHASE_HEADERS = {
  email: [
    'Email',
    'Email Address',
    'Customer Email',
    'Customer Email Address',
    'Billing Email',
    'Billing Email Address',
    'Email (Billing)',
    'Purchase Email',
    'Buyer Email',
    'Contact Email',
  ],
  orderId: ['Order Number', 'Order ID', 'Order No', 'Order', 'Purchase ID', 'Transaction ID', 'Payment ID', 'ID'],
  status: ['Status', 'Order Status', 'Payment Status', 'Purchase Status'],
  shopifyStatus: ['Financial Status'],
  shopifyOrderName: ['Name'],
  total: ['Total', 'Order Total', 'Order Total Amount', 'Amount', 'Amount Paid', 'Sale Price'],
  refundedAmount: [
    'Refunded Amount',
    'Amount Refunded',
    'Refund Amount',
    'Order Refund Amount',
    'Refunded Total',
    'Partial Refund',
  ],
  isRefunded: ['Fully Refunded', 'Refunded', 'Is Refunded', 'Refund', 'Refund Status'],
  refundDate: ['Refunded At', 'Refund Date', 'Refunded Date', 'Refunded Date (UTC)'],
  cancellationDate: ['Cancelled At', 'Canceled At'],
  isDisputed: ['Disputed', 'Chargeback'],
  isDisputeWon: ['Dispute Won'],
  disputeStatus: ['Dispute Status'],
  transactionType: ['Transaction Type', 'Type'],
  product: ['Lineitem Name', 'Item Name', 'Product Name', 'Product', 'Description'],
  date: ['Date', 'Order Date', 'Purchase Date', 'Created At', 'Created'],
};
export type PurchaseColumn = keyof typeof PURCHASE_HEADERS;

/** `unpaid` is an order that may still be paid, which neither grants nor ends access. */
export type OrderStatus = 'paid' | 'unpaid' | 'cancelled' | 'refunded';

const STATUS_LABELS: Record<OrderStatus, string> = {
  paid: 'paid complete completed processing succeeded success active purchased partiallyrefunded partialrefund',
  unpaid:
    'unpaid pending pendingpayment onhold authorized partiallypaid uncaptured incomplete draft checkoutdraft failed declined blocked expired requirespaymentmethod requiresaction',
  cancelled: 'cancelled canceled voided void chargeback disputed',
  refunded: 'refunded refund fullyrefunded',
};
const STATUSES_BY_LABEL = new Map(
  (Object.keys(STATUS_LABELS) as OrderStatus[]).flatMap((status) =>
    STATUS_LABELS[status].split(' ').map((label) => [label, status] as const),
  ),
);
const TRUE_LABELS = ['1', 'true', 'yes', 'y', 'x', 'refunded', 'full'];
const FALSE_LABELS = ['', '0', 'false', 'no', 'n', 'none', 'na', 'notrefunded', 'partial', 'partiallyrefunded'];

function parseEmail(cell: string): string | null | undefined {
  const address = /<(.+)>$/.exec(cell)?.[1] ?? cell.replace(/^mailto:/i, '');
  return cell ? emailSchema.safeParse(address).data : null;
}

/** WooCommerce may prefix a status with `wc-`. */
function parseStatus(cell: string): OrderStatus | null | undefined {
  return cell ? STATUSES_BY_LABEL.get(normalizeLabel(cell).replace(/^wc/, '')) : null;
}

function parseFlag(cell: string): boolean | undefined {
  const label = normalizeLabel(cell);
  if (TRUE_LABELS.includes(label)) return true;
  return FALSE_LABELS.includes(label) ? false : undefined;
}

/** A separator before one or two final digits is the decimal separator, and one before three groups thousands. */
function parseCents(cell: string): number | null | undefined {
  const amount = cell.replace(/[$€£ ]|USD/gi, '');
  if (amount === '' || amount === '-') return null;
  const [, sign, dollars, cents = ''] =
    /^([-−(])?(\d{1,9}|[1-9]\d{0,2}(?:[.,']\d{3})+)(?:[.,](\d\d?))?\)?$/.exec(amount) ?? [];
  if (!dollars) return undefined;
  return (sign ? -1 : 1) * Number(dollars.replace(/\D/g, '') + cents.padEnd(2, '0'));
}

const statusSchema = createCellSchema(
  parseStatus,
  'is not a known status, such as paid, pending or refunded',
).optional();
const centsSchema = createCellSchema(parseCents, 'is not an amount').optional();
const flagSchema = createCellSchema(parseFlag, 'is not yes or no').optional();
const isFilledSchema = z
  .string()
  .transform((cell) => /\d/.test(cell))
  .optional();

export function createPurchaseRowSchema(dateCellSchema: z.ZodType<string | null, string>) {
  return z.object({
    email: createCellSchema(parseEmail, 'is not an e-mail address'),
    orderId: z.string().max(100, 'is longer than 100 characters'),
    status: statusSchema,
    total: centsSchema,
    refundedAmount: centsSchema,
    isRefunded: flagSchema,
    refundDate: isFilledSchema,
    cancellationDate: isFilledSchema,
    isDisputed: flagSchema,
    isDisputeWon: flagSchema,
    disputeStatus: z.string().transform(normalizeLabel).optional(),
    transactionType: z.string().transform(normalizeLabel).optional(),
    product: z.string().optional(),
    date: dateCellSchema.optional(),
  });
}

export type PurchaseRow = z.infer<ReturnType<typeof createPurchaseRowSchema>>;
