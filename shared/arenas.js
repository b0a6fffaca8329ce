import { z } from 'zod';
import {
  HOUR_MS,
  MINUTE_MS,
  toSastDate,
  toSastInstant,
  toSastTime,
} from './dates.js';
import {
  defineDateField,
  defineEnumField,
  defineIdField,
  defineInstantField,
  defineOptionalField,
  defineTextField,
  defineTimeField,
} from './fields.js';
import { defineRecordType, getNameKey } from './recordType.js';

// Dates and HH:MM times in this module are South African, whatever the phone's time zone.

const SUGGESTED_DURATION_MS = HOUR_MS;
const START_INTERVAL_MS = 30 * MINUTE_MS;
const END_BEFORE_START = 'end_not_after_start';

export const arenaType = defineRecordType({
  name: 'arenas',
  schema: z
    .object({
      stableId: defineIdField(),
      name: defineTextField(40),
      description: defineOptionalField(defineTextField(120)),
      openingTime: defineTimeField(),
      closingTime: defineTimeField(),
    })
    .refine(arena => arena.closingTime > arena.openingTime, {
      path: ['closingTime'],
      message: END_BEFORE_START,
    }),
  indexes: { byStable: arena => [arena.stableId, getNameKey(arena.name)] },
});

const bookingDetailsSchema = z.object({
  arenaId: defineIdField(),
  kind: defineEnumField(['booking', 'block']).default('booking'),
  horseId: defineOptionalField(defineIdField()),
  note: defineOptionalField(defineTextField(120)),
});

/**
 * The server adds `stableId`, `arenaName`, `userId`, `userName` and `horseName`.
 * Only its rider and the managers receive a booking's user, horse and note.
 */
export const arenaBookingType = defineRecordType({
  name: 'arena-bookings',
  schema: bookingDetailsSchema
    .extend({ startsAt: defineInstantField(), endsAt: defineInstantField() })
    .refine(booking => booking.endsAt > booking.startsAt, {
      path: ['endsAt'],
      message: END_BEFORE_START,
    }),
  indexes: {
    byStable: booking => [booking.stableId, booking.startsAt],
    byUser: booking =>
      booking.userId ? [booking.userId, booking.startsAt] : null,
  },
});

/** Outputs the values of an `arenaBookingType` record. */
export const bookingFormSchema = bookingDetailsSchema
  .extend({
    date: defineDateField(),
    startTime: defineTimeField(),
    endTime: defineTimeField(),
  })
  .refine(values => values.endTime > values.startTime, {
    path: ['endTime'],
    message: END_BEFORE_START,
  })
  .transform(({ date, startTime, endTime, ...details }) => ({
    ...details,
    startsAt: toSastInstant(date, startTime),
    endsAt: toSastInstant(date, endTime),
  }));

export const toBookingTimes = ({ startsAt, endsAt }) => ({
  date: toSastDate(startsAt),
  startTime: toSastTime(startsAt),
  endTime: toSastTime(endsAt),
});

export const formatTimeRange = ({ startsAt, endsAt }) =>
  `${toSastTime(startsAt)}–${toSastTime(endsAt)}`;

const getOpeningHours = (arena, date) => ({
  startsAt: toSastInstant(date, arena.openingTime),
  endsAt: toSastInstant(date, arena.closingTime),
});

/** Returns the error code of the rule that the booking's time breaks, or null. */
export const findBookingTimeError = (booking, arena, now) => {
  const date = toSastDate(booking.startsAt);
  if (date < toSastDate(now)) {
    return 'arena_date_passed';
  }
  const hours = getOpeningHours(arena, date);
  const isOpen =
    hours.startsAt <= booking.startsAt && booking.endsAt <= hours.endsAt;
  return isOpen ? null : 'arena_closed';
};

export const areBookingsOverlapping = (first, second) =>
  first.arenaId === second.arenaId &&
  first.startsAt < second.endsAt &&
  second.startsAt < first.endsAt;

/**
 * Lists a day as `{startsAt, endsAt, booking}` slots; `booking` is null for free
 * time within the opening hours. `bookings` must be sorted by `startsAt`.
 */
export const listDaySlots = (arena, date, bookings) => {
  const hours = getOpeningHours(arena, date);
  const slots = [];
  let freeFrom = hours.startsAt;

  const addFreeSlot = freeUntil => {
    const endsAt = freeUntil < hours.endsAt ? freeUntil : hours.endsAt;
    if (freeFrom < endsAt) {
      slots.push({ startsAt: freeFrom, endsAt, booking: null });
    }
  };

  for (const booking of bookings) {
    const { startsAt, endsAt } = booking;
    addFreeSlot(startsAt);
    slots.push({ startsAt, endsAt, booking });
    freeFrom = endsAt > freeFrom ? endsAt : freeFrom;
  }
  addFreeSlot(hours.endsAt);
  return slots;
};

/** Suggests up to an hour within a free `slot`, from the next half hour if the slot has begun. */
export const suggestBookingTimes = (slot, now) => {
  const slotStartMs = Date.parse(slot.startsAt);
  const slotEndMs = Date.parse(slot.endsAt);
  const nextStartMs = Math.ceil(now / START_INTERVAL_MS) * START_INTERVAL_MS;
  const startsAt =
    nextStartMs < slotEndMs ? Math.max(slotStartMs, nextStartMs) : slotStartMs;
  return toBookingTimes({
    startsAt,
    endsAt: Math.min(slotEndMs, startsAt + SUGGESTED_DURATION_MS),
  });
};
