import { z } from 'zod';
import {
  defineDateField,
  defineEnumField,
  defineIdField,
  defineOptionalField,
  defineTextField,
} from '../fields.js';
import { definePositiveMoneyField } from './fields.js';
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
  id: defineIdField(),
  amountCents: definePositiveMoneyField(),
  date: defineDateField(),
  method: defineEnumField(PAYMENT_METHODS),
  reference: defineOptionalField(defineTextField(80)),
});

export const reversalSchema = z.object({
  id: defineIdField(),
  paymentId: defineIdField(),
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
