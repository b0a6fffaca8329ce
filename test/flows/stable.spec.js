import { seedStable } from '../../dev/demo/stable.js';
import { getRelativeDate } from '../support/dates.js';
import { expect, test } from '../support/flows.js';
import { postHealthRecord } from '../support/health.js';
import { listRecords, postHorse } from '../support/records.js';
import { createYard } from '../support/yard.js';
import { openYardPhone } from '../support/yardFlows.js';

/** Seeds the demo yard for new accounts, and returns its manager. */
const createFortyHorseYard = async server => {
  const accounts = {};
  const horses = {};
  for (const [tier, displayName, horseNames] of [
    ['free', 'Lerato Mokoena', ['Naledi', 'Rooibos']],
    ['premium', 'Sipho Dlamini', ['Inkosi', 'Marula']],
  ]) {
    accounts[tier] = await server.createUser({ tier, displayName });
    horses[tier] = await Promise.all(
      horseNames.map(name => postHorse(accounts[tier], { name })),
    );
  }
  await seedStable({
    accounts,
    horses,
    context: server.context,
    database: server.database,
  });
  return accounts.premium;
};

test('the stable hub is locked below Premium', async ({
  server,
  openPhone,
}) => {
  const phone = await openYardPhone(
    openPhone,
    await server.createUser({ tier: 'basic' }),
  );
  await phone.openTab('You');
  await phone.tapButton(/Stable hub/);

  await expect(phone.getButton('Premium')).toBeVisible();
  await phone.checkScreen('stable-locked');
});

test('a Premium user sets up a stable and keeps an event on its calendar', async ({
  server,
  openPhone,
}) => {
  const user = await server.createUser({ tier: 'premium' });
  const phone = await openYardPhone(openPhone, user);
  const { page } = phone;
  await phone.openTab('You');
  await phone.tapButton(/Stable hub/);
  await phone.tapButton('Set up your stable');
  await phone.fillField(
    'Stable name',
    'Môrewag Equestrian Centre and Livery Yard',
  );
  await phone.fillField('Address', '7 Ridge Road, Hillcrest');
  await phone.fillField('VAT number', '412 345 6789');
  await phone.checkScreen('stable-form');
  await phone.tapButton('Save');
  await expect(page.getByText('Tell the whole yard')).toBeVisible();
  await phone.checkScreen('stable-overview-empty');

  await phone.tapButton('Open calendar');
  await phone.tapButton('Add an event');
  await phone.tapButton('Farrier day');
  await phone.checkScreen('yard-event-form');
  await phone.tapButton('Save');
  await phone.tapButton('Farrier day');
  await expect.poll(() => listRecords(user, 'yard-events')).toHaveLength(1);
  await phone.checkScreen('yard-event');
  await phone.tapButton('Delete event');
  await phone.confirmDialog('Delete');
  await expect(
    page.getByText('Nothing for the rest of this week'),
  ).toBeVisible();
  await phone.checkScreen('stable-calendar-empty');
});

test('the owner makes a yard group member a manager', async ({
  server,
  openPhone,
}) => {
  const yard = await createYard(server);
  const member = await yard.addGroupMember({ displayName: 'Thabo Nkosi' });
  const phone = await openYardPhone(openPhone, yard.manager);
  await phone.tapButton(/Stable hub/);
  await phone.tapButton('Stable settings');
  await phone.tapButton('Add a manager');
  await phone.tapButton(/Yard group member/);
  await phone.selectOption('Thabo Nkosi');
  await phone.tapSheetButton('Save');

  await expect
    .poll(() => listRecords(member, 'stables'))
    .toMatchObject([{ isManager: true }]);
  await phone.checkScreen('stable-settings');
});

test('each tab of a 40-horse yard opens from the overview', async ({
  server,
  openPhone,
}) => {
  test.slow();
  const phone = await openYardPhone(
    openPhone,
    await createFortyHorseYard(server),
  );
  const { page } = phone;
  await expect(phone.getButton('Time to reorder Lucerne')).toBeVisible();
  await phone.checkScreen('stable-dashboard');
  await phone.tapButton(/Stable hub.*40 horses/);
  await expect(page.getByText('3 bookings')).toBeVisible();
  await phone.checkScreen('stable-overview');

  await phone.tapButton(/Low stock 1 feed Lucerne/);
  await expect(phone.getButton(/Lucerne.*Reorder/)).toBeVisible();
  await phone.checkScreen('stable-feed');
  await phone.tapButton(/Feed-room sheet/);
  await phone.selectOption('Morning');
  await expect(page.getByText('Total for 37 horses')).toBeVisible();
  await phone.checkScreen('feed-room-sheet');
  await phone.tapButton('Back');

  await phone.selectHubTab('Livery');
  await expect(phone.getButton('Amarula')).toBeVisible();
  await phone.checkScreen('stable-livery');
  await page.getByPlaceholder('Search by name').fill('zoe');
  await expect(phone.getButton('Zoë le Roux')).toHaveCount(2);
  await phone.selectHubTab('Arenas');
  await expect(page.getByText('Lerato Mokoena · Naledi')).toBeVisible();
  await phone.checkScreen('stable-arenas');
  await phone.selectHubTab('Calendar');
  await expect(phone.getButton(/Naledi · 16:00/)).toBeVisible();
  await phone.checkScreen('stable-calendar');
});

test('after a downgrade the hub stays readable and adding opens the Paywall', async ({
  server,
  openPhone,
}) => {
  const yard = await createYard(server);
  await yard.addContract(await yard.addClient());
  await server.setTier(yard.manager, 'free');
  const phone = await openYardPhone(openPhone, yard.manager);
  await phone.tapButton(/Stable hub/);
  await phone.selectHubTab('Livery');
  await expect(phone.getButton('Storm')).toBeVisible();
  await phone.checkScreen('stable-read-only');
  await phone.tapButton('Take in a horse');

  await expect(phone.getButton(/Restore/)).toBeVisible();
});

test('the overview leads to care that is due and to the announcements', async ({
  server,
  openPhone,
}) => {
  const yard = await createYard(server);
  const today = getRelativeDate(0);
  const { horseId } = await yard.addContract(await yard.addClient(), {
    startDate: today,
  });
  await postHealthRecord(yard.manager, { id: horseId }, { nextDue: today });
  const phone = await openYardPhone(openPhone, yard.manager);
  await phone.tapButton(/Stable hub/);
  await expect(phone.getButton('Storm arrives')).toBeVisible();
  await expect(phone.getButton(/Farrier.*Storm/)).toBeVisible();
  await phone.tapButton(/Care due 1 item/);
  await expect(phone.getButton('Storm arrives')).toBeHidden();
  await expect(phone.page.getByText('Farrier').first()).toBeVisible();
  await phone.tapButton('Back');
  await phone.tapButton(/Yard announcements/);

  await expect(
    phone.page.getByRole('tab', { name: 'Announcements', selected: true }),
  ).toBeVisible();
});
