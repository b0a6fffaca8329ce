import { getRelativeDate } from '../support/dates.js';
import { expect, test } from '../support/flows.js';
import { listRecords } from '../support/records.js';
import { buildBookingValues, createYard } from '../support/yard.js';
import { openYardPhone } from '../support/yardFlows.js';

// The phone runs on tomorrow morning, so that no booking is in the server's past at any hour.
const BOOKING_DATE = getRelativeDate(1);
const PHONE_OPTIONS = { startTime: `${BOOKING_DATE}T08:10:00+02:00` };

const submitTimes = async (
  phone,
  startTime,
  endTime,
  submitLabel = 'Book this time',
) => {
  await phone.pickTime('From', startTime);
  await phone.pickTime('Until', endTime);
  await phone.tapButton(submitLabel);
};

test('acceptance 11: a booking that overlaps another in the same arena is rejected', async ({
  server,
  openPhone,
}) => {
  const { manager } = await createYard(server);
  const phone = await openYardPhone(openPhone, manager, PHONE_OPTIONS);
  const { page } = phone;
  await phone.tapButton(/Stable hub/);
  await phone.selectHubTab('Arenas');
  await expect(page.getByText('No arenas yet')).toBeVisible();
  await phone.checkScreen('arenas-empty');
  await phone.tapButton('Add an arena');
  await phone.tapSheetButton('Dressage arena');
  await phone.checkScreen('arena-form');
  await phone.tapSheetButton('Save');

  await phone.tapButton('Book arena');
  await submitTimes(phone, '10:00', '11:00');
  await expect
    .poll(() => listRecords(manager, 'arena-bookings'))
    .toHaveLength(1);
  await phone.tapButton('Book arena');
  await submitTimes(phone, '10:30', '11:30');

  await expect(page.getByText('The arena is already taken')).toBeVisible();
  await phone.checkScreen('arena-booking-rejected');
  expect(await listRecords(manager, 'arena-bookings')).toHaveLength(1);
});

test('a client sees blocked time, and books, moves and cancels a free time', async ({
  server,
  openPhone,
}) => {
  const yard = await createYard(server);
  const arena = await yard.addArena();
  const { client, user } = await yard.addLinkedClient();
  await yard.addContract(client);
  await yard.addRecord(
    'arena-bookings',
    buildBookingValues(arena, BOOKING_DATE, '15:00', '16:00'),
  );
  const managerPhone = await openYardPhone(
    openPhone,
    yard.manager,
    PHONE_OPTIONS,
  );
  await managerPhone.tapButton(/Stable hub/);
  await managerPhone.selectHubTab('Arenas');
  await managerPhone.tapButton('Block time');
  await managerPhone.fillField('Reason', 'Harrowing');
  await submitTimes(managerPhone, '12:00', '13:00', 'Block this time');

  const phone = await openYardPhone(openPhone, user, PHONE_OPTIONS);
  const { page } = phone;
  await phone.tapButton(/My yard/);
  await phone.tapButton('Book arena');
  await expect(page.getByText('Blocked · Harrowing')).toBeVisible();
  await expect(page.getByText('Taken', { exact: true })).toBeVisible();
  await phone.tapButton(/06:00–12:00/);
  await phone.tapButton('Book this time');
  await expect(phone.getButton(/08:30–09:30 Your booking$/)).toBeVisible();
  await phone.checkScreen('arenas-client');

  await phone.tapButton('Back');
  await phone.tapButton('Back');
  await phone.tapButton(/Dressage arena 08:30/);
  await phone.tapButton('Change booking');
  await submitTimes(phone, '09:00', '10:00', 'Save');
  await expect(page.getByText('09:00–10:00')).toBeVisible();
  await expect(page.getByText('Confirmed', { exact: true })).toBeVisible();
  await phone.checkScreen('arena-booking');
  await phone.tapButton('Cancel booking');
  await phone.confirmDialog('Cancel booking');
  await expect.poll(() => listRecords(user, 'arena-bookings')).toHaveLength(2);
});

test('a booking made offline is not confirmed, and is refused if the time was taken meanwhile', async ({
  server,
  openPhone,
}) => {
  const yard = await createYard(server);
  const arena = await yard.addArena();
  const phone = await openYardPhone(
    openPhone,
    await yard.addGroupMember(),
    PHONE_OPTIONS,
  );
  const { page } = phone;
  await phone.tapButton(/My yard/);
  await phone.tapButton('Book arena');
  await phone.setAirplaneMode(true);
  await phone.tapButton(/06:00–19:00/);
  await submitTimes(phone, '10:00', '11:00');
  await expect(page.getByText('Not confirmed')).toBeVisible();
  await phone.checkScreen('arena-booking-offline');

  await yard.addRecord(
    'arena-bookings',
    buildBookingValues(arena, BOOKING_DATE, '10:30', '11:30'),
  );
  await phone.setAirplaneMode(false);

  await expect(page.getByText('The arena is already taken')).toBeVisible();
  await expect(page.getByText('Your booking')).toBeHidden();
});
