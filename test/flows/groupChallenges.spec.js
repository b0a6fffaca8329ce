import { joinBoard, postCurrentRide } from '../support/challenges.js';
import { expect, test } from '../support/flows.js';
import { clickButton, confirmDialog } from '../support/flows/controls.js';
import { createTestGroup } from '../support/groups.js';
import { listRecords } from '../support/records.js';
import { openGroup } from '../support/sharingFlows.js';

const openGroupChallenges = async phone => {
  await openGroup(phone);
  await phone.page.getByRole('tab', { name: 'Challenges' }).click();
};

test('a group joins a challenge, follows its board and withdraws', async ({
  server,
  openPhone,
}) => {
  const { admin, member, group } = await createTestGroup(server);
  await postCurrentRide(admin, 8);
  await joinBoard(member, group);
  await postCurrentRide(member, 12.5);
  const phone = await openPhone({ user: admin });
  const { page } = phone;
  await openGroupChallenges(phone);
  await expect(page.getByText('No challenges yet')).toBeVisible();
  await phone.checkScreen('group-challenges-empty');

  await clickButton(page, 'Add a challenge');
  await expect(page.getByText('Choose the name and the targets')).toBeVisible();
  await phone.checkScreen('group-challenge-add');
  await clickButton(page.getByRole('dialog'), 'Weekly distance');
  const challengeCard = page.getByTestId('challenge-card');
  await expect(challengeCard).toContainText(/Group total, 1 rider12\.5 km/);
  await page.getByRole('switch', { name: 'Put me on the board' }).click();
  await expect(challengeCard).toContainText(/Group total, 2 riders20\.5 km/);
  await phone.checkScreen('group-challenges');

  await challengeCard.click();
  await postCurrentRide(member, 10);
  await expect(page.getByTestId('board-row')).toHaveText([
    /^1.*Lerato Mokoena.*22\.5 km/,
    /^2.*Sipho Dlamini \(you\)8 km/,
  ]);
  await page
    .getByRole('button', { name: 'Withdraw the group' })
    .scrollIntoViewIfNeeded();
  await phone.checkScreen('challenge-board');

  await clickButton(page, 'Withdraw the group');
  await confirmDialog(page, 'Withdraw');
  await expect(page.getByTestId('board-row')).toHaveCount(0);
});

test('an admin creates a challenge offline, then edits and deletes it', async ({
  server,
  openPhone,
}) => {
  const { admin, member } = await createTestGroup(server);
  const phone = await openPhone({ user: admin, textScale: 1.3 });
  const { page } = phone;
  await openGroupChallenges(phone);
  await phone.setAirplaneMode(true);
  await clickButton(page, 'Add a challenge');
  await clickButton(page, 'Create your own');
  await page
    .getByLabel('Name')
    .fill('Get fit for the Magaliesberg endurance weekend');
  await page.getByRole('radio', { name: 'Rides' }).click();
  await page.getByRole('radio', { name: 'One month' }).click();
  await expect(page.getByLabel('Bronze')).toHaveValue('8');
  await expect(page.getByRole('radio', { name: 'This month' })).toBeChecked();
  await page.getByLabel('Silver').fill('6');
  await clickButton(page, 'Save');
  await expect(page.getByText('more than the medal before it')).toBeVisible();
  await phone.checkScreen('challenge-form');

  await page.getByLabel('Silver').fill('12');
  await clickButton(page, 'Save');
  await expect(page.getByTestId('challenge-card')).toContainText(
    '8 rides to bronze',
  );
  await phone.checkScreen('group-challenges-large-text');
  await page.getByTestId('challenge-card').click();
  await page
    .getByRole('button', { name: 'Try again' })
    .scrollIntoViewIfNeeded();
  await phone.checkScreen('challenge-board-offline');
  await phone.setAirplaneMode(false);
  await expect(page.getByTestId('board-total')).toContainText('0 rides');

  await clickButton(page, 'Edit challenge');
  await page.getByLabel('Name').fill('Endurance prep');
  await clickButton(page, 'Save');
  await expect
    .poll(() => listRecords(member, 'challenges'))
    .toMatchObject([
      {
        title: 'Endurance prep',
        period: 'monthly',
        thresholds: { bronze: 8, silver: 12 },
      },
    ]);

  await clickButton(page, 'Edit challenge');
  await clickButton(page, 'Delete challenge');
  await confirmDialog(page, 'Delete');
  await expect(page.getByText('No challenges yet')).toBeVisible();
});

test("a shared medal appears in another member's feed", async ({
  server,
  openPhone,
}) => {
  const { admin, member } = await createTestGroup(server);
  await postCurrentRide(member, 52);
  const memberPhone = await openPhone({ user: member });
  const { page } = memberPhone;
  await memberPhone.openTab('Groups');
  await expect(page.getByTestId('challenge-card')).toContainText('52 km');
  await memberPhone.checkScreen('challenges-section');
  await clickButton(page, 'Medal cabinet');
  await clickButton(page, 'Gold');
  await clickButton(page, 'Share to groups');
  await page.getByRole('checkbox', { name: 'Sunday Outriders' }).click();
  await clickButton(page, 'Share');

  const adminPhone = await openPhone({ user: admin });
  await openGroup(adminPhone);
  await expect(adminPhone.page.getByText('Gold medal')).toBeVisible();
  await adminPhone.checkScreen('medal-post');
});
