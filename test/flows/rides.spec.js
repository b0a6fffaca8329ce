import { DAY_MS } from '@hoofspoor/shared/dates.js';
import { expect, test } from '../support/flows.js';
import { clickButton, confirmDialog } from '../support/flows/controls.js';
import {
  createRecordedRide,
  createRider,
  listServerRides,
  openNewestDraft,
  openRideHistory,
  recordRide,
  saveNewestDraft,
} from '../support/rideFlows.js';

test('acceptance 4: two drafts are saved to different horses', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone({ user: await createRider(server) });
  const { page } = phone;
  await recordRide(phone, { minutes: 3 });
  await recordRide(phone, { minutes: 7 });
  await expect(page.getByTestId('ride-draft')).toHaveCount(2);
  await saveNewestDraft(phone, 'Storm');
  await expect(page.getByTestId('ride-draft')).toHaveCount(1);
  await saveNewestDraft(phone, 'Pepper');

  await phone.openTab('Horses');
  await clickButton(page, 'Storm');
  await expect(page.getByTestId('ride-row')).toHaveText([/ 7 min/]);
  await clickButton(page, 'Back');
  await clickButton(page, 'Pepper');
  await expect(page.getByTestId('ride-row')).toHaveText([/ 3 min/]);
});

test('acceptance 6: the Lessons filter lists only flagged rides', async ({
  server,
  openPhone,
}) => {
  const user = await createRider(server);
  for (const seed of [1, 2, 3, 4]) {
    await createRecordedRide(user, {
      seed,
      startT: Date.now() - seed * DAY_MS,
      durationS: 700 * seed,
    });
  }
  const phone = await openPhone({ user });
  const { page } = phone;
  await recordRide(phone, { minutes: 5 });
  await openNewestDraft(phone);
  await page.getByRole('radio', { name: 'Pepper' }).click();
  await page.getByRole('switch', { name: 'This was a lesson' }).click();
  await clickButton(page, 'Save ride');

  await openRideHistory(phone);
  await expect(page.getByTestId('ride-row')).toHaveCount(5);
  await phone.checkScreen('rides');
  await page.getByRole('radio', { name: 'Lessons' }).click();
  await expect(page.getByTestId('ride-row')).toHaveText([/Pepper.*Lesson/]);
});

test('a second phone shows the ride with its route and photo', async ({
  server,
  openPhone,
}) => {
  const user = await createRider(server);
  const firstPhone = await openPhone({ user });
  await recordRide(firstPhone, { minutes: 35 });
  await openNewestDraft(firstPhone);
  await firstPhone.page.getByRole('radio', { name: 'Storm' }).click();
  await firstPhone.page
    .getByLabel('Notes')
    .fill('Forward and relaxed along the spruit.');
  await clickButton(firstPhone.page, 'Add photo');
  await firstPhone.choosePhoto(
    firstPhone.page.getByRole('button', { name: 'library' }),
  );
  await expect(
    firstPhone.page.getByRole('button', { name: 'Remove photo' }),
  ).toBeVisible();
  await firstPhone.checkScreen('save-ride');
  await clickButton(firstPhone.page, 'Save ride');
  const expectedFigures = await firstPhone.page
    .getByTestId('ride-figures')
    .textContent();
  await expect
    .poll(() =>
      server.database.query(
        'SELECT 1 FROM photos WHERE uploader_id = $1 AND is_uploaded',
        [user.id],
      ),
    )
    .toHaveLength(1);

  const secondPhone = await openPhone({ user });
  const { page } = secondPhone;
  await secondPhone.openTab('Ride');
  await expect(page.getByTestId('ride-row')).toBeVisible();
  await secondPhone.checkScreen('ride-home');
  await page.getByTestId('ride-row').click();
  await expect(page.getByTestId('ride-figures')).toHaveText(expectedFigures);
  await expect(page.getByTestId('route-line')).toBeVisible();
  await expect(
    page.getByText('Forward and relaxed along the spruit.'),
  ).toBeVisible();
  await expect
    .poll(() =>
      page
        .getByLabel('Photo 1')
        .locator('img')
        .evaluate(image => image.naturalWidth),
    )
    .toBeGreaterThan(0);
  await secondPhone.checkScreen('ride-detail');
});

test('horse and date filters combine, and the last date is inclusive', async ({
  server,
  openPhone,
}) => {
  const user = await createRider(server);
  await createRecordedRide(user, {
    startT: Date.parse('2026-03-09T23:30+02:00'),
    durationS: 60,
  });
  await createRecordedRide(user, {
    startT: Date.parse('2026-03-12T23:30+02:00'),
    durationS: 120,
  });
  await createRecordedRide(user, {
    startT: Date.parse('2026-03-13T00:10+02:00'),
    durationS: 180,
  });
  await createRecordedRide(user, {
    startT: Date.parse('2026-03-11T08:00+02:00'),
    durationS: 240,
    horseId: user.horseIds.Pepper,
  });
  const phone = await openPhone({ user, timezoneId: 'Africa/Johannesburg' });
  const { page } = phone;
  await openRideHistory(phone);

  await page.getByRole('radio', { name: 'Storm' }).click();
  await page.getByRole('checkbox', { name: 'Dates' }).click();
  await phone.pickDate('From', '2026-03-10');
  await phone.pickDate('Until', '2026-03-12');
  await phone.checkScreen('ride-date-filter');
  await clickButton(page, 'Done');
  await expect(page.getByTestId('ride-row')).toHaveText([/2 min/]);
});

test('a manual ride accepts a decimal comma after an implausible distance is corrected', async ({
  server,
  openPhone,
}) => {
  const user = await createRider(server);
  const phone = await openPhone({ user });
  const { page } = phone;
  await openRideHistory(phone);
  await expect(page.getByText('No rides yet')).toBeVisible();
  await phone.checkScreen('rides-empty');
  await clickButton(page, 'Add a ride manually');
  await page.getByRole('radio', { name: 'Storm' }).click();
  await page.getByLabel('Duration').fill('45');
  await page.getByLabel('Distance').fill('75');
  await clickButton(page, 'Save ride');
  await expect(page.getByText('faster than a horse can go')).toBeVisible();
  await phone.checkScreen('manual-ride');

  await page.getByLabel('Distance').fill('7,5');
  await clickButton(page, 'Save ride');
  await expect
    .poll(() => listServerRides(user))
    .toMatchObject([{ distanceM: 7500, durationS: 2700, avgSpeedKmh: 10 }]);
  await phone.checkScreen('ride-detail-manual');
});

test('a ride opened from the Dashboard can be moved to another horse', async ({
  server,
  openPhone,
}) => {
  const user = await createRider(server);
  await createRecordedRide(user, { startT: Date.now(), durationS: 300 });
  const { page } = await openPhone({ user });
  await clickButton(page, /(Morning|Afternoon|Evening) ride/);
  await clickButton(page, 'Edit ride');
  await page.getByRole('radio', { name: 'Pepper' }).click();
  await clickButton(page, 'Save');

  await expect(page.getByRole('heading', { name: 'Pepper' })).toBeVisible();
  await expect
    .poll(() => listServerRides(user))
    .toMatchObject([{ horseId: user.horseIds.Pepper }]);
});

test('a deleted ride leaves the list and the server', async ({
  server,
  openPhone,
}) => {
  const user = await createRider(server);
  await createRecordedRide(user, { durationS: 300 });
  const phone = await openPhone({ user });
  await openRideHistory(phone);
  await phone.page.getByTestId('ride-row').click();
  await clickButton(phone.page, 'Delete ride');
  await confirmDialog(phone.page, 'Delete');

  await expect(phone.page.getByText('No rides yet')).toBeVisible();
  await expect.poll(() => listServerRides(user)).toEqual([]);
});
