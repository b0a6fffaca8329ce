import { createBooksYard, openHubTab } from '../support/booksFlows.js';
import { getRelativeDate } from '../support/dates.js';
import { expect, test } from '../support/flows.js';
import { listRecords } from '../support/records.js';
import { buildBookingValues } from '../support/yard.js';

/** A yard with one record of each type, and no charges. */
const createPopulatedYard = async server => {
  const { yard, books } = await createBooksYard(server);
  const contract = await yard.addContract(await yard.addClient());
  await yard.addFeedPlan(await yard.addFeedItem(), { contractId: contract.id });
  await yard.addRecord(
    'arena-bookings',
    buildBookingValues(
      await yard.addArena(),
      getRelativeDate(1),
      '10:00',
      '11:00',
    ),
  );
  const member = await yard.addGroupMember({ displayName: 'Thabo Nkosi' });
  await yard.addRecord('stable-staff', { userId: member.id });
  return { yard, books, contract };
};

const expectNoRecords = (yard, typeName) =>
  expect.poll(() => listRecords(yard.manager, typeName)).toEqual([]);

for (const { typeName, tabName, buttonNames, confirmLabel = 'Delete' } of [
  {
    typeName: 'feed-plans',
    tabName: 'Livery',
    buttonNames: [/Storm/, /12% meal/, 'Delete'],
  },
  {
    typeName: 'feed-items',
    tabName: 'Feed',
    buttonNames: [/12% meal/, 'Delete feed'],
  },
  {
    typeName: 'arenas',
    tabName: 'Arenas',
    buttonNames: ['Edit Dressage arena', 'Delete'],
  },
  {
    typeName: 'stable-staff',
    tabName: 'Overview',
    buttonNames: ['Stable settings', 'Remove Thabo Nkosi'],
    confirmLabel: 'Remove',
  },
]) {
  test(`the owner deletes ${typeName}`, async ({ server, openPhone }) => {
    const { yard } = await createPopulatedYard(server);
    const phone = await openHubTab(openPhone, yard, tabName);
    for (const name of buttonNames) {
      await phone.tapButton(name);
    }
    await phone.confirmDialog(confirmLabel);

    await expectNoRecords(yard, typeName);
    await expect(phone.page.getByRole('dialog')).toBeHidden();
  });
}

test('the owner deletes an unbilled contract, then its client', async ({
  server,
  openPhone,
}) => {
  const { yard } = await createPopulatedYard(server);
  const phone = await openHubTab(openPhone, yard, 'Livery');
  await phone.selectOption('Clients');
  await phone.tapButton(/Zoë le Roux/);
  await phone.tapButton(/^Storm/);
  await phone.tapButton('Delete contract');
  await phone.confirmDialog('Delete');
  await phone.tapButton('Delete client');
  await phone.confirmDialog('Delete');

  await expect(phone.page.getByText('No livery horses yet')).toBeVisible();
  await expectNoRecords(yard, 'livery-clients');
});

test('deleting a billed contract is refused without signal too', async ({
  server,
  openPhone,
}) => {
  const { yard, books } = await createPopulatedYard(server);
  await books.runMonthEnd('2024-02');
  const phone = await openHubTab(openPhone, yard, 'Livery');
  await phone.tapButton(/Storm/);
  await phone.setAirplaneMode(true);
  await phone.tapButton('Delete contract');

  await expect(phone.page.getByText(/End it instead/)).toBeVisible();
});

test('the owner deletes a stable that has books', async ({
  server,
  openPhone,
}) => {
  const { yard, books, contract } = await createPopulatedYard(server);
  await books.addExtra(contract);
  await books.addExpense({ contractId: contract.id });
  await books.runMonthEnd('2024-02');
  await books.sendAllDrafts();
  await books.recordPayment((await books.listInvoices())[0]);
  const phone = await openHubTab(openPhone, yard, 'Overview');
  await phone.tapButton('Stable settings');
  await phone.tapButton('Delete stable');
  await phone.confirmDialog('Delete');

  await expectNoRecords(yard, 'stables');
  await expect(phone.getButton('Kiepersol Stables')).toBeHidden();
});
