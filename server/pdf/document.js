import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { applyTextStyle, FONTS } from './theme.js';

const A4_WIDTH = 595.28;
const BOTTOM_MARGIN = 64;
const FOOTER_OFFSET = 40;
const PAGE_NUMBER_WIDTH = 80;
const LINE_GAP = 2;

/** Shared by every route that renders a PDF, which blocks the event loop. */
export const PDF_RATE_LIMIT = { name: 'pdf', limit: 200, windowS: 60 * 60 };

export const MARGIN = 48;
export const CONTENT_WIDTH = A4_WIDTH - 2 * MARGIN;

/** Starts a new page unless `height` points fit on this one. Returns whether it did. */
export const ensureSpace = (document, height) => {
  const isOverflowing = document.y + height > document.page.maxY();
  if (isOverflowing) {
    document.addPage();
  }
  return isOverflowing;
};

const drawFooters = (document, footerText) => {
  const { count: pageCount } = document.bufferedPageRange();
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    document.switchToPage(pageIndex);
    const top = document.page.height - FOOTER_OFFSET;
    // An explicit height stops pdfkit from adding a page for text below the margin.
    const height = applyTextStyle(document, 'caption').currentLineHeight(true);
    document
      .text(footerText, MARGIN, top, {
        width: CONTENT_WIDTH - PAGE_NUMBER_WIDTH,
        height,
        ellipsis: true,
      })
      .text(`Page ${pageIndex + 1} of ${pageCount}`, MARGIN, top, {
        width: CONTENT_WIDTH,
        height,
        align: 'right',
      });
  }
};

/** Resolves with an A4 PDF as a Buffer. `drawContent(document)` may be async. */
export const renderPdf = async ({ title, footerText = title }, drawContent) => {
  const document = new PDFDocument({
    size: 'A4',
    margins: {
      top: MARGIN,
      left: MARGIN,
      right: MARGIN,
      bottom: BOTTOM_MARGIN,
    },
    bufferPages: true,
    lang: 'en-ZA',
    info: { Title: title, Creator: 'Hoofspoor' },
  });
  for (const [fontName, fontData] of Object.entries(FONTS)) {
    document.registerFont(fontName, fontData);
  }
  document.lineGap(LINE_GAP);
  await drawContent(document);
  drawFooters(document, footerText);
  document.end();
  return buffer(document);
};

export const sendPdf = (response, filename, content) =>
  response.attachment(filename).type('pdf').send(content);
