import { EXPENSE_CATEGORY_NAMES } from '@hoofspoor/shared/books/expenses.js';
import {
  formatInvoiceNumber,
  getBalanceCents,
  getInvoiceStatus,
} from '@hoofspoor/shared/books/invoices.js';
import { PAYMENT_METHOD_NAMES } from '@hoofspoor/shared/books/payments.js';
import { capitalCase } from 'change-case';
import { stringify } from 'csv-stringify/sync';
import { listExpenses } from '../queries/expenses.js';
import { listIssuedInvoices, listPayments } from '../queries/invoices.js';

/** A void invoice keeps its row, so that no number is missing, but adds to no total. */
const listInvoiceRows = async (database, stableId, period, today) => {
  const invoices = await listIssuedInvoices(database, stableId, period);
  return invoices.map(invoice => ({
    ...invoice,
    statusName: capitalCase(getInvoiceStatus(invoice, today)),
    ...(invoice.status === 'void' && {
      totalCents: 0,
      vatCents: 0,
      voidedCents: invoice.totalCents,
    }),
  }));
};

// A column returns text, or a number for an amount in cents.
const EXPORTS = {
  invoices: {
    listRows: listInvoiceRows,
    columns: {
      Invoice: row => formatInvoiceNumber(row.number),
      'Issue date': row => row.issueDate,
      'Due date': row => row.dueDate,
      Client: row => row.buyer.name,
      'Client VAT number': row => row.buyer.vatNumber,
      Status: row => row.statusName,
      'Total excluding VAT': row => row.totalCents - row.vatCents,
      VAT: row => row.vatCents,
      Total: row => row.totalCents,
      Paid: row => row.paidCents,
      Balance: getBalanceCents,
      'Void date': row => row.voidDate,
      'Voided total': row => row.voidedCents,
    },
  },
  payments: {
    listRows: listPayments,
    columns: {
      Date: row => row.date,
      Invoice: row => formatInvoiceNumber(row.number),
      Client: row => row.buyer.name,
      Type: row => (row.reversedPaymentId ? 'Reversal' : 'Payment'),
      Method: row => PAYMENT_METHOD_NAMES[row.method],
      Reference: row => row.reference,
      Amount: row => row.amountCents,
    },
  },
  expenses: {
    listRows: listExpenses,
    columns: {
      Date: row => row.date,
      Category: row => EXPENSE_CATEGORY_NAMES[row.category],
      Description: row => row.description,
      Horse: row => row.horseName,
      Receipt: row => (row.photoKeys.length > 0 ? 'Yes' : 'No'),
      Amount: row => row.amountCents,
    },
  },
};

// A negative amount starts with "-", which formula escaping would turn into text.
const castAmount = cents => ({
  value: (cents / 100).toFixed(2),
  escape_formulas: false,
});

export const buildBooksCsv = async (
  database,
  { stableId, kind, period, today },
) => {
  const { listRows, columns } = EXPORTS[kind];
  const rows = await listRows(database, stableId, period, today);
  return stringify(
    [
      Object.keys(columns),
      ...rows.map(row => Object.values(columns).map(getCell => getCell(row))),
    ],
    {
      bom: true,
      record_delimiter: 'windows',
      // Spreadsheets in South African locales split at semicolons.
      quoted_match: /[;\t\r\n]/,
      escape_formulas: true,
      cast: { number: castAmount },
    },
  );
};
