import { unzipSync } from 'fflate';
import {
  attachPhoto,
  listUserTraces,
  postTrackedRide,
} from '../support/accountData.js';
import { createEmail, waitForCode } from '../support/accounts.js';
import { getRelativeDate } from '../support/dates.js';
import { expect, test } from '../support/flows.js';
import { clickButton } from '../support/flows/controls.js';
import { postHealthRecord } from '../support/health.js';
import { postHorse } from '../support/records.js';
import { createYard } from '../support/yard.js';

const openSettings = async phone => {
  await phone.openTab('You');
  await clickButton(phone.page, 'Settings');
};

/** In the preview this holds the keychain and AsyncStorage. */
const readLocalStorage = page =>
  page.evaluate(() => JSON.stringify(window.localStorage));

const getAccount = async user => (await user.api.get('/api/account')).body.user;

test('a user changes their profile, password and language', async ({
  server,
  openPhone,
}) => {
  const user = await server.createUser();
  const phone = await openPhone({ user });
  const { page } = phone;
  await openSettings(phone);
  await expect(page.getByText('08:00–17:00, South African time')).toBeVisible();
  await phone.checkScreen('settings');

  await clickButton(page, 'Name and photo');
  await page.getByLabel('Your name').fill('Thandi Nkosi');
  await clickButton(page, 'Add photo');
  await phone.choosePhoto(page.getByRole('button', { name: 'Choose from' }));
  await expect(
    page.getByRole('button', { name: 'Remove photo' }),
  ).toBeVisible();
  await phone.checkScreen('profile');
  await clickButton(page, 'Save');
  await expect
    .poll(() => getAccount(user))
    .toMatchObject({
      displayName: 'Thandi Nkosi',
      photoKeys: [expect.any(String)],
    });

  await clickButton(page, 'Privacy notice');
  await expect(page.getByText('What we keep')).toBeVisible();
  await phone.checkScreen('privacy');
  await clickButton(page, 'Back');

  await clickButton(page, 'Change password');
  await page.getByLabel('Current password').fill('incorrect');
  await page.getByLabel('New password').fill('a longer outride');
  await clickButton(page, 'Save');
  await expect(page.getByText('not your current password')).toBeVisible();
  await phone.checkScreen('change-password');
  await page.getByLabel('Current password').fill(user.password);
  await clickButton(page, 'Save');
  await expect(page.getByText('Password changed.')).toBeVisible();

  await clickButton(page, 'Language');
  await page.getByRole('radio', { name: 'Afrikaans' }).click();
  await expect(page.getByText('Maandag tot Vrydag')).toBeVisible();
  await phone.setAirplaneMode(true);
  await phone.restartApp();
  await phone.openTab('Jy');
  await clickButton(page, 'Instellings');
  await expect(page.getByText('support@example.test')).toBeVisible();
  await page.getByRole('button', { name: 'Meld af' }).scrollIntoViewIfNeeded();
  await phone.checkScreen('settings-offline-afrikaans');
});

test('a mistyped address is corrected and then verified', async ({
  server,
  openPhone,
}) => {
  const user = await server.createUser({ isEmailVerified: false });
  const email = createEmail();
  const phone = await openPhone({ user });
  const { page } = phone;
  await openSettings(phone);

  await clickButton(page, 'Verify your e-mail');
  await clickButton(page, 'Wrong address?');
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(user.password);
  await phone.checkScreen('correct-email');
  await clickButton(page, 'Save and send code');
  await page
    .getByLabel('6-digit code')
    .fill(await waitForCode(server.mailbox, email));
  await clickButton(page, 'Verify');

  await expect
    .poll(() => getAccount(user))
    .toMatchObject({ email, isEmailVerified: true });
});

test('turning care reminders off cancels the scheduled alerts', async ({
  server,
  openPhone,
}) => {
  const user = await server.createUser({ tier: 'basic' });
  await postHealthRecord(user, await postHorse(user), {
    nextDue: getRelativeDate(20),
  });
  const phone = await openPhone({
    user,
    permissions: { notifications: 'granted' },
    textScale: 1.3,
  });
  await expect.poll(phone.listScheduledAlerts).toHaveLength(2);
  await openSettings(phone);

  await phone.page.getByRole('switch', { name: 'Care reminders' }).click();

  await expect.poll(phone.listScheduledAlerts).toHaveLength(0);
  await phone.checkScreen('settings-large-text');
});

test('signing out warns of unsynced work', async ({ server, openPhone }) => {
  const phone = await openPhone({ user: await server.createUser() });
  const { page } = phone;
  await openSettings(phone);
  await clickButton(page, 'Name and photo');
  await page.getByLabel('Your name').fill('Thandi Nkosi');
  await phone.setAirplaneMode(true);
  await clickButton(page, 'Save');

  await clickButton(page, 'Sign out');

  await expect(page.getByRole('alertdialog')).toContainText(
    '1 ride, change or photo is only on this phone',
  );
  await phone.checkScreen('sign-out-unsynced');
});

test('acceptance deletion: a user exports their data, then deletes the account with their password', async ({
  server,
  openPhone,
}) => {
  const user = await server.createUser({
    tier: 'basic',
    displayName: 'Nomvula Zwane',
  });
  const horse = await postHorse(user);
  const ride = await postTrackedRide(user, horse);
  const photoKey = await attachPhoto(user, 'horses', horse);
  const phone = await openPhone({ user });
  const { page } = phone;
  await openSettings(phone);
  await clickButton(page, 'Delete account');
  await expect(page.getByText('Stays with others')).toBeVisible();
  await phone.checkScreen('delete-account');

  await clickButton(page, 'Export my data');
  await expect.poll(phone.listShares).toHaveLength(1);
  const [archive] = await phone.listShares();
  expect(Object.keys(unzipSync(archive.buffer))).toEqual(
    expect.arrayContaining([
      'records/horses.json',
      `rides/2026-03-14-${ride.id}.gpx`,
      `photos/${photoKey}.jpg`,
    ]),
  );

  await clickButton(page, 'Transfer a horse');
  await clickButton(page.getByRole('dialog'), 'Storm');
  await expect(page.getByLabel('e-mail')).toBeVisible();
  await clickButton(page, 'Back');

  await clickButton(page, 'Delete my account');
  await page.getByLabel('Your password').fill('incorrect');
  await clickButton(page, 'Delete for good');
  await expect(page.getByText('not your current password')).toBeVisible();
  await phone.checkScreen('delete-account-password');
  expect(await readLocalStorage(page)).toContain(user.id);
  await page.getByLabel('Your password').fill(user.password);
  await clickButton(page, 'Delete for good');

  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  expect(await listUserTraces(server.database, user)).toEqual([]);
  await expect.poll(() => readLocalStorage(page)).not.toContain(user.id);
});

test("a stable's owner is told that its books are deleted too", async ({
  server,
  openPhone,
}) => {
  const { manager } = await createYard(server);
  const phone = await openPhone({ user: manager });
  await openSettings(phone);
  await clickButton(phone.page, 'Delete account');
  await expect(
    phone.page.getByText('Kiepersol Stables is deleted too'),
  ).toBeVisible();
  await phone.checkScreen('delete-account-stable');
});
