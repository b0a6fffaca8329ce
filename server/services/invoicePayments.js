// Both actions run with the invoice's row locked, and tolerate a replay.
import {
  buildReversal,
  findPaymentError,
  isPaymentReversed,
} from '@hoofspoor/shared/books/payments.js';
import { toSastDate } from '@hoofspoor/shared/dates.js';
import { requireStableManager } from '../access/stables.js';
import { ApiError } from '../errors.js';
import { insertPayment } from '../queries/invoices.js';
import { emitInvoiceUpdate } from './invoiceNotices.js';

export const requireSentInvoice = ({ status }) => {
  if (status !== 'sent') {
    throw new ApiError(
      409,
      'invoice_not_open',
      `The invoice has status "${status}"; expected "sent".`,
    );
  }
};

export const recordPayment = async request => {
  const { transaction, context, record: invoice, values: payment } = request;
  await requireStableManager(request, invoice.stableId);
  if (invoice.payments.some(({ id }) => id === payment.id)) {
    return;
  }
  requireSentInvoice(invoice);
  const error = findPaymentError(invoice, payment, toSastDate(context.now()));
  if (error) {
    throw new ApiError(409, error.code, `${error.field} is out of range.`);
  }
  await insertPayment(transaction, invoice.id, payment);
  await emitInvoiceUpdate(request, invoice);
};

export const reversePayment = async request => {
  const { transaction, context, record: invoice, values } = request;
  await requireStableManager(request, invoice.stableId);
  const payment = invoice.payments.find(
    ({ id, reversedPaymentId }) =>
      id === values.paymentId && !reversedPaymentId,
  );
  if (!payment) {
    throw new ApiError(
      409,
      'payment_not_found',
      'paymentId is not a payment of this invoice.',
    );
  }
  if (isPaymentReversed(invoice, payment)) {
    return;
  }
  await insertPayment(
    transaction,
    invoice.id,
    buildReversal(payment, { id: values.id, date: toSastDate(context.now()) }),
  );
  await emitInvoiceUpdate(request, invoice);
};
