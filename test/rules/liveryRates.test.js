import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listMonths } from '@hoofspoor/shared/books/months.js';
import {
  applyRate,
  getRate,
  listLaterRates,
} from '@hoofspoor/shared/liveryRates.js';
import fc from 'fast-check';

const MONTHS = listMonths('2030-08', 8);
const INITIAL_RATE = { type: 'full', monthlyFeeCents: 6200_00 };
const RAISED_RATE = { type: 'full', monthlyFeeCents: 6500_00 };
const CONTRACT = {
  ...INITIAL_RATE,
  previousRates: [],
  startDate: '2030-01-15',
};

const changeRate = (contract, { firstMonth, ...rate }) => ({
  ...contract,
  ...applyRate(contract, rate, firstMonth),
});

const RAISED_CONTRACT = changeRate(CONTRACT, {
  ...RAISED_RATE,
  firstMonth: '2030-04',
});

test('each month has the rate of the last change that covers it', () => {
  const changeArbitrary = fc.record({
    type: fc.constantFrom('full', 'grass'),
    monthlyFeeCents: fc.constantFrom(2600_00, 6200_00, 6500_00),
    firstMonth: fc.constantFrom(...MONTHS),
  });
  fc.assert(
    fc.property(fc.array(changeArbitrary), changes => {
      const contract = changes.reduce(changeRate, CONTRACT);
      for (const month of MONTHS) {
        const { type, monthlyFeeCents } =
          changes.findLast(change => change.firstMonth <= month) ??
          INITIAL_RATE;
        assert.deepEqual(getRate(contract, month), { type, monthlyFeeCents });
      }
    }),
    { seed: 20, numRuns: 200 },
  );
});

test('a change is listed as a later rate until its first month', () => {
  assert.deepEqual(
    ['2030-03', '2030-04'].map(month => listLaterRates(RAISED_CONTRACT, month)),
    [[{ ...RAISED_RATE, firstMonth: '2030-04' }], []],
  );
});

test('restoring the previous rate removes the change', () => {
  assert.deepEqual(
    changeRate(RAISED_CONTRACT, { ...INITIAL_RATE, firstMonth: '2030-04' }),
    CONTRACT,
  );
});
