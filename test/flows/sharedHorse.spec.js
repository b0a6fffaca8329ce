import { expect, test } from '../support/flows.js';
import { createSharedHorse, revokeShare } from '../support/horseShares.js';
import { listRecords, postHorse } from '../support/records.js';
import {
  clickButton,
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
