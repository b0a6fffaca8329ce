import {
  formatInvoiceNumber,
  getBalanceCents,
  getInvoiceFilename,
  getInvoiceStatus,
} from '@hoofspoor/shared/books/invoices.js';
import { toSastDate } from '@hoofspoor/shared/dates.js';
import { formatRand } from '@hoofspoor/shared/money.js';
import { formatLongDate } from '../pdf/format.js';
import { renderInvoicePdf } from '../pdf/invoice.js';
import { findInvoice, finishInvoiceMail } from '../queries/invoices.js';
import { findLiveryClient } from '../queries/livery.js';
import { emitToManagers } from '../services/stableEvents.js';

const buildMessage = (invoice, today) => {
  const { seller, buyer } = invoice;
  const number = formatInvoiceNumber(invoice.number);
  const balance = formatRand(getBalanceCents(invoice));
  const dueDate = formatLongDate(invoice.dueDate);
  const reference = `Please use ${number} as your payment reference.`;
  const [subjectPrefix, summary] = {
    sent: ['Invoice', `${balance} is due by ${dueDate}. ${reference}`],
    overdue: [
      'Overdue invoice',
      `${balance} was due on ${dueDate}. ${reference}`,
    ],
    paid: ['Paid invoice', 'It is paid in full. Thank you.'],
    void: ['Cancelled invoice', 'It has been cancelled. Please do not pay it.'],
  }[getInvoiceStatus(invoice, today)];

  return {
    replyTo: seller.email ?? undefined,
    subject: `${subjectPrefix} ${number} from ${seller.name}`,
    text: [
      `Dear ${buyer.name}`,
      `Invoice ${number} for ${formatRand(invoice.totalCents)} is attached. ${summary}`,
      `Kind regards\n${seller.name}`,
    ].join('\n\n'),
  };
};

/** Mails the invoice in its current state, to the client's current address. */
export const mailInvoiceJob = {
  name: 'mail-invoice',

  async run(context, { invoiceId }) {
    const { database, mail } = context;
    const invoice = await findInvoice(database, invoiceId);
    if (invoice?.mailStatus !== 'queued') {
      return;
    }
    const { email } = await findLiveryClient(database, invoice.clientId);
    const today = toSastDate(context.now());
    const isAccepted =
      email !== null &&
      (await mail.send({
        ...buildMessage(invoice, today),
        to: email,
        attachments: [
          {
            filename: getInvoiceFilename(invoice),
            content: await renderInvoicePdf(invoice),
          },
        ],
      }));
    await finishInvoiceMail(
      database,
      invoice,
      isAccepted ? 'sent' : 'rejected',
    );
    await emitToManagers(database, context, invoice.stableId);
  },
};
