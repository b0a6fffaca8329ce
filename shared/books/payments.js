import { z } from 'zod';
import {
  dateField,
  enumField,
  idField,
  optionalField,
  textField,
} from '../fields.js';
import { positiveMoneyField } from './fields.js';
import { getBalanceCents } from './invoices.js';

/** The names are for documents, which the server writes in English. */
export const PAYMENT_METHOD_NAMES = {
  eft: 'EFT',
  cash: 'Cash',
  card: 'Card',
  other: 'Other',
};
export const PAYMENT_METHODS = Object.keys(PAYMENT_METHOD_NAMES);

/** The phone makes `id`, so that a replayed request counts once. */
export const paymentSchema = z.object({
  id: idField(),
  amountCents: positiveMoneyField(),
  date: dateField(),
  method: enumField(PAYMENT_METHODS),
  reference: optionalField(textField(80)),
});

export const reversalSchema = z.object({
  id: idField(),
  paymentId: idField(),
});

/** Returns `{field, code}` if `payment` cannot be added to `invoice`, or null. */
export const findPaymentError = (invoice, payment, today) => {
  if (payment.amountCents > getBalanceCents(invoice)) {
    return { field: 'amountCents', code: 'payment_exceeds_balance' };
  }
  return payment.date > today
    ? { field: 'date', code: 'payment_in_future' }
    : null;
};

/** The entry that cancels a mistaken `payment`, which itself stays unchanged. */
export const buildReversal = (payment, { id, date }) => ({
  id,
  date,
  amountCents: -payment.amountCents,
  method: payment.method,
  reference: payment.reference,
  reversedPaymentId: payment.id,
});

export const isPaymentReversed = (invoice, payment) =>
  invoice.payments.some(entry => entry.reversedPaymentId === payment.id);
