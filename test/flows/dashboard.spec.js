import { expect, test } from '../support/flows.js';
import { clickButton } from '../support/flows/controls.js';
import { getRelativeDate } from '../support/dates.js';
import { postHealthRecord } from '../support/health.js';
import { buildManualRide, createSharedHorse } from '../support/horseShares.js';
import { postHorse, postRecord } from '../support/records.js';

test('the Dashboard leads an unverified user to verification', async ({
  server,
  openPhone,
}) => {
  const user = await server.createUser({ isEmailVerified: false });
  const { page } = await openPhone({ user });

  await clickButton(page, 'Verify your e-mail');

  await expect(page.getByLabel('6-digit code')).toBeVisible();
});

test('the week totals say when they include another rider', async ({
  server,
  openPhone,
}) => {
  const { owner, member, horse } = await createSharedHorse(server);
  await postRecord(member, 'rides', {
    ...buildManualRide(horse),
    startedAt: new Date().toISOString(),
  });

  const { page } = await openPhone({ user: owner });

  await expect(page.getByTestId('week-totals')).toContainText(
    'Includes 1 ride by someone else',
  );
});

test('a day with ten items shows eight until it is expanded', async ({
  server,
  openPhone,
}) => {
  const user = await server.createUser({ tier: 'basic' });
  for (let index = 0; index < 10; index++) {
    const horse = await postHorse(user, { name: `Horse ${index}` });
    await postHealthRecord(user, horse, { date: getRelativeDate(0) });
  }
  const phone = await openPhone({ user });
  const rows = phone.page.getByRole('button', { name: /^Farrier/ });
  await expect(rows).toHaveCount(8);
  await phone.page.getByText('Show 2 more').scrollIntoViewIfNeeded();
  await phone.checkScreen('dashboard-collapsed-day');

  await clickButton(phone.page, 'Show 2 more');

  await expect(rows).toHaveCount(10);
});

test('the agenda lists today before earlier days', async ({
  server,
  openPhone,
}) => {
  const user = await server.createUser();
  const ride = buildManualRide(await postHorse(user));
  const mondayMorning = '2024-05-06T06:00:00.000Z';
  const fridayAfternoon = '2024-05-10T12:00:00.000Z';
  await postRecord(user, 'rides', { ...ride, startedAt: mondayMorning });
  await postRecord(user, 'rides', { ...ride, startedAt: fridayAfternoon });

  const { page } = await openPhone({ user, startTime: fridayAfternoon });

  await expect(page.getByText(/^(Morning|Afternoon) ride$/)).toHaveText([
    'Afternoon ride',
    'Morning ride',
  ]);
});
