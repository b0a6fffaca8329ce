import { extraType } from '@hoofspoor/shared/books/extras.js';
import { invoiceType } from '@hoofspoor/shared/books/invoices.js';
import { getDueMonth } from '@hoofspoor/shared/books/monthEnd.js';
import { getMonth, shiftMonth } from '@hoofspoor/shared/books/months.js';
import { toSastDate } from '@hoofspoor/shared/dates.js';
import { liveryContractType } from '@hoofspoor/shared/livery.js';
import { loadMonthEnd } from '../../store/stable/books.js';
import { useApi } from '../account/useAccount.js';
import { useStable } from '../stable/useStables.js';
import { useSastToday } from '../useToday.js';
import { useStoreQuery } from '../data/useStoreQuery.js';
import { useRefresh } from '../sync/useSyncStatus.js';

const EMPTY_MONTH_END = {
  drafts: [],
  sentInvoices: [],
  outdatedInvoices: [],
  changes: [],
  onboardingContracts: [],
};

export const useMonthEnd = (stableId, month) => {
  const { data = EMPTY_MONTH_END, isLoading } = useStoreQuery({
    key: ['monthEnd', stableId, month],
    topics: [invoiceType, extraType, liveryContractType],
    load: store => loadMonthEnd(store, stableId, month),
  });
  return { ...data, isLoading };
};

const hasLiveryLine = ({ lines }) => lines.some(line => line.source?.period);

/** The month whose run is due and not finished, or null. */
export const useUnbilledMonth = stableId => {
  const month = getDueMonth(useSastToday());
  const { changes, drafts, sentInvoices } = useMonthEnd(stableId, month);
  // Extras logged after the invoices were sent are billed by the next month's run.
  const dueChanges =
    sentInvoices.length > 0 ? changes.filter(hasLiveryLine) : changes;
  return dueChanges.length + drafts.length > 0 ? month : null;
};

/** The month before `month` if it has livery that is on no sent invoice, or null. */
export const useSkippedMonth = (stableId, month) => {
  const stable = useStable(stableId);
  const previousMonth = shiftMonth(month, -1);
  const { changes, drafts } = useMonthEnd(stableId, previousMonth);
  const hasUnsentLivery = [...changes, ...drafts].some(hasLiveryLine);
  // Months before the stable was created were billed outside the app.
  const isManagedMonth =
    stable && previousMonth >= getMonth(toSastDate(stable.createdAt));
  return hasUnsentLivery && isManagedMonth ? previousMonth : null;
};

/** Both actions need signal. */
export const useMonthEndActions = stableId => {
  const api = useApi();
  const refresh = useRefresh();

  const postOperation = async (operation, body) => {
    // Queued extras and edits must reach the server first.
    await refresh();
    // Also after a refusal, which may mean that this phone's drafts are stale.
    return api
      .post(`/api/stables/${stableId}/${operation}`, body)
      .finally(refresh);
  };

  return {
    draftMonth: month => postOperation('month-end', { month }),
    sendDrafts: drafts =>
      postOperation('send-invoices', {
        invoices: drafts.map(({ id, totalCents }) => ({ id, totalCents })),
      }),
  };
};
