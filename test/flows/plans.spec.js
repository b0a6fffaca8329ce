import { deleteUser } from '../../server/queries/users.js';
import { expect, test } from '../support/flows.js';
import { clickButton, confirmDialog } from '../support/flows/controls.js';
import {
  createReceipt,
  getTier,
  listReadOnlyHorseNames,
  postThreeHorses,
  revokePurchases,
} from '../support/plans.js';
import { listHorseNames, postHorse } from '../support/records.js';

const openPlans = async phone => {
  await phone.openTab('You');
  await clickButton(phone.page, 'Your plan');
};

test('acceptance plans: a cancelled or refused purchase changes nothing, and a paid one returns to the feature', async ({
  server,
  openPhone,
}) => {
  const user = await server.createUser();
  await postHorse(user, { name: 'Storm' });
  await postHorse(user, { name: 'Pepper' });
  const phone = await openPhone({ user });
  const { page } = phone;

  await phone.openTab('Horses');
  await clickButton(page, 'Add a horse');
  await expect(
    page.getByRole('radio', { name: 'Basic R79 a month' }),
  ).toBeChecked();
  await phone.checkScreen('paywall');

  await phone.setPurchaseOutcome('cancelled');
  await clickButton(page, 'Get Basic');
  await expect(page.getByText('Purchase cancelled.')).toBeVisible();
  await phone.setPurchaseOutcome('refused');
  await clickButton(page, 'Get Basic');
  await expect(page.getByText('declined the payment')).toBeVisible();
  expect(await getTier(user)).toBe('free');

  await phone.setPurchaseOutcome('purchased');
  await page.getByRole('radio', { name: 'Annual' }).click();
  await expect(page.getByText('R790 a year, saving R158.')).toBeVisible();
  await clickButton(page, 'Get Basic');
  await clickButton(page, 'Add a horse');
  await expect(page.getByLabel('Name', { exact: true })).toBeVisible();
  expect(await getTier(user)).toBe('basic');
});

test('acceptance plans: a payment made as signal drops is confirmed after a restart', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone({ user: await server.createUser() });
  const { page } = phone;
  await openPlans(phone);
  await page.getByRole('radio', { name: 'Premium' }).click();
  await phone.setAirplaneMode(true);

  await clickButton(page, 'Get Premium');
  await expect(page.getByText('Payment received')).toBeVisible();
  await phone.restartApp();
  await openPlans(phone);
  await expect(page.getByText('Payment received')).toBeVisible();
  await phone.checkScreen('plan-pending');

  await phone.setAirplaneMode(false);
  await expect(page.getByText('You are on Premium')).toBeVisible();
  await expect(page.getByText('Paid until')).toBeVisible();
  await page.getByRole('radio', { name: 'Premium' }).click();
  await phone.checkScreen('plan-paid');
});

test('acceptance plans: a purchase restores only once its first account is deleted', async ({
  server,
  openPhone,
}) => {
  const firstUser = await server.createUser();
  const secondUser = await server.createUser();
  const phone = await openPhone({ user: firstUser });
  const { page } = phone;
  await openPlans(phone);
  await clickButton(page, 'Restore');
  await expect(page.getByText('no plan to restore')).toBeVisible();
  await clickButton(page, 'Get Basic');
  await expect(page.getByText('You are on Basic')).toBeVisible();

  await clickButton(page, 'Back');
  await clickButton(page, 'Settings');
  await clickButton(page, 'Sign out');
  await confirmDialog(page, 'Sign out');
  await page.getByLabel('E-mail').fill(secondUser.email);
  await page.getByLabel('Password', { exact: true }).fill(secondUser.password);
  await clickButton(page, 'Sign in');
  await openPlans(phone);
  await expect(
    page.getByText('Your app store account has Basic'),
  ).toBeVisible();
  await clickButton(page, 'Restore');
  await expect(
    page.getByText('belongs to another Hoofspoor account'),
  ).toBeVisible();

  await deleteUser(server.database, firstUser.id);
  await clickButton(page, 'Restore');
  await expect(page.getByText('You are on Basic')).toBeVisible();
});

test('acceptance plans: after a downgrade the owner picks two horses and a queued edit is kept', async ({
  server,
  openPhone,
}) => {
  const user = await server.createUser();
  await user.api.post('/api/purchases', { receipt: createReceipt() });
  await postThreeHorses(user);
  const phone = await openPhone({ user });
  const { page } = phone;
  await phone.openTab('Horses');
  await clickButton(page, 'Bles');
  await phone.setAirplaneMode(true);
  await clickButton(page, 'Edit horse');
  await page.getByLabel('Name', { exact: true }).fill('Blessie');
  await clickButton(page, 'Save');

  await revokePurchases(server, user);
  await phone.setAirplaneMode(false);
  await expect(
    page.getByText('The Free plan keeps two horses active'),
  ).toBeVisible();
  await phone.openTab('Week');
  await expect(page.getByText('Nothing was deleted.')).toBeVisible();
  await phone.checkScreen('dashboard-after-downgrade');
  await phone.openTab('Horses');

  await clickButton(page, 'Choose active horses');
  await page.getByRole('checkbox', { name: 'Storm' }).click();
  await clickButton(page, 'Save');
  await expect(page.getByText('Choose 2 horses.')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Bles' }).click();
  await phone.checkScreen('active-horses');
  await clickButton(page, 'Save');

  await expect(page.getByRole('button', { name: 'Edit horse' })).toBeVisible();
  expect(await listReadOnlyHorseNames(user)).toEqual(['Storm']);
  expect(await listHorseNames(user)).toEqual(['Blessie', 'Pepper', 'Storm']);
});

test('the Paywall fits large text in Afrikaans', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone({
    user: await server.createUser(),
    locale: 'af-ZA',
    textScale: 1.3,
  });
  await phone.openTab('Jy');
  await clickButton(phone.page, 'Jou plan');
  await phone.page.getByRole('radio', { name: 'Jaarliks' }).click();

  await expect(phone.page.getByText('R3,990 per jaar')).toBeVisible();
  await phone.checkScreen('paywall-large-text');
});
