import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { DAY_MS, HOUR_MS } from '@hoofspoor/shared/dates.js';
import { updateTier } from '../../server/queries/users.js';
import {
  createCoachingGroup,
  listStatuses,
  postBooking,
  postSlot,
  postWeeklySlots,
} from '../support/lessons.js';
import { listRecords } from '../support/records.js';
import { startTestServer } from '../support/testServer.js';

let server;
let coach;
let addRider;
let slots;
before(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  ({ coach, addRider } = await createCoachingGroup(server));
  slots = await postWeeklySlots(coach, 3);
});
after(() => server.stop());

const shiftStart = ({ startsAt }, offsetMs) =>
  new Date(Date.parse(startsAt) + offsetMs).toISOString();

const moveSlots = (movedSlots, offsetMs) =>
  coach.api.post(`/api/lesson-slots/${movedSlots[0].id}/update-series`, {
    durationMin: 45,
    venue: 'Top arena',
    capacity: 1,
    slots: movedSlots.map(slot => ({
      id: slot.id,
      startsAt: shiftStart(slot, offsetMs),
    })),
  });

const listStarts = async (user, typeName = 'lesson-slots') =>
  (await listRecords(user, typeName)).map(({ startsAt }) => startsAt).sort();

const bookWeeklyRider = async () => {
  const rider = await addRider();
  await postBooking(coach, slots[0], {
    riderId: rider.id,
    includesLaterSlots: true,
  });
  return rider;
};

test('a series update moves the bookings of that week and the later ones', async () => {
  const rider = await bookWeeklyRider();

  await moveSlots(slots.slice(1), HOUR_MS);

  assert.deepEqual(await listStarts(rider, 'lesson-bookings'), [
    slots[0].startsAt,
    shiftStart(slots[1], HOUR_MS),
    shiftStart(slots[2], HOUR_MS),
  ]);
});

test('a replayed series update notifies the pupil once', async () => {
  const rider = await bookWeeklyRider();

  await moveSlots(slots, HOUR_MS);
  await moveSlots(slots, HOUR_MS);

  const notices = await listRecords(rider, 'notices');
  assert.deepEqual(
    notices
      .filter(({ kind }) => kind === 'lesson_changed')
      .map(({ params }) => params.lessonCount),
    [3],
  );
});

test('a series update raises the revision that calendars use as sequence', async () => {
  const { body } = await moveSlots(slots, HOUR_MS);

  assert.ok(body.record.revision > slots[0].revision);
});

test('a series can move by a whole week', async () => {
  await moveSlots(slots, 7 * DAY_MS);

  assert.deepEqual(
    await listStarts(coach),
    slots.map(slot => shiftStart(slot, 7 * DAY_MS)),
  );
});

test('an overlap in one week refuses the whole series update', async () => {
  await postSlot(coach, { dayOffset: 15, time: '11:00' });
  const expectedStarts = await listStarts(coach);

  const { body } = await moveSlots(slots, HOUR_MS);

  assert.equal(body.error.code, 'slot_overlap');
  assert.deepEqual(await listStarts(coach), expectedStarts);
});

test('a series update ignores a slot of another coach', async () => {
  const { coach: otherCoach } = await createCoachingGroup(server);
  const otherSlot = await postSlot(otherCoach, {
    seriesId: slots[0].seriesId,
    dayOffset: 8,
  });

  await moveSlots([slots[0], otherSlot], HOUR_MS);

  assert.deepEqual(await listStarts(otherCoach), [otherSlot.startsAt]);
});

test('a series update needs Professional', async () => {
  await updateTier(server.database, coach.id, { tier: 'premium' });

  const { body } = await moveSlots(slots, HOUR_MS);

  assert.equal(body.error.code, 'tier_required');
});

test('cancelling later weeks keeps earlier bookings and those of other pupils', async () => {
  const otherRider = await addRider();
  await coach.api.patch(`/api/lesson-slots/${slots[2].id}`, { capacity: 2 });
  await postBooking(otherRider, slots[2]);
  const rider = await bookWeeklyRider();
  const bookings = await listRecords(rider, 'lesson-bookings');
  const { id } = bookings.find(({ slotId }) => slotId === slots[1].id);

  await rider.api.post(`/api/lesson-bookings/${id}/cancel`, {
    includesLaterSlots: true,
  });

  assert.deepEqual(await listStatuses(rider, 'lesson-bookings'), [
    'booked',
    'cancelled',
    'cancelled',
  ]);
  assert.deepEqual(await listStatuses(otherRider, 'lesson-bookings'), [
    'booked',
  ]);
});
