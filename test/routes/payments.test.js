import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { sumAmounts } from '@hoofspoor/shared/books/amounts.js';
import { getInvoiceStatus } from '@hoofspoor/shared/books/invoices.js';
import { sum } from 'd3-array';
import fc from 'fast-check';
import { collectStatuses } from '../support/accounts.js';
import { setUpBooksSuite } from '../support/booksSuite.js';
import { assertRefused } from '../support/records.js';
import { TODAY } from '../support/yardSuite.js';

const suite = setUpBooksSuite();
let invoice;
let paymentId;
beforeEach(async () => {
  invoice = await suite.books.addSentInvoice();
  paymentId = randomUUID();
});

const recordPayment = values => suite.books.recordPayment(invoice, values);
const reversePayment = id => suite.books.reversePayment(invoice, id);
const voidInvoice = () => suite.books.postAction(invoice, 'void');
const getPaidCents = async () =>
  (await suite.books.getInvoice(invoice)).paidCents;

test('two part payments settle an invoice', async () => {
  const first = await recordPayment({ amountCents: 'R400,50' });
  const second = await recordPayment({ amountCents: 599_50 });
  assert.deepEqual(
    [first, second].map(({ body }) => getInvoiceStatus(body.record, TODAY)),
    ['sent', 'paid'],
  );
});

test('a payment replayed ten times at once counts once', async () => {
  const statuses = await collectStatuses(10, () =>
    recordPayment({ id: paymentId, amountCents: 100_00 }),
  );
  assert.deepEqual(statuses, Array(10).fill(200));
  assert.equal(await getPaidCents(), 100_00);
});

test('a payment replayed after its reversal stays reversed', async () => {
  await recordPayment({ id: paymentId });
  await reversePayment(paymentId);
  await recordPayment({ id: paymentId });
  assert.equal(await getPaidCents(), 0);
});

test('of three different full payments at once, one is accepted', async () => {
  assert.deepEqual(
    await collectStatuses(3, () => recordPayment()),
    [200, 409, 409],
  );
});

test('a payment one cent above the balance is refused', async () => {
  assertRefused(
    await recordPayment({ amountCents: 1000_01 }),
    'payment_exceeds_balance',
  );
});

test('a payment dated tomorrow is refused', async () => {
  assertRefused(
    await recordPayment({ date: '2030-03-11' }),
    'payment_in_future',
  );
});

test('a void invoice takes no payment', async () => {
  await voidInvoice();
  assertRefused(await recordPayment(), 'invoice_not_open');
});

test('a reversal is a second entry beside the payment', async () => {
  await recordPayment({ id: paymentId });
  suite.setDate('2030-03-12');
  const { body } = await reversePayment(paymentId);
  assert.deepEqual(
    body.record.payments.map(({ date, amountCents }) => [date, amountCents]),
    [
      [TODAY, 1000_00],
      ['2030-03-12', -1000_00],
    ],
  );
});

test('concurrent reversals of one payment count once', async () => {
  await recordPayment({ amountCents: 600_00 });
  await recordPayment({ id: paymentId, amountCents: 100_00 });
  await collectStatuses(5, () => reversePayment(paymentId));
  assert.equal(await getPaidCents(), 600_00);
});

test('a reversal cannot be reversed', async () => {
  await recordPayment({ id: paymentId });
  const { body } = await reversePayment(paymentId);
  assertRefused(
    await reversePayment(body.record.payments[1].id),
    'payment_not_found',
  );
});

test('an invoice can be voided only once its payments are reversed', async () => {
  await recordPayment({ id: paymentId, amountCents: 1 });
  assertRefused(await voidInvoice(), 'invoice_has_payments');
  await reversePayment(paymentId);
  assert.equal((await voidInvoice()).body.record.status, 'void');
});

test('PostgreSQL refuses to overwrite a payment', async () => {
  await recordPayment({ id: paymentId });
  await assert.rejects(
    suite.server.database.query(
      'UPDATE invoice_payments SET amount_cents = 1 WHERE id = $1',
      [paymentId],
    ),
    { constraint: 'invoice_payments_frozen' },
  );
});

test('any concurrent mix of payments, replays and reversals adds up to the cent', async () => {
  const stepArbitrary = fc.record({
    amountCents: fc.integer({ min: 1, max: 600_00 }),
    isReversed: fc.boolean(),
  });

  /** Returns the cents that the step should leave paid. */
  const runStep = async ({ amountCents, isReversed }) => {
    const payment = { id: randomUUID(), amountCents };
    if ((await recordPayment(payment)).status !== 200) {
      return 0;
    }
    if (isReversed) {
      await reversePayment(payment.id);
    }
    await recordPayment(payment);
    return isReversed ? 0 : amountCents;
  };

  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 6 }), async steps => {
      invoice = await suite.books.addSentInvoice();
      const expectedCents = sum(await Promise.all(steps.map(runStep)));
      const { paidCents, payments } = await suite.books.getInvoice(invoice);
      assert.equal(paidCents, expectedCents);
      assert.equal(sumAmounts(payments), expectedCents);
      assert.ok(paidCents <= invoice.totalCents);
    }),
    { seed: 7, numRuns: 12 },
  );
});
