import { DAY_MS, MINUTE_MS } from '@hoofspoor/shared/dates.js';
import { extent } from 'd3-array';
import {
  MIDWEEK_INSTANT,
  listMedalLevels,
  postDistanceRide,
} from '../support/challenges.js';
import { expect, test } from '../support/flows.js';
import { clickButton } from '../support/flows/controls.js';
import { postRecord } from '../support/records.js';
import {
  createRecordedRide,
  createRider,
  finishRecording,
  openRideHistory,
  startRecording,
} from '../support/rideFlows.js';
import { listPixelPositions, sharePicture } from '../support/sharedPictures.js';
import { createEncodedTrack } from '../support/trackFixtures.js';

const getUnlockDialog = page => page.getByRole('dialog', { name: 'New medal' });

const saveManualRide = async (phone, distanceKm) => {
  const { page } = phone;
  await phone.openTab('Ride');
  await clickButton(page, 'Add a ride manually');
  await page.getByRole('radio', { name: 'Storm' }).click();
  await page.getByLabel('Duration').fill('60');
  await page.getByLabel('Distance').fill(distanceKm);
  await clickButton(page, 'Save ride');
  await expect(page.getByTestId('ride-figures')).toBeVisible();
};

const openChallenges = async phone => {
  await phone.openTab('Week');
  await phone.page.getByTestId('challenge-card').click();
};

test('acceptance 10: 21 km in a week earns bronze, which is shared as a picture', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone({
    user: await createRider(server),
    startTime: MIDWEEK_INSTANT,
  });
  const { page } = phone;
  await saveManualRide(phone, '12');
  await clickButton(page, 'Back');
  await phone.openTab('Week');
  await expect(page.getByTestId('challenge-card')).toContainText(
    '8 km to bronze',
  );
  await phone.checkScreen('challenge-shortcut');
  await saveManualRide(phone, '9');

  await expect(getUnlockDialog(page)).toContainText(
    /Bronze medal.*Weekly distance · 21 km/,
  );
  await phone.checkScreen('medal-unlock');
  await clickButton(getUnlockDialog(page), 'View and share');
  await expect(page.getByText('Earned on Wed 11 Mar')).toBeVisible();
  await phone.checkScreen('medal');

  const picture = await sharePicture(phone, 'medal-picture');
  expect(await picture.metadata()).toMatchObject({
    format: 'png',
    width: 1080,
    height: 1920,
  });
  const bronzePixels = await listPixelPositions(
    picture,
    ({ red, blue }) => red > 150 && red - blue > 60,
  );
  expect(bronzePixels.length).toBeGreaterThan(100_000);
});

test('an offline phone in another time zone starts the new week, and its ride earns the old medal later', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone({
    user: await createRider(server),
    timezoneId: 'America/Los_Angeles',
    startTime: '2026-03-15T23:50:00+02:00',
  });
  const { page } = phone;
  const challengeCard = page.getByTestId('challenge-card');
  await expect(challengeCard).toContainText('Last day');
  await phone.setAirplaneMode(true);
  await saveManualRide(phone, '21');
  await phone.openTab('Week');
  await expect(challengeCard).toContainText('21 km');

  await phone.advanceClock(11 * MINUTE_MS);
  await phone.restartApp();
  await expect(challengeCard).toContainText('20 km to bronze · 7 days left');
  await challengeCard.click();
  await clickButton(page, 'Weekly distance');
  await clickButton(page, 'Previous week');
  await expect(page.getByText('Your medal arrives as soon as')).toBeVisible();
  await phone.checkScreen('challenge-offline');

  await phone.setAirplaneMode(false);
  await expect(getUnlockDialog(page)).toContainText('9–15 Mar 2026');
  await clickButton(getUnlockDialog(page), 'Close');
  await expect(
    page.getByRole('button', { name: 'Bronze medal' }),
  ).toBeVisible();
});

test('the unlock dialog waits for a form and a recording to end', async ({
  server,
  openPhone,
}) => {
  const user = await createRider(server);
  const phone = await openPhone({ user });
  const { page } = phone;
  await expect(page.getByTestId('challenge-card')).toBeVisible();
  await phone.setAirplaneMode(true);
  await saveManualRide(phone, '21');
  await startRecording(phone);
  await phone.setAirplaneMode(false);
  await expect.poll(() => listMedalLevels(user)).toEqual(['bronze']);

  await clickButton(page, 'Back');
  await phone.openTab('Groups');
  await expect(
    page.getByRole('button', { name: 'Medal cabinet' }),
  ).toContainText('1');
  await expect(getUnlockDialog(page)).toBeHidden();

  await clickButton(page, /Recording/);
  await phone.simulateRide({ minutes: 2 });
  await finishRecording(phone);
  await clickButton(page, 'Save to a horse');
  await page.getByRole('radio', { name: 'Storm' }).click();
  await expect(getUnlockDialog(page)).toBeHidden();

  await clickButton(page, 'Save ride');
  await expect(getUnlockDialog(page)).toBeVisible();
});

test('a Free user sees an empty cabinet and what Basic adds', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone({ user: await createRider(server) });
  const { page } = phone;
  await openChallenges(phone);
  await expect(page.getByTestId('challenge-card')).toHaveCount(6);
  await phone.checkScreen('challenges-free');
  await clickButton(page, 'Weekly hours');
  await expect(page.getByText('More medals to ride for')).toBeVisible();
  await phone.checkScreen('challenge-locked');

  await clickButton(page, 'Back');
  await page.getByRole('tab', { name: 'Medals' }).click();
  await expect(page.getByText('No medals yet')).toBeVisible();
  await phone.checkScreen('medal-cabinet-empty');
  await page.getByRole('tab', { name: 'Achievements' }).click();
  await expect(page.getByText('Every ride adds up')).toBeVisible();
  await phone.checkScreen('achievements-locked');
});

test('a new phone shows past medals without a dialog, and achievements offline', async ({
  server,
  openPhone,
}) => {
  const user = await createRider(server, { tier: 'basic' });
  const midweekT = Date.parse(MIDWEEK_INSTANT);
  for (const [weeksAgo, distanceKm] of [24, 80, 52, 21].entries()) {
    await postDistanceRide(
      user,
      distanceKm,
      new Date(midweekT - weeksAgo * 7 * DAY_MS).toISOString(),
    );
  }
  await createRecordedRide(user, {
    startT: midweekT - DAY_MS,
    durationS: 5400,
  });
  const phone = await openPhone({ user, startTime: MIDWEEK_INSTANT });
  const { page } = phone;
  await openChallenges(phone);
  await expect(page.getByTestId('challenge-card').first()).toContainText(
    'to gold',
  );
  await phone.checkScreen('challenges');
  await clickButton(page, 'Weekly distance');
  await expect(page.getByTestId('ride-row')).toHaveCount(2);
  await phone.checkScreen('challenge');

  await phone.setAirplaneMode(true);
  await clickButton(page, 'Back');
  await page.getByRole('tab', { name: 'Achievements' }).click();
  await expect(page.getByTestId('lifetime-totals')).toContainText(
    /Rides1Hours1\.5/,
  );
  await phone.checkScreen('achievements');
  await page.getByRole('tab', { name: 'Medals' }).click();
  await expect(page.getByRole('button', { name: 'Platinum' })).toBeVisible();
  await phone.checkScreen('medal-cabinet');
  await clickButton(page, 'Platinum');
  await expect(page.getByText('Weekly distance · 80 km')).toBeVisible();
  await phone.checkScreen('medal-platinum');
});

test("a ride's picture omits the first and last 200 m", async ({
  server,
  openPhone,
}) => {
  const user = await createRider(server);
  // 1,200 m north, then 400 m east: 1,000 m by 200 m without its ends.
  await postRecord(user, 'rides', {
    horseId: user.horseIds.Storm,
    source: 'recorded',
    track: createEncodedTrack({
      durationS: 400,
      speedMs: 4,
      getOverrides: second => ({
        x: Math.max(0, 4 * second - 1200),
        y: Math.min(1200, 4 * second),
      }),
    }),
  });
  const phone = await openPhone({ user });
  const { page } = phone;
  await openRideHistory(phone);
  await page.getByTestId('ride-row').click();
  await clickButton(page, 'Share as picture');
  await expect(page.getByText('The first and last 200 m')).toBeVisible();
  await phone.checkScreen('ride-picture-preview');

  const picture = await sharePicture(phone, 'ride-picture');
  const linePixels = await listPixelPositions(
    picture.extract({ left: 0, top: 280, width: 1080, height: 950 }),
    ({ red, green }) => red > 240 && green > 240,
  );
  const [left, right] = extent(linePixels, ({ x }) => x);
  const [top, bottom] = extent(linePixels, ({ y }) => y);
  expect((right - left) / (bottom - top)).toBeCloseTo(200 / 1000, 1);
});
