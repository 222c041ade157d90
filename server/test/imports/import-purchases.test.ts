import { describe, expect, it } from 'vitest';
import { importPurchases } from '../../src/imports/purchases/import-purchases.js';
import type { Order } from '../../src/imports/purchases/read-orders.js';
import { User } from '../../src/users/user.entity.js';
import { createUser } from '../factories/users.js';
import { runCli } from '../support/run-cli.js';
import { signInWithCode } from '../support/sign-in.js';
import { writeTemporaryFile } from '../support/temporary-file.js';
import { getManager, useTestServer } from '../support/test-server.js';

useTestServer();

const EMAIL = 'ana@example.com';

function buildOrder(orderId: string, status: Order['status'], email = EMAIL): Order {
  return { email, orderId, status };
}

function importOrders(...orders: Order[]) {
  return getManager().transaction((manager) => importPurchases(manager, { orders, problems: [] }));
}

function hasAccess(): Promise<boolean> {
  return getManager().existsBy(User, { email: EMAIL, examPrepAccess: true });
}

describe('importPurchases', () => {
  it.each([
    ['a payment', buildOrder('2', 'paid'), true],
    ['its refund', buildOrder('1', 'refunded'), false],
    ['its cancellation', buildOrder('1', 'cancelled'), false],
    ['a refund without an order number', buildOrder('', 'refunded'), false],
    ['the refund of another order', buildOrder('2', 'refunded'), true],
    ['an older export in which it is unpaid', buildOrder('1', 'unpaid'), true],
    ["another address's refund", buildOrder('1', 'refunded', 'ben@example.com'), true],
  ])('sets access after a paid order and then %s', async (_event, order, expectedAccess) => {
    await createUser({ email: EMAIL });
    await importOrders(buildOrder('1', 'paid'));

    await importOrders(order);

    expect(await hasAccess()).toBe(expectedAccess);
  });

  it.each([
    ['a repurchase', buildOrder('2', 'paid'), true],
    ['an older export in which it is paid', buildOrder('1', 'paid'), false],
  ])('sets access after a refund and then %s', async (_event, order, expectedAccess) => {
    await createUser({ email: EMAIL });
    await importOrders(buildOrder('1', 'refunded'));

    await importOrders(order);

    expect(await hasAccess()).toBe(expectedAccess);
  });

  it('ends the access from a plain list when a numbered refund follows', async () => {
    await importOrders(buildOrder('', 'paid'));

    expect(await importOrders(buildOrder('1', 'refunded'))).toMatchObject({ removedCount: 1 });
  });

  it('changes nothing on a second run', async () => {
    const orders = [buildOrder('1', 'refunded'), buildOrder('2', 'paid'), buildOrder('', 'paid', 'ben@example.com')];
    await importOrders(...orders);

    expect(await importOrders(...orders)).toMatchObject({ createdCount: 0, updatedCount: 0, unchangedCount: 2 });
  });

  it.each([
    ['paid', true],
    ['refunded', false],
  ] as const)('applies a %s order at sign-in', async (status, expectedAccess) => {
    await importOrders(buildOrder('1', status));
    await createUser({ email: EMAIL });

    await signInWithCode(EMAIL);

    expect(await hasAccess()).toBe(expectedAccess);
  });
});

describe('import-purchases', () => {
  it('stores no readable address', async () => {
    await runCli('import-purchases', await writeTemporaryFile(`Email\n${EMAIL}`));

    expect(await getManager().query('SELECT * FROM purchases')).toEqual([
      { email_hash: expect.stringMatching(/^[0-9a-f]{64}$/), order_id: '', status: 'paid' },
    ]);
  });
});
