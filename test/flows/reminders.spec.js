import { range } from 'd3-array';
import { getAlertInstant, listAlertInstants } from '../support/careFlows.js';
import { getRelativeDate } from '../support/dates.js';
import { expect, test } from '../support/flows.js';
import { clickButton } from '../support/flows/controls.js';
import { FLU_BOOSTER, postHealthRecord } from '../support/health.js';
import { listRecords, postHorse } from '../support/records.js';

/** `entries` are health records of one horse, each with `dueInDays`. */
const createUserWithCare = async (server, entries) => {
  const user = await server.createUser({ tier: 'basic' });
  const horse = await postHorse(user);
  for (const { dueInDays, ...entry } of entries) {
    await postHealthRecord(user, horse, {
      ...entry,
      nextDue: getRelativeDate(dueInDays),
    });
  }
  return user;
};

const resolveReminder = async (page, careName, option) => {
  await clickButton(page, `Complete or dismiss Storm · ${careName}`);
  await clickButton(page.getByRole('dialog'), option);
};

test('overdue care stays on the Dashboard until it is marked done', async ({
  server,
  openPhone,
}) => {
  const user = await createUserWithCare(server, [
    { kind: 'farrier', dueInDays: -20 },
    { kind: 'deworming', dueInDays: 0 },
    { ...FLU_BOOSTER, dueInDays: 60 },
  ]);
  const { page, checkScreen } = await openPhone({ user });

  await expect(page.getByText('Deworming due')).toBeVisible();
  await checkScreen('dashboard-care');
  await clickButton(page, /Care: 1 overdue, 1 due soon/);
  await expect(page.getByText('Next 7 days')).toBeVisible();
  await checkScreen('reminders');
  await clickButton(page, 'Complete or dismiss Storm · Farrier');
  await checkScreen('reminder-sheet');
  await clickButton(page.getByRole('dialog'), /Mark as done/);
  await expect(page.getByText('Done or dismissed')).toBeVisible();
  await clickButton(page, 'Back');

  await expect(page.getByText('Care: 1 due soon')).toBeVisible();
});

test('dismissing a reminder cancels its alerts, and reopening restores them', async ({
  server,
  openPhone,
}) => {
  const user = await createUserWithCare(server, [{ dueInDays: 5 }]);
  const phone = await openPhone({ user });
  const { page } = phone;
  await expect.poll(phone.listScheduledAlerts).toHaveLength(1);

  await clickButton(page, /Care: 1 due soon/);
  await resolveReminder(page, 'Farrier', /^Dismiss/);
  await expect.poll(phone.listScheduledAlerts).toEqual([]);

  await clickButton(page, /^Storm · Farrier/);
  await clickButton(page, /Reopen/);
  await expect
    .poll(() => listAlertInstants(phone))
    .toEqual([getAlertInstant(4)]);
});

test('logging a due vaccination suggests the dose that follows', async ({
  server,
  openPhone,
}) => {
  const user = await createUserWithCare(server, [
    { ...FLU_BOOSTER, dose: 'first', dueInDays: -2 },
  ]);
  const { page, checkScreen } = await openPhone({ user });

  await clickButton(page, /Care: 1 overdue/);
  await resolveReminder(page, 'Flu vaccination', /Log it now/);
  await expect(page.getByRole('radio', { name: 'Second dose' })).toBeChecked();
  await checkScreen('health-form-suggested');
  await clickButton(page, 'Save');

  await expect(page.getByText('Due in 6 months')).toBeVisible();
  await expect.poll(() => listRecords(user, 'health-records')).toHaveLength(2);
});

test('a merged alert opens the list of reminders', async ({
  server,
  openPhone,
}) => {
  const user = await createUserWithCare(server, [
    { kind: 'farrier', dueInDays: 3 },
    { kind: 'dentist', dueInDays: 9 },
  ]);
  const phone = await openPhone({ user });
  await expect.poll(phone.listScheduledAlerts).toHaveLength(2);

  const [alert] = await phone.listScheduledAlerts();
  await phone.openAlert(alert.id);

  expect(alert.body).toBe(
    'Storm · Farrier · Due tomorrow\nStorm · Dentist · Due in 7 days',
  );
  await expect(phone.page.getByText('Next 7 days')).toBeVisible();
});

test('with permission denied, reminders are listed in the app only', async ({
  server,
  openPhone,
}) => {
  const user = await createUserWithCare(server, [{ dueInDays: 5 }]);
  const phone = await openPhone({
    user,
    permissions: { notifications: 'denied' },
  });
  const { page } = phone;

  await clickButton(page, /Care: 1 due soon/);
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await phone.checkScreen('reminders-denied');
  expect(await phone.listScheduledAlerts()).toEqual([]);

  await phone.setPermission('notifications', 'granted');
  await expect.poll(phone.listScheduledAlerts).toHaveLength(1);
});

test('an alert stays at 08:00 local time when the time zone changes', async ({
  server,
  openPhone,
}) => {
  const user = await createUserWithCare(server, [{ dueInDays: 4 }]);
  // Chromium allows one override, so the context must not set its own.
  const phone = await openPhone({ user, timezoneId: '' });
  const devTools = await phone.page.context().newCDPSession(phone.page);
  await expect.poll(phone.listScheduledAlerts).toHaveLength(1);

  for (const [timezoneId, utcOffset] of [
    ['Pacific/Honolulu', '-10:00'],
    ['Australia/Brisbane', '+10:00'],
  ]) {
    await devTools.send('Emulation.setTimezoneOverride', { timezoneId });
    // Also returns the app to the foreground.
    await phone.setPermission('notifications', 'granted');
    await expect
      .poll(() => listAlertInstants(phone))
      .toEqual([
        new Date(`${getRelativeDate(3)}T08:00${utcOffset}`).toISOString(),
      ]);
  }
});

test('the Settings switch cancels the alerts', async ({
  server,
  openPhone,
}) => {
  const user = await createUserWithCare(server, [{ dueInDays: 20 }]);
  const phone = await openPhone({ user });
  await expect.poll(phone.listScheduledAlerts).toHaveLength(2);

  await phone.openTab('You');
  await clickButton(phone.page, /^Settings/);
  await phone.page.getByRole('switch', { name: 'Care reminders' }).click();

  await expect.poll(phone.listScheduledAlerts).toEqual([]);
});

test('forty horses with five due items each keep the nearest 45 mornings scheduled', async ({
  server,
  openPhone,
}) => {
  const user = await server.createUser({ tier: 'basic' });
  await server.database.query(
    `WITH yard AS (
       INSERT INTO horses (id, owner_id, name, sex)
       SELECT gen_random_uuid(), $1, 'Horse ' || number, 'mare' FROM generate_series(1, 40) number
       RETURNING id)
     INSERT INTO health_records (id, horse_id, kind, date, next_due)
     SELECT gen_random_uuid(), yard.id, kind, $2, $2::date + (row_number() OVER ())::integer
     FROM yard, unnest(ARRAY['deworming', 'vet', 'farrier', 'dentist', 'physio']) kind`,
    [user.id, getRelativeDate(0)],
  );
  const phone = await openPhone({ user });
  await expect
    .poll(() => listAlertInstants(phone))
    .toEqual(range(1, 46).map(getAlertInstant));

  await phone.advanceClock(Date.parse(getAlertInstant(10)) - Date.now());
  await phone.restartApp();

  await expect
    .poll(() => listAlertInstants(phone))
    .toEqual(range(11, 56).map(getAlertInstant));
});
