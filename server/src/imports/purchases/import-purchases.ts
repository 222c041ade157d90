import { Any, type EntityManager } from 'typeorm';
import { hashEmail, Purchase, type PurchaseStatus } from '../../users/purchase.entity.js';
import type { ImportSummary } from '../import-summary.js';
import type { Order, OrderList } from './read-orders.js';

/** The orders of one address, by order id. */
type OrderStatuses = Map<string, PurchaseStatus>;

function hasPaidOrder(statuses: OrderStatuses): boolean {
  return [...statuses.values()].includes('paid');
}

/**
 * The refund of a numbered order is final, so importing an older export grants nothing again. An order without a
 * number may be any order of its address, so a refund on either side ends the other.
 */
function applyOrders(storedStatuses: OrderStatuses, orders: Order[]): OrderStatuses {
  const statuses = new Map(storedStatuses);
  for (const { orderId } of orders.filter(({ status }) => status === 'refunded')) {
    if (orderId && storedStatuses.get(orderId) === 'refunded') continue;
    for (const storedOrderId of orderId ? [''] : storedStatuses.keys()) {
      if (statuses.get(storedOrderId) === 'paid') statuses.set(storedOrderId, 'cancelled');
    }
  }
  for (const { orderId, status } of orders) {
    // Without a number, a cancellation is more likely an abandoned second order than the end of the paid one.
    const isIgnored = orderId ? statuses.get(orderId) === 'refunded' : status === 'cancelled';
    if (status !== 'unpaid' && !isIgnored) statuses.set(orderId, status);
  }
  return statuses;
}

async function loadAddresses(manager: EntityManager, orders: Order[]) {
  const addresses = new Map<string, { email: string; orders: Order[]; storedStatuses: OrderStatuses }>();
  for (const order of orders) {
    const emailHash = hashEmail(order.email);
    const address = addresses.get(emailHash) ?? {
      email: order.email,
      orders: [] as Order[],
      storedStatuses: new Map(),
    };
    address.orders.push(order);
    addresses.set(emailHash, address);
  }
  for (const purchase of await manager.findBy(Purchase, { emailHash: Any([...addresses.keys()]) })) {
    addresses.get(purchase.emailHash)?.storedStatuses.set(purchase.orderId, purchase.status);
  }
  return addresses;
}

async function savePurchases(manager: EntityManager, purchases: Purchase[]): Promise<void> {
  await manager.query(
    `INSERT INTO purchases (email_hash, order_id, status)
     SELECT * FROM unnest($1::text[], $2::text[], $3::purchases_status_enum[])
     ON CONFLICT (email_hash, order_id) DO UPDATE SET status = excluded.status`,
    [
      purchases.map(({ emailHash }) => emailHash),
      purchases.map(({ orderId }) => orderId),
      purchases.map(({ status }) => status),
    ],
  );
}

/** Changes only the addresses that `orders` names. The counts are addresses. */
export async function importPurchases(manager: EntityManager, { orders, problems }: OrderList): Promise<ImportSummary> {
  // A concurrent sign-in waits here, or it would store the access that it read before this import.
  await manager.query('LOCK TABLE purchases');
  const counts = { createdCount: 0, updatedCount: 0, unchangedCount: 0, removedCount: 0 };
  const changedPurchases: Purchase[] = [];
  const accessByEmail = new Map<string, boolean>();
  for (const [emailHash, address] of await loadAddresses(manager, orders)) {
    const statuses = applyOrders(address.storedStatuses, address.orders);
    const changes = [...statuses].filter(([orderId, status]) => address.storedStatuses.get(orderId) !== status);
    for (const [orderId, status] of changes) changedPurchases.push({ emailHash, orderId, status });

    const hasAccess = hasPaidOrder(statuses);
    if (hasAccess !== hasPaidOrder(address.storedStatuses)) counts[hasAccess ? 'createdCount' : 'removedCount'] += 1;
    else counts[hasAccess && changes.length > 0 ? 'updatedCount' : 'unchangedCount'] += 1;
    accessByEmail.set(address.email, hasAccess);
  }

  await savePurchases(manager, changedPurchases);
  await manager.query(
    `UPDATE users SET exam_prep_access = address.has_access
     FROM unnest($1::text[], $2::boolean[]) AS address (email, has_access)
     WHERE users.email = address.email AND users.exam_prep_access <> address.has_access`,
    [[...accessByEmail.keys()], [...accessByEmail.values()]],
  );
  return { ...counts, rejectedCount: problems.length, problems };
}
