import { HOUR_MS } from '@hoofspoor/shared/dates.js';
import { attachPhoto, postTrackedRide } from './accountData.js';
import { getRelativeDate } from './dates.js';
import { postHealthRecord } from './health.js';
import { inviteToHorse, offerHorse, shareHorse } from './horseShares.js';
import { postOuting } from './outings.js';
import {
  createGuestBookingValues,
  postBooking,
  postReport,
  postSlot,
} from './lessons.js';
import { createReceipt } from './plans.js';
import { listRecords, postHorse, postRecord } from './records.js';
import { postLungeLog, postShowEntry } from './training.js';
import { postTrail } from './trailFixtures.js';
import { addLiveryAtOtherYard, addOwnStable } from './yardUsage.js';

// Each function makes `user` use one feature, with `otherUser` where it involves
// another person. The properties that it returns are passed to later functions.

const addAccountData = async ({ server, user }) => {
  await user.api.post('/api/password-reset-codes', { email: user.email });
  await server.mailbox.waitForMessage({ to: user.email });
  await attachPhoto(user, 'users', user);
  await user.api.post('/api/purchases', {
    receipt: createReceipt('professional_annual'),
  });
  await user.api.get('/api/account/export');
};

const addHorses = async ({ user, otherUser }) => {
  const horse = await postHorse(user);
  const otherUserHorse = await postHorse(otherUser, { name: 'Pepper' });
  const deletedHorse = await postHorse(user, { name: 'Bles' });
  await attachPhoto(user, 'horses', horse);
  await attachPhoto(user, 'horses', deletedHorse);
  await user.api.delete(`/api/horses/${deletedHorse.id}`);
  const otherUserPhotoKey = await attachPhoto(
    otherUser,
    'horses',
    otherUserHorse,
  );
  return { horse, otherUserHorse, deletedHorse, otherUserPhotoKey };
};

const addShares = async ({ user, otherUser, horse, otherUserHorse }) => {
  await shareHorse(user, horse, otherUser);
  await shareHorse(otherUser, otherUserHorse, user, 'co_owner');
  await attachPhoto(user, 'horses', otherUserHorse);
  const offeredHorse = await postHorse(otherUser, { name: 'Jakkals' });
  await inviteToHorse(otherUser, offeredHorse, user.email);
  await offerHorse(otherUser, offeredHorse, user.email);
};

const addRides = async ({ user, otherUser, horse, otherUserHorse }) => {
  const ride = await postTrackedRide(user, otherUserHorse);
  await attachPhoto(user, 'rides', ride);
  return { ride, otherUserRide: await postTrackedRide(otherUser, horse) };
};

const addHealthRecords = async ({ user, horse, otherUserHorse }) => {
  await postHealthRecord(user, horse);
  const careEntry = await postHealthRecord(user, otherUserHorse, {
    notes: 'Front shoes',
  });
  await attachPhoto(user, 'health-records', careEntry);
  return { careEntry };
};

const addGroups = async ({ user, otherUser }) => {
  await postRecord(user, 'groups', { name: 'Solo', kind: 'friends' });
  const group = await postRecord(user, 'groups', {
    name: 'Outriders',
    kind: 'yard',
  });
  await otherUser.api.post('/api/groups/join', {
    inviteCode: group.inviteCode,
  });
  await postRecord(user, 'announcements', {
    groupId: group.id,
    body: 'Gate code changed',
  });
  return { group };
};

const addNotes = async ({ user, otherUser, group, horse }) => {
  await postRecord(user, 'notes', {
    body: 'Spooks at bins',
    horseId: horse.id,
    sharedUserIds: [otherUser.id],
    sharedGroupIds: [group.id],
  });
  return {
    otherUserNote: await postRecord(otherUser, 'notes', {
      body: 'Long rein',
      sharedUserIds: [user.id],
    }),
  };
};

const addTrailsAndOutings = async ({ user, otherUserHorse }) => {
  await postTrail(user);
  const outing = await postOuting(user, otherUserHorse);
  await postRecord(user, 'packing-items', {
    outingId: outing.id,
    category: 'rider',
    label: 'Gloves',
  });
};

const addLessons = async ({ user, otherUser }) => {
  await postRecord(
    user,
    'lesson-bookings',
    await createGuestBookingValues(user),
  );
  const ownSlot = await postSlot(user, { dayOffset: 2 });
  await postReport(user, await postBooking(otherUser, ownSlot));
  await postReport(
    otherUser,
    await postBooking(user, await postSlot(otherUser)),
  );
};

const addRideSharing = async ({
  user,
  otherUser,
  group,
  ride,
  otherUserRide,
}) => {
  await postRecord(user, 'feed-posts', { groupId: group.id, rideId: ride.id });
  await postRecord(user, 'ride-shares', {
    rideId: ride.id,
    recipientId: otherUser.id,
  });
  await postRecord(otherUser, 'ride-shares', {
    rideId: otherUserRide.id,
    recipientId: user.id,
  });
  await postRecord(user, 'follow-links');
};

const addMedals = async ({ user, horse, group }) => {
  await postRecord(user, 'challenges', {
    groupId: group.id,
    title: 'Spring miles',
    period: 'monthly',
    metric: 'distance',
    startDate: getRelativeDate(0),
    thresholds: { bronze: 50, silver: 100, gold: 150, platinum: 200 },
  });
  await postRecord(user, 'challenge-entries', {
    groupId: group.id,
    period: 'weekly',
    metric: 'distance',
  });
  await postRecord(user, 'rides', {
    horseId: horse.id,
    source: 'manual',
    startedAt: new Date(Date.now() - 3 * HOUR_MS).toISOString(),
    durationS: 7200,
    distanceM: 21000,
  });
  const [medal] = await listRecords(user, 'medals');
  await postRecord(user, 'feed-posts', {
    groupId: group.id,
    medalId: medal.id,
  });
};

const addLungeLogsAndShows = async ({
  user,
  otherUser,
  horse,
  otherUserHorse,
}) => {
  await postLungeLog(user, otherUserHorse);
  await postShowEntry(user, otherUserHorse);
  await postLungeLog(otherUser, horse);
  await postShowEntry(otherUser, horse);
};

const FEATURE_USAGES = [
  addAccountData,
  addHorses,
  addShares,
  addRides,
  addLungeLogsAndShows,
  addHealthRecords,
  addGroups,
  addNotes,
  addTrailsAndOutings,
  addLessons,
  addRideSharing,
  addMedals,
  addOwnStable,
  addLiveryAtOtherYard,
];

/** Creates a `user` who has used every feature, and an `otherUser` involved in most. */
export const createUserOfEveryFeature = async server => {
  const fixture = {
    server,
    user: await server.createUser({ displayName: 'Nomvula Zwane' }),
    otherUser: await server.createUser({
      tier: 'professional',
      displayName: 'Pieter Smit',
    }),
  };
  for (const addUsage of FEATURE_USAGES) {
    Object.assign(fixture, await addUsage(fixture));
  }
  return fixture;
};
