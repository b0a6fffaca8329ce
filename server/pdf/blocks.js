// Each block draws at `document.y`, across the content width, and leaves `y` below itself.
import { HOOFPRINT_PATHS } from '@hoofspoor/shared/brand.js';
import { max, sum } from 'd3-array';
import { CONTENT_WIDTH, ensureSpace, MARGIN } from './document.js';
import { applyTextStyle, COLORS } from './theme.js';

export const BLOCK_GAP = 18;
const PARAGRAPH_GAP = 6;
const COLUMN_GAP = 20;
const MARK_SIZE = 40;
const MARK_VIEW_BOX_SIZE = 100;
const MIN_SECTION_HEIGHT = 80;

// Inter has no glyph for a tab or a carriage return.
const normalizeWhitespace = text =>
  String(text).replace(/\r\n?/g, '\n').replaceAll('\t', ' ');

const omitBlankSpans = spans => spans.filter(({ text }) => (text ?? '') !== '');

/** A span is `{text, style}`; spans stack vertically, and blank ones are skipped. */
export const measureSpans = (document, spans, width) =>
  sum(omitBlankSpans(spans), ({ text, style }) =>
    applyTextStyle(document, style).heightOfString(normalizeWhitespace(text), {
      width,
    }),
  );

export const drawSpans = (
  document,
  spans,
  { left = MARGIN, width = CONTENT_WIDTH, align } = {},
) => {
  for (const { text, style } of omitBlankSpans(spans)) {
    applyTextStyle(document, style).text(
      normalizeWhitespace(text),
      left,
      document.y,
      { width, align },
    );
  }
};

export const drawRule = document =>
  document
    .moveTo(MARGIN, document.y)
    .lineTo(MARGIN + CONTENT_WIDTH, document.y)
    .lineWidth(0.5)
    .stroke(COLORS.line);

const drawHoofprint = document => {
  document
    .save()
    .translate(MARGIN + CONTENT_WIDTH - MARK_SIZE, document.y)
    .scale(MARK_SIZE / MARK_VIEW_BOX_SIZE);
  for (const path of HOOFPRINT_PATHS) {
    document.path(path).fill(COLORS.accent);
  }
  document.restore();
};

export const drawHeader = (document, { title, subtitle }) => {
  const markBottom = document.y + MARK_SIZE;
  drawHoofprint(document);
  drawSpans(
    document,
    [
      { text: title, style: 'title' },
      { text: subtitle, style: 'secondary' },
    ],
    { width: CONTENT_WIDTH - MARK_SIZE - COLUMN_GAP },
  );
  document.y = Math.max(document.y, markBottom) + BLOCK_GAP;
  drawRule(document);
  document.y += BLOCK_GAP;
};

export const drawParagraph = (document, text, style = 'body') => {
  drawSpans(document, [{ text, style }]);
  document.y += PARAGRAPH_GAP;
};

export const drawSectionTitle = (document, title) => {
  document.y += PARAGRAPH_GAP;
  ensureSpace(document, MIN_SECTION_HEIGHT);
  drawParagraph(document, title, 'section');
};

/** Draws `[{label, heading?, lines?}]` side by side, as for the parties to a document. */
export const drawColumns = (document, columns) => {
  const width = (CONTENT_WIDTH + COLUMN_GAP) / columns.length - COLUMN_GAP;
  const spanLists = columns.map(({ label, heading, lines = [] }) => [
    { text: label.toUpperCase(), style: 'label' },
    { text: heading, style: 'strong' },
    ...lines.map(text => ({ text, style: 'body' })),
  ]);
  const height = max(spanLists, spans => measureSpans(document, spans, width));
  ensureSpace(document, height);
  const top = document.y;
  spanLists.forEach((spans, index) => {
    document.y = top;
    drawSpans(document, spans, {
      left: MARGIN + index * (width + COLUMN_GAP),
      width,
    });
  });
  document.y = top + height + BLOCK_GAP;
};
