import { group, groups, rollup, sort } from 'd3-array';
import { splitCents, sumAmounts, sumLines } from './amounts.js';
import { getSubjectId } from './expenses.js';
import { getIncomeMonth, sumTotals } from './invoices.js';
import { clipPeriod, countPeriodDays, getMonth } from './months.js';

/** Returns `{month, incomeCents, costCents}` for each of `months`. */
export const sumByMonth = ({ months, invoices = [], expenses }) => {
  const incomeByMonth = rollup(invoices, sumTotals, getIncomeMonth);
  const costsByMonth = rollup(expenses, sumAmounts, ({ date }) =>
    getMonth(date),
  );
  return months.map(month => ({
    month,
    incomeCents: incomeByMonth.get(month) ?? 0,
    costCents: costsByMonth.get(month) ?? 0,
  }));
};

/** Returns `{category, costCents}`, the largest first. */
export const sumByCategory = expenses =>
  sort(
    groups(expenses, expense => expense.category).map(
      ([category, entries]) => ({ category, costCents: sumAmounts(entries) }),
    ),
    entry => -entry.costCents,
  );

/**
 * Returns `{id, name, directCents, sharedCents, costCents, incomeCents}` per horse,
 * the most costly first. Livery horses split the expenses that name no horse by
 * their days in the yard during `period`.
 */
export const sumByHorse = ({ period, contracts, invoices, expenses }) => {
  const expensesById = group(expenses, getSubjectId);
  const incomeById = rollup(
    invoices.flatMap(invoice => invoice.lines),
    sumLines,
    line => line.source?.contractId,
  );
  const residents = contracts.filter(contract => clipPeriod(period, contract));
  const shares = splitCents(
    sumAmounts(expensesById.get(null) ?? []),
    residents.map(contract => countPeriodDays(clipPeriod(period, contract))),
  );

  const horsesById = new Map(
    residents.map(({ id, horseName }, index) => [
      id,
      { name: horseName, sharedCents: shares[index] },
    ]),
  );
  for (const [id, [{ horseName }]] of expensesById) {
    if (id && !horsesById.has(id)) {
      horsesById.set(id, { name: horseName, sharedCents: 0 });
    }
  }

  const entries = Array.from(horsesById, ([id, { name, sharedCents }]) => {
    const directCents = sumAmounts(expensesById.get(id) ?? []);
    return {
      id,
      name,
      directCents,
      sharedCents,
      costCents: directCents + sharedCents,
      incomeCents: incomeById.get(id) ?? 0,
    };
  });
  return sort(entries, entry => -entry.costCents);
};
