import { group, sort, sum } from 'd3-array';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { dequal } from 'dequal';
import { z } from 'zod';
import { addDaysToDate } from '../dates.js';
import { defineMonthField } from '../fields.js';
import { LIVERY_TYPE_NAMES } from '../livery.js';
import { getRate } from '../liveryRates.js';
import { getNameKey } from '../recordType.js';
import { splitCents } from './amounts.js';
import { EXTRA_KIND_NAMES } from './extras.js';
import { MAX_INVOICE_LINES } from './invoices.js';
import {
  clipPeriod,
  countPeriodDays,
  getDayOfMonth,
  getMonth,
  getMonthPeriod,
  shiftMonth,
} from './months.js';

const MONTH_END_DAY = 25;

export const monthEndSchema = z.object({ month: defineMonthField() });

/** The month whose run is due: this one from MONTH_END_DAY, the previous one before. */
export const getDueMonth = today =>
  shiftMonth(getMonth(today), getDayOfMonth(today) >= MONTH_END_DAY ? 0 : -1);

/** Yards that charge in advance bill the next month. */
export const getLastBillableMonth = today => shiftMonth(getMonth(today), 1);

const formatLineDate = date => format(parseISO(date), 'd MMM yyyy');

const describePeriod = (period, monthDayCount) => {
  const dayCount = countPeriodDays(period);
  if (dayCount === monthDayCount) {
    return format(parseISO(period.firstDate), 'MMMM yyyy');
  }
  const rangeStart = dayCount > 1 ? `${getDayOfMonth(period.firstDate)}–` : '';
  return `${rangeStart}${formatLineDate(period.lastDate)} (${dayCount} of ${monthDayCount} days)`;
};

const buildExtraLine = (contract, extra) => {
  const details = [
    EXTRA_KIND_NAMES[extra.kind],
    extra.description,
    formatLineDate(extra.date),
  ];
  return {
    description: `${contract.horseName}: ${details.filter(Boolean).join(', ')}`,
    quantity: extra.quantity,
    unitCents: extra.unitCents,
    source: { contractId: contract.id, extraId: extra.id },
  };
};

/** Returns the parts of `monthPeriod` between `billedPeriods`; some may be empty. */
const listGaps = (monthPeriod, billedPeriods) => {
  const gaps = [];
  let { firstDate } = monthPeriod;
  for (const billed of sort(billedPeriods, period => period.firstDate)) {
    gaps.push({ firstDate, lastDate: addDaysToDate(billed.firstDate, -1) });
    firstDate = addDaysToDate(billed.lastDate, 1);
  }
  return [...gaps, { firstDate, lastDate: monthPeriod.lastDate }];
};

const getPeriodRate = (contract, period) =>
  getRate(contract, getMonth(period.firstDate));

/** True if the dates or the fee of its contract no longer match `line`. */
export const isLineOutdated = ({ source }, contracts) => {
  if (!source?.period) {
    return false;
  }
  const { contractId, period, monthlyFeeCents } = source;
  const contract = contracts.find(({ id }) => id === contractId);
  return (
    !contract ||
    !dequal(clipPeriod(period, contract), period) ||
    getPeriodRate(contract, period).monthlyFeeCents !== monthlyFeeCents
  );
};

const listLiveryLines = (contract, monthPeriod, billedLines) => {
  const { id: contractId, horseName } = contract;
  const { type, monthlyFeeCents } = getPeriodRate(contract, monthPeriod);
  if (monthlyFeeCents === 0) {
    return [];
  }
  const billedPeriods = billedLines
    .filter(({ source }) => source?.period && source.contractId === contractId)
    .map(({ source }) => source.period);
  const periods = listGaps(monthPeriod, billedPeriods)
    .map(gap => clipPeriod(gap, contract))
    .filter(Boolean);

  // Billed days take the first share, so that all parts of a month add up to the fee.
  const monthDayCount = getDayOfMonth(monthPeriod.lastDate);
  const dayCounts = [
    sum(billedPeriods, countPeriodDays),
    ...periods.map(countPeriodDays),
  ];
  const [, ...shares] = splitCents(monthlyFeeCents, [
    ...dayCounts,
    monthDayCount - sum(dayCounts),
  ]);
  return periods.map((period, index) => ({
    description: `${horseName}: ${LIVERY_TYPE_NAMES[type]}, ${describePeriod(period, monthDayCount)}`,
    quantity: 1,
    unitCents: shares[index],
    source: { contractId, monthlyFeeCents, period },
  }));
};

/**
 * Returns the drafts that the run for `month` writes, as `{clientId, draft, lines}`.
 * `draft` is the client's existing draft, if any, and `lines` replace its lines.
 *
 * - `invoices`: those with that `billingMonth`, except void ones.
 * - `extras`: the unbilled ones.
 * - `contracts`: at least those that cover a day of `month` or own one of `extras`.
 */
export const planMonthEnd = ({ month, contracts, extras, invoices }) => {
  const monthPeriod = getMonthPeriod(month);
  const contractsByClientId = group(
    sort(contracts, contract => getNameKey(contract.horseName)),
    contract => contract.clientId,
  );
  const invoicesByClientId = group(invoices, invoice => invoice.clientId);
  const dueExtras = extras.filter(({ date }) => date <= monthPeriod.lastDate);
  const extrasByContractId = group(
    sort(dueExtras, extra => extra.date),
    extra => extra.contractId,
  );

  const planClient = clientId => {
    const clientContracts = contractsByClientId.get(clientId) ?? [];
    const clientInvoices = invoicesByClientId.get(clientId) ?? [];
    const draft = clientInvoices.find(invoice => invoice.status === 'draft');
    const keptLines = (draft?.lines ?? []).filter(
      line => !isLineOutdated(line, clientContracts),
    );
    const billedLines = clientInvoices.flatMap(invoice =>
      invoice === draft ? keptLines : invoice.lines,
    );
    const addedLines = clientContracts.flatMap(contract => [
      ...listLiveryLines(contract, monthPeriod, billedLines),
      ...(extrasByContractId.get(contract.id) ?? []).map(extra =>
        buildExtraLine(contract, extra),
      ),
    ]);
    // Lines past the limit stay unbilled until this draft has been sent.
    const lines = [...keptLines, ...addedLines].slice(0, MAX_INVOICE_LINES);
    return { clientId, draft, lines };
  };

  const clientIds = new Set([
    ...contractsByClientId.keys(),
    ...invoicesByClientId.keys(),
  ]);
  return Array.from(clientIds, planClient).filter(
    ({ draft, lines }) => !dequal(lines, draft?.lines ?? []),
  );
};
