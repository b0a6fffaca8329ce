import { HOUR_MS } from '@hoofspoor/shared/dates.js';
import { expect, test } from '../support/flows.js';
import { SMALL_VIEWPORT } from '../support/flows/checkScreen.js';
import { clickButton, confirmDialog } from '../support/flows/controls.js';
import {
  createRider,
  finishRecording,
  listServerRides,
  openNewestDraft,
  recordRide,
  saveNewestDraft,
  startRecording,
} from '../support/rideFlows.js';

const TEN_MINUTE_TROT = { minutes: 10, gait: 'trot' };
const FIVE_MINUTE_TROT = { minutes: 5, gait: 'trot' };
const TEN_MINUTE_TOTALS = /2\.[01] km · 10 min/;
const HALF_HOUR_MS = 30 * 60 * 1000;

test('acceptance 3: a ride recorded in airplane mode is a draft until a horse is chosen', async ({
  server,
  openPhone,
}) => {
  const user = await createRider(server);
  const phone = await openPhone({ user });
  const { page } = phone;
  await expect(page.getByText('Storm')).toBeVisible();
  await phone.setAirplaneMode(true);

  await startRecording(phone);
  await phone.simulateRide(TEN_MINUTE_TROT);
  await finishRecording(phone);
  await expect(page.getByTestId('ride-draft')).toContainText(TEN_MINUTE_TOTALS);
  await phone.checkScreen('unsaved-rides');

  await openNewestDraft(phone);
  await clickButton(page, 'Save ride');
  await expect(page.getByText('This is required.')).toBeVisible();
  await phone.checkScreen('save-ride-error');
  await page.getByRole('radio', { name: 'Storm' }).click();
  await clickButton(page, 'Save ride');
  await expect(page.getByText('It uploads when you have signal')).toBeVisible();
  expect(await listServerRides(user)).toEqual([]);

  await phone.setAirplaneMode(false);
  await expect
    .poll(() => listServerRides(user))
    .toMatchObject([{ horseId: user.horseIds.Storm }]);
});

test('acceptance 5: denied location shows an explanation with a Settings link', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone({
    user: await createRider(server),
    permissions: { location: 'denied' },
  });
  const { page } = phone;
  await phone.openTab('Ride');
  await clickButton(page, 'Record ride');
  await expect(page.getByText('Location is needed to record')).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Add a ride manually' }),
  ).toBeVisible();
  await phone.checkScreen('location-denied');

  await clickButton(page, 'Open settings');
  expect(await phone.readDeviceState('openedSettings')).toBe('location');
});

test('recording starts once approximate location is changed to precise', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone({
    user: await createRider(server),
    permissions: { location: 'approximate' },
  });
  const { page } = phone;
  await phone.openTab('Ride');
  await clickButton(page, 'Record ride');
  await expect(page.getByText('Precise location is off')).toBeVisible();

  await phone.setPermission('location', 'granted');
  await clickButton(page, 'Record ride');
  await expect(page.getByText('GPS good')).toBeVisible();
});

test('recording continues on another tab', async ({ server, openPhone }) => {
  const phone = await openPhone({ user: await createRider(server) });
  await startRecording(phone);
  await clickButton(phone.page, 'Back');
  await phone.checkScreen('ride-home-recording');
  await phone.openTab('Week');
  await phone.simulateRide({ minutes: 62, gait: 'trot' });

  await clickButton(phone.page, 'Recording');
  await expect(phone.page.getByTestId('live-figures')).toContainText(
    /1:02:\d\dDistance12\.\d\d km/,
  );
  await phone.checkScreen('record');
});

test('movement while paused adds no time or distance', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone({ user: await createRider(server) });
  await startRecording(phone);
  await phone.simulateRide(FIVE_MINUTE_TROT);
  await clickButton(phone.page, 'Pause');
  await phone.simulateRide(FIVE_MINUTE_TROT);
  await clickButton(phone.page, 'Resume');
  await expect(phone.page.getByRole('button', { name: 'Pause' })).toBeVisible();
  await phone.simulateRide(FIVE_MINUTE_TROT);

  await finishRecording(phone);
  await expect(phone.page.getByTestId('ride-draft')).toContainText(
    TEN_MINUTE_TOTALS,
  );
});

test('a ride killed while recording resumes without the time the app was closed', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone({ user: await createRider(server) });
  await startRecording(phone);
  await phone.simulateRide(FIVE_MINUTE_TROT);
  await phone.restartApp();
  await expect(
    phone.page.getByText('The app closed during this ride'),
  ).toBeVisible();
  await phone.advanceClock(HALF_HOUR_MS);
  await phone.checkScreen('record-interrupted');

  await clickButton(phone.page, 'Resume');
  await expect(phone.page.getByRole('button', { name: 'Pause' })).toBeVisible();
  await phone.simulateRide(FIVE_MINUTE_TROT);
  await finishRecording(phone);
  await expect(phone.page.getByTestId('ride-draft')).toContainText(
    TEN_MINUTE_TOTALS,
  );
});

test('a ride killed while paused can be finished', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone({ user: await createRider(server) });
  await startRecording(phone);
  await phone.simulateRide(TEN_MINUTE_TROT);
  await clickButton(phone.page, 'Pause');
  await expect(
    phone.page.getByRole('button', { name: 'Resume' }),
  ).toBeVisible();
  await phone.restartApp();

  await finishRecording(phone);
  await expect(phone.page.getByTestId('ride-draft')).toContainText(
    TEN_MINUTE_TOTALS,
  );
});

test('a ride killed while uploading is stored exactly once', async ({
  server,
  openPhone,
}) => {
  const user = await createRider(server);
  const phone = await openPhone({ user });
  await recordRide(phone, TEN_MINUTE_TROT);
  // The server commits the ride, but its response never reaches the phone.
  await phone.page.route('**/api/rides', route => route.fetch(), { times: 1 });
  await saveNewestDraft(phone, 'Storm');
  await expect.poll(() => listServerRides(user)).toHaveLength(1);

  const repeatedUpload = phone.page.waitForResponse('**/api/rides');
  await phone.restartApp();
  await repeatedUpload;
  await phone.openTab('Ride');
  await expect(phone.page.getByTestId('ride-row')).toHaveText([
    TEN_MINUTE_TOTALS,
  ]);
  expect(await listServerRides(user)).toHaveLength(1);
});

test('finishing an eleventh ride asks to save or discard one first', async ({
  server,
  openPhone,
}) => {
  test.slow();
  const phone = await openPhone({ user: await createRider(server) });
  const { page } = phone;
  for (let rideCount = 0; rideCount < 10; rideCount++) {
    await recordRide(phone, { minutes: 1 });
  }
  await startRecording(phone);
  await phone.simulateRide(TEN_MINUTE_TROT);
  await finishRecording(phone);
  await expect(page.getByText('You have 10 unsaved rides')).toBeVisible();

  await clickButton(page, 'Open unsaved rides');
  await clickButton(page.getByTestId('ride-draft').first(), 'Discard ride');
  await confirmDialog(page, 'Discard');
  await clickButton(page, 'Ride paused');
  await finishRecording(phone);
  await expect(page.getByTestId('ride-draft').first()).toContainText(
    TEN_MINUTE_TOTALS,
  );
});

test('a ride can be recorded and saved in Afrikaans with large text', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone({
    user: await createRider(server),
    locale: 'af-ZA',
    textScale: 1.3,
  });
  const { page } = phone;
  await phone.openTab('Ry');
  await clickButton(page, 'Neem rit op');
  await expect(page.getByRole('button', { name: 'Pouseer' })).toBeVisible();
  await phone.simulateRide({ minutes: 65 });
  await phone.checkScreen('record-large-text');

  await clickButton(page, 'Voltooi');
  await confirmDialog(page, 'Voltooi rit');
  await expect(page.getByTestId('ride-draft')).toBeVisible();
  await phone.checkScreen('unsaved-rides-large-text');
  await clickButton(page, 'Stoor by ’n perd');
  await page.getByRole('radio', { name: 'Storm' }).click();
  await clickButton(page, 'Stoor rit');
  await expect(page.getByTestId('ride-figures')).toContainText('1:05:');
  await phone.checkScreen('ride-detail-large-text');
});

test('Time and Distance share a row in the eleventh hour on a small phone', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone({
    user: await createRider(server),
    viewport: SMALL_VIEWPORT,
  });
  const figures = phone.page.getByTestId('live-figures');
  await startRecording(phone);

  await phone.advanceClock(10 * HOUR_MS);

  const timeBox = await figures.getByText(/^10:\d\d:\d\d$/).boundingBox();
  const distanceBox = await figures.getByText(/\d km$/).boundingBox();
  expect(timeBox.y).toBe(distanceBox.y);
});
