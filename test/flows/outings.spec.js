import { updateTier } from '../../server/queries/users.js';
import { getRelativeDate } from '../support/dates.js';
import { expect, test } from '../support/flows.js';
import {
  chooseOption,
  clickButton,
  confirmDialog,
} from '../support/flows/controls.js';
import { FLU_BOOSTER, postHealthRecord } from '../support/health.js';
import { postOuting } from '../support/outings.js';
import { listRecords, postHorse, postRecord } from '../support/records.js';

const answerQuestion = (page, name, answer) =>
  chooseOption(page.getByRole('radiogroup', { name }), answer);

const getItem = (page, name) =>
  page.getByRole('checkbox', { name, exact: true });

const openOutings = async ({ page, openTab }) => {
  await openTab('You');
  await clickButton(page, /^Outings/);
};

const openPackingList = async phone => {
  await clickButton(phone.page, /Dressage/);
  await clickButton(phone.page, /Packing list/);
};

const createUserWithOuting = async server => {
  const user = await server.createUser({ tier: 'basic' });
  const horse = await postHorse(user);
  return { user, horse, outing: await postOuting(user, horse) };
};

test('acceptance 9: Yes, Yes, Not sure, No scores 5, and the dressage list takes a custom item', async ({
  server,
  openPhone,
}) => {
  const user = await server.createUser({ tier: 'basic' });
  await postHorse(user);
  const phone = await openPhone({ user });
  const { page } = phone;
  await expect(page.getByText('Storm')).toBeVisible();

  await openOutings(phone);
  await expect(page.getByText('No outings yet')).toBeVisible();
  await phone.checkScreen('outings-empty');
  await clickButton(page, 'Plan an outing');
  await chooseOption(page, 'Dressage');
  await phone.pickDate('Date', getRelativeDate(10));
  await page.getByLabel('Venue').fill('Kyalami Park');
  await phone.checkScreen('outing-details-step');
  await clickButton(page, 'Next');
  await answerQuestion(page, 'Rider training', 'Yes');
  await answerQuestion(page, 'Horse training', 'Yes');
  await answerQuestion(page, 'Rider confidence', 'Not sure');
  await clickButton(page, 'See result');
  await expect(page.getByRole('alert')).toBeVisible();
  await phone.checkScreen('outing-readiness-step');
  await answerQuestion(page, 'Horse confidence', 'No');
  await clickButton(page, 'See result');

  const readiness = page.getByTestId('readiness');
  await expect(readiness.getByText('5', { exact: true })).toBeVisible();
  await expect(readiness.getByText('Nearly ready')).toBeVisible();
  await expect(page.getByText('Visit a quiet venue first')).toBeVisible();
  await phone.checkScreen('outing-result');
  await clickButton(page, /Packing list/);
  await getItem(page, 'Dressage saddle').click();
  await expect(page.getByText('1 of 43 packed')).toBeVisible();
  await phone.checkScreen('packing-list');
  await clickButton(page, 'Add item');
  await page.getByRole('textbox', { name: 'Item' }).fill('Carrots');
  await phone.checkScreen('packing-item-sheet');
  await clickButton(page, 'Save');
  await expect(getItem(page, 'Carrots')).toBeVisible();
  await expect(page.getByText('1 of 44 packed')).toBeVisible();
  await expect.poll(() => listRecords(user, 'packing-items')).toHaveLength(2);
});

test('an outing opens from the Dashboard and is reassessed', async ({
  server,
  openPhone,
}) => {
  const { user } = await createUserWithOuting(server);
  const { page } = await openPhone({ user });

  await clickButton(page, /Dressage/);
  await clickButton(page, 'Reassess');
  await answerQuestion(page, 'Horse confidence', 'Yes');
  await clickButton(page, 'See result');

  await expect(page.getByText('Ready', { exact: true })).toBeVisible();
  await expect
    .poll(() => listRecords(user, 'outings'))
    .toMatchObject([{ score: 7 }]);
});

test('an outing warns about a vaccination in the last 7 days', async ({
  server,
  openPhone,
}) => {
  const { user, horse } = await createUserWithOuting(server);
  await postHealthRecord(user, horse, {
    ...FLU_BOOSTER,
    date: getRelativeDate(-3),
  });
  const { page, checkScreen } = await openPhone({ user });

  await clickButton(page, /Dressage/);

  await expect(page.getByText('Vaccinated too close to the day')).toBeVisible();
  await page.getByText('not clearance to compete').scrollIntoViewIfNeeded();
  await checkScreen('outing-vaccinations');
});

test('items checked offline on two phones merge', async ({
  server,
  openPhone,
}) => {
  const { user } = await createUserWithOuting(server);
  const phones = [await openPhone({ user }), await openPhone({ user })];
  const [first, second] = phones;
  for (const phone of phones) {
    await openPackingList(phone);
    await phone.setAirplaneMode(true);
  }

  await getItem(first.page, 'Helmet').click();
  await getItem(first.page, 'Spurs').click();
  await expect(getItem(first.page, 'Spurs')).toBeChecked();
  await getItem(first.page, 'Spurs').click();
  await getItem(second.page, 'Gloves').click();
  await first.setAirplaneMode(false);
  await expect
    .poll(() => listRecords(user, 'packing-items'))
    .toContainEqual(
      expect.objectContaining({ templateKey: 'spurs', revision: 2 }),
    );
  await getItem(second.page, 'Spurs').click();
  await second.setAirplaneMode(false);

  for (const { page } of phones) {
    await expect(page.getByText('3 of 43 packed')).toBeVisible();
  }
});

test('a custom item is deleted from its sheet', async ({
  server,
  openPhone,
}) => {
  const { user, outing } = await createUserWithOuting(server);
  await postRecord(user, 'packing-items', {
    outingId: outing.id,
    category: 'horse',
    label: 'Carrots',
  });
  const phone = await openPhone({ user });

  await openPackingList(phone);
  await clickButton(phone.page, 'Edit or delete Carrots');
  await clickButton(phone.page.getByRole('dialog'), 'Delete');

  await expect.poll(() => listRecords(user, 'packing-items')).toEqual([]);
});

test('after a downgrade an outing stays readable and deletable', async ({
  server,
  openPhone,
}) => {
  const { user } = await createUserWithOuting(server);
  await updateTier(server.database, user.id, { tier: 'free' });
  const phone = await openPhone({ user });
  const { page } = phone;

  await openOutings(phone);
  await expect(page.getByRole('button', { name: 'See plans' })).toBeVisible();
  await phone.checkScreen('outings-read-only');
  await clickButton(page, /Dressage/);
  await clickButton(page, 'Delete outing');
  await confirmDialog(page, 'Delete');

  await expect(page.getByText('Arrive ready')).toBeVisible();
  await phone.checkScreen('outings-locked');
});
