import { expect, test } from '../support/flows.js';
import { attachPhoto } from '../support/accountData.js';
import { clickButton, confirmDialog } from '../support/flows/controls.js';
import {
  createOwnerAndMember,
  createSharedHorse,
  revokeShare,
} from '../support/horseShares.js';
import { listRecords, postHorse } from '../support/records.js';
import {
  openNewestDraft,
  recordRide,
  saveNewestDraft,
} from '../support/rideFlows.js';
import { openHorseProfile } from '../support/sharingFlows.js';

const editHorseNotesOffline = async (phone, notes) => {
  await openHorseProfile(phone, 'Storm');
  await phone.setAirplaneMode(true);
  await clickButton(phone.page, 'Edit horse');
  await phone.page.getByLabel('Notes').fill(notes);
  await clickButton(phone.page, 'Save');
  await expect(phone.page.getByText('1 change waiting')).toBeVisible();
};

test('a rider is invited, logs a ride and a farrier visit, and is revoked', async ({
  server,
  openPhone,
}) => {
  const { owner, member, horse } = await createOwnerAndMember(server);
  await attachPhoto(owner, 'horses', horse);
  const ownerPhone = await openPhone({ user: owner });
  const riderPhone = await openPhone({ user: member });
  const ownerPage = ownerPhone.page;
  const riderPage = riderPhone.page;

  await test.step('the owner invites the rider', async () => {
    await openHorseProfile(ownerPhone, 'Storm');
    await clickButton(ownerPage, 'Share horse');
    await clickButton(ownerPage, 'Invite someone');
    await ownerPage.getByLabel('E-mail address').fill(member.email);
    await clickButton(ownerPage, 'Send invitation');
  });

  await test.step('the rider accepts', async () => {
    await expect(riderPage.getByText('invitation is waiting')).toBeVisible();
    await riderPhone.checkScreen('dashboard-invitation');
    await clickButton(riderPage, 'Inbox, 1');
    await expect(riderPage.getByText('invites you as a rider')).toBeVisible();
    await riderPhone.checkScreen('inbox-invitation');
    await clickButton(riderPage, 'Accept');
    await expect(ownerPage.getByText('Lerato Mokoena')).toBeVisible();
  });

  await test.step('the rider logs a farrier visit and a ride', async () => {
    await openHorseProfile(riderPhone, 'Storm');
    await clickButton(riderPage, 'Add health record');
    await riderPage.getByRole('radio', { name: 'Farrier' }).click();
    await clickButton(riderPage, 'Save');
    await recordRide(riderPhone, { minutes: 3, gait: 'trot' });
    await saveNewestDraft(riderPhone, 'Storm');
    await expect.poll(riderPhone.listScheduledAlerts).toHaveLength(2);
    await expect.poll(riderPhone.listStoredFiles).not.toEqual([]);
  });

  await test.step('the owner sees both', async () => {
    await clickButton(ownerPage, 'Back');
    await expect(
      ownerPage.getByRole('button', { name: 'Farrier' }).first(),
    ).toBeVisible();
    await expect(
      ownerPage.getByRole('button', { name: /Lerato Mokoena/ }),
    ).toContainText('km');
  });

  await test.step('the owner revokes the share', async () => {
    await clickButton(ownerPage, 'Share horse');
    await clickButton(ownerPage, 'Lerato Mokoena');
    await clickButton(ownerPage, 'Remove from team');
    await ownerPhone.checkScreen('share-revoke');
    await confirmDialog(ownerPage, 'Remove');
  });

  await test.step('the horse, its photos and its reminders leave the phone', async () => {
    await expect.poll(riderPhone.listScheduledAlerts).toEqual([]);
    await expect.poll(riderPhone.listStoredFiles).toEqual([]);
    await riderPhone.openTab('Horses');
    await clickButton(riderPage, 'Go back');
    await expect(riderPage.getByText('No horses yet')).toBeVisible();
  });
});

test('of two offline edits the later one wins, and the other editor sees a toast', async ({
  server,
  openPhone,
}) => {
  const { owner, member } = await createSharedHorse(server, 'co_owner');
  const ownerPhone = await openPhone({ user: owner });
  const coOwnerPhone = await openPhone({ user: member });
  await editHorseNotesOffline(ownerPhone, 'Earlier edit');
  await editHorseNotesOffline(coOwnerPhone, 'Later edit');

  await coOwnerPhone.setAirplaneMode(false);
  await expect
    .poll(() => listRecords(owner, 'horses'))
    .toMatchObject([{ notes: 'Later edit' }]);
  await ownerPhone.setAirplaneMode(false);

  const { page } = ownerPhone;
  await expect(page.getByText('The later change was kept.')).toBeVisible();
  await expect(page.getByText('Later edit')).toBeVisible();
  await ownerPhone.checkScreen('conflict-toast');
});

test('a ride queued for a revoked horse returns to the tray with its track, notes and photo', async ({
  server,
  openPhone,
}) => {
  const { owner, member, share } = await createSharedHorse(server);
  const ownHorse = await postHorse(member, { name: 'Pepper' });
  const phone = await openPhone({ user: member });
  const { page } = phone;
  const draftTotals = page.getByTestId('ride-draft').getByText(/ km · /);
  await recordRide(phone, { minutes: 5, gait: 'trot' });
  const expectedTotals = await draftTotals.textContent();
  await openNewestDraft(phone);
  await page.getByRole('radio', { name: 'Storm' }).click();
  await phone.setAirplaneMode(true);
  await page.getByLabel('Notes').fill('Spooked at the dam.');
  await clickButton(page, 'Add photo');
  await phone.choosePhoto(
    page.getByRole('button', { name: 'Choose from library' }),
  );
  await expect(page.getByLabel('Remove photo 1')).toBeVisible();
  await clickButton(page, 'Save ride');
  await expect(page.getByText(/changes? waiting/)).toBeVisible();

  await revokeShare(owner, share);
  await phone.setAirplaneMode(false);
  await phone.openTab('Week');
  await clickButton(page, /unsaved ride/i);

  await expect(page.getByTestId('ride-draft')).toContainText(
    'no longer shared with you',
  );
  await expect(draftTotals).toHaveText(expectedTotals);
  await phone.checkScreen('draft-of-revoked-horse');
  await saveNewestDraft(phone, 'Pepper');
  await expect.poll(() => listRecords(member, 'rides')).toHaveLength(1);
  const [ride] = await listRecords(member, 'rides');
  expect(ride).toMatchObject({
    horseId: ownHorse.id,
    source: 'recorded',
    notes: 'Spooked at the dam.',
  });
  await expect
    .poll(() => member.api.get(`/api/photos/${ride.photoKeys[0]}/full`))
    .toMatchObject({ status: 200 });
});
