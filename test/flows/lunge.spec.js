import { addDaysToDate, toSastInstant } from '@hoofspoor/shared/dates.js';
import { expect, test } from '../support/flows.js';
import { getButton } from '../support/flows/controls.js';
import { listRecords, postHorse, postRecord } from '../support/records.js';
import { postLungeLog } from '../support/training.js';

const openTimer = async ({ page, openTab }) => {
  await openTab('Ride');
  await getButton(page, /^Lunge timer/).click();
};

test('acceptance 7: 30 s intervals over 2 min give 4 beeps and a saved log', async ({
  server,
  openPhone,
}) => {
  const user = await server.createUser();
  const horse = await postHorse(user);
  const phone = await openPhone({ user });
  const { page } = phone;
  await openTimer(phone);
  await page.getByLabel('Interval').fill('5');
  await page.getByLabel('Total time').fill('2');
  await getButton(page, 'Start').click();
  await expect(page.getByLabel('Interval')).toHaveAttribute(
    'aria-invalid',
    'true',
  );
  await page.getByLabel('Interval').fill('30');
  await expect(page.getByTestId('lunge-plan')).toContainText('Beeps4');
  await phone.checkScreen('lunge-setup');
  await getButton(page, 'Start').click();

  for (const [index, rein] of ['Left', 'Right', 'Left', 'Right'].entries()) {
    await expect(page.getByTestId('lunge-dial')).toContainText(`${rein} rein`);
    await phone.advanceClock(30_000);
    await expect.poll(phone.countTones).toBe(index + 1);
  }

  await expect(page.getByTestId('lunge-log')).toContainText('02:00');
  await expect
    .poll(() => listRecords(user, 'lunge-logs'))
    .toMatchObject([{ horseId: horse.id, durationS: 120, intervalS: 30 }]);
  await phone.checkScreen('lunge-saved');
  await getButton(page, 'Done').click();
  await phone.openTab('Week');
  await expect(page.getByText('Storm · 2 min')).toBeVisible();
  expect(await phone.countTones()).toBe(4);
  expect(await phone.listScheduledAlerts()).toEqual([]);
});

test('an offline session survives other tabs and a kill, and its log can be edited', async ({
  server,
  openPhone,
}) => {
  const user = await server.createUser();
  await postHorse(user);
  const phone = await openPhone({ user });
  const { page } = phone;
  await openTimer(phone);
  await getButton(page, 'Start').click();
  await expect
    .poll(phone.listScheduledAlerts)
    .toMatchObject([{ id: 'lunge-end' }]);
  await phone.setAirplaneMode(true);
  await phone.advanceClock(70_000);
  await phone.checkScreen('lunge-running');

  await getButton(page, 'Back').click();
  await phone.openTab('Horses');
  await phone.advanceClock(240_000);
  await expect.poll(phone.countTones).toBe(1);
  await phone.restartApp();
  await getButton(page, /^Lunging Right rein/).click();
  await getButton(page, 'Pause').click();
  await expect(getButton(page, 'Resume')).toBeVisible();
  await getButton(page, 'Stop').click();
  await getButton(page, 'Stop and save').click();

  await getButton(page, 'Edit log').click();
  await expect(page.getByLabel('Minutes')).toHaveValue(/^[5-7]$/);
  await page.getByLabel('Minutes').fill('12');
  await page.getByLabel('Seconds').fill('30');
  await page.getByLabel('Notes').fill('Softer on the right');
  await phone.checkScreen('lunge-log-form');
  await getButton(page, 'Save').click();
  await expect(page.getByTestId('lunge-log')).toContainText('12:30');
  await phone.setAirplaneMode(false);
  await expect
    .poll(() => listRecords(user, 'lunge-logs'))
    .toMatchObject([{ durationS: 750, notes: 'Softer on the right' }]);
});

test('workload follows rides and added or deleted lunge logs', async ({
  server,
  openPhone,
}) => {
  const today = '2025-03-12';
  const user = await server.createUser();
  const horse = await postHorse(user);
  for (const weeksAgo of [0, 1, 2, 4, 5, 7, 8, 11]) {
    const date = addDaysToDate(today, -7 * weeksAgo - 1);
    await postLungeLog(user, horse, { date });
    await postRecord(user, 'rides', {
      horseId: horse.id,
      startedAt: toSastInstant(date, '08:00'),
      durationS: 3600 + 900 * (weeksAgo % 3),
      distanceM: 8400,
    });
  }
  const phone = await openPhone({
    user,
    startTime: toSastInstant(today, '12:00'),
  });
  const { page } = phone;
  const workload = page.getByTestId('workload');
  await phone.openTab('Horses');
  await getButton(page, /Storm/).click();
  await expect(workload).toContainText('This week1 h 20 min');
  await workload.evaluate(element => element.scrollIntoView());
  await phone.checkScreen('horse-workload');

  await getButton(page, 'All sessions').click();
  await getButton(page, 'Add a session').click();
  await page.getByLabel('Minutes', { exact: true }).fill('15');
  await getButton(page, 'Save').click();
  await expect(getButton(page, /^Today.*15 min/)).toBeVisible();
  await phone.checkScreen('lunge-logs');
  await getButton(page, /^Yesterday/).click();
  await getButton(page, 'Delete log').click();
  await getButton(page, 'Delete').click();
  await expect(getButton(page, 'Add a session')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(workload).toContainText('This week1 h 15 min');
  await workload.getByRole('radio', { name: 'Distance' }).click();
  await expect(workload).toContainText('This week8.4 km');
});

test('without a horse the timer offers to add one', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone({ user: await server.createUser() });
  await openTimer(phone);
  await expect(getButton(phone.page, 'Add a horse')).toBeVisible();
  await phone.checkScreen('lunge-no-horse');
});
