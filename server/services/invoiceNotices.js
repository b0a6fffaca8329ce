import { mailInvoiceJob } from '../jobs/mailInvoice.js';
import { invoiceTable } from '../queries/invoices.js';
import { findLiveryClient } from '../queries/livery.js';
import { notifyUser } from './notices.js';
import { emitToManagers } from './stableEvents.js';

export const queueInvoiceMail = async ({ transaction, context }, invoiceId) => {
  await invoiceTable.updateRow(transaction, invoiceId, {
    mailStatus: 'queued',
  });
  await context.jobs.enqueue(transaction, mailInvoiceJob.name, { invoiceId });
};

/** Mails `invoice` if `client` has an address, and notifies a linked account. */
export const announceInvoice = async (request, { kind, invoice, client }) => {
  if (client.email) {
    await queueInvoiceMail(request, invoice.id);
  }
  if (client.userId) {
    await notifyUser(request.transaction, request.context, {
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
  }
};

/** Makes the phones of the managers and of the linked client sync after commit. */
export const emitInvoiceUpdate = async ({ transaction, context }, invoice) => {
  const { stableId, clientId } = invoice;
  await emitToManagers(transaction, context, stableId);
  const { userId } = await findLiveryClient(transaction, clientId);
  if (userId) {
    transaction.afterCommit(() =>
      context.realtime.emitToUsers([userId], 'stable:update', { stableId }),
    );
  }
};
