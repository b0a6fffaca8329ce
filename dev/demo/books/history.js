// Calls the server's services directly, because the API dates every invoice today.
import { randomUUID } from 'node:crypto';
import { splitCents } from '@hoofspoor/shared/books/amounts.js';
import {
  clipPeriod,
  getMonth,
  getMonthPeriod,
  listMonths,
} from '@hoofspoor/shared/books/months.js';
import { addDaysToDate } from '@hoofspoor/shared/dates.js';
import { expenseTable } from '../../../server/queries/expenses.js';
import { extraTable } from '../../../server/queries/extras.js';
import {
  insertPayment,
  invoiceTable,
  listStableContracts,
  lockMonthInvoices,
} from '../../../server/queries/invoices.js';
import { issueInvoices } from '../../../server/services/invoiceIssuing.js';
import { runMonthEnd } from '../../../server/services/monthEnd.js';
import { createRandom } from '../../simulation/random.js';
import { buildMonthEntries } from './monthlyEntries.js';

// Days from the issue date to each instalment, cycled through the clients.
const PAYMENT_DELAYS = [
  [33],
  [1],
  [2],
  [3, 40],
  [4],
  [1],
  [6],
  [12],
  [2],
  [5],
  [20],
  [3],
  [45],
];

const payInvoice = async (transaction, invoice, delays, today) => {
  const instalments = splitCents(
    invoice.totalCents,
    delays.map(() => 1),
  );
  for (const [index, amountCents] of instalments.entries()) {
    const date = addDaysToDate(invoice.issueDate, delays[index]);
    if (date <= today) {
      await insertPayment(transaction, invoice.id, {
        id: randomUUID(),
        amountCents,
        date,
        method: 'eft',
      });
    }
  }
};

const billMonth = async (transaction, { stable, month, today }) => {
  await runMonthEnd(transaction, stable.id, month);
  const drafts = await lockMonthInvoices(transaction, stable.id, month);
  const results = await issueInvoices(transaction, {
    stable,
    drafts,
    today: getMonthPeriod(month).lastDate,
  });
  for (const [index, { invoice }] of results.entries()) {
    const delays = PAYMENT_DELAYS[index % PAYMENT_DELAYS.length];
    await invoiceTable.updateRow(transaction, invoice.id, {
      mailStatus: 'sent',
    });
    await payInvoice(transaction, invoice, delays, today);
  }
};

/** Bills the `monthCount` months before this one, and logs extras and expenses up to `today`. */
export const seedBooksHistory = async (
  database,
  { stable, monthCount, today },
) => {
  const random = createRandom(7);
  const contracts = await listStableContracts(database, stable.id);
  const currentMonth = getMonth(today);

  const insertEntries = async (transaction, table, entries) => {
    for (const entry of entries.filter(({ date }) => date <= today)) {
      await table.insertRow(transaction, {
        ...entry,
        id: randomUUID(),
        stableId: stable.id,
      });
    }
  };

  for (const month of listMonths(currentMonth, monthCount + 1)) {
    const period = getMonthPeriod(month);
    const { extras, expenses } = buildMonthEntries({
      month,
      contracts: contracts.filter(contract => clipPeriod(period, contract)),
      random,
    });
    await database.runTransaction(async transaction => {
      await insertEntries(transaction, extraTable, extras);
      await insertEntries(transaction, expenseTable, expenses);
      if (month < currentMonth) {
        await billMonth(transaction, { stable, month, today });
      }
    });
  }
};
