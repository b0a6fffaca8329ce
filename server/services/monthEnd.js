import { randomUUID } from 'node:crypto';
import { sumLines } from '@hoofspoor/shared/books/amounts.js';
import { planMonthEnd } from '@hoofspoor/shared/books/monthEnd.js';
import { lockUnbilledExtras } from '../queries/extras.js';
import {
  deleteEmptyDrafts,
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

  const buildDraftRow = ({ clientId, draft, lines }) => ({
    id: draft?.id ?? randomUUID(),
    stableId,
    clientId,
    billingMonth: month,
    lines,
    totalCents: sumLines(lines),
  });
  const newRows = changes.filter(({ draft }) => !draft).map(buildDraftRow);
  const changedRows = changes.filter(({ draft }) => draft).map(buildDraftRow);

  await invoiceTable.updateRows(transaction, changedRows);
  await deleteEmptyDrafts(transaction, stableId, month);
  await invoiceTable.insertRows(transaction, newRows);
  return changes.length;
};
