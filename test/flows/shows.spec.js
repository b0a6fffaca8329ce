import { DAY_MS } from '@hoofspoor/shared/dates.js';
import { expect, test } from '../support/flows.js';
import { getButton } from '../support/flows/controls.js';
import { listRecords, postHorse } from '../support/records.js';
import { postLungeLog, postShowEntry } from '../support/training.js';

const START_TIME = '2025-03-11T08:00:00Z';

const openShows = async ({ page, openTab }) => {
  await openTab('You');
  await getButton(page, /^Shows/).click();
};

test('acceptance shows: an entry appears on the Dashboard, gets its result and is charted', async ({
  server,
  openPhone,
}) => {
  const user = await server.createUser({ tier: 'professional' });
  await postHorse(user);
  const phone = await openPhone({ user, startTime: START_TIME });
  const { page } = phone;
  await openShows(phone);
  await expect(page.getByText('No entries yet')).toBeVisible();
  await phone.checkScreen('shows-empty');
  await getButton(page, 'Add an entry').click();
  await page.getByLabel('Show name').fill('Highveld Autumn Show');
  await phone.pickDate('Date', '2025-03-14');
  await page.getByRole('radio', { name: 'Dressage' }).click();
  await getButton(page, 'Novice').click();
  await phone.checkScreen('show-entry-form');
  await getButton(page, 'Save').click();
  await expect(page.getByTestId('show-result')).toContainText('Entered');
  await phone.checkScreen('show-entry-upcoming');
  await getButton(page, 'Back').click();

  await phone.openTab('Week');
  await expect(page.getByText('Storm · Novice')).toBeVisible();
  await phone.advanceClock(4 * DAY_MS);
  await phone.restartApp();
  await page.getByText('Needs result').click();
  await getButton(page, 'Add result').click();
  await page.getByLabel('Percentage').fill('675');
  await getButton(page, 'Save').click();
  await expect(
    page.getByText('Enter a percentage from 1 to 100.'),
  ).toBeVisible();
  await phone.checkScreen('show-result-error');
  await page.getByLabel('Percentage').fill('67,5');
  await page.getByLabel('Placing').fill('2');
  await page.getByLabel('Out of').fill('14');
  await getButton(page, 'Save').click();
  await expect(page.getByTestId('show-result')).toContainText(
    '67.5%Placing2nd of 14',
  );
  await phone.checkScreen('show-entry');
  await expect
    .poll(() => listRecords(user, 'show-entries'))
    .toMatchObject([{ result: 'completed', score: 67.5, placing: 2 }]);

  await openShows(phone);
  await getButton(page, /^Performance/).click();
  await page.getByRole('tab', { name: 'Dressage' }).click();
  await expect(page.getByTestId('score-chart')).toContainText(
    'Up is better: a higher percentage',
  );
  await expect(getButton(page, /^Best ever/)).toContainText('67.5%');
});

test('an entry can be edited, followed by another class, and deleted', async ({
  server,
  openPhone,
}) => {
  const user = await server.createUser({ tier: 'professional' });
  await postShowEntry(user, await postHorse(user), { score: 61, placing: 4 });
  const phone = await openPhone({ user });
  const { page } = phone;
  await openShows(phone);
  await getButton(page, /^Dressage · Novice/).click();
  await getButton(page, 'Edit entry').click();
  await page.getByRole('radio', { name: 'Retired' }).click();
  await getButton(page, 'Save').click();
  await expect(page.getByTestId('show-result')).toContainText('Retired');

  await getButton(page, 'Add another class at this show').click();
  await getButton(page, 'Elementary').click();
  await getButton(page, 'Save').click();
  await expect(page.getByTestId('show-result')).toContainText(
    'Dressage · Elementary',
  );
  await expect.poll(() => listRecords(user, 'show-entries')).toHaveLength(2);
  await getButton(page, 'Delete entry').click();
  await getButton(page, 'Delete').click();
  await expect(getButton(page, /^Dressage/)).toHaveCount(1);
  await expect
    .poll(() => listRecords(user, 'show-entries'))
    .toMatchObject([{ result: 'retired', score: null, placing: null }]);
});

const createJumpingHistory = async server => {
  const user = await server.createUser({ tier: 'professional' });
  const storm = await postHorse(user);
  const fynbos = await postHorse(user, { name: 'Fynbos' });
  for (const [horse, date, values] of [
    [storm, '2023-09-02', { score: 12 }],
    [storm, '2024-06-08', { score: 8, placing: 11 }],
    [storm, '2024-08-17', { result: 'eliminated' }],
    [storm, '2024-10-05', { score: 4, placing: 6 }],
    [fynbos, '2024-11-23', { score: 0, placing: 3 }],
    [storm, '2025-01-25', { result: 'withdrawn' }],
    [storm, '2025-02-15', { score: 0, placing: 1 }],
    [storm, '2025-04-05', { result: 'entered' }],
  ]) {
    await postShowEntry(user, horse, {
      discipline: 'show_jumping',
      className: '1.10 m',
      date,
      ...values,
    });
  }
  await postShowEntry(user, fynbos, { date: '2025-02-01', score: 66.125 });
  await postLungeLog(user, storm, { date: '2025-03-03' });
  return user;
};

test('analytics give the clear-round rate by horse and by year', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone({
    user: await createJumpingHistory(server),
    startTime: START_TIME,
  });
  const { page } = phone;
  const totals = page.getByTestId('show-totals');
  await openShows(phone);
  await expect(page.getByText('Coming up')).toBeVisible();
  await phone.checkScreen('shows');
  await getButton(page, /^Performance/).click();
  await expect(totals).toContainText('Starts6Completed5Wins1Top three2');
  await phone.checkScreen('show-analytics');

  await getButton(page, /^Show jumping/).click();
  await expect(totals).toContainText('Clear rounds40% 2 of 5');
  await expect(page.getByTestId('score-chart')).toContainText(
    'Up is better: fewer faults',
  );
  await phone.checkScreen('show-analytics-jumping');
  await getButton(page, /^Fynbos/).scrollIntoViewIfNeeded();
  await expect(page.getByTestId('placing-chart')).toContainText('11th');
  await phone.checkScreen('show-analytics-bests');
  await getButton(page, /^Storm/).click();
  await expect(totals).toContainText('25% 1 of 4');
  await getButton(page, 'Earlier 12 months').click();
  await expect(totals).toContainText('Average12 faults');
  await page.getByRole('radio', { name: 'Fynbos' }).click();
  await expect(page.getByText('No results in these months')).toBeVisible();
});

test('the development timeline lists results and lunge logs, but no withdrawals', async ({
  server,
  openPhone,
}) => {
  const { page, openTab } = await openPhone({
    user: await createJumpingHistory(server),
    startTime: START_TIME,
  });
  await openTab('You');
  await getButton(page, /development/i).click();
  await expect(page.getByText('Storm · 1.10 m · Clear')).toBeVisible();
  await expect(page.getByText('Storm · 20 min')).toBeVisible();
  await expect(page.getByText('Withdrawn')).toBeHidden();
});

test('a Premium rider sees shows locked', async ({ server, openPhone }) => {
  const phone = await openPhone({
    user: await server.createUser({ tier: 'premium' }),
  });
  await openShows(phone);
  await expect(getButton(phone.page, /Professional/)).toBeVisible();
  await phone.checkScreen('shows-locked');
});
