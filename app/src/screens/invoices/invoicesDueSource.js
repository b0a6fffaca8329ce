import { invoiceType, sumBalances } from '@hoofspoor/shared/books/invoices.js';
import { formatRand } from '@hoofspoor/shared/money.js';
import { groups } from 'd3-array';
import { defineStableSource } from '../../hooks/stable/useStableAgenda.js';
import { i18n } from '../../i18n/i18n.js';
import { joinDetails } from '../../utils/format.js';

/** One item per date, because a month-end's invoices all fall due together. */
export const invoicesDueSource = defineStableSource({
  topics: [invoiceType],
  async loadItems({ store, stableId, today, firstDate, lastDate }) {
    const unpaidInvoices = await store.listRecords(invoiceType, {
      index: 'unpaid',
      prefix: [stableId],
      from: firstDate,
      to: lastDate,
    });
    return groups(unpaidInvoices, invoice => invoice.dueDate).map(
      ([date, invoices]) => {
        const soleInvoice = invoices.length === 1 ? invoices[0] : null;
        return {
          id: `invoices-${stableId}-${date}`,
          kind: 'invoice',
          date,
          title: i18n.t('invoices:agenda.due', { count: invoices.length }),
          subtitle: joinDetails([
            soleInvoice?.clientName,
            formatRand(sumBalances(invoices, today).owedCents),
          ]),
          ...(soleInvoice
            ? { screen: 'Invoice', params: { invoiceId: soleInvoice.id } }
            : { screen: 'Stable', params: { stableId, tab: 'invoices' } }),
        };
      },
    );
  },
});
