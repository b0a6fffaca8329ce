import { buildIssueFields } from '@hoofspoor/shared/books/invoices.js';
import { isLineOutdated } from '@hoofspoor/shared/books/monthEnd.js';
import { toSastDate } from '@hoofspoor/shared/dates.js';
import { getNameKey } from '@hoofspoor/shared/recordType.js';
import { group, index, sort } from 'd3-array';
import { ApiError } from '../errors.js';
import {
  findLastInvoiceNumber,
  invoiceTable,
  listStableContracts,
  lockInvoices,
} from '../queries/invoices.js';
import { listStableClients } from '../queries/livery.js';
import { lockRecordId } from '../queries/sync.js';
import { announceInvoices } from './invoiceNotices.js';
import { emitToManagers } from './stableEvents.js';

/**
 * Numbers and freezes `drafts`, which the caller has locked, and returns
 * `{invoice, client}` for each. A rollback leaves no gap, because the next
 * number is read from the invoices themselves.
 */
export const issueInvoices = async (transaction, { stable, drafts, today }) => {
  await lockRecordId(transaction, `invoice-number:${stable.id}`);
  const lastNumber = await findLastInvoiceNumber(transaction, stable.id);
  const sortedDrafts = sort(drafts, draft => getNameKey(draft.clientName));
  const clientsById = index(
    await listStableClients(transaction, stable.id),
    client => client.id,
  );
  const issuedRows = sortedDrafts.map((draft, draftIndex) => ({
    ...buildIssueFields({
      draft,
      stable,
      client: clientsById.get(draft.clientId),
      today,
    }),
    id: draft.id,
    status: 'sent',
    number: lastNumber + draftIndex + 1,
  }));
  await invoiceTable.updateRows(transaction, issuedRows);
  return sortedDrafts.map((draft, draftIndex) => ({
    invoice: { ...draft, ...issuedRows[draftIndex] },
    client: clientsById.get(draft.clientId),
  }));
};

export const createInvoiceChangedError = () =>
  new ApiError(
    409,
    'invoice_changed',
    'The draft has changed since it was read.',
  );

const requireCurrentDraft = (draft, reviewedTotalCents, contracts = []) => {
  if (draft.totalCents !== reviewedTotalCents) {
    throw createInvoiceChangedError();
  }
  if (draft.lines.some(line => isLineOutdated(line, contracts))) {
    throw new ApiError(
      409,
      'invoice_outdated',
      'The dates or fee of a contract changed after drafting.',
    );
  }
};

/**
 * Sends all of `reviewedInvoices` (`{id, totalCents}`) or none. Those that are
 * no longer drafts are skipped, so a repeat is harmless. Returns the number sent.
 */
export const sendInvoices = async (request, stable, reviewedInvoices) => {
  const { transaction, context } = request;
  const totalsById = new Map(
    reviewedInvoices.map(({ id, totalCents }) => [id, totalCents]),
  );
  const invoices = await lockInvoices(transaction, stable.id, [
    ...totalsById.keys(),
  ]);
  const drafts = invoices.filter(invoice => invoice.status === 'draft');
  const contractsByClientId = group(
    await listStableContracts(transaction, stable.id),
    contract => contract.clientId,
  );
  for (const draft of drafts) {
    requireCurrentDraft(
      draft,
      totalsById.get(draft.id),
      contractsByClientId.get(draft.clientId),
    );
  }

  const today = toSastDate(context.now());
  const results = await issueInvoices(transaction, { stable, drafts, today });
  await announceInvoices(request, 'invoice_sent', results);
  await emitToManagers(transaction, context, stable.id);
  return results.length;
};
