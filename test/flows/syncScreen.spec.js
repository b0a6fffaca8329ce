import { expect, test } from '../support/flows.js';
import { clickButton } from '../support/flows/controls.js';

const openSyncScreen = async ({ page, openTab }) => {
  await openTab('You');
  await clickButton(page, 'Sync');
};

test('a change is listed until the server has it', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone({
    user: await server.createUser(),
    isAirplaneMode: true,
  });
  const { page } = phone;
  await clickButton(page, 'Add your first horse');
  await page.getByLabel('Name').fill('Zahir');
  await page.getByRole('radio', { name: 'Gelding' }).click();
  await clickButton(page, 'Save');

  await openSyncScreen(phone);
  await expect(page.getByText('Horse: Zahir')).toBeVisible();
  await phone.checkScreen('sync-waiting');

  await phone.setAirplaneMode(false);
  await expect(page.getByText('Horse: Zahir')).toBeHidden();
});

test('Sync now reports a failure when offline', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone({
    user: await server.createUser(),
    isAirplaneMode: true,
  });
  await openSyncScreen(phone);

  await clickButton(phone.page, 'Sync now');

  await expect(phone.page.getByText('Could not sync')).toBeVisible();
});
