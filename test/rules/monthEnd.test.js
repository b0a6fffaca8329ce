import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { sumLines } from '@hoofspoor/shared/books/amounts.js';
import {
  invoiceType,
  MAX_INVOICE_LINES,
} from '@hoofspoor/shared/books/invoices.js';
import { getDueMonth, planMonthEnd } from '@hoofspoor/shared/books/monthEnd.js';
import { range, sort } from 'd3-array';
import fc from 'fast-check';

const PROPERTY_OPTIONS = { seed: 7, numRuns: 300 };
const DAY_COUNTS = {
  '2030-02': 28,
  '2032-02': 29,
  '2030-04': 30,
  '2030-12': 31,
};

const CONTRACT = {
  id: randomUUID(),
  clientId: randomUUID(),
  horseName: 'Storm',
  type: 'full',
  status: 'active',
  monthlyFeeCents: 6200_00,
  previousRates: [],
  startDate: '2020-01-01',
  endDate: null,
};

const buildExtra = values => ({
  id: randomUUID(),
  contractId: CONTRACT.id,
  kind: 'farrier',
  quantity: 1,
  unitCents: 850_00,
  date: '2030-03-31',
  ...values,
});

const planLines = ({
  month = '2030-03',
  extras = [],
  billedLines = [],
  ...contractValues
}) =>
  planMonthEnd({
    month,
    extras,
    contracts: [{ ...CONTRACT, ...contractValues }],
    invoices: [
      { clientId: CONTRACT.clientId, status: 'sent', lines: billedLines },
    ],
  }).flatMap(change => change.lines);

/** A stay within one month, with its fee and the exact pro-rata amount. */
const stayArbitrary = fc
  .tuple(
    fc.constantFrom(...Object.entries(DAY_COUNTS)),
    fc.integer({ min: 1, max: 10_000_000_00 }),
    fc.tuple(fc.nat(30), fc.nat(30)),
  )
  .map(([[month, monthDayCount], monthlyFeeCents, offsets]) => {
    const days = sort(offsets.map(offset => (offset % monthDayCount) + 1));
    const [startDate, endDate] = days.map(
      day => `${month}-${String(day).padStart(2, '0')}`,
    );
    const exactCents =
      (monthlyFeeCents * (days[1] - days[0] + 1)) / monthDayCount;
    return { month, monthlyFeeCents, startDate, endDate, exactCents };
  });

test('a part month costs fee × days / days in the month, to the nearest cent', () => {
  fc.assert(
    fc.property(stayArbitrary, ({ exactCents, ...stay }) => {
      assert.equal(sumLines(planLines(stay)), Math.round(exactCents));
    }),
    PROPERTY_OPTIONS,
  );
});

test('a month billed in parts adds up to the monthly fee', () => {
  fc.assert(
    fc.property(stayArbitrary, stay => {
      const { month, monthlyFeeCents } = stay;
      const billedLines = planLines(stay);
      const addedLines = planLines({ month, monthlyFeeCents, billedLines });
      assert.equal(sumLines([...billedLines, ...addedLines]), monthlyFeeCents);
    }),
    PROPERTY_OPTIONS,
  );
});

test('billed days are never planned again', () => {
  fc.assert(
    fc.property(stayArbitrary, stay => {
      assert.deepEqual(
        planLines({ ...stay, billedLines: planLines(stay) }),
        [],
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('a one-day stay is billed for that day', () => {
  const [line] = planLines({ status: 'ended', endDate: '2030-03-01' });
  assert.deepEqual(
    [line.description, line.unitCents],
    ['Storm: Full livery, 1 Mar 2030 (1 of 31 days)', 200_00],
  );
});

for (const values of [
  { status: 'onboarding' },
  { startDate: '2030-04-01' },
  { endDate: '2030-02-28' },
  { monthlyFeeCents: 0 },
]) {
  test(`a contract with ${JSON.stringify(values)} owes nothing for March`, () => {
    assert.deepEqual(planLines(values), []);
  });
}

test('extras are billed up to the last day of the month', () => {
  const extras = ['2029-12-01', '2030-03-31', '2030-04-01'].map(date =>
    buildExtra({ date }),
  );
  assert.equal(sumLines(planLines({ extras })), 6200_00 + 2 * 850_00);
});

test('a draft stops at the line limit', () => {
  const extras = range(MAX_INVOICE_LINES + 5).map(() => buildExtra());
  assert.equal(planLines({ extras }).length, MAX_INVOICE_LINES);
});

test('lines with the longest names pass the invoice schema unchanged', () => {
  const lines = planLines({
    horseName: 'H'.repeat(40),
    extras: [buildExtra({ kind: 'feed', description: 'D'.repeat(100) })],
  });
  assert.deepEqual(invoiceType.schema.shape.lines.parse(lines), lines);
});

test('the due month changes on the 25th', () => {
  assert.deepEqual(['2030-01-24', '2030-01-25'].map(getDueMonth), [
    '2029-12',
    '2030-01',
  ]);
});
