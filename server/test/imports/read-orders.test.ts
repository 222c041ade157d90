import { describe, expect, it } from 'vitest';
import { readOrders } from '../../src/imports/purchases/read-orders.js';
import { writeTemporaryFile } from '../support/temporary-file.js';

async function readLines(lines: string[], product?: string) {
  return readOrders(await writeTemporaryFile(lines.join('\n')), product);
}

/** Returns each order as `email orderId status`, then each problem's message. */
async function readOutcomes(lines: string[], product?: string): Promise<string[]> {
  const { orders, problems } = await readLines(lines, product);
  return [
    ...orders.map(({ email, orderId, status }) => [email, orderId, status].filter(Boolean).join(' ')),
    ...problems.map(({ location, message }) => `${location}: ${message}`),
  ];
}

describe('shop exports', () => {
  it('reads Shopify orders with one row per item', async () => {
    const outcomes = await readOutcomes([
      'Name,Email,Financial Status,Total,Lineitem name,Cancelled at,Refunded Amount,Id',
      '#1,ana@example.com,refunded,99.00,Course,,99.00,501',
      '#1,ana@example.com,,,Workbook,,,',
      '#2,ben@example.com,partially_refunded,99.00,Course,,20.00,502',
      '#2,,,,Workbook,,,',
      '#3,cy@example.com,pending,99.00,Course,,0.00,503',
      '#4,di@example.com,paid,99.00,Course,2026-11-02 10:00:00 -0500,0.00,504',
    ]);

    expect(outcomes).toEqual([
      'ana@example.com 1 refunded',
      'ben@example.com 2 paid',
      'cy@example.com 3 unpaid',
      'di@example.com 4 cancelled',
    ]);
  });

  it('reads WooCommerce orders', async () => {
    const outcomes = await readOutcomes([
      'Order Number;Order Status;Email (Billing);Order Total Amount;Order Refund Amount',
      '1;wc-completed; Ana@Example.com ;1.200,00;200,00',
      '2;Processing;ben@example.com;99,00;99,00',
      '3;On hold;cy@example.com;99,00;0',
    ]);

    expect(outcomes).toEqual(['ana@example.com 1 paid', 'ben@example.com 2 refunded', 'cy@example.com 3 unpaid']);
  });

  it('reads Stripe payments', async () => {
    const outcomes = await readOutcomes([
      'id,Amount,Amount Refunded,Refunded date (UTC),Status,Customer Email,Dispute Status',
      'ch_1,99.00,20.00,2026-11-02 10:00:00,Refunded,ana@example.com,',
      'ch_2,99.00,99.00,2026-11-02 10:00:00,Paid,ben@example.com,',
      'ch_3,99.00,0.00,,Failed,cy@example.com,',
      'ch_4,99.00,0.00,,Paid,di@example.com,lost',
    ]);

    expect(outcomes).toEqual([
      'ana@example.com ch_1 paid',
      'ben@example.com ch_2 refunded',
      'cy@example.com ch_3 unpaid',
      'di@example.com ch_4 cancelled',
    ]);
  });

  it('reads Gumroad sales', async () => {
    const outcomes = await readOutcomes([
      'Purchase ID,Purchase Email,Buyer Email,Sale Price ($),Refunded?,Partial Refund ($),Fully Refunded?,Disputed?,Dispute Won?',
      'a,ana@example.com,,99.0,1,20.0,0,0,0',
      'b,ben@example.com,,99.0,1,0.0,1,0,0',
      'c,cy@example.com,,99.0,0,0.0,0,1,1',
      'Totals,,,297.0,,,,,',
    ]);

    expect(outcomes).toEqual(['ana@example.com a paid', 'ben@example.com b refunded', 'cy@example.com c paid']);
  });

  it('sums the refund rows of a ledger', async () => {
    const outcomes = await readOutcomes([
      'Order,Email,Amount',
      '1,ana@example.com,$99.00',
      '1,ana@example.com,-$50.00',
      '1,ana@example.com,($49.00)',
      '2,ben@example.com,$99.00',
      '2,ben@example.com,-$50.00',
    ]);

    expect(outcomes).toEqual(['ana@example.com 1 refunded', 'ben@example.com 2 paid']);
  });

  it('reports a refund row that has an id of its own', async () => {
    const outcomes = await readOutcomes(['ID,Email,Amount', 'ch_1,ana@example.com,99', 're_1,ana@example.com,-99']);

    expect(outcomes).toContain('row 3: The refund has no sale with its order number. Export both under one number.');
  });

  it('keeps only the orders of the named product', async () => {
    const lines = ['Order,Email,Product', '1,ana@example.com,Mug', '2,ben@example.com,Core Exam Prep'];

    expect(await readOutcomes(lines, 'exam prep')).toEqual(['ben@example.com 2 paid']);
  });
});

describe('files without order numbers', () => {
  it('reads a plain list of addresses', async () => {
    expect(await readOutcomes(['E-mail', 'ana@example.com', 'Ana <ANA@example.com>'])).toEqual([
      'ana@example.com paid',
    ]);
  });

  it('lets the latest date decide between a payment and a refund', async () => {
    const outcomes = await readOutcomes([
      'Email,Status,Date',
      'ana@example.com,paid,2026-11-20',
      'ana@example.com,refunded,2026-11-05',
      'ben@example.com,refunded,2026-11-20',
      'ben@example.com,paid,2026-11-05',
    ]);

    expect(outcomes).toEqual(['ana@example.com paid', 'ben@example.com refunded']);
  });

  it('reports a payment and a refund without dates', async () => {
    const outcomes = await readOutcomes(['Email,Status', 'ana@example.com,paid', 'ana@example.com,refunded']);

    expect(outcomes).toEqual(['row 2: ana@example.com has a payment and a refund. Add an "Order Number" column.']);
  });
});

describe('bad input', () => {
  it.each([
    ['2,not an address,paid', 'Email "not an address" is not an e-mail address'],
    ['2,,paid', 'Email is empty'],
    ['2,ben@example.com,', 'Status is empty'],
    ['2,ben@example.com,maybe', 'Status "maybe" is not a known status, such as paid, pending or refunded'],
  ])('reports the row %s', async (line, expectedMessage) => {
    const outcomes = await readOutcomes(['Order,Email,Status', '1,ana@example.com,paid', line]);

    expect(outcomes).toEqual(['ana@example.com 1 paid', `row 3: ${expectedMessage}`]);
  });

  it('skips the whole order of a rejected row', async () => {
    const { orders } = await readLines([
      'Order,Email,Status',
      '1,ana@example.com,paid',
      '1,ana@example.com,refnded',
      '2,ben@example.com,paid',
    ]);

    expect(orders).toMatchObject([{ email: 'ben@example.com' }]);
  });

  it.each([
    [['Order,Status', '1,paid'], 'no e-mail column'],
    [['Email,Money refunded', 'ana@example.com,yes'], '"Money refunded" may mark refunds'],
  ])('refuses the file %j', async (lines, expectedMessage) => {
    await expect(readLines(lines)).rejects.toThrow(expectedMessage);
  });
});
