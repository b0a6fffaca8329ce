import { DAY_MS } from '@hoofspoor/shared/dates.js';
import { getAlertInstant, listAlertInstants } from '../support/careFlows.js';
import { getRelativeDate } from '../support/dates.js';
import { expect, test } from '../support/flows.js';
import {
  chooseOption,
  clickButton,
  confirmDialog,
} from '../support/flows/controls.js';
import { FLU_BOOSTER, postHealthRecord } from '../support/health.js';
import { listRecords, postHorse } from '../support/records.js';
import { openHorseProfile } from '../support/sharingFlows.js';

test('acceptance 8: a vaccination due in 8 days schedules a reminder for 7 days before', async ({
  server,
  openPhone,
}) => {
  const user = await server.createUser({ tier: 'basic' });
  await postHorse(user);
  const phone = await openPhone({ user });
  const { page } = phone;

  await openHorseProfile(phone, 'Storm');
  await clickButton(page, /^History/);
  await expect(page.getByText('No health records yet')).toBeVisible();
  await phone.checkScreen('health-empty');
  await clickButton(page, 'Add health record');
  await chooseOption(page, 'Vaccination');
  await chooseOption(page, 'Flu');
  await chooseOption(page, 'Booster');
  await phone.pickDate('Next due', getRelativeDate(8));
  await phone.checkScreen('health-form-vaccination');
  await clickButton(page, 'Save');

  await expect
    .poll(() => listAlertInstants(phone))
    .toEqual([1, 7].map(getAlertInstant));
  await phone.advanceClock(2 * DAY_MS);
  const [alert] = await phone.listDisplayedAlerts();
  expect(alert).toMatchObject({
    title: 'Storm · Flu vaccination',
    body: 'Due in 7 days',
  });
  await phone.openAlert(alert.id);
  await expect(page.getByTestId('reminder-status')).toBeVisible();
  await phone.checkScreen('health-record');
});

test('one offline entry with a photo creates a record for each chosen horse', async ({
  server,
  openPhone,
}) => {
  const user = await server.createUser({ tier: 'basic' });
  await postHorse(user, { name: 'Bles' });
  await postHealthRecord(user, await postHorse(user), {
    nextDue: getRelativeDate(-2),
  });
  const phone = await openPhone({ user });
  const { page } = phone;
  await openHorseProfile(phone, 'Storm');
  await expect(page.getByText('2 days overdue')).toBeVisible();
  await phone.setAirplaneMode(true);

  await clickButton(page, 'Add health record');
  await page.getByRole('checkbox', { name: 'Bles' }).click();
  await chooseOption(page, 'Farrier');
  await expect(page.getByText('Replaces the reminder for')).toBeVisible();
  await phone.checkScreen('health-form');
  await clickButton(page, 'Add photo');
  await phone.choosePhoto(
    page.getByRole('button', { name: 'Choose from library' }),
  );
  await expect(
    page.getByRole('button', { name: 'Photo 1', exact: true }),
  ).toBeVisible();
  await clickButton(page, 'Save');
  await expect(page.getByText('Due in 6 weeks')).toBeVisible();
  await phone.setAirplaneMode(false);

  const listNewRecords = async () =>
    (await listRecords(user, 'health-records')).filter(
      record => record.date === getRelativeDate(0),
    );
  const expectedRecord = {
    nextDue: getRelativeDate(42),
    photoKeys: [expect.any(String)],
  };
  await expect
    .poll(listNewRecords)
    .toMatchObject([expectedRecord, expectedRecord]);
});

test('alerts follow an edit and a deletion of their record', async ({
  server,
  openPhone,
}) => {
  const user = await server.createUser({ tier: 'basic' });
  await postHealthRecord(user, await postHorse(user), {
    nextDue: getRelativeDate(3),
  });
  const phone = await openPhone({ user });
  const { page } = phone;
  await expect
    .poll(() => listAlertInstants(phone))
    .toEqual([getAlertInstant(2)]);

  await openHorseProfile(phone, 'Storm');
  await clickButton(page, /Farrier/);
  await clickButton(page, 'Edit record');
  await phone.pickDate('Next due', getRelativeDate(20));
  await phone.checkScreen('health-edit');
  await clickButton(page, 'Save');
  await expect
    .poll(() => listAlertInstants(phone))
    .toEqual([13, 19].map(getAlertInstant));

  await clickButton(page, 'Delete record');
  await confirmDialog(page, 'Delete');
  await expect.poll(() => listAlertInstants(phone)).toEqual([]);
});

test('the timeline is filtered by kind and shared as a PDF', async ({
  server,
  openPhone,
}) => {
  const user = await server.createUser({ tier: 'basic' });
  const horse = await postHorse(user);
  for (const [ageDays, dueInDays, entry] of [
    [45, -3, { product: 'Full set', practitioner: 'Thabo Nkosi' }],
    [86, 5, { kind: 'deworming', product: 'Ivermectin paste' }],
    [120, 245, { ...FLU_BOOSTER, practitioner: 'Dr Botha' }],
    [320, 45, { kind: 'dentist', notes: 'Sharp edges floated.' }],
  ]) {
    await postHealthRecord(user, horse, {
      ...entry,
      date: getRelativeDate(-ageDays),
      nextDue: getRelativeDate(dueInDays),
    });
  }
  const phone = await openPhone({ user });
  const { page } = phone;

  await openHorseProfile(phone, 'Storm');
  await expect(page.getByText('3 days overdue')).toBeVisible();
  await phone.checkScreen('health-profile');
  await clickButton(page, /^History/);
  await expect(page.getByText('Full set · Thabo Nkosi')).toBeVisible();
  await phone.checkScreen('health-timeline');
  await chooseOption(page, 'Vaccination');
  await expect(page.getByText('Full set · Thabo Nkosi')).toBeHidden();
  await expect(page.getByText('Booster · Dr Botha')).toBeVisible();

  await clickButton(page, /Share medical history/);
  await expect.poll(phone.listShares).toHaveLength(1);
  const [share] = await phone.listShares();
  expect(share.filename).toBe('Storm-medical-history.pdf');
  expect(share.buffer.subarray(0, 4).toString()).toBe('%PDF');
});

test('a Free user sees the health timeline locked', async ({
  server,
  openPhone,
}) => {
  const user = await server.createUser();
  await postHorse(user);
  const phone = await openPhone({ user });

  await openHorseProfile(phone, 'Storm');
  await clickButton(phone.page, /^Health/);

  await expect(phone.page.getByText('Never miss a due date')).toBeVisible();
  await phone.checkScreen('health-locked');
});
