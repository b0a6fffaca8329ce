import { expect, test } from '../support/flows.js';
import { listHorseNames, postHorse } from '../support/records.js';

const fillHorseForm = async (page, name) => {
  await page.getByLabel('Name', { exact: true }).fill(name);
  await page.getByRole('radio', { name: 'Mare' }).click();
};

const saveForm = page => page.getByRole('button', { name: 'Save' }).click();

test('acceptance 1: a new account sees an empty week and a prompt for its first horse', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone({ user: await server.createUser() });

  await expect(phone.page.getByText('This week')).toBeVisible();
  await expect(
    phone.page.getByRole('button', { name: 'Add your first horse' }),
  ).toBeVisible();
  await phone.checkScreen('dashboard-empty');
});

test('acceptance 2: a third horse on Free opens the Paywall and is not created', async ({
  server,
  openPhone,
}) => {
  const user = await server.createUser();
  await postHorse(user, { name: 'Bles' });
  await postHorse(user, { name: 'Storm' });
  const { page, openTab } = await openPhone({ user });

  await openTab('Horses');
  await page.getByRole('button', { name: 'Add a horse' }).click();

  await expect(page.getByText('Unlimited horses').first()).toBeVisible();
  expect(await listHorseNames(user)).toEqual(['Bles', 'Storm']);
});

test('a horse added offline survives a restart and syncs with its photo', async ({
  server,
  openPhone,
}) => {
  const user = await server.createUser();
  const phone = await openPhone({ user, isAirplaneMode: true });
  const { page } = phone;

  await phone.openTab('Horses');
  await expect(page.getByText('No horses yet')).toBeVisible();
  await phone.checkScreen('horses-empty');
  await page.getByRole('button', { name: 'Add your first horse' }).click();
  await fillHorseForm(page, 'Môreson');
  await page.getByRole('button', { name: 'Add photo' }).click();
  await phone.choosePhoto(
    page.getByRole('button', { name: 'Choose from library' }),
  );
  await page.getByLabel('Height').fill('15,3hh');
  await page.getByLabel('Sire').fill('Kalahari King');
  await phone.checkScreen('horse-form');
  await saveForm(page);
  await expect(page.getByText('Offline · 1 change waiting')).toBeVisible();
  await phone.checkScreen('horses-offline');
  await phone.restartApp();
  await phone.setAirplaneMode(false);
  await expect.poll(() => listHorseNames(user)).toEqual(['Môreson']);

  const secondPhone = await openPhone({ user });
  await secondPhone.openTab('Horses');
  await secondPhone.page.getByRole('button', { name: /Môreson/ }).click();
  await expect(secondPhone.page.getByText('15.3')).toBeVisible();
  await expect(
    secondPhone.page.getByRole('button', { name: 'Photo 1' }).locator('img'),
  ).toBeAttached();
  await secondPhone.checkScreen('horse-profile');
});

test('the horse form shows an error at its field and keeps the input', async ({
  server,
  openPhone,
}) => {
  const { page, checkScreen } = await openPhone({
    user: await server.createUser(),
  });

  await page.getByRole('button', { name: 'Add your first horse' }).click();
  await fillHorseForm(page, 'Bles');
  await page.getByLabel('Height').fill('15.4');
  await saveForm(page);

  await expect(page.getByText('The inches go up to 3.')).toBeVisible();
  await expect(page.getByLabel('Height')).toHaveValue('15.4');
  await checkScreen('horse-form-error');
});

test('a horse is edited and then deleted from its profile', async ({
  server,
  openPhone,
}) => {
  const user = await server.createUser();
  await postHorse(user);
  const { page, openTab } = await openPhone({ user });

  await openTab('Horses');
  await page.getByRole('button', { name: /Storm/ }).click();
  await page.getByRole('button', { name: 'Edit horse' }).click();
  await fillHorseForm(page, 'Stormy');
  await saveForm(page);
  await expect.poll(() => listHorseNames(user)).toEqual(['Stormy']);
  await page.getByRole('button', { name: 'Delete horse' }).click();
  await page
    .getByRole('alertdialog')
    .getByRole('button', { name: 'Delete' })
    .click();

  await expect(page.getByText('No horses yet')).toBeVisible();
  await expect.poll(() => listHorseNames(user)).toEqual([]);
});

test('a refused write is listed with its reason and can be retried', async ({
  server,
  openPhone,
}) => {
  const user = await server.createUser();
  const phone = await openPhone({ user, isAirplaneMode: true });
  const { page } = phone;
  await page.getByRole('button', { name: 'Add your first horse' }).click();
  await fillHorseForm(page, 'Laatlam');
  await page.getByLabel('Notes').fill('Loads best from the left.');
  await saveForm(page);
  await postHorse(user, { name: 'Bles' });
  const overLimitHorse = await postHorse(user);

  await phone.setAirplaneMode(false);
  await page.getByText('1 change needs your attention').click();
  await expect(
    page.getByText('The Free plan has room for two horses.', { exact: true }),
  ).toBeVisible();
  await expect(page.getByText('Loads best from the left.')).toBeVisible();
  await phone.checkScreen('sync-refused');
  await user.api.delete(`/api/horses/${overLimitHorse.id}`);
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect.poll(() => listHorseNames(user)).toEqual(['Bles', 'Laatlam']);
});

test('horses added between several offline restarts are all kept', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone({
    user: await server.createUser({ tier: 'basic' }),
    isAirplaneMode: true,
  });
  const { page } = phone;
  const names = ['Bles', 'Kolbooi', 'Vonk'];

  for (const name of names) {
    await phone.openTab('Horses');
    await page
      .getByRole('button', { name: /^Add (a|your first) horse$/ })
      .click();
    await fillHorseForm(page, name);
    await saveForm(page);
    await expect(page.getByRole('button', { name })).toBeVisible();
    await phone.restartApp();
  }

  await phone.openTab('Horses');
  await expect(page.getByText(/^(Bles|Kolbooi|Vonk)$/)).toHaveText(names);
});
