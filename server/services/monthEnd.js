import { randomUUID } from 'node:crypto';
import { sumLines } from '@hoofspoor/shared/books/amounts.js';
import { planMonthEnd } from '@hoofspoor/shared/books/monthEnd.js';
import { lockUnbilledExtras } from '../queries/extras.js';
import {
  invoiceTable,
  listStableContracts,
  lockMonthInvoices,
} from '../queries/invoices.js';
import { lockRecordId } from '../queries/sync.js';

/** Drafts whatever is not yet billed for `month`. Returns the number of changed drafts. */
export const runMonthEnd = async (transaction, stableId, month) => {
  await lockRecordId(transaction, `month-end:${stableId}`);
  const changes = planMonthEnd({
    month,
    invoices: await lockMonthInvoices(transaction, stableId, month),
    extras: await lockUnbilledExtras(transaction, stableId),
    contracts: await listStableContracts(transaction, stableId),
  });

  for (const { clientId, draft, lines } of changes) {
    const values = { lines, totalCents: sumLines(lines) };
    if (!draft) {
      await invoiceTable.insertRow(transaction, {
        ...values,
        id: randomUUID(),
        stableId,
        clientId,
        billingMonth: month,
      });
    } else if (lines.length > 0) {
      await invoiceTable.updateRow(transaction, draft.id, values);
    } else {
      await invoiceTable.deleteRow(transaction, draft.id);
    }
  }
  return changes.length;
};
