import { FEED_PAGE_SIZE } from '@hoofspoor/shared/feed.js';
import { expect, test } from '../support/flows.js';
import { clickButton, confirmDialog } from '../support/flows/controls.js';
import {
  createTestGroup,
  getMemberPath,
  joinGroup,
} from '../support/groups.js';
import { postRecord } from '../support/records.js';
import {
  createRecordedRide,
  createRider,
  openRideHistory,
} from '../support/rideFlows.js';
import { openGroup } from '../support/sharingFlows.js';

/** A group with an `admin`, a `member` and a `rider` who owns horses. */
const createGroupWithRider = async server => {
  const fixture = await createTestGroup(server);
  const rider = await createRider(server, {
    displayName: 'Annelie van der Merwe',
  });
  await joinGroup(rider, fixture.group.inviteCode);
  return { ...fixture, rider };
};

const readPersistedCache = ({ page }) =>
  page.evaluate(() => JSON.stringify(localStorage));

const selectTab = ({ page }, name) => page.getByRole('tab', { name }).click();

test('an announcement and a shared ride arrive without a refresh', async ({
  server,
  openPhone,
}) => {
  const { admin, rider } = await createGroupWithRider(server);
  await createRecordedRide(rider);
  const adminPhone = await openPhone({ user: admin });
  const riderPhone = await openPhone({ user: rider });
  const adminPage = adminPhone.page;
  const riderPage = riderPhone.page;
  await riderPhone.openTab('Groups');
  await openGroup(adminPhone);

  await selectTab(adminPhone, 'Announcements');
  await expect(adminPage.getByText('No announcements yet')).toBeVisible();
  await adminPhone.checkScreen('group-announcements-empty');
  await clickButton(adminPage, 'New announcement');
  await adminPage
    .getByLabel('Message')
    .fill('We leave from the bottom gate at 06:30 on Sunday. Bring water.');
  await adminPhone.checkScreen('group-announcement-form');
  await clickButton(adminPage, 'Post announcement');
  await expect(riderPage.getByText('1 new')).toBeVisible();
  await expect(riderPage.getByTestId('groups-unread')).toBeVisible();
  await riderPhone.checkScreen('groups-unread');
  await clickButton(riderPage, 'Sunday Outriders');
  await expect(riderPage.getByText('from the bottom gate')).toBeVisible();
  await expect(riderPage.getByTestId('groups-unread')).toBeHidden();
  await riderPhone.checkScreen('group-announcements');

  await selectTab(adminPhone, 'Feed');
  await selectTab(riderPhone, 'Feed');
  await clickButton(riderPage, 'Share a ride');
  await riderPhone.checkScreen('group-ride-picker');
  await clickButton(riderPage.getByRole('dialog'), /km/);
  await riderPage
    .getByLabel('Message')
    .fill('Storm was a star at the river crossing.');
  await riderPhone.checkScreen('group-share-ride');
  await clickButton(riderPage, /^Share$/);
  await expect(adminPage.getByText('Storm was a star')).toBeVisible();
  await expect(riderPage.getByTestId('post')).toHaveCount(1);
  await adminPhone.checkScreen('group-feed');

  await clickButton(adminPage.getByTestId('post'), /Storm/);
  await expect(adminPage.getByText('200 m are hidden')).toBeVisible();
  await clickButton(adminPage, 'Back');
  await clickButton(adminPage, 'Post options');
  await clickButton(adminPage, 'Remove from this group');
  await confirmDialog(adminPage, 'Remove');
  await expect(riderPage.getByText('Nothing shared yet')).toBeVisible();
});

test('a ride shared offline with one person arrives, and unsharing removes it', async ({
  server,
  openPhone,
}) => {
  const { admin: coach, rider } = await createGroupWithRider(server);
  await createRecordedRide(rider);
  const riderPhone = await openPhone({ user: rider });
  const coachPhone = await openPhone({ user: coach });
  const { page } = riderPhone;
  const toggleCoach = async () => {
    await clickButton(page, 'Share with groups or people');
    await clickButton(page, /^People/);
    await page.getByRole('checkbox', { name: 'Sipho Dlamini' }).click();
    await clickButton(page.getByRole('dialog'), 'Done');
  };
  await coachPhone.openTab('Groups');
  await openRideHistory(riderPhone);
  await page.getByTestId('ride-row').click();

  await riderPhone.setAirplaneMode(true);
  await toggleCoach();
  await page.getByLabel('Message').fill('This week’s trot homework.');
  await clickButton(page, /^Share$/);
  await expect(page.getByText('Shared with Sipho Dlamini')).toBeVisible();
  await riderPhone.setAirplaneMode(false);

  await expect(coachPhone.page.getByText('Shared with you')).toBeVisible();
  await coachPhone.checkScreen('groups-shared-with-you');
  await clickButton(coachPhone.page, 'Annelie van der Merwe');
  await expect(coachPhone.page.getByText('trot homework')).toBeVisible();
  await coachPhone.checkScreen('group-shared-ride');

  await toggleCoach();
  await clickButton(page, 'Save');
  await expect(coachPhone.page.getByText('No longer shared')).toBeVisible();
  await coachPhone.checkScreen('group-shared-ride-missing');
});

test('an unopened feed has its first page offline, and older posts with signal', async ({
  server,
  openPhone,
}) => {
  const { member, rider, group } = await createGroupWithRider(server);
  const postCount = FEED_PAGE_SIZE + 2;
  for (let seed = 1; seed <= postCount; seed++) {
    const ride = await createRecordedRide(rider, { seed, durationS: 60 });
    await postRecord(rider, 'feed-posts', {
      groupId: group.id,
      rideId: ride.id,
      message: `Outride ${seed}.`,
    });
  }
  const phone = await openPhone({ user: member });
  const { page } = phone;
  const scrollToText = text =>
    expect(async () => {
      await page.getByTestId('post').last().scrollIntoViewIfNeeded();
      await page.getByText(text).scrollIntoViewIfNeeded({ timeout: 500 });
    }).toPass({ timeout: 20_000 });
  await phone.openTab('Groups');
  await expect(page.getByText('9+ new')).toBeVisible();
  await expect
    .poll(() => readPersistedCache(phone))
    .toContain(`Outride ${postCount}.`);

  await phone.setAirplaneMode(true);
  await phone.restartApp();
  await openGroup(phone);
  await expect(page.getByText(`Outride ${postCount}.`)).toBeVisible();
  await scrollToText('This needs signal');
  await phone.checkScreen('group-feed-offline');

  await phone.setAirplaneMode(false);
  await scrollToText('Outride 1.');
});

test('a shared note shows in the feed until the reader is removed from the group', async ({
  server,
  openPhone,
}) => {
  const { admin, member, group } = await createTestGroup(server);
  const body = 'The bottom gate sticks. Lift it before you push.';
  const phone = await openPhone({ user: member });
  await openGroup(phone);
  await postRecord(admin, 'notes', { body, sharedGroupIds: [group.id] });
  await expect(phone.page.getByText(body)).toBeVisible();
  await phone.checkScreen('group-feed-note');
  await expect.poll(() => readPersistedCache(phone)).toContain(body);

  await admin.api.delete(await getMemberPath(member, group));
  await expect(phone.page.getByText(body)).toBeHidden();
  await expect.poll(() => readPersistedCache(phone)).not.toContain(body);
});

test('without a socket, a post arrives when the screen gains focus', async ({
  server,
  openPhone,
}) => {
  const { member, rider, group } = await createGroupWithRider(server);
  const phone = await openPhone({ user: member });
  await phone.page.routeWebSocket(/socket\.io/, socket => socket.close());
  await phone.restartApp();
  await openGroup(phone);
  await expect(phone.page.getByText('Nothing shared yet')).toBeVisible();

  const ride = await createRecordedRide(rider, { durationS: 60 });
  await postRecord(rider, 'feed-posts', { groupId: group.id, rideId: ride.id });
  await clickButton(phone.page, 'Back');
  await expect(phone.page.getByText('1 new')).toBeVisible();
});
