import { expect, test } from '../support/flows.js';
import { clickButton, confirmDialog } from '../support/flows/controls.js';
import {
  createOwnerAndMember,
  createSharedHorse,
} from '../support/horseShares.js';
import { listRecords, postRecord } from '../support/records.js';
import { openHorseProfile, openInbox } from '../support/sharingFlows.js';

const NOTES_LINK_NAME = 'Private until you share them';
const NOTE_BODY = 'Stiff on the left rein.\nAsk the physio about the saddle.';

const openNotes = async ({ page, openTab }) => {
  await openTab('You');
  await clickButton(page, NOTES_LINK_NAME);
};

test('a note about a horse is written and edited offline, then deleted', async ({
  server,
  openPhone,
}) => {
  const { owner, horse } = await createOwnerAndMember(server);
  const phone = await openPhone({ user: owner });
  const { page } = phone;
  await openHorseProfile(phone, 'Storm');
  await clickButton(page, NOTES_LINK_NAME);
  await expect(page.getByText('No notes yet')).toBeVisible();
  await phone.checkScreen('notes-empty');
  await phone.setAirplaneMode(true);

  await clickButton(page, 'Write a note');
  await page.getByRole('textbox', { name: 'Note' }).fill('Stiff today.');
  await phone.checkScreen('note-form');
  await clickButton(page, 'Save');
  await clickButton(page, 'Stiff today.');
  await expect(page.getByText('Only you')).toBeVisible();
  await clickButton(page, 'Edit note');
  await page.getByRole('textbox', { name: 'Note' }).fill(NOTE_BODY);
  await clickButton(page, 'Save');
  await phone.setAirplaneMode(false);
  await expect
    .poll(() => listRecords(owner, 'notes'))
    .toMatchObject([{ body: NOTE_BODY, horseId: horse.id }]);

  await clickButton(page, 'Delete note');
  await confirmDialog(page, 'Delete');
  await expect(page.getByText('No notes yet')).toBeVisible();
  await expect.poll(() => listRecords(owner, 'notes')).toEqual([]);
});

test('notes are searched and filtered', async ({ server, openPhone }) => {
  const { owner, member, horse } = await createSharedHorse(server);
  await postRecord(owner, 'notes', { body: NOTE_BODY, horseId: horse.id });
  await postRecord(owner, 'notes', {
    body: 'Môre: collect the clipped rugs.',
    sharedUserIds: [member.id],
  });
  await postRecord(member, 'notes', {
    body: 'The top gate is locked on Sundays.',
    sharedUserIds: [owner.id],
  });
  const phone = await openPhone({ user: owner });
  const { page } = phone;
  const noteCards = page.getByTestId('note-card');
  await openNotes(phone);
  await expect(noteCards).toHaveCount(3);
  await phone.checkScreen('notes');

  await page.getByPlaceholder('Search notes').fill('RUGS more');
  await expect(noteCards).toHaveText([/clipped rugs/]);
  await page.getByRole('radio', { name: 'Received' }).click();
  await expect(page.getByText('No notes match')).toBeVisible();
  await phone.checkScreen('notes-no-match');
  await page.getByPlaceholder('Search notes').clear();
  await expect(noteCards).toHaveText([/top gate/]);
});

test('a shared note reaches the other phone, and leaves it when unshared', async ({
  server,
  openPhone,
}) => {
  const { owner, member } = await createSharedHorse(server);
  await postRecord(owner, 'groups', { name: 'Sunday hacks', kind: 'friends' });
  await postRecord(owner, 'notes', { body: NOTE_BODY });
  const authorPhone = await openPhone({ user: owner });
  const readerPhone = await openPhone({ user: member });
  const { page } = authorPhone;
  await openNotes(authorPhone);
  await clickButton(page, 'Stiff on the left rein');

  await clickButton(page, 'Share with people or groups');
  await clickButton(page, 'Share with people:');
  await page.getByRole('checkbox', { name: 'Lerato Mokoena' }).click();
  await clickButton(page, 'Done');
  await clickButton(page, 'Share with groups:');
  await page.getByRole('checkbox', { name: 'Sunday hacks' }).click();
  await clickButton(page, 'Done');
  await clickButton(page, 'Save');
  await expect(page.getByLabel('Stop sharing with Sunday hacks')).toBeVisible();
  await authorPhone.checkScreen('note-shared');
  await openInbox(readerPhone);
  await clickButton(readerPhone.page, 'Annelie Botha shared a note');
  await expect(readerPhone.page.getByText('Ask the physio')).toBeVisible();
  await readerPhone.checkScreen('note-received');

  await clickButton(page, 'Stop sharing with Lerato Mokoena');
  await expect(readerPhone.page.getByText('no longer here')).toBeVisible();
});

test('a recipient removes a note from their own list', async ({
  server,
  openPhone,
}) => {
  const { owner, member } = await createSharedHorse(server);
  await postRecord(owner, 'notes', {
    body: NOTE_BODY,
    sharedUserIds: [member.id],
  });
  const phone = await openPhone({ user: member });
  await openNotes(phone);
  await clickButton(phone.page, 'Stiff on the left rein');

  await clickButton(phone.page, 'Remove from my notes');
  await confirmDialog(phone.page, 'Remove');

  await expect.poll(() => listRecords(member, 'notes')).toEqual([]);
});
