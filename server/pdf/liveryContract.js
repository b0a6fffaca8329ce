import { getPlanDailyKg } from '@hoofspoor/shared/feedUsage.js';
import { LIVERY_TYPE_NAMES } from '@hoofspoor/shared/livery.js';
import { getRate, listLaterRates } from '@hoofspoor/shared/liveryRates.js';
import { formatRand } from '@hoofspoor/shared/money.js';
import {
  drawColumns,
  drawHeader,
  drawParagraph,
  drawSectionTitle,
} from './blocks.js';
import { ensureSpace, renderPdf } from './document.js';
import { describeParty, formatLongDate } from './format.js';
import { drawTable } from './table.js';

const SIGNATURES_HEIGHT = 130;
const SIGNATURE_LINE = '_'.repeat(34);

const formatDayCount = dayCount =>
  `${dayCount} ${dayCount === 1 ? 'day' : 'days'}`;

const describeLaterRate = ({ firstMonth, type, monthlyFeeCents }) =>
  `From ${formatLongDate(`${firstMonth}-01`)}: ${LIVERY_TYPE_NAMES[type]} at ${formatRand(monthlyFeeCents)} a month.`;

const drawSummary = (document, { stable, contract, month }) => {
  const { type, monthlyFeeCents } = getRate(contract, month);
  const { endDate, depositCents } = contract;
  drawColumns(document, [
    { label: 'Horse', heading: contract.horseName },
    { label: 'Livery', heading: LIVERY_TYPE_NAMES[type] },
    { label: 'First day', heading: formatLongDate(contract.startDate) },
    {
      label: 'Last day',
      heading: endDate ? formatLongDate(endDate) : 'Open-ended',
    },
  ]);
  drawColumns(document, [
    {
      label: 'Monthly fee',
      heading: formatRand(monthlyFeeCents),
      lines: [stable.vatNumber && 'VAT included'],
    },
    {
      label: 'Deposit',
      heading: depositCents ? formatRand(depositCents) : 'None',
    },
    {
      label: 'Payable within',
      heading: formatDayCount(stable.paymentTermDays),
    },
    { label: 'Notice period', heading: formatDayCount(contract.noticeDays) },
  ]);
  for (const rate of listLaterRates(contract, month)) {
    drawParagraph(document, describeLaterRate(rate));
  }
};

const drawFeedPlan = (document, plans) => {
  drawSectionTitle(document, 'Current feed plan');
  drawTable(document, {
    columns: [
      { label: 'Feed' },
      { label: 'Fed' },
      { label: 'Per feed', width: 80, align: 'right' },
      { label: 'Per day', width: 80, align: 'right' },
    ],
    rows: plans.map(plan => [
      plan.feedName,
      plan.meals.join(', '),
      `${plan.amountPerFeedKg} kg`,
      `${getPlanDailyKg(plan)} kg`,
    ]),
  });
};

const drawSignatures = (document, stable, client) => {
  const lines = [`\nSigned ${SIGNATURE_LINE}`, `\nDate ${SIGNATURE_LINE}`];
  ensureSpace(document, SIGNATURES_HEIGHT);
  drawSectionTitle(document, 'Signatures');
  drawColumns(document, [
    { label: 'For the yard', heading: stable.name, lines },
    { label: 'The client', heading: client.name, lines },
  ]);
};

/** Shows the rate of `month`, and the rates that start after it. */
export const renderContractPdf = ({ stable, client, contract, plans, month }) =>
  renderPdf(
    { title: `Livery contract for ${contract.horseName} at ${stable.name}` },
    document => {
      drawHeader(document, {
        title:
          contract.status === 'onboarding'
            ? 'Draft livery contract'
            : 'Livery contract',
        subtitle: `${contract.horseName} at ${stable.name}`,
      });
      drawColumns(document, [
        describeParty('The yard', stable),
        describeParty('The client', client),
      ]);
      drawSummary(document, { stable, contract, month });
      drawSectionTitle(document, 'Terms');
      drawParagraph(document, contract.terms);
      drawParagraph(
        document,
        'The fee is invoiced monthly. A part of a month is charged by the day.',
      );
      if (plans.length > 0) {
        drawFeedPlan(document, plans);
      }
      drawSignatures(document, stable, client);
    },
  );
