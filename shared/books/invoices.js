import { groups, sort, sum } from 'd3-array';
import { z } from 'zod';
import { addDaysToDate } from '../dates.js';
import {
  defineDateField,
  defineIdField,
  defineMoneyField,
  defineOptionalField,
  defineTextField,
} from '../fields.js';
import { defineRecordType, getNameKey } from '../recordType.js';
import { getVatCents, getVatPercent, sumLines } from './amounts.js';
import { defineQuantityField } from './fields.js';
import { getMonth } from './months.js';

export const MAX_INVOICE_LINES = 400;
const MAX_TOTAL_CENTS = 10_000_000_00;

export const lineAmountSchema = z.object({
  quantity: defineQuantityField(),
  unitCents: defineMoneyField({ allowNegative: true }),
});

const lineSchema = lineAmountSchema.extend({
  description: defineTextField(200),
  // Set by the month-end run: the extra or the days of livery that the line bills.
  source: defineOptionalField(
    z.union([
      z.object({ contractId: defineIdField(), extraId: defineIdField() }),
      z.object({
        contractId: defineIdField(),
        monthlyFeeCents: defineMoneyField(),
        period: z.object({
          firstDate: defineDateField(),
          lastDate: defineDateField(),
        }),
      }),
    ]),
  ),
});

// An invoice without a number sorts after all numbered ones.
const getNumberKey = ({ number }) =>
  number ? String(number).padStart(9, '0') : '~';

export const getBalanceCents = ({ status, totalCents, paidCents }) =>
  status === 'sent' ? totalCents - paidCents : 0;

/** A month-end invoice belongs to the month that it bills, any other to its issue date's. */
export const getIncomeMonth = ({ billingMonth, issueDate }) =>
  billingMonth ?? (issueDate ? getMonth(issueDate) : null);

/**
 * The server adds `status` (draft, sent or void), `clientName`, `billingMonth`,
 * `totalCents`, `paidCents`, `payments`, `number`, `mailStatus`, `voidDate` and
 * the fields of `buildIssueFields`.
 */
export const invoiceType = defineRecordType({
  name: 'invoices',
  schema: z.object({
    stableId: defineIdField(),
    clientId: defineIdField(),
    lines: z
      .array(lineSchema, 'required')
      .min(1, 'required')
      .max(MAX_INVOICE_LINES, `too_many:${MAX_INVOICE_LINES}`)
      .refine(lines => sumLines(lines) >= 0, 'negative_total')
      .refine(lines => sumLines(lines) <= MAX_TOTAL_CENTS, 'amount_too_large'),
    dueDate: defineOptionalField(defineDateField()),
    note: defineOptionalField(defineTextField(1000)),
  }),
  indexes: {
    drafts: invoice =>
      invoice.status === 'draft'
        ? [invoice.stableId, getNameKey(invoice.clientName)]
        : null,
    unpaid: invoice =>
      getBalanceCents(invoice) > 0
        ? [invoice.stableId, invoice.dueDate, getNumberKey(invoice)]
        : null,
    byNumber: invoice => [invoice.stableId, getNumberKey(invoice)],
    byClient: invoice => [invoice.clientId, getNumberKey(invoice)],
    byMonth: invoice =>
      invoice.status !== 'void' && getIncomeMonth(invoice)
        ? [
            invoice.stableId,
            getIncomeMonth(invoice),
            getNameKey(invoice.clientName),
          ]
        : null,
  },
});

/** `totalCents` is the total that the manager reviewed; a draft that differs is not sent. */
export const sendInvoiceSchema = z.object({ totalCents: z.int() });

export const sendInvoicesSchema = z.object({
  invoices: z
    .array(sendInvoiceSchema.extend({ id: defineIdField() }))
    .max(2000),
});

export const formatInvoiceNumber = number =>
  `INV-${String(number).padStart(4, '0')}`;

export const getInvoiceFilename = ({ number }) =>
  number ? `${formatInvoiceNumber(number)}.pdf` : 'Draft invoice.pdf';

/** `today` is the date in South Africa. */
export const getInvoiceStatus = (invoice, today) => {
  if (invoice.status !== 'sent') {
    return invoice.status;
  }
  if (getBalanceCents(invoice) === 0) {
    return 'paid';
  }
  return invoice.dueDate < today ? 'overdue' : 'sent';
};

/** The values that sending freezes on `draft`. */
export const buildIssueFields = ({ draft, stable, client, today }) => {
  const vatPercent = getVatPercent(stable);
  return {
    issueDate: today,
    dueDate: draft.dueDate ?? addDaysToDate(today, stable.paymentTermDays),
    vatPercent,
    vatCents: getVatCents(draft.totalCents, vatPercent),
    seller: {
      name: stable.name,
      address: stable.address,
      phone: stable.phone,
      email: stable.email,
      vatNumber: stable.vatNumber,
      bankName: stable.bankName,
      bankAccountName: stable.bankAccountName,
      bankAccountNumber: stable.bankAccountNumber,
      bankBranchCode: stable.bankBranchCode,
    },
    buyer: {
      name: client.name,
      address: client.address,
      vatNumber: client.vatNumber,
    },
  };
};

export const sumTotals = invoices =>
  sum(invoices, invoice => invoice.totalCents);

export const sumBalances = (invoices, today) => ({
  owedCents: sum(invoices, getBalanceCents),
  overdueCents: sum(
    invoices.filter(invoice => getInvoiceStatus(invoice, today) === 'overdue'),
    getBalanceCents,
  ),
});

/** One entry per client in `unpaidInvoices`, the largest balance first. */
export const listClientBalances = (unpaidInvoices, today) =>
  sort(
    groups(unpaidInvoices, invoice => invoice.clientId).map(
      ([clientId, invoices]) => ({
        clientId,
        clientName: invoices[invoices.length - 1].clientName,
        invoiceCount: invoices.length,
        ...sumBalances(invoices, today),
      }),
    ),
    balance => -balance.owedCents,
  );
