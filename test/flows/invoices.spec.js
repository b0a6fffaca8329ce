import { DAY_MS } from '@hoofspoor/shared/dates.js';
import { buildLine } from '../support/books.js';
import { createBooksYard, openHubTab } from '../support/booksFlows.js';
import { expect, test } from '../support/flows.js';
import { extractPdfText } from '../support/pdf.js';
import { openYardPhone } from '../support/yardFlows.js';

const fillLine = async (page, lineNumber, description, price) => {
  const line = page.getByRole('group', { name: `Line ${lineNumber}` });
  await line.getByLabel('Description').fill(description);
  await line.getByLabel('Price each').fill(price);
};

const recordPayment = async (phone, amount) => {
  await phone.tapButton('Record payment');
  if (amount) {
    await phone.fillField('Amount', amount);
  }
  await phone.tapSheetButton('Save');
};

test('acceptance 12: two lines of R500 total R1,000 with VAT, and fall overdue', async ({
  server,
  openPhone,
}) => {
  const { yard } = await createBooksYard(server);
  await yard.addClient();
  const phone = await openHubTab(openPhone, yard, 'Invoices');
  const { page } = phone;
  await expect(page.getByText('Nothing is unpaid')).toBeVisible();
  await phone.checkScreen('invoices-empty');

  await phone.tapButton('New invoice');
  await phone.tapButton('Save draft');
  await expect(page.getByRole('alert')).toHaveCount(3);
  await phone.checkScreen('invoice-form-errors');
  await phone.getButton(/^Client/).click();
  await phone.selectOption('Zoë le Roux');
  await fillLine(page, 1, 'Lesson', '500');
  await phone.tapButton('Add line');
  await fillLine(page, 2, 'Clipping', 'R500,00');
  await expect(page.getByTestId('running-total')).toContainText('TotalR1,000');
  await phone.checkScreen('invoice-form');
  await phone.tapButton('Save draft');

  await expect(page.getByTestId('invoice-lines')).toContainText(
    'TotalR1,000Includes 15% VATR130.43',
  );
  await phone.checkScreen('invoice-draft');
  await phone.tapButton('Send invoice');
  await phone.confirmDialog('Send');
  await expect(page.getByRole('heading', { name: 'INV-0001' })).toBeVisible();
  await expect(page.getByTestId('invoice-summary')).toContainText('Sent');

  await phone.advanceClock(8 * DAY_MS);
  await phone.restartApp();
  await phone.getButton(/Kiepersol Stables/).click();
  await phone.getButton(/R1,000 overdue/).click();
  await phone.getButton(/INV-0001/).click();
  await expect(page.getByTestId('invoice-summary')).toContainText('Overdue');
  await phone.checkScreen('invoice-overdue');
});

test('payments and a reversal recorded offline reach the server once', async ({
  server,
  openPhone,
}) => {
  const { yard, books } = await createBooksYard(server);
  const invoice = await books.addSentInvoice();
  const phone = await openHubTab(openPhone, yard, 'Invoices');
  const { page } = phone;
  const summary = page.getByTestId('invoice-summary');
  await phone.getButton(/INV-0001/).click();
  await phone.setAirplaneMode(true);

  await recordPayment(phone, '1000,01');
  await expect(page.getByText(/more than is still owed/)).toBeVisible();
  await phone.checkScreen('payment-sheet-error');
  await phone.fillField('Amount', '40');
  await phone.tapSheetButton('Save');
  await expect(summary).toContainText('R960Part paid');
  await phone.tapButton('Reverse the payment of R40');
  await phone.confirmDialog('Reverse');
  await expect(summary).toContainText('R1,000Sent');
  await recordPayment(phone, '400,50');
  await expect(summary).toContainText('R599.50Part paid');
  await phone.getButton('Void invoice').scrollIntoViewIfNeeded();
  await phone.checkScreen('invoice-payments');
  await recordPayment(phone);
  await expect(summary).toContainText('R1,000Paid');

  await phone.setAirplaneMode(false);
  await expect
    .poll(async () =>
      (await books.getInvoice(invoice)).payments.map(
        entry => entry.amountCents,
      ),
    )
    .toEqual([40_00, -40_00, 400_50, 599_50]);
  await phone.tapButton('Share PDF');
  await expect.poll(phone.listShares).toHaveLength(1);

  await phone.tapButton('Back');
  await phone.tapButton('CSV');
  await phone.selectOption('Payments');
  await phone.checkScreen('csv-sheet');
  await phone.tapSheetButton('Share CSV');
  await expect.poll(phone.listShares).toHaveLength(2);
  const [pdf, csv] = await phone.listShares();
  expect(await extractPdfText(pdf.buffer)).toMatch(/Balance due\s+R0\.00/);
  expect(csv.buffer.toString()).toContain('Zoë le Roux,Reversal,EFT,,-40.00');
});

test('a manager voids an invoice, and edits and deletes its replacement', async ({
  server,
  openPhone,
}) => {
  const { yard, books } = await createBooksYard(server, { paymentTermDays: 0 });
  await books.addSentInvoice({
    client: await yard.addClient({
      name: 'Highveld Polo and Polocrosse Syndicate (Pty) Ltd',
    }),
    lines: [buildLine({ quantity: 12.5, unitCents: 10_250_50 }), buildLine()],
  });
  const phone = await openHubTab(openPhone, yard, 'Calendar', {
    textScale: 1.3,
  });
  const summary = phone.page.getByTestId('invoice-summary');
  await phone.getButton(/Invoice due/).click();
  await phone.tapButton('Void invoice');
  await phone.confirmDialog('Void invoice');
  await expect(summary).toContainText('Voided');
  await summary.scrollIntoViewIfNeeded();
  await phone.checkScreen('invoice-void-large-text');

  await phone.tapButton('Draft a replacement');
  await phone.tapButton('Save draft');
  await expect(summary).toContainText('R128,631.25Draft');
  await phone.tapButton('Edit draft');
  await fillLine(phone.page, 1, 'Discount', '-50');
  await phone.tapButton('Save draft');
  await expect(phone.page.getByText(/cannot be less than R0/)).toBeVisible();
  await phone.tapButton('Remove line 1');
  await phone.tapButton('Save draft');
  await expect(summary).toContainText('R500Draft');
  await phone.tapButton('Delete draft');
  await phone.confirmDialog('Delete');
  await expect(phone.getButton(/Invoice due/)).toHaveCount(0);
  await expect.poll(books.listInvoices).toMatchObject([{ status: 'void' }]);
});

test('a Free client sees only their own sent invoice, with bank details', async ({
  server,
  openPhone,
}) => {
  const { yard, books } = await createBooksYard(server);
  const { client, user } = await yard.addLinkedClient();
  await yard.addContract(client);
  await books.addSentInvoice({ client });
  await books.addSentInvoice();
  await books.addDraft({ client });
  const phone = await openYardPhone(openPhone, user);
  const { page } = phone;
  await phone.getButton(/My yard/).click();
  await expect(page.getByTestId('balance-card')).toContainText(
    'Balance dueR1,000',
  );
  await expect(phone.getButton(/R1,000/)).toHaveCount(1);
  await phone.getButton(/INV-0001/).scrollIntoViewIfNeeded();
  await phone.checkScreen('my-yard-invoices');

  await phone.getButton(/INV-0001/).click();
  await page.getByText('62001234567').scrollIntoViewIfNeeded();
  await expect(phone.getButton(/Record payment|Void/)).toHaveCount(0);
  await phone.checkScreen('invoice-client');
});

test('after a downgrade the books stay readable, and writing opens the Paywall', async ({
  server,
  openPhone,
}) => {
  const { yard, books } = await createBooksYard(server);
  await books.addSentInvoice();
  await server.setTier(yard.manager, 'basic');
  const phone = await openHubTab(openPhone, yard, 'Invoices');
  await expect(phone.getButton('See plans')).toBeVisible();
  await phone.checkScreen('invoices-locked');
  await phone.getButton(/INV-0001/).click();
  await phone.tapButton('Record payment');
  await expect(phone.getButton(/Restore/)).toBeVisible();
});
