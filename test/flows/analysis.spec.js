import { HOUR_MS } from '@hoofspoor/shared/dates.js';
import { encodeTrack } from '@hoofspoor/shared/track/codec.js';
import { expect, test } from '../support/flows.js';
import { clickButton } from '../support/flows/controls.js';
import { DRIVING, TROT, createGaitFixes } from '../support/gaitFixtures.js';
import {
  createRecordedRide,
  createRider,
  listServerRides,
  openNewestRide,
  recordRide,
  saveNewestDraft,
} from '../support/rideFlows.js';
import { buildTrackFromFixes } from '../support/trackFixtures.js';

const clickAtFraction = async (locator, fraction) => {
  const { width, height } = await locator.boundingBox();
  await locator.click({ position: { x: width * fraction, y: height / 2 } });
};

const openAnalysis = async phone => {
  await openNewestRide(phone);
  await clickButton(phone.page, 'Analyse ride');
};

test('a ride recorded offline has charts, gaits and splits', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone({
    user: await createRider(server, { tier: 'basic' }),
  });
  const { page } = phone;
  await expect(page.getByText('Storm').first()).toBeVisible();
  await phone.setAirplaneMode(true);
  await recordRide(phone, { minutes: 22 });
  await saveNewestDraft(phone, 'Storm');
  await phone.restartApp();
  await openAnalysis(phone);

  const marker = page.getByTestId('route-marker-cursor');
  const startX = await marker.getAttribute('cx');
  await clickAtFraction(page.getByRole('slider', { name: 'Gait' }), 0.16);
  await expect(marker).not.toHaveAttribute('cx', startX);
  await expect(page.getByTestId('gait-chart')).toContainText(/Trot · 03:\d\d/);
  await expect(page.getByTestId('speed-chart')).toContainText(
    /1[12]\.\d km\/h · 03:/,
  );
  await expect(page.getByTestId('tempo-chart')).toContainText(
    /(7[89]|80) strides\/min/,
  );
  await expect(page.getByTestId('stride-chart')).toContainText(/2\.[3-7]\d m/);
  await phone.checkScreen('analysis-charts');
  await page.getByTestId('elevation-chart').scrollIntoViewIfNeeded();
  await phone.checkScreen('analysis-elevation');

  await page.getByRole('radio', { name: 'Gaits' }).click();
  await expect(
    page.getByTestId('transition-row').filter({ hasText: 'Trot to canter' }),
  ).toHaveText('Trot to canter2');
  await phone.checkScreen('analysis-gaits');
  await page.getByTestId('transition-row').nth(3).scrollIntoViewIfNeeded();
  await phone.checkScreen('analysis-transitions');

  await page.getByRole('radio', { name: 'Splits' }).click();
  await expect(page.getByTestId('split-row').first()).toContainText('Km 1');
  await phone.checkScreen('analysis-splits');
});

test('Free sees a locked preview once the track has downloaded', async ({
  server,
  openPhone,
}) => {
  const user = await createRider(server, { tier: 'free' });
  const phone = await openPhone({ user });
  const { page } = phone;
  await page.route('**/track', route => route.abort());
  await createRecordedRide(user);
  await phone.openTab('Ride');
  await expect(page.getByTestId('ride-row')).toBeVisible();
  await phone.setAirplaneMode(true);
  await page.unroute('**/track');
  await openAnalysis(phone);
  await expect(page.getByText('This needs signal')).toBeVisible();
  await phone.checkScreen('analysis-offline');

  await phone.setAirplaneMode(false);
  await expect(page.getByTestId('analysis-preview')).toContainText('Tempo');
  await expect(page.getByRole('button', { name: /Basic/ })).toBeVisible();
  await expect(page.getByRole('slider')).toHaveCount(0);
  await phone.checkScreen('analysis-locked');
});

test('a trim made offline reaches a second phone, which undoes it', async ({
  server,
  openPhone,
}) => {
  const user = await createRider(server, { tier: 'free' });
  const fixes = createGaitFixes(
    [
      [TROT, 1200],
      [DRIVING, 300],
    ],
    { startT: Date.now() - HOUR_MS },
  );
  await createRecordedRide(user, {
    track: encodeTrack(buildTrackFromFixes(fixes)),
  });
  const phone = await openPhone({ user });
  const { page } = phone;
  await openNewestRide(phone);
  await clickButton(page, 'Trim ride');
  const endSlider = page.getByRole('slider', { name: 'End of the ride' });
  await expect(endSlider).toBeVisible();

  await phone.setAirplaneMode(true);
  await clickAtFraction(endSlider, 0.75);
  await clickButton(page, 'Start 10 seconds later');
  const trimmedFigures = /3\.\d\s*km.*10\.8\s*km\/h/;
  await expect(page.getByTestId('ride-figures')).toContainText(trimmedFigures);
  await phone.checkScreen('trim-ride');
  await clickButton(page, 'Save');
  await page.getByText('Trimmed').scrollIntoViewIfNeeded();
  await expect(page.getByTestId('ride-figures')).toContainText(trimmedFigures);
  await phone.checkScreen('ride-route-actions');

  await phone.setAirplaneMode(false);
  await expect
    .poll(() => listServerRides(user))
    .toMatchObject([{ maxSpeedKmh: 10.8 }]);
  const secondPhone = await openPhone({ user });
  await openNewestRide(secondPhone);
  await expect(secondPhone.page.getByTestId('ride-figures')).toContainText(
    trimmedFigures,
  );
  await clickButton(secondPhone.page, 'Trim ride');
  await clickButton(secondPhone.page, 'Restore the whole ride');
  await clickButton(secondPhone.page, 'Save');
  await expect
    .poll(() => listServerRides(user))
    .toMatchObject([{ durationS: 1500, trim: null }]);
});

test('a three-day recording without a fix can be trimmed', async ({
  server,
  openPhone,
}) => {
  const user = await createRider(server, { tier: 'free' });
  const endT = Date.now();
  await createRecordedRide(user, {
    track: encodeTrack({
      segments: [{ startT: endT - 72 * HOUR_MS, endT, points: [] }],
    }),
  });
  const phone = await openPhone({ user });
  await openNewestRide(phone);
  await clickButton(phone.page, 'Trim ride');
  await clickButton(phone.page, 'End 60 seconds earlier');
  await phone.checkScreen('trim-ride-without-route');
  await clickButton(phone.page, 'Save');
  await expect
    .poll(async () => (await listServerRides(user))[0].durationS)
    .toBe(72 * 3600 - 60);
});
