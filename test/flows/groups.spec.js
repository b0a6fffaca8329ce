import { expect, test } from '../support/flows.js';
import { clickButton, confirmDialog } from '../support/flows/controls.js';
import { createTestGroup } from '../support/groups.js';

test('a rider creates a group offline, and a friend joins, is promoted and removes them', async ({
  server,
  openPhone,
}) => {
  const founder = await openPhone({
    user: await server.createUser({ displayName: 'Annelie van der Merwe' }),
  });
  await founder.openTab('Groups');
  await expect(founder.page.getByText('Ride in good company')).toBeVisible();
  await founder.checkScreen('groups-empty');
  await founder.setAirplaneMode(true);
  await clickButton(founder.page, 'Start your own group');
  await founder.page.getByLabel('Group name').fill('Sunday Outriders');
  await founder.checkScreen('group-form');
  await clickButton(founder.page, 'Create group');
  await expect(
    founder.page.getByText('as soon as you have signal'),
  ).toBeVisible();
  await founder.setAirplaneMode(false);
  await clickButton(founder.page, 'Share code');
  const inviteCode = await founder.page.getByTestId('invite-code').innerText();
  await expect
    .poll(founder.listShares)
    .toMatchObject([{ message: expect.stringContaining(inviteCode) }]);

  const otherUser = await openPhone({
    user: await server.createUser({ displayName: 'Lerato Mokoena' }),
  });
  await otherUser.openTab('Groups');
  await clickButton(otherUser.page, 'Join with a code');
  await otherUser.page.getByLabel('Invite code').fill('0000 0000');
  await clickButton(otherUser.page, 'Join group');
  await expect(
    otherUser.page.getByText('No group has this code'),
  ).toBeVisible();
  await otherUser.checkScreen('group-join-error');
  await otherUser.page.getByLabel('Invite code').fill(inviteCode.toLowerCase());
  await clickButton(otherUser.page, 'Join group');
  await expect(otherUser.page.getByText('Nothing shared yet')).toBeVisible();
  await otherUser.checkScreen('group-feed-empty');

  await clickButton(founder.page, 'Leave group');
  await expect(founder.page.getByText('A group needs an admin')).toBeVisible();
  await founder.checkScreen('group-members');
  await clickButton(founder.page, 'Lerato Mokoena');
  await founder.checkScreen('group-member-options');
  await clickButton(founder.page, 'Make admin');

  await clickButton(otherUser.page, 'Members and invite code');
  await clickButton(otherUser.page, 'Renew code');
  await confirmDialog(otherUser.page, 'Renew code');
  await expect(founder.page.getByTestId('invite-code')).not.toHaveText(
    inviteCode,
  );
  await clickButton(otherUser.page, 'Annelie van der Merwe');
  await clickButton(otherUser.page, 'Remove from group');
  await confirmDialog(otherUser.page, 'Remove from group');
  await expect(founder.page.getByText('Sunday Outriders')).toBeHidden();

  await clickButton(otherUser.page, 'Delete group');
  await confirmDialog(otherUser.page, 'Delete');
  await expect(otherUser.page.getByText('Ride in good company')).toBeVisible();
});

test('a member leaves offline, in Afrikaans with large text', async ({
  server,
  openPhone,
}) => {
  const name = 'Kyalami en Beaulieu Sondagoggend-veldritklub';
  const { member } = await createTestGroup(server, { name });
  const phone = await openPhone({
    user: member,
    locale: 'af-ZA',
    textScale: 1.3,
  });
  const { page } = phone;
  await phone.openTab('Groepe');
  await clickButton(page, name);
  await phone.checkScreen('group-large-text');
  await phone.setAirplaneMode(true);
  await clickButton(page, 'Lede en uitnodigingskode');
  await phone.checkScreen('group-members-large-text');
  await clickButton(page, 'Verlaat groep');
  await confirmDialog(page, 'Verlaat groep');
  await expect(page.getByText('Ry in goeie geselskap')).toBeVisible();

  await phone.setAirplaneMode(false);
  await expect
    .poll(async () => (await member.api.get('/api/groups')).body.records)
    .toEqual([]);
});
