import { getLineCents } from '@hoofspoor/shared/books/amounts.js';
import {
  formatInvoiceNumber,
  getBalanceCents,
} from '@hoofspoor/shared/books/invoices.js';
import { formatRand } from '@hoofspoor/shared/money.js';
import {
  BLOCK_GAP,
  drawColumns,
  drawHeader,
  drawParagraph,
  drawSectionTitle,
  drawSpans,
} from './blocks.js';
import { CONTENT_WIDTH, ensureSpace, MARGIN, renderPdf } from './document.js';
import { describeParty, formatLongDate } from './format.js';
import { CELL_PADDING, drawTable } from './table.js';
import { COLORS } from './theme.js';

const TOTALS_WIDTH = 260;
const TOTAL_ROW_HEIGHT = 26;

const formatAmount = cents => formatRand(cents, { alwaysShowCents: true });

const getHeading = ({ status, vatPercent }) => {
  if (status === 'draft') {
    return 'Draft invoice';
  }
  const heading = vatPercent > 0 ? 'Tax Invoice' : 'Invoice';
  return status === 'void' ? `${heading} (void)` : heading;
};

const getNumberText = ({ number }) =>
  number ? formatInvoiceNumber(number) : 'Not yet issued';

const drawLines = (document, { lines, vatPercent }) =>
  drawTable(document, {
    columns: [
      {
        label:
          vatPercent > 0 ? 'Description (prices include VAT)' : 'Description',
      },
      { label: 'Qty', width: 56, align: 'right' },
      { label: 'Unit price', width: 92, align: 'right' },
      { label: 'Amount', width: 92, align: 'right' },
    ],
    rows: lines.map(line => [
      line.description,
      String(line.quantity),
      formatAmount(line.unitCents),
      formatAmount(getLineCents(line)),
    ]),
  });

const listTotalRows = invoice => {
  const { totalCents, vatCents, vatPercent, paidCents } = invoice;
  const vatRows = [
    { label: 'Total excluding VAT', cents: totalCents - vatCents },
    { label: `VAT at ${vatPercent}%`, cents: vatCents },
  ];
  const paymentRows = [
    { label: 'Paid', cents: paidCents },
    { label: 'Balance due', cents: getBalanceCents(invoice), isStrong: true },
  ];
  return [
    ...(vatPercent > 0 ? vatRows : []),
    { label: 'Total', cents: totalCents, isStrong: true },
    ...(paidCents > 0 ? paymentRows : []),
  ];
};

const drawTotals = (document, rows) => {
  const left = MARGIN + CONTENT_WIDTH - TOTALS_WIDTH;
  const box = {
    left: left + CELL_PADDING,
    width: TOTALS_WIDTH - 2 * CELL_PADDING,
  };
  ensureSpace(document, rows.length * TOTAL_ROW_HEIGHT);
  for (const { label, cents, isStrong } of rows) {
    const top = document.y;
    const style = isStrong ? 'strong' : 'body';
    if (isStrong) {
      document
        .roundedRect(left, top, TOTALS_WIDTH, TOTAL_ROW_HEIGHT, 4)
        .fill(COLORS.fill);
    }
    document.y = top + CELL_PADDING;
    drawSpans(document, [{ text: label, style }], box);
    document.y = top + CELL_PADDING;
    drawSpans(document, [{ text: formatAmount(cents), style }], {
      ...box,
      align: 'right',
    });
    document.y = top + TOTAL_ROW_HEIGHT;
  }
  document.y += BLOCK_GAP;
};

const drawBankDetails = (document, invoice) => {
  const { seller } = invoice;
  drawSectionTitle(document, 'Bank details');
  drawColumns(
    document,
    [
      {
        label: 'Account',
        heading: seller.bankAccountNumber,
        lines: [seller.bankAccountName],
      },
      { label: 'Bank', heading: seller.bankName },
      { label: 'Branch code', heading: seller.bankBranchCode },
      { label: 'Reference', heading: getNumberText(invoice) },
    ].filter(column => column.heading),
  );
};

/** A draft must first be given the fields of `buildIssueFields`. */
export const renderInvoicePdf = invoice => {
  const { seller, buyer, voidDate } = invoice;
  const heading = getHeading(invoice);
  const numberText = getNumberText(invoice);

  return renderPdf(
    { title: `${heading} · ${numberText} · ${seller.name}` },
    document => {
      drawHeader(document, { title: heading, subtitle: seller.name });
      if (voidDate) {
        drawParagraph(
          document,
          `Cancelled on ${formatLongDate(voidDate)}. Nothing is payable on this invoice.`,
          'danger',
        );
        document.y += BLOCK_GAP;
      }
      drawColumns(document, [
        describeParty('From', seller),
        describeParty('To', buyer),
      ]);
      drawColumns(document, [
        { label: 'Invoice number', heading: numberText },
        { label: 'Issue date', heading: formatLongDate(invoice.issueDate) },
        { label: 'Due date', heading: formatLongDate(invoice.dueDate) },
        { label: 'Total', heading: formatAmount(invoice.totalCents) },
      ]);
      drawLines(document, invoice);
      drawTotals(document, listTotalRows(invoice));
      if (seller.bankAccountNumber && !voidDate) {
        drawBankDetails(document, invoice);
      }
      if (invoice.note) {
        drawSectionTitle(document, 'Note');
        drawParagraph(document, invoice.note);
      }
    },
  );
};
