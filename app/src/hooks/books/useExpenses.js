import { expenseType } from '@hoofspoor/shared/books/expenses.js';
import { invoiceType } from '@hoofspoor/shared/books/invoices.js';
import { liveryContractType } from '@hoofspoor/shared/livery.js';
import {
  getExpensesQuery,
  loadCostAnalysis,
} from '../../store/stable/books.js';
import { useRecords } from '../data/useRecords.js';
import { useStoreQuery } from '../data/useStoreQuery.js';

/** The expenses of consecutive `months`, the newest first. */
export const useExpenses = (stableId, months) => {
  const { records, isLoading } = useRecords(expenseType, {
    ...getExpensesQuery(stableId, months),
    shouldKeepPrevious: true,
  });
  return { expenses: records, isLoading };
};

/** Undefined while loading. */
export const useCostAnalysis = (stableId, months) =>
  useStoreQuery({
    key: ['costAnalysis', stableId, months],
    topics: [expenseType, invoiceType, liveryContractType],
    load: store => loadCostAnalysis(store, stableId, months),
    shouldKeepPrevious: true,
  }).data;
