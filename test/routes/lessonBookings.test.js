import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { range } from 'd3-array';
import { updateTier } from '../../server/queries/users.js';
import {
  createBookedLesson,
  createCoachingGroup,
  postBooking,
  postSlot,
  postWeeklySlots,
  requestBooking,
} from '../support/lessons.js';
import { listRecords, postHorse, postRecord } from '../support/records.js';
import { startTestServer } from '../support/testServer.js';

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.stop());

const cancelBooking = (user, booking) =>
  user.api.post(`/api/lesson-bookings/${booking.id}/cancel`);

const createGroupLesson = () => createBookedLesson(server, { capacity: 4 });

test('exactly one of twenty concurrent riders gets the last vacancy', async () => {
  const { slot, addRider } = await createBookedLesson(server, { capacity: 2 });
  const riders = await Promise.all(range(20).map(() => addRider()));

  const responses = await Promise.all(
    riders.map(rider => requestBooking(rider, slot)),
  );

  assert.deepEqual(
    responses.map(({ body }) => body.record?.status ?? body.error.code).sort(),
    ['booked', ...Array(19).fill('lesson_full')],
  );
});

test('a replayed booking is stored once', async () => {
  const { coach, rider, slot, booking } = await createGroupLesson();

  await requestBooking(rider, slot, { id: booking.id });

  assert.equal((await listRecords(coach, 'lesson-slots'))[0].bookedCount, 1);
});

test('a rider cannot book one slot twice', async () => {
  const { rider, slot } = await createGroupLesson();

  const { body } = await requestBooking(rider, slot);

  assert.equal(body.error.code, 'lesson_already_booked');
});

test('a Free rider can cancel, which reopens the slot', async () => {
  const { rider, slot, booking, addRider } = await createBookedLesson(server);
  await updateTier(server.database, rider.id, { tier: 'free' });

  await cancelBooking(rider, booking);

  assert.equal((await requestBooking(await addRider(), slot)).status, 201);
});

test('a rider cannot cancel a lesson that has started', async () => {
  const { coach, rider } = await createBookedLesson(server);
  const slot = await postSlot(coach, { dayOffset: -1 });
  const booking = await postBooking(coach, slot, { riderId: rider.id });

  const { body } = await cancelBooking(rider, booking);

  assert.equal(body.error.code, 'lesson_started');
});

test('a rider cannot book a slot that has started', async () => {
  const { coach, rider } = await createBookedLesson(server);
  const slot = await postSlot(coach, { dayOffset: -1 });

  const { body } = await requestBooking(rider, slot);

  assert.equal(body.error.code, 'lesson_started');
});

test('a rider cannot book a cancelled slot', async () => {
  const { coach, rider, slot } = await createBookedLesson(server);
  await coach.api.post(`/api/lesson-slots/${slot.id}/cancel`);

  const { body } = await requestBooking(rider, slot);

  assert.equal(body.error.code, 'lesson_unavailable');
});

test("a rider outside the coach's groups cannot book", async () => {
  const { slot } = await createGroupLesson();
  const nonMember = await server.createUser({ tier: 'basic' });

  const { body } = await requestBooking(nonMember, slot);

  assert.equal(body.error.code, 'lesson_unavailable');
});

test('a rider cannot book another rider', async () => {
  const { rider, slot, addRider } = await createGroupLesson();
  const { id: riderId } = await addRider();

  assert.equal((await requestBooking(rider, slot, { riderId })).status, 403);
});

test("a rider cannot cancel another rider's booking", async () => {
  const { booking, addRider } = await createGroupLesson();

  assert.equal((await cancelBooking(await addRider(), booking)).status, 404);
});

test("a booking cannot refer to another user's horse", async () => {
  const { rider, slot, addRider } = await createGroupLesson();
  const { id: horseId } = await postHorse(rider);

  const { body } = await requestBooking(await addRider(), slot, { horseId });

  assert.equal(body.error.code, 'horse_not_found');
});

test('a coach can book a Free rider', async () => {
  const { coach, slot, addRider } = await createGroupLesson();
  const rider = await addRider({ tier: 'free' });

  await postBooking(coach, slot, { riderId: rider.id });

  assert.equal((await listRecords(rider, 'lesson-bookings')).length, 1);
});

test('a coach cannot book a user who is not a contact', async () => {
  const { coach, slot } = await createGroupLesson();
  const { id: riderId } = await server.createUser();

  const { body } = await requestBooking(coach, slot, { riderId });

  assert.equal(body.error.code, 'contact_not_found');
});

test("a coach cannot book another coach's guest", async () => {
  const { coach, slot } = await createGroupLesson();
  const { coach: otherCoach } = await createCoachingGroup(server);
  const guest = await postRecord(otherCoach, 'guest-pupils', { name: 'Mia' });

  const { status } = await requestBooking(coach, slot, {
    riderId: null,
    guestId: guest.id,
  });

  assert.equal(status, 404);
});

test('a weekly booking skips the weeks that are full', async () => {
  const { coach, addRider } = await createCoachingGroup(server);
  const rider = await addRider();
  const slots = await postWeeklySlots(coach, 3);
  await postBooking(await addRider(), slots[1]);

  await postBooking(coach, slots[0], {
    riderId: rider.id,
    includesLaterSlots: true,
  });

  const bookings = await listRecords(rider, 'lesson-bookings');
  assert.deepEqual(bookings.map(booking => booking.startsAt).sort(), [
    slots[0].startsAt,
    slots[2].startsAt,
  ]);
});

test("includesLaterSlots is ignored in a rider's own booking", async () => {
  const { coach, addRider } = await createCoachingGroup(server);
  const rider = await addRider();
  const [slot] = await postWeeklySlots(coach, 2);

  await postBooking(rider, slot, { includesLaterSlots: true });

  assert.equal((await listRecords(rider, 'lesson-bookings')).length, 1);
});
