import { extraType } from '@hoofspoor/shared/books/extras.js';
import {
  buildIssueFields,
  invoiceType,
} from '@hoofspoor/shared/books/invoices.js';
import { liveryClientType } from '@hoofspoor/shared/livery.js';
import { hasContractCharges } from '../../store/stable/books.js';
import { useAccountStore } from '../account/useAccount.js';
import { useRecord, useRecordCount, useRecords } from '../data/useRecords.js';
import { useSastToday } from '../useToday.js';
import { useStable } from '../stable/useStables.js';

/** The sent invoices with a balance, by due date. A client's phone holds only their own. */
export const useUnpaidInvoices = stableId =>
  useRecords(invoiceType, { index: 'unpaid', prefix: [stableId] }).records;

export const useUnbilledExtras = stableId => {
  const { records, isLoading } = useRecords(extraType, {
    index: 'unbilled',
    prefix: [stableId],
    isDescending: true,
  });
  return { extras: records, isLoading };
};

/** The dates, VAT and parties that a draft would get if sent now; null for other invoices. */
export const useIssuePreview = invoice => {
  const today = useSastToday();
  const stable = useStable(invoice.stableId);
  const { record: client } = useRecord(liveryClientType, invoice.clientId);
  return invoice.status === 'draft' && stable && client
    ? buildIssueFields({ draft: invoice, stable, client, today })
    : null;
};

export const useHasInvoices = clientId =>
  useRecordCount(invoiceType, { index: 'byClient', prefix: [clientId] }) > 0;

/** Returns a function that resolves with whether `contract` has extras or invoice lines. */
export const useChargeCheck = () => {
  const store = useAccountStore();
  return contract => hasContractCharges(store, contract);
};
