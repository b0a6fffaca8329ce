import { max, sort, sum } from 'd3-array';
import { BLOCK_GAP, drawRule, drawSpans, measureSpans } from './blocks.js';
import { CONTENT_WIDTH, ensureSpace, MARGIN } from './document.js';
import { COLORS } from './theme.js';

export const CELL_PADDING = 7;
// A taller row is split across pages instead of being moved to the next one.
const MAX_UNBROKEN_ROW_HEIGHT = 300;

const layOutColumns = columns => {
  const flexibleWidth =
    (CONTENT_WIDTH - sum(columns, column => column.width)) /
    columns.filter(column => !column.width).length;
  const widths = columns.map(column => column.width ?? flexibleWidth);
  return columns.map(({ align }, index) => ({
    align,
    left: MARGIN + sum(widths.slice(0, index)) + CELL_PADDING,
    width: widths[index] - 2 * CELL_PADDING,
  }));
};

const layOutRow = (document, boxes, values, style) => {
  const cells = values.map((value, index) => {
    const box = boxes[index];
    const spans = Array.isArray(value) ? value : [{ text: value, style }];
    return { box, spans, height: measureSpans(document, spans, box.width) };
  });
  return { cells, height: max(cells, cell => cell.height) + 2 * CELL_PADDING };
};

const drawRow = (document, row) => {
  const top = document.y + CELL_PADDING;
  // The tallest cell is drawn last, because only it may continue on further pages.
  for (const { spans, box } of sort(row.cells, cell => cell.height)) {
    document.y = top;
    drawSpans(document, spans, box);
  }
  document.y += CELL_PADDING;
};

const drawHeaderRow = (document, row) => {
  document
    .roundedRect(MARGIN, document.y, CONTENT_WIDTH, row.height, 4)
    .fill(COLORS.fill);
  drawRow(document, row);
};

/**
 * Draws a table whose header repeats after a page break; nothing without rows.
 * A column is `{label, width?, align?}`; those without a width share the rest.
 * A row is an array of cells, each a string or an array of `{text, style}` spans.
 */
export const drawTable = (document, { columns, rows }) => {
  const boxes = layOutColumns(columns);
  const labels = columns.map(column => column.label.toUpperCase());
  const headerRow = layOutRow(document, boxes, labels, 'label');

  rows.forEach((values, rowIndex) => {
    const row = layOutRow(document, boxes, values, 'body');
    const isFirstRow = rowIndex === 0;
    const hasNewPage = ensureSpace(
      document,
      Math.min(row.height, MAX_UNBROKEN_ROW_HEIGHT) +
        (isFirstRow ? headerRow.height : 0),
    );
    if (isFirstRow || hasNewPage) {
      drawHeaderRow(document, headerRow);
    }
    drawRow(document, row);
    drawRule(document);
  });
  document.y += BLOCK_GAP;
};
