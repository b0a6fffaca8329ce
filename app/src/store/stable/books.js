import {
  sumByCategory,
  sumByHorse,
  sumByMonth,
} from '@hoofspoor/shared/books/costAnalysis.js';
import { expenseType } from '@hoofspoor/shared/books/expenses.js';
import { extraType } from '@hoofspoor/shared/books/extras.js';
import { invoiceType } from '@hoofspoor/shared/books/invoices.js';
import {
  isLineOutdated,
  planMonthEnd,
} from '@hoofspoor/shared/books/monthEnd.js';
import { getMonthPeriod } from '@hoofspoor/shared/books/months.js';
import { liveryContractType } from '@hoofspoor/shared/livery.js';
import { difference } from 'd3-array';

/** The stable's contracts, except those that ended before `firstDate`. */
export const listContractsSince = async (store, stableId, firstDate) => {
  const prefix = [stableId];
  const [currentContracts, endingContracts] = await Promise.all([
    store.listRecords(liveryContractType, { index: 'current', prefix }),
    store.listRecords(liveryContractType, {
      index: 'byEndDate',
      prefix,
      from: firstDate,
    }),
  ]);
  return [
    ...currentContracts,
    ...endingContracts.filter(contract => contract.status === 'ended'),
  ];
};

/** An extra that was logged late may belong to a contract that ended long ago. */
const addExtraContracts = async (store, contracts, extras) => {
  const missingIds = difference(
    extras.map(extra => extra.contractId),
    contracts.map(contract => contract.id),
  );
  const missingContracts = await Promise.all(
    Array.from(missingIds, id => store.getRecord(liveryContractType, id)),
  );
  return [...contracts, ...missingContracts.filter(Boolean)];
};

/** The run's invoices for `month`, and the `changes` that running it now would make. */
export const loadMonthEnd = async (store, stableId, month) => {
  const { firstDate, lastDate } = getMonthPeriod(month);
  const [monthInvoices, extras, contracts] = await Promise.all([
    store.listRecords(invoiceType, {
      index: 'byMonth',
      prefix: [stableId, month],
    }),
    store.listRecords(extraType, {
      index: 'unbilled',
      prefix: [stableId],
      to: lastDate,
    }),
    listContractsSince(store, stableId, firstDate),
  ]);
  const invoices = monthInvoices.filter(invoice => invoice.billingMonth);
  const sentInvoices = invoices.filter(invoice => invoice.status === 'sent');
  return {
    drafts: invoices.filter(invoice => invoice.status === 'draft'),
    sentInvoices,
    outdatedInvoices: sentInvoices.filter(({ lines }) =>
      lines.some(line => isLineOutdated(line, contracts)),
    ),
    changes: planMonthEnd({
      month,
      invoices,
      extras,
      contracts: await addExtraContracts(store, contracts, extras),
    }),
    onboardingContracts: contracts.filter(
      ({ status, startDate }) =>
        status === 'onboarding' && startDate <= lastDate,
    ),
  };
};

/** The server refuses to delete a contract for which this is true. */
export const hasContractCharges = async (store, { id, stableId, clientId }) => {
  const [extras, invoices] = await Promise.all([
    store.listRecords(extraType, { index: 'unbilled', prefix: [stableId] }),
    store.listRecords(invoiceType, { index: 'byClient', prefix: [clientId] }),
  ]);
  const lines = invoices
    .filter(invoice => invoice.status !== 'void')
    .flatMap(invoice => invoice.lines);
  return (
    extras.some(extra => extra.contractId === id) ||
    lines.some(line => line.source?.contractId === id)
  );
};

export const getExpensesQuery = (stableId, months) => {
  const period = getMonthPeriod(months[0], months[months.length - 1]);
  return {
    index: 'byDate',
    prefix: [stableId],
    from: period.firstDate,
    to: period.lastDate,
    isDescending: true,
  };
};

export const loadCostAnalysis = async (store, stableId, months) => {
  const lastMonth = months[months.length - 1];
  const period = getMonthPeriod(months[0], lastMonth);
  const [periodInvoices, expenses, contracts] = await Promise.all([
    store.listRecords(invoiceType, {
      index: 'byMonth',
      prefix: [stableId],
      from: months[0],
      to: lastMonth,
    }),
    store.listRecords(expenseType, getExpensesQuery(stableId, months)),
    listContractsSince(store, stableId, period.firstDate),
  ]);
  const invoices = periodInvoices.filter(invoice => invoice.status === 'sent');
  return {
    monthTotals: sumByMonth({ months, invoices, expenses }),
    categoryTotals: sumByCategory(expenses),
    horseTotals: sumByHorse({ period, contracts, invoices, expenses }),
  };
};
