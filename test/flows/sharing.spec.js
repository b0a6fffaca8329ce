import { waitForCode } from '../support/accounts.js';
import { expect, test } from '../support/flows.js';
import { clickButton, confirmDialog } from '../support/flows/controls.js';
import {
  createOwnerAndMember,
  createSharedHorse,
  inviteToHorse,
  listNoticeKinds,
  offerHorse,
} from '../support/horseShares.js';
import { listHorseNames, listRecords, postHorse } from '../support/records.js';
import { openHorseProfile, openInbox } from '../support/sharingFlows.js';
import { createYard } from '../support/yard.js';

test('an invitation and its change of role are queued offline', async ({
  server,
  openPhone,
}) => {
  const { owner } = await createOwnerAndMember(server);
  const email = 'marguerite.van.der.westhuizen@kyalami-equestrian.example.test';
  const phone = await openPhone({ user: owner });
  const { page } = phone;
  await openHorseProfile(phone, 'Storm');
  await clickButton(page, 'Share horse');
  await expect(page.getByText('Nobody invited yet')).toBeVisible();
  await phone.checkScreen('team-empty');
  await phone.setAirplaneMode(true);

  await clickButton(page, 'Invite someone');
  await page.getByLabel('E-mail address').fill(owner.email);
  await clickButton(page, 'Send invitation');
  await expect(page.getByText('That is your own address.')).toBeVisible();
  await phone.checkScreen('share-form-error');
  await page.getByLabel('E-mail address').fill(email.toUpperCase());
  await clickButton(page, 'Send invitation');
  await clickButton(page, 'Rider · Waiting to be sent');
  await page.getByRole('radio', { name: 'Stable' }).click();
  await phone.checkScreen('share-sheet');
  await clickButton(page, 'Save');
  await expect(page.getByText('Stable · Waiting to be sent')).toBeVisible();
  await phone.checkScreen('team-queued');
  await phone.setAirplaneMode(false);

  await expect(page.getByText('Stable · No answer yet')).toBeVisible();
  expect(await listRecords(owner, 'horse-shares')).toMatchObject([
    { email, role: 'stable' },
  ]);
});

test('an invitation appears once its address is verified, and can be declined', async ({
  server,
  openPhone,
}) => {
  const { owner, horse } = await createOwnerAndMember(server);
  const user = await server.createUser({ isEmailVerified: false });
  await user.api.post('/api/email-verification-codes');
  const code = await waitForCode(server.mailbox, user.email);
  await inviteToHorse(owner, horse, user.email);
  const phone = await openPhone({ user });
  const { page } = phone;
  await openInbox(phone);
  await expect(page.getByText('Nothing new')).toBeVisible();
  await phone.checkScreen('inbox-unverified');

  await clickButton(page, 'Verify your e-mail');
  await page.getByLabel('6-digit code').fill(code);
  await clickButton(page, /^Verify$/);
  await clickButton(page, 'Decline');
  await confirmDialog(page, 'Decline');

  await expect.poll(() => listNoticeKinds(owner)).toEqual(['share_declined']);
});

test('accepting and leaving are queued offline', async ({
  server,
  openPhone,
}) => {
  const { owner, member, horse } = await createOwnerAndMember(server);
  await inviteToHorse(owner, horse, member.email);
  const phone = await openPhone({ user: member });
  const { page } = phone;
  await clickButton(page, 'A horse invitation is waiting');

  await phone.setAirplaneMode(true);
  await clickButton(page, 'Accept');
  await expect(page.getByText('Your answer is sent as soon as')).toBeVisible();
  await phone.checkScreen('inbox-acceptance-queued');
  await phone.setAirplaneMode(false);
  await openHorseProfile(phone, 'Storm');
  await clickButton(page, 'Who shares this horse');
  await expect(page.getByText('Your role: Rider')).toBeVisible();
  await phone.checkScreen('team-as-member');

  await phone.setAirplaneMode(true);
  await clickButton(page, 'Leave team');
  await confirmDialog(page, 'Leave');
  await phone.setAirplaneMode(false);
  await expect(page.getByText('No horses yet')).toBeVisible();
});

test('a buyer at the Free limit accepts a transfer after deleting a horse', async ({
  server,
  openPhone,
}) => {
  const { owner: seller, member: buyer } = await createOwnerAndMember(server);
  await postHorse(buyer, { name: 'Bles' });
  const overLimitHorse = await postHorse(buyer, { name: 'Pepper' });
  const sellerPhone = await openPhone({ user: seller });
  await openHorseProfile(sellerPhone, 'Storm');
  await clickButton(sellerPhone.page, 'Share horse');
  await clickButton(sellerPhone.page, 'Transfer to a new owner');
  await sellerPhone.page.getByLabel('e-mail address').fill(buyer.email);
  await sellerPhone.checkScreen('transfer-form');
  await sellerPhone.page.getByRole('checkbox').click();
  await clickButton(sellerPhone.page, 'Send transfer');
  await expect(sellerPhone.page.getByText('Transfer waiting')).toBeVisible();
  await sellerPhone.checkScreen('transfer-pending');

  const buyerPhone = await openPhone({ user: buyer });
  await openInbox(buyerPhone);
  await expect(buyerPhone.page.getByText('room for two horses')).toBeVisible();
  await buyerPhone.checkScreen('inbox-transfer-locked');
  await buyer.api.delete(`/api/horses/${overLimitHorse.id}`);
  await buyerPhone.restartApp();
  await openInbox(buyerPhone);
  await clickButton(buyerPhone.page, 'Accept');

  await expect.poll(() => listHorseNames(buyer)).toEqual(['Bles', 'Storm']);
  await expect(sellerPhone.page.getByText('no longer here')).toBeVisible();
});

test('the bell counts notices as they arrive, until they are read', async ({
  server,
  openPhone,
}) => {
  const { owner, member, share } = await createSharedHorse(server);
  const phone = await openPhone({ user: owner });
  const { page } = phone;
  await expect(page.getByRole('button', { name: 'Inbox, 1' })).toBeVisible();

  await member.api.delete(`/api/horse-shares/${share.id}`);
  await clickButton(page, 'Inbox, 2');
  await clickButton(page, 'Lerato Mokoena joined Storm’s team');
  await expect(page.getByText('Nobody invited yet')).toBeVisible();
  await clickButton(page, 'Back');
  await expect(page.getByText('New', { exact: true })).toHaveCount(1);
  await phone.checkScreen('inbox-notices');
  await clickButton(page, 'More');
  await clickButton(page, 'Mark all as read');
  await expect(page.getByText('New', { exact: true })).toHaveCount(0);
  await clickButton(page, 'More');
  await clickButton(page, 'Delete read notices');

  await expect(page.getByText('Nothing new')).toBeVisible();
  await expect.poll(() => listNoticeKinds(owner)).toEqual([]);
});

test('a transfer is withdrawn in Afrikaans with large text', async ({
  server,
  openPhone,
}) => {
  const { owner, member, horse } = await createSharedHorse(server, 'stable');
  await offerHorse(owner, horse, member.email);
  const otherHorse = await postHorse(member, {
    name: 'Bergsig Kaptein van die Noordwesgrens II',
  });
  await inviteToHorse(member, otherHorse, owner.email, 'co_owner');
  const phone = await openPhone({
    user: owner,
    locale: 'af-ZA',
    textScale: 1.3,
  });
  const { page } = phone;
  await clickButton(page, 'Inkassie, 2');
  await expect(page.getByText('nooi jou as mede-eienaar')).toBeVisible();
  await phone.checkScreen('inbox-afrikaans');
  await clickButton(page, 'se span aangesluit');
  await expect(page.getByText('Oordrag wag')).toBeVisible();
  await phone.checkScreen('team-afrikaans');

  await clickButton(page, 'Trek oordrag terug');
  await confirmDialog(page, 'Trek terug');

  await expect.poll(() => listRecords(owner, 'horse-transfers')).toEqual([]);
  await clickButton(page, 'Nooi iemand');
  await phone.checkScreen('share-form-afrikaans');
});

test('the team lists a yard that has access through a livery contract', async ({
  server,
  openPhone,
}) => {
  const yard = await createYard(server);
  const { client, user } = await yard.addLinkedClient();
  const horse = await postHorse(user);
  const contract = await yard.addContract(client);
  await user.api.post(`/api/livery-contracts/${contract.id}/link-horse`, {
    horseId: horse.id,
  });
  const phone = await openPhone({ user });

  await openHorseProfile(phone, 'Storm');
  await clickButton(phone.page, 'Share horse');

  await expect(phone.page.getByText(yard.stable.name)).toBeVisible();
});
