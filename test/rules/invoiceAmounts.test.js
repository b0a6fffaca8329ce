import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  getLineCents,
  getVatCents,
  splitCents,
  sumLines,
} from '@hoofspoor/shared/books/amounts.js';
import {
  getInvoiceStatus,
  lineAmountSchema,
  listClientBalances,
} from '@hoofspoor/shared/books/invoices.js';
import { toSastDate } from '@hoofspoor/shared/dates.js';
import { sum } from 'd3-array';
import fc from 'fast-check';

const PROPERTY_OPTIONS = { seed: 7, numRuns: 2000 };
const centsArbitrary = fc.integer({ min: 0, max: 10_000_000_00 });
const hundredthsArbitrary = fc.integer({ min: 1, max: 9999_00 });

const SENT_INVOICE = {
  status: 'sent',
  totalCents: 1000_00,
  paidCents: 0,
  dueDate: '2030-03-17',
};

/** The reference: exact integer division that rounds halves up. */
const divideExactly = (factors, divisor) => {
  const product = factors.reduce(
    (result, factor) => result * BigInt(factor),
    1n,
  );
  return Number((2n * product + BigInt(divisor)) / (2n * BigInt(divisor)));
};

test('R1,000 includes R130.43 VAT', () => {
  assert.equal(getVatCents(1000_00, 15), 130_43);
});

test('VAT equals total × 15/115 in exact arithmetic', () => {
  fc.assert(
    fc.property(centsArbitrary, totalCents => {
      assert.equal(
        getVatCents(totalCents, 15),
        divideExactly([totalCents, 15], 115),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('a total equals the sum of its lines in exact arithmetic', () => {
  fc.assert(
    fc.property(
      fc.array(fc.tuple(hundredthsArbitrary, centsArbitrary)),
      pairs => {
        const lines = pairs.map(([hundredths, unitCents]) => ({
          quantity: hundredths / 100,
          unitCents,
        }));
        assert.equal(
          sumLines(lines),
          sum(pairs, pair => divideExactly(pair, 100)),
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('half a cent rounds up where floating point would round down', () => {
  assert.equal(getLineCents({ quantity: 1.15, unitCents: 50 }), 58);
});

test('a credit line cancels the equal charge', () => {
  fc.assert(
    fc.property(hundredthsArbitrary, centsArbitrary, (hundredths, cents) => {
      const lines = [cents, -cents].map(unitCents => ({
        quantity: hundredths / 100,
        unitCents,
      }));
      assert.equal(sumLines(lines), 0);
    }),
    PROPERTY_OPTIONS,
  );
});

test('the shares of a split add up to the total', () => {
  const weightsArbitrary = fc.array(fc.integer({ min: 1, max: 366 }), {
    minLength: 1,
    maxLength: 60,
  });
  fc.assert(
    fc.property(centsArbitrary, weightsArbitrary, (totalCents, weights) => {
      assert.equal(sum(splitCents(totalCents, weights)), totalCents);
    }),
    PROPERTY_OPTIONS,
  );
});

test('a quantity with three decimals is refused', () => {
  const { error } = lineAmountSchema.safeParse({
    quantity: '0,125',
    unitCents: 1,
  });
  assert.equal(error.issues[0].message, 'too_many_decimals:2');
});

test('an invoice is overdue from midnight UTC+2 after its due date', () => {
  assert.deepEqual(
    ['2030-03-17T21:59:59Z', '2030-03-17T22:00:00Z'].map(instant =>
      getInvoiceStatus(SENT_INVOICE, toSastDate(instant)),
    ),
    ['sent', 'overdue'],
  );
});

test('only a sent invoice with a balance becomes overdue', () => {
  const variants = [
    { paidCents: 999_99 },
    { paidCents: 1000_00 },
    { status: 'void' },
    { status: 'draft' },
  ];
  assert.deepEqual(
    variants.map(values =>
      getInvoiceStatus({ ...SENT_INVOICE, ...values }, '2031-01-01'),
    ),
    ['overdue', 'paid', 'void', 'draft'],
  );
});

test('balances are summed per client, the largest first', () => {
  const invoices = [
    { clientId: 'a', paidCents: 400_00 },
    { clientId: 'b' },
    { clientId: 'b', dueDate: '2030-04-07', paidCents: 1 },
  ].map(values => ({ ...SENT_INVOICE, ...values }));
  assert.deepEqual(
    listClientBalances(invoices, '2030-04-01').map(balance => [
      balance.clientId,
      balance.owedCents,
      balance.overdueCents,
    ]),
    [
      ['b', 1999_99, 1000_00],
      ['a', 600_00, 600_00],
    ],
  );
});
