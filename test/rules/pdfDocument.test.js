import assert from 'node:assert/strict';
import { test } from 'node:test';
import { drawParagraph } from '../../server/pdf/blocks.js';
import { renderPdf } from '../../server/pdf/document.js';
import { extractPdfText } from '../support/pdf.js';

const renderText = text =>
  renderPdf({ title: 'Test' }, document => drawParagraph(document, text));

// All documents share one parsed font, and with it one glyph cache.
test('a letter stays searchable after an earlier PDF embedded it within an accented glyph', async () => {
  await renderText('Ñ Ž');
  assert.match(await extractPdfText(await renderText('NZ')), /NZ/);
});
