import { mailInvoiceJob } from '../jobs/mailInvoice.js';
import { invoiceTable } from '../queries/invoices.js';
import { findLiveryClient } from '../queries/livery.js';
import { notifyUsers } from './notices.js';
import { emitToManagers } from './stableEvents.js';
import { emitUserEvent } from './userEvents.js';

// A manager chooses both the address and the text of an invoice.
export const INVOICE_MAIL_QUOTA = {
  name: 'invoice-mail',
  errorCode: 'invoice_mail_limit_reached',
  limit: 2000,
  windowS: 24 * 60 * 60,
};

export const queueInvoiceMails = async (
  { transaction, context, user },
  invoiceIds,
) => {
  if (invoiceIds.length === 0) {
    return;
  }
  await context.rateLimits.consume(
    INVOICE_MAIL_QUOTA,
    user.id,
    invoiceIds.length,
  );
  await invoiceTable.updateRows(
    transaction,
    invoiceIds.map(id => ({ id, mailStatus: 'queued' })),
  );
  await context.jobs.enqueue(
    transaction,
    mailInvoiceJob.name,
    ...invoiceIds.map(invoiceId => ({ invoiceId })),
  );
};

const buildInvoiceNotice = (kind, { invoice, client }) => ({
  userId: client.userId,
  kind,
  params: {
    stableName: invoice.seller.name,
    number: invoice.number,
    totalCents: invoice.totalCents,
  },
  screen: 'Invoice',
  screenParams: { invoiceId: invoice.id },
});

/** For each `{invoice, client}` of `entries`, mails a client with an address and notifies a linked one. */
export const announceInvoices = async (request, kind, entries) => {
  await queueInvoiceMails(
    request,
    entries
      .filter(({ client }) => client.email)
      .map(({ invoice }) => invoice.id),
  );
  await notifyUsers(
    request.transaction,
    request.context,
    entries
      .filter(({ client }) => client.userId)
      .map(entry => buildInvoiceNotice(kind, entry)),
  );
};

/** Makes the phones of the managers and of the linked client sync after commit. */
export const emitInvoiceUpdate = async ({ transaction, context }, invoice) => {
  const { stableId, clientId } = invoice;
  await emitToManagers(transaction, context, stableId);
  const { userId } = await findLiveryClient(transaction, clientId);
  if (userId) {
    emitUserEvent(transaction, context, [userId], 'stable:update', {
      stableId,
    });
  }
};
