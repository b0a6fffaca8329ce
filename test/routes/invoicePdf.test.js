import assert from 'node:assert/strict';
import { test } from 'node:test';
import { range } from 'd3-array';
import { PDF_RATE_LIMIT } from '../../server/pdf/document.js';
import { buildLine, createBooksApi } from '../support/books.js';
import { setUpBooksSuite } from '../support/booksSuite.js';
import { extractPdfText } from '../support/pdf.js';
import { createYard } from '../support/yard.js';

const suite = setUpBooksSuite();

const readPdfText = async (invoice, { manager } = suite.yard) =>
  extractPdfText(
    (await manager.api.get(`/api/invoices/${invoice.id}/pdf`)).body,
  );

const assertContainsAll = (text, expectedTexts) =>
  assert.deepEqual(
    expectedTexts.filter(expectedText => !text.includes(expectedText)),
    [],
  );

test('a tax invoice shows both parties, the VAT, the total and bank details', async () => {
  const client = await suite.yard.addClient({
    name: 'Tšepo Müller-Ṱhavhani',
    address: '7 Reënboog Street',
    vatNumber: '4987654321',
  });
  const text = await readPdfText(await suite.books.addSentInvoice({ client }));
  assertContainsAll(text, [
    'Tax Invoice',
    'INV-0001',
    '10 March 2030',
    'Kiepersol Stables',
    '14 Maple Road',
    '4123456789',
    'Tšepo Müller-Ṱhavhani',
    '7 Reënboog Street',
    '4987654321',
    'R869.57',
    'R130.43',
    'R1,000.00',
    '62001234567',
    '250655',
  ]);
});

test('a yard without a VAT number prints "Invoice" and no VAT', async () => {
  const yard = await createYard(suite.server, { vatNumber: null });
  const text = await readPdfText(
    await createBooksApi(yard).addSentInvoice(),
    yard,
  );
  assert.match(text, /^Invoice$/m);
  assert.doesNotMatch(text, /Tax|VAT/);
});

test('a long invoice keeps every line across pages', async () => {
  const descriptions = range(100, 220).map(index => `Lesson ${index}`);
  const invoice = await suite.books.addSentInvoice({
    lines: descriptions.map(description => buildLine({ description })),
  });
  assertContainsAll(await readPdfText(invoice), [
    ...descriptions,
    'Page 5 of',
    'R60,000.00',
  ]);
});

test('a part-paid invoice shows its balance', async () => {
  const invoice = await suite.books.addSentInvoice();
  await suite.books.recordPayment(invoice, { amountCents: 400_50 });
  assert.match(await readPdfText(invoice), /Balance due\s+R599\.50/);
});

test('a draft is not headed "Tax Invoice"', async () => {
  const text = await readPdfText(await suite.books.addDraft());
  assert.match(text, /Draft invoice/);
  assert.doesNotMatch(text, /Tax Invoice/);
});

test('a void invoice says that nothing is payable', async () => {
  const invoice = await suite.books.addSentInvoice();
  await suite.books.postAction(invoice, 'void');
  assert.match(await readPdfText(invoice), /Nothing is payable/);
});

test('a PDF above the hourly limit is refused', async () => {
  const { books, server, yard } = suite;
  const invoice = await books.addSentInvoice();
  await server.context.rateLimits.consume(
    PDF_RATE_LIMIT,
    yard.manager.id,
    PDF_RATE_LIMIT.limit,
  );

  const { status } = await yard.manager.api.get(
    `/api/invoices/${invoice.id}/pdf`,
  );

  assert.equal(status, 429);
});
