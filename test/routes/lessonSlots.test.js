import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { updateTier } from '../../server/queries/users.js';
import {
  buildSlotValues,
  createBookedLesson,
  createCoachingGroup,
  listCoaches,
  postBooking,
  postSlot,
  postWeeklySlots,
} from '../support/lessons.js';
import { listRecords } from '../support/records.js';
import { startTestServer } from '../support/testServer.js';

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.stop());

const requestSlot = (coach, values) =>
  coach.api.post('/api/lesson-slots', {
    id: randomUUID(),
    ...buildSlotValues(values),
  });

const runSlotAction = (user, slot, action, body) =>
  user.api.post(`/api/lesson-slots/${slot.id}/${action}`, body);

const getBookingStatus = async rider =>
  (await listRecords(rider, 'lesson-bookings'))[0].status;

test('a slot that overlaps another of the same coach is refused', async () => {
  const { coach } = await createCoachingGroup(server);
  await postSlot(coach);

  const { body } = await requestSlot(coach, { time: '10:44' });

  assert.equal(body.error.code, 'slot_overlap');
});

test('back-to-back slots are accepted', async () => {
  const { coach } = await createCoachingGroup(server);
  await postSlot(coach);

  assert.equal((await requestSlot(coach, { time: '10:45' })).status, 201);
});

test('a slot cannot be extended into the next one', async () => {
  const { coach, slot } = await createBookedLesson(server);
  await postSlot(coach, { time: '10:45' });

  const { body } = await coach.api.patch(`/api/lesson-slots/${slot.id}`, {
    durationMin: 60,
  });

  assert.equal(body.error.code, 'slot_overlap');
});

test('the time of a cancelled slot can be used again', async () => {
  const { coach, slot } = await createBookedLesson(server);
  await runSlotAction(coach, slot, 'cancel');

  assert.equal((await requestSlot(coach)).status, 201);
});

test('capacity cannot drop below the booking count', async () => {
  const { coach, slot, addRider } = await createBookedLesson(server, {
    capacity: 2,
  });
  await postBooking(await addRider(), slot);

  const { body } = await coach.api.patch(`/api/lesson-slots/${slot.id}`, {
    capacity: 1,
  });

  assert.equal(body.error.code, 'capacity_below_bookings');
});

test('a downgraded coach can cancel a slot and its bookings', async () => {
  const { coach, rider, slot } = await createBookedLesson(server);
  await updateTier(server.database, coach.id, { tier: 'free' });

  await runSlotAction(coach, slot, 'cancel');

  assert.equal(await getBookingStatus(rider), 'cancelled');
});

test('cancelling with includesLaterSlots keeps only the earlier weeks', async () => {
  const { coach, addRider } = await createCoachingGroup(server);
  const slots = await postWeeklySlots(coach, 3);

  await runSlotAction(coach, slots[1], 'cancel', { includesLaterSlots: true });

  const [{ slots: openSlots }] = await listCoaches(await addRider());
  assert.deepEqual(
    openSlots.map(slot => slot.id),
    [slots[0].id],
  );
});

test('completing a slot completes its bookings', async () => {
  const { coach, addRider } = await createCoachingGroup(server);
  const rider = await addRider();
  const slot = await postSlot(coach, { dayOffset: -1 });
  await postBooking(coach, slot, { riderId: rider.id });

  await runSlotAction(coach, slot, 'complete');

  assert.equal(await getBookingStatus(rider), 'completed');
});

test('a future slot cannot be completed', async () => {
  const { coach, slot } = await createBookedLesson(server);

  const { body } = await runSlotAction(coach, slot, 'complete');

  assert.equal(body.error.code, 'lesson_not_started');
});

test('a booked rider cannot cancel the slot itself', async () => {
  const { rider, slot } = await createBookedLesson(server);

  assert.equal((await runSlotAction(rider, slot, 'cancel')).status, 404);
});

test('full and past slots are not listed as open', async () => {
  const { coach, rider } = await createBookedLesson(server);
  await postSlot(coach, { dayOffset: -1 });

  assert.deepEqual((await listCoaches(rider))[0].slots, []);
});

test('a coach is not listed outside their groups', async () => {
  await createBookedLesson(server);

  assert.deepEqual(await listCoaches(await server.createUser()), []);
});

test('a downgraded coach is not listed', async () => {
  const { coach, rider } = await createBookedLesson(server);
  await updateTier(server.database, coach.id, { tier: 'premium' });

  assert.deepEqual(await listCoaches(rider), []);
});
