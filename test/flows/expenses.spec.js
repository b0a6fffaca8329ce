import { getMonth } from '@hoofspoor/shared/books/months.js';
import { addMonthsToDate, toSastDate } from '@hoofspoor/shared/dates.js';
import { addLiveryHorses } from '../support/books.js';
import { createBooksYard, openHubTab } from '../support/booksFlows.js';
import { expect, test } from '../support/flows.js';
import { listRecords, postHorse } from '../support/records.js';

test('a manager adds an expense with a receipt offline, then edits and deletes it', async ({
  server,
  openPhone,
}) => {
  const { yard } = await createBooksYard(server);
  const contract = await yard.addContract(await yard.addClient());
  const ownHorse = await postHorse(yard.manager, { name: 'Bles' });
  const listExpenses = () => listRecords(yard.manager, 'expenses');
  const phone = await openHubTab(openPhone, yard, 'Expenses');
  const { page } = phone;
  await expect(page.getByText('No expenses this month')).toBeVisible();
  await phone.checkScreen('expenses-empty');

  await phone.setAirplaneMode(true);
  await phone.tapButton('Add expense');
  await phone.fillField('Amount paid', 'R1 285,50');
  await phone.selectOption('Vet');
  await phone.fillField('Supplier or details', 'Lameness check');
  await phone.checkScreen('expense-form');
  await phone.getButton(/^Horse/).click();
  await phone.selectOption('Storm');
  await phone.getButton(/Add photo/).click();
  await phone.choosePhoto(phone.getButton(/library/i));
  await expect(phone.getButton(/Remove photo/)).toBeVisible();
  await phone.tapButton('Save');
  await expect(page.getByText('R1,285.50 spent')).toBeVisible();
  await phone.setAirplaneMode(false);
  await expect.poll(listExpenses).toMatchObject([
    {
      amountCents: 1285_50,
      contractId: contract.id,
      photoKeys: [expect.any(String)],
    },
  ]);

  await phone.getButton(/Lameness check/).click();
  await expect(phone.getButton('Delete expense')).toBeVisible();
  await phone.checkScreen('expense');
  await phone.tapButton('Edit expense');
  await phone.getButton(/^Horse: Storm/).click();
  await phone.selectOption('Bles');
  await phone.tapButton('Save');
  await expect
    .poll(listExpenses)
    .toMatchObject([{ contractId: null, horseId: ownHorse.id }]);

  await phone.tapButton('Delete expense');
  await phone.confirmDialog('Delete');
  await phone.tapButton('Cost analysis');
  await expect(page.getByText('Nothing in this period')).toBeVisible();
  await phone.checkScreen('cost-analysis-empty');
});

test('cost analysis shows income against costs, categories and horses offline', async ({
  server,
  openPhone,
}) => {
  const { yard, books } = await createBooksYard(server);
  const [contract] = await addLiveryHorses(server, yard, 4);
  const today = toSastDate(Date.now());
  for (const monthOffset of [-3, -2, -1, 0]) {
    const date = addMonthsToDate(today, monthOffset);
    await books.runMonthEnd(getMonth(date));
    await books.addExpense({ date, amountCents: 7000_00 });
    await books.addExpense({ date, amountCents: 9000_00, category: 'wages' });
  }
  await books.addExpense({
    date: today,
    category: 'vet',
    contractId: contract.id,
  });
  await books.sendAllDrafts();
  const phone = await openHubTab(openPhone, yard, 'Expenses');
  const { page } = phone;
  await expect(page.getByText('R17,200 spent')).toBeVisible();
  await phone.checkScreen('expenses');

  await phone.setAirplaneMode(true);
  await phone.tapButton('Cost analysis');
  const incomeCard = page.getByTestId('income-card');
  await expect(incomeCard).toContainText('R34,000IncomeR99,200CostsR65,200');
  await phone.checkScreen('cost-analysis');
  await phone.selectOption('1 month');
  await expect(incomeCard).toContainText('R7,600IncomeR24,800CostsR17,200');
  await phone.getButton(/Storm 1/).scrollIntoViewIfNeeded();
  await phone.checkScreen('cost-analysis-horses');
  await phone.getButton(/Môreson 1.*R5,200/).click();
  await expect(page.getByRole('dialog')).toContainText(
    'Its own expensesR1,200Share of yard costsR4,000',
  );
  await phone.checkScreen('cost-analysis-horse-sheet');
});

test('the amount of a feed delivery is saved as an expense', async ({
  server,
  openPhone,
}) => {
  const { yard } = await createBooksYard(server);
  await yard.addFeedItem();
  const phone = await openHubTab(openPhone, yard, 'Feed');
  await phone.tapButton(/12% meal/);
  await phone.tapButton('Delivery');
  await phone.fillField('Quantity delivered', '20');
  await phone.fillField('Amount paid', '7 450,50');
  await phone.checkScreen('feed-delivery-amount');
  await phone.tapSheetButton('Save');
  await phone.tapButton('Back');
  await phone.selectHubTab('Expenses');

  await expect(phone.getButton(/12% meal.*R7,450.50/)).toBeVisible();
});
