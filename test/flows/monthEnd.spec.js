import { sumTotals } from '@hoofspoor/shared/books/invoices.js';
import { getDueMonth } from '@hoofspoor/shared/books/monthEnd.js';
import { getMonth, shiftMonth } from '@hoofspoor/shared/books/months.js';
import { toSastDate } from '@hoofspoor/shared/dates.js';
import { range, sort } from 'd3-array';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { addLiveryHorses } from '../support/books.js';
import { createBooksYard, openHubTab } from '../support/booksFlows.js';
import { expect, test } from '../support/flows.js';
import { openYardPhone } from '../support/yardFlows.js';

const MAX_TAP_COUNT = 10;

/** Counts every pointer press on the page from now on. */
const startTapCounter = async page => {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    document.addEventListener('pointerdown', () => (state.tapCount += 1), true);
    return state;
  });
  return () => counter.evaluate(state => state.tapCount);
};

test('a 40-horse yard is billed in at most ten taps from opening the app', async ({
  server,
  openPhone,
}) => {
  test.slow();
  const { yard, books } = await createBooksYard(server);
  const contracts = await addLiveryHorses(server, yard, 40);
  for (const contract of contracts.slice(0, 3)) {
    await books.addExtra(contract, { unitCents: 850_50 });
  }
  const phone = await openYardPhone(openPhone, yard.manager);
  const getTapCount = await startTapCounter(phone.page);
  const summary = phone.page.getByTestId('month-end-summary');

  await phone.getButton(/Kiepersol Stables · 40 horses/).click();
  await expect(phone.getButton(/Time for month-end/)).toBeVisible();
  await phone.checkScreen('month-end-alert');
  await phone.getButton(/Time for month-end/).click();
  await expect(summary).toContainText('To bill 20 clientsR250,551.50');
  await phone.checkScreen('month-end-plan');
  await phone.tapButton('Draft 20 invoices');
  await expect(summary).toContainText('20 drafts to reviewR250,551.50');
  await phone.checkScreen('month-end-review');
  await phone.tapButton('Send all');
  await phone.confirmDialog('Send');
  await expect(summary).toContainText('All billed, in 20 invoices');
  await phone.checkScreen('month-end-done');

  expect(await getTapCount()).toBeGreaterThan(0);
  expect(await getTapCount()).toBeLessThanOrEqual(MAX_TAP_COUNT);
  const invoices = await books.listInvoices();
  expect(sort(invoices.map(invoice => invoice.number))).toEqual(range(1, 21));
  expect(sumTotals(invoices)).toBe(250_551_50);

  await phone.tapButton('Back');
  await phone.getButton(/Owed to you.*R250,551.50/).click();
  await expect(phone.getButton(/INV-0020/)).toBeVisible();
  await phone.checkScreen('invoices');
  await phone.selectOption('Balances');
  await phone.getButton(/André Coetzee 1 .*R14,101/).click();
  await expect(phone.getButton(/INV-0001/)).toBeVisible();
  await phone.checkScreen('client-invoices');

  for (const { clientId } of invoices) {
    const { attachments } = await server.mailbox.waitForMessage({
      to: `${clientId}@example.test`,
      timeoutMs: 60_000,
    });
    expect(attachments).toHaveLength(1);
  }
});

test('extras logged offline are billed by the next month-end', async ({
  server,
  openPhone,
}) => {
  const { yard, books } = await createBooksYard(server);
  const contracts = await addLiveryHorses(server, yard, 4);
  await books.runMonthEnd(getDueMonth(toSastDate(Date.now())));
  await books.sendAllDrafts();
  const phone = await openHubTab(openPhone, yard, 'Invoices');
  const { page } = phone;
  const summary = page.getByTestId('month-end-summary');
  await phone.getButton(/^Extras/).click();
  await expect(page.getByText('No extras to bill')).toBeVisible();
  await phone.checkScreen('extras-empty');

  await phone.setAirplaneMode(true);
  await phone.tapButton('Log extra');
  await phone.getButton(/^Horses/).click();
  for (const name of ['Môreson 1', 'Storm 1', 'Storm 2']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await phone.tapSheetButton('Done');
  await phone.fillField('Price each', '780,50');
  await phone.checkScreen('extra-form');
  await phone.tapButton('Save');
  await expect(page.getByText('R2,341.50 waiting')).toBeVisible();
  await phone.checkScreen('extras');

  await phone.getButton(/Storm 1/).click();
  await phone.fillField('Price each', '1 150');
  await phone.tapButton('Save');
  await phone.getButton(/Storm 2/).click();
  await phone.tapButton('Delete');
  await phone.confirmDialog('Delete');
  await expect(page.getByText('R1,930.50 waiting')).toBeVisible();
  await phone.tapButton('Back');
  await phone.getButton(/^Month-end/).click();
  await phone.tapButton('Next month');
  await expect(summary).toContainText('2 extrasR1,930.50');
  await expect(page.getByText(/need signal/)).toBeVisible();
  await phone.checkScreen('month-end-offline');

  await phone.setAirplaneMode(false);
  await phone.tapButton('Draft 2 invoices');
  await expect(summary).toContainText('2 drafts to reviewR26,730.50');
  await yard.manager.api.patch(`/api/livery-contracts/${contracts[0].id}`, {
    monthlyFeeCents: 6500_00,
  });
  await phone.tapButton('Send all');
  await phone.confirmDialog('Send');
  await expect(page.getByText(/A contract has changed/)).toBeVisible();
  await phone.checkScreen('month-end-outdated');
  await phone.tapButton('Update drafts');
  await expect(summary).toContainText('2 drafts to reviewR27,030.50');
});

test('fees raised from next month leave the due month at the old fee', async ({
  server,
  openPhone,
}) => {
  const { yard, books } = await createBooksYard(server);
  await addLiveryHorses(server, yard, 4);
  const nextMonth = shiftMonth(getMonth(toSastDate(Date.now())), 1);
  const phone = await openHubTab(openPhone, yard, 'Livery');
  await phone.tapButton('Change fees');
  await phone.fillField('New monthly fee', '6 650');
  await phone.tapButton(/Applies from/);
  await phone.selectOption(format(parseISO(nextMonth), 'MMMM yyyy'));
  await phone.checkScreen('change-fees');
  await phone.tapSheetButton('Change for 4 horses');
  await phone.tapButton(/Storm 1.*R6,200/);
  await expect(phone.page.getByText('Full livery · R6,650')).toBeVisible();
  await phone.checkScreen('livery-contract-later-rate');
  await phone.tapButton('Back');

  await phone.selectHubTab('Overview');
  await phone.tapButton(/Time for month-end/);
  await phone.tapButton('Draft 2 invoices');
  await expect(phone.getButton('Send all')).toBeVisible();
  await books.runMonthEnd(nextMonth);

  expect(sumTotals(await books.listInvoices())).toBe(4 * (6200_00 + 6650_00));
});

test('month-end points to a month that was skipped', async ({
  server,
  openPhone,
}) => {
  const { yard } = await createBooksYard(server);
  await addLiveryHorses(server, yard, 2);
  const startTime = `${shiftMonth(getMonth(toSastDate(Date.now())), 1)}-26T08:00:00Z`;
  const phone = await openHubTab(openPhone, yard, 'Overview', { startTime });
  await phone.tapButton(/Time for month-end/);

  await phone.tapButton(/still has livery to invoice/);

  await expect(phone.getButton('still has livery to invoice')).toBeHidden();
  await expect(phone.getButton('Draft 1 invoice')).toBeVisible();
});

test('an extra that missed the sent invoices does not prompt for that month again', async ({
  server,
  openPhone,
}) => {
  const { yard, books } = await createBooksYard(server);
  const [contract] = await addLiveryHorses(server, yard, 2);
  await books.runMonthEnd(getDueMonth(toSastDate(Date.now())));
  const phone = await openHubTab(openPhone, yard, 'Overview');
  await expect(phone.getButton('Time for month-end')).toBeVisible();

  await books.addExtra(contract);
  await books.sendAllDrafts();

  await expect(phone.getButton('Time for month-end')).toBeHidden();
});
