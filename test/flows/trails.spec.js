import { DEMO_TRAILS } from '../../dev/simulation/demoTrails.js';
import { expect, test } from '../support/flows.js';
import { clickButton, confirmDialog } from '../support/flows/controls.js';
import { listRecords } from '../support/records.js';
import {
  createRecordedRide,
  createRider,
  finishRecording,
  listServerRides,
  saveNewestDraft,
} from '../support/rideFlows.js';
import { postTrail } from '../support/trailFixtures.js';

const openTrails = async phone => {
  await phone.openTab('Ride');
  await clickButton(phone.page, /^Trails/);
};

test('a rider saves a ride as a trail, renames, exports and deletes it', async ({
  server,
  openPhone,
}) => {
  const user = await createRider(server, { tier: 'basic' });
  await createRecordedRide(user);
  const phone = await openPhone({ user });
  const { page } = phone;
  await openTrails(phone);
  await expect(page.getByText('No trails yet')).toBeVisible();
  await phone.checkScreen('trails-empty');

  await clickButton(page, 'Choose a ride');
  await page.getByTestId('ride-row').click();
  await clickButton(page, 'Save as a trail');
  await clickButton(page, 'Save trail');
  await expect(
    page.getByRole('dialog').getByRole('alert').first(),
  ).toBeVisible();
  await phone.checkScreen('trail-name-error');
  await page.getByLabel('Trail name').fill('Dam loop');
  await clickButton(page, 'Save trail');

  await clickButton(page, 'Rename trail');
  await page.getByLabel('Trail name').fill('Dam & koppie');
  await clickButton(page, 'Save trail');
  await expect
    .poll(() => listRecords(user, 'trails'))
    .toMatchObject([{ name: 'Dam & koppie' }]);

  await clickButton(page, 'Export GPX');
  await expect
    .poll(phone.listShares)
    .toMatchObject([{ filename: 'Dam-koppie.gpx' }]);

  await clickButton(page, 'Delete trail');
  await confirmDialog(page, 'Delete');
  await expect.poll(() => listRecords(user, 'trails')).toEqual([]);
});

test('following a loop in reverse offline alerts once, also on another tab', async ({
  server,
  openPhone,
}) => {
  const user = await createRider(server, { tier: 'basic' });
  const [trail] = await Promise.all(
    DEMO_TRAILS.map(({ name, route }) => postTrail(user, { name, route })),
  );
  const phone = await openPhone({
    user,
    route: DEMO_TRAILS[0].route[0].toReversed(),
  });
  const { page } = phone;
  const progress = page.getByTestId('trail-progress');
  await openTrails(phone);
  await expect(page.getByText(trail.name)).toBeVisible();
  await phone.checkScreen('trails');
  await phone.setAirplaneMode(true);
  await clickButton(page, trail.name);
  await expect(page.getByTestId('ride-figures')).toContainText('4.6');
  await phone.checkScreen('trail-detail');

  await clickButton(page, 'Follow trail');
  await expect(progress).toContainText('4.6 km left');
  await phone.simulateRide({ minutes: 5, gait: 'trot' });
  await expect(progress).toContainText(/3\.[56] km left/);
  await expect(page.getByTestId('route-line')).toHaveCount(2);
  await phone.checkScreen('trail-following');

  await clickButton(page, 'Back');
  await phone.openTab('Horses');
  await phone.simulateRide({ minutes: 1, gait: 'trot', offsetM: 120 });
  await expect
    .poll(phone.listDisplayedAlerts)
    .toMatchObject([{ title: 'You are off route' }]);
  await phone.checkScreen('trail-off-route-strip');
  await clickButton(page, 'Off route by');
  await expect(progress).toContainText(/Off route by \d+ m/);
  await phone.checkScreen('trail-off-route');

  await phone.simulateRide({ minutes: 12, gait: 'canter' });
  await expect(progress).toContainText('End of the trail');
  expect(await phone.countTones()).toBe(1);
  await finishRecording(phone);
  await saveNewestDraft(phone, 'Storm');
  await phone.setAirplaneMode(false);
  await expect
    .poll(() => listServerRides(user))
    .toMatchObject([{ trailId: trail.id }]);
});

test('Free sees Trails locked', async ({ server, openPhone }) => {
  const phone = await openPhone({
    user: await server.createUser({ tier: 'free' }),
  });
  await openTrails(phone);
  await expect(phone.page.getByRole('button', { name: /Basic/ })).toBeVisible();
  await phone.checkScreen('trails-locked');
});
