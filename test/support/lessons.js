import { randomUUID } from 'node:crypto';
import { toSastInstant } from '@hoofspoor/shared/dates.js';
import { getRelativeDate } from './dates.js';
import { joinGroup } from './groups.js';
import { listRecords, postRecord } from './records.js';

// The phones run on tomorrow morning, so that no slot is in the server's past at any hour.
export const PHONE_OPTIONS = {
  startTime: `${getRelativeDate(1)}T08:10:00+02:00`,
};

export const buildSlotValues = ({
  dayOffset = 1,
  time = '10:00',
  ...values
} = {}) => ({
  startsAt: toSastInstant(getRelativeDate(dayOffset), time),
  durationMin: 45,
  venue: 'Top arena',
  capacity: 1,
  ...values,
});

export const postSlot = (coach, values) =>
  postRecord(coach, 'lesson-slots', buildSlotValues(values));

export const postWeeklySlots = async (coach, weekCount) => {
  const seriesId = randomUUID();
  const slots = [];
  for (let weekIndex = 0; weekIndex < weekCount; weekIndex++) {
    slots.push(
      await postSlot(coach, { seriesId, dayOffset: 1 + weekIndex * 7 }),
    );
  }
  return slots;
};

/** Returns the response. `values` default to `user` booking themselves. */
export const requestBooking = (user, slot, values) =>
  user.api.post('/api/lesson-bookings', {
    id: randomUUID(),
    slotId: slot.id,
    riderId: user.id,
    ...values,
  });

export const postBooking = (user, slot, values) =>
  postRecord(user, 'lesson-bookings', {
    slotId: slot.id,
    riderId: user.id,
    ...values,
  });

/** Creates a slot and a guest, and returns the values that book one into the other. */
export const createGuestBookingValues = async coach => ({
  slotId: (await postSlot(coach)).id,
  guestId: (await postRecord(coach, 'guest-pupils', { name: 'Mia' })).id,
});

export const postReport = (coach, booking) =>
  postRecord(coach, 'lesson-reports', {
    bookingId: booking.id,
    summary: 'Steadier contact today.',
    homework: [{ id: randomUUID(), text: 'Ride without stirrups' }],
  });

export const listStatuses = async (user, typeName) =>
  (await listRecords(user, typeName)).map(record => record.status).sort();

export const listCoaches = async user =>
  (await user.api.get('/api/coaches')).body.coaches;

/** Creates a coach and a group. `addRider` adds a member, on Basic by default. */
export const createCoachingGroup = async server => {
  const coach = await server.createUser({
    tier: 'professional',
    displayName: 'Priya Naidoo',
  });
  const group = await postRecord(coach, 'groups', {
    name: 'Pupils',
    kind: 'coaching',
  });
  const addRider = async options => {
    const rider = await server.createUser({
      tier: 'basic',
      displayName: 'Annelie van der Merwe',
      ...options,
    });
    await joinGroup(rider, group.inviteCode);
    return rider;
  };
  return { coach, group, addRider };
};

/** Creates a coaching group in which one rider has booked a slot tomorrow. */
export const createBookedLesson = async (server, slotValues) => {
  const { coach, addRider } = await createCoachingGroup(server);
  const rider = await addRider();
  const slot = await postSlot(coach, slotValues);
  const booking = await postBooking(rider, slot);
  return { coach, rider, slot, booking, addRider };
};
