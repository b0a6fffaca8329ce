import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sumAmounts } from '@hoofspoor/shared/books/amounts.js';
import {
  sumByCategory,
  sumByHorse,
  sumByMonth,
} from '@hoofspoor/shared/books/costAnalysis.js';
import { getMonthPeriod } from '@hoofspoor/shared/books/months.js';
import { sum } from 'd3-array';
import fc from 'fast-check';

const CONTRACTS = [
  {
    id: 'storm',
    horseName: 'Storm',
    status: 'active',
    startDate: '2020-01-01',
  },
  { id: 'bles', horseName: 'Bles', status: 'active', startDate: '2030-04-16' },
];

const sumAprilByHorse = values =>
  sumByHorse({
    period: getMonthPeriod('2030-04'),
    contracts: CONTRACTS,
    invoices: [],
    expenses: [],
    ...values,
  });

test('month-end income counts in the billed month, other income when issued', () => {
  const totals = sumByMonth({
    months: ['2030-03', '2030-04'],
    invoices: [
      { billingMonth: '2030-03', issueDate: '2030-04-01', totalCents: 6200_00 },
      { billingMonth: null, issueDate: '2030-04-01', totalCents: 500_00 },
    ],
    expenses: [{ date: '2030-04-30', amountCents: 99_99 }],
  });
  assert.deepEqual(totals, [
    { month: '2030-03', incomeCents: 6200_00, costCents: 0 },
    { month: '2030-04', incomeCents: 500_00, costCents: 99_99 },
  ]);
});

test('categories are summed, the largest first', () => {
  const expenses = [
    { category: 'vet', amountCents: 300 },
    { category: 'feed', amountCents: 200 },
    { category: 'feed', amountCents: 201 },
  ];
  assert.deepEqual(sumByCategory(expenses), [
    { category: 'feed', costCents: 401 },
    { category: 'vet', costCents: 300 },
  ]);
});

test('a horse costs its own expenses plus a share by days', () => {
  const totals = sumAprilByHorse({
    expenses: [
      { amountCents: 900_00 },
      { amountCents: 50_00, contractId: 'bles' },
      { amountCents: 70_00, horseId: 'pony', horseName: 'Pony' },
    ],
  });
  assert.deepEqual(
    totals.map(({ name, costCents }) => [name, costCents]),
    [
      ['Storm', 600_00],
      ['Bles', 350_00],
      ['Pony', 70_00],
    ],
  );
});

test('the income of a horse is the lines billed for its contract', () => {
  const lines = [
    { quantity: 2, unitCents: 100_00, source: { contractId: 'storm' } },
    { quantity: 1, unitCents: 500_00, source: null },
  ];
  assert.deepEqual(
    sumAprilByHorse({ invoices: [{ lines }] }).map(horse => horse.incomeCents),
    [200_00, 0],
  );
});

test('the costs per horse add up to all expenses', () => {
  const expenseArbitrary = fc.record({
    amountCents: fc.integer({ min: 1, max: 10_000_000_00 }),
    contractId: fc.constantFrom(null, 'storm', 'bles', 'departed'),
  });
  fc.assert(
    fc.property(fc.array(expenseArbitrary), expenses => {
      assert.equal(
        sum(sumAprilByHorse({ expenses }), horse => horse.costCents),
        sumAmounts(expenses),
      );
    }),
    { seed: 7, numRuns: 300 },
  );
});
