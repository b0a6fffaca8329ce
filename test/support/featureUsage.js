import { HOUR_MS } from '@hoofspoor/shared/dates.js';
import { attachPhoto, postTrackedRide } from './accountData.js';
import { createBooksApi } from './books.js';
import { getRelativeDate, postHealthRecord } from './health.js';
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
import { buildBookingValues, createYard, STABLE_VALUES } from './yard.js';

// Each function makes `user` use one feature, with `friend` where it involves
// another person. The properties that it returns are passed to later functions.

const addAccountData = async ({ user }) => {
  await attachPhoto(user, 'users', user);
  await user.api.post('/api/purchases', {
    receipt: createReceipt('professional_annual'),
  });
  await user.api.get('/api/account/export');
};

const addHorses = async ({ user, friend }) => {
  const horse = await postHorse(user);
  const friendHorse = await postHorse(friend, { name: 'Pepper' });
  const deletedHorse = await postHorse(user, { name: 'Bles' });
  await attachPhoto(user, 'horses', horse);
  await attachPhoto(user, 'horses', deletedHorse);
  await user.api.delete(`/api/horses/${deletedHorse.id}`);
  const friendPhotoKey = await attachPhoto(friend, 'horses', friendHorse);
  return { horse, friendHorse, deletedHorse, friendPhotoKey };
};

const addShares = async ({ user, friend, horse, friendHorse }) => {
  await shareHorse(user, horse, friend);
  await shareHorse(friend, friendHorse, user, 'co_owner');
  await attachPhoto(user, 'horses', friendHorse);
  const offeredHorse = await postHorse(friend, { name: 'Jakkals' });
  await inviteToHorse(friend, offeredHorse, user.email);
  await offerHorse(friend, offeredHorse, user.email);
};

const addRides = async ({ user, friend, horse, friendHorse }) => {
  const ride = await postTrackedRide(user, friendHorse);
  await attachPhoto(user, 'rides', ride);
  return { ride, friendRide: await postTrackedRide(friend, horse) };
};

const addHealthRecords = async ({ user, horse, friendHorse }) => {
  await postHealthRecord(user, horse);
  const careEntry = await postHealthRecord(user, friendHorse, {
    notes: 'Front shoes',
  });
  await attachPhoto(user, 'health-records', careEntry);
  return { careEntry };
};

const addGroups = async ({ user, friend }) => {
  await postRecord(user, 'groups', { name: 'Solo', kind: 'friends' });
  const group = await postRecord(user, 'groups', {
    name: 'Outriders',
    kind: 'yard',
  });
  await friend.api.post('/api/groups/join', { inviteCode: group.inviteCode });
  await postRecord(user, 'announcements', {
    groupId: group.id,
    body: 'Gate code changed',
  });
  return { group };
};

const addNotes = async ({ user, friend, group }) => {
  await postRecord(user, 'notes', {
    body: 'Spooks at bins',
    sharedUserIds: [friend.id],
    sharedGroupIds: [group.id],
  });
  return {
    friendNote: await postRecord(friend, 'notes', {
      body: 'Long rein',
      sharedUserIds: [user.id],
    }),
  };
};

const addTrailsAndOutings = async ({ user, friendHorse }) => {
  await postTrail(user);
  const outing = await postOuting(user, friendHorse);
  await postRecord(user, 'packing-items', {
    outingId: outing.id,
    category: 'rider',
    label: 'Gloves',
  });
};

const addLessons = async ({ user, friend }) => {
  await postRecord(
    user,
    'lesson-bookings',
    await createGuestBookingValues(user),
  );
  const ownSlot = await postSlot(user, { dayOffset: 2 });
  await postReport(user, await postBooking(friend, ownSlot));
  await postReport(friend, await postBooking(user, await postSlot(friend)));
};

const addRideSharing = async ({ user, friend, group, ride, friendRide }) => {
  await postRecord(user, 'feed-posts', { groupId: group.id, rideId: ride.id });
  await postRecord(user, 'ride-shares', {
    rideId: ride.id,
    recipientId: friend.id,
  });
  await postRecord(friend, 'ride-shares', {
    rideId: friendRide.id,
    recipientId: user.id,
  });
  await postRecord(user, 'follow-links');
};

const addMedals = async ({ user, horse, group }) => {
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

const addStables = async ({ server, user, horse }) => {
  await postRecord(user, 'stables', STABLE_VALUES);
  const yard = await createYard(server);
  const client = await yard.addClient({
    name: user.user.displayName,
    email: user.email,
  });
  const [invitation] = await listRecords(user, 'livery-invitations');
  await user.api.post(`/api/livery-invitations/${invitation.id}/accept`, {
    shouldJoinGroup: true,
  });
  const contract = await yard.addContract(client);
  await postRecord(user, 'arena-bookings', {
    ...buildBookingValues(
      await yard.addArena(),
      getRelativeDate(2),
      '10:00',
      '11:00',
    ),
    horseId: horse.id,
  });
  return { yard, contract };
};

const addBooks = async ({ yard, contract }) => {
  const books = createBooksApi(yard);
  await books.addExtra(contract);
  await books.addExpense({ contractId: contract.id });
  await books.runMonthEnd('2020-01');
  await books.sendAllDrafts();
  await books.recordPayment((await books.listInvoices())[0]);
  await books.runMonthEnd('2020-02');
};

const addLungeLogsAndShows = async ({ user, friend, horse, friendHorse }) => {
  await postLungeLog(user, friendHorse);
  await postShowEntry(user, friendHorse);
  await postLungeLog(friend, horse);
  await postShowEntry(friend, horse);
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
  addStables,
  addBooks,
];

/** Creates a `user` who has used every feature, and a `friend` involved in most. */
export const createUserOfEveryFeature = async server => {
  const fixture = {
    server,
    user: await server.createUser({ displayName: 'Nomvula Zwane' }),
    friend: await server.createUser({
      tier: 'professional',
      displayName: 'Pieter Smit',
    }),
  };
  for (const addUsage of FEATURE_USAGES) {
    Object.assign(fixture, await addUsage(fixture));
  }
  return fixture;
};
