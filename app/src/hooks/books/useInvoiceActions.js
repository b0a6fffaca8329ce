import {
  getInvoiceFilename,
  invoiceType,
} from '@hoofspoor/shared/books/invoices.js';
import { buildReversal } from '@hoofspoor/shared/books/payments.js';
import { v4 as createUuid } from 'uuid';
import { useApi } from '../account/useAccount.js';
import { useRecordActions } from '../data/useRecordActions.js';
import { useSastToday } from '../useToday.js';
import { useShareDownload } from '../data/useShareDownload.js';
import { useRefresh } from '../sync/useSyncStatus.js';

/** `resendInvoice` and `sharePdf` need signal; the other actions are queued. */
export const useInvoiceActions = invoice => {
  const api = useApi();
  const today = useSastToday();
  const refresh = useRefresh();
  const shareDownload = useShareDownload();
  const { runAction } = useRecordActions(invoiceType);
  const path = `${invoiceType.path}/${invoice.id}`;

  const appendEntry = entry => ({
    payments: [...invoice.payments, entry],
    paidCents: invoice.paidCents + entry.amountCents,
  });

  return {
    sendInvoice: issuePreview =>
      runAction(invoice, 'send', {
        body: { totalCents: invoice.totalCents },
        localFields: { ...issuePreview, status: 'sent' },
      }),

    voidInvoice: () =>
      runAction(invoice, 'void', {
        localFields: { status: 'void', voidDate: today },
      }),

    recordPayment: payment =>
      runAction(invoice, 'record-payment', {
        body: payment,
        localFields: appendEntry(payment),
      }),

    reversePayment(payment) {
      const id = createUuid();
      return runAction(invoice, 'reverse-payment', {
        body: { id, paymentId: payment.id },
        localFields: appendEntry(buildReversal(payment, { id, date: today })),
      });
    },

    async resendInvoice() {
      await refresh();
      await api.post(`${path}/resend`);
      await refresh();
    },

    sharePdf: () =>
      shareDownload({
        path: `${path}/pdf`,
        filename: getInvoiceFilename(invoice),
      }),
  };
};
