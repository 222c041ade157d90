import type { OrderStatus, PurchaseRow } from './purchase-row.js';

/** A ledger has a row of its own for each refund. */
export function isRefundEntry({ total, transactionType }: PurchaseRow): boolean {
  return (total ?? 0) < 0 || transactionType === 'refund';
}

/** Amounts decide where the rows have both, since some shops mark a partial refund as "refunded" too. */
function isFullyRefunded(rows: PurchaseRow[]): boolean {
  const saleRows = rows.filter((row) => !isRefundEntry(row));
  // An export with one row per item repeats the order's amounts, so they are not summed.
  const paidCents = saleRows.reduce((cents, { total }) => Math.max(cents, total ?? 0), 0);
  const refundedCents = Math.max(
    saleRows.reduce((cents, { refundedAmount }) => Math.max(cents, Math.abs(refundedAmount ?? 0)), 0),
    rows.filter(isRefundEntry).reduce((cents, { total }) => cents + Math.abs(total ?? 0), 0),
  );
  if (paidCents > 0 && refundedCents > 0) return refundedCents >= paidCents;
  return rows.some(
    (row) =>
      isRefundEntry(row) ||
      row.status === 'refunded' ||
      (row.isRefunded ?? (row.refundDate || (refundedCents > 0 && !row.status))),
  );
}

function isCancelled(row: PurchaseRow): boolean {
  const isChargedBack = (row.isDisputed && !row.isDisputeWon) || row.disputeStatus === 'lost';
  return Boolean(row.status === 'cancelled' || row.cancellationDate || isChargedBack);
}

/** Returns the status of the order that `rows` describe, or undefined when its status cells are all empty. */
export function getOrderStatus(rows: PurchaseRow[]): OrderStatus | undefined {
  if (isFullyRefunded(rows)) return 'refunded';
  if (rows.some(isCancelled)) return 'cancelled';
  if (rows.every(({ status }) => status === null)) return undefined;
  return rows.every(({ status }) => status === 'unpaid' || status === null) ? 'unpaid' : 'paid';
}
