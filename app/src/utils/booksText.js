import {
  formatInvoiceNumber,
  getInvoiceStatus,
} from '@hoofspoor/shared/books/invoices.js';
import { formatRand } from '@hoofspoor/shared/money.js';
import { i18n } from '../i18n/i18n.js';
import { formatDecimal, formatMonth, joinDetails } from './format.js';

const CENTS_PER_THOUSAND_RAND = 1000_00;

const STATUS_TONES = {
  draft: 'neutral',
  sending: 'neutral',
  sent: 'accent',
  partPaid: 'warning',
  paid: 'success',
  overdue: 'danger',
  void: 'neutral',
};

const getDisplayStatus = (invoice, today) => {
  if (invoice.status === 'sent' && !invoice.number) {
    return 'sending';
  }
  const status = getInvoiceStatus(invoice, today);
  return status === 'sent' && invoice.paidCents > 0 ? 'partPaid' : status;
};

export const getInvoiceBadge = (invoice, today) => {
  const status = getDisplayStatus(invoice, today);
  return {
    label: i18n.t(`invoices:statuses.${status}`),
    tone: STATUS_TONES[status],
  };
};

export const getInvoiceTitle = ({ number }) =>
  number ? formatInvoiceNumber(number) : i18n.t('invoices:invoice.title');

/** A chart's axis label, such as R250k. */
export const formatRandTick = cents =>
  cents >= CENTS_PER_THOUSAND_RAND
    ? `R${formatDecimal(cents / CENTS_PER_THOUSAND_RAND)}k`
    : formatRand(cents);

/** Converts the result of `sumByMonth` to a BarChart's groups. */
export const listMonthGroups = monthTotals =>
  monthTotals.map(({ month, ...values }) => ({
    label: formatMonth(month, { isShort: true }),
    title: formatMonth(month),
    values,
  }));

export const describeExtra = ({ horseName, kind }) =>
  joinDetails([horseName, i18n.t(`invoices:extraKinds.${kind}`)]);

export const describeExpense = ({ description, category }) =>
  description ?? i18n.t(`expenses:categories.${category}`);
