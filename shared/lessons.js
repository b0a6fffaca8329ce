import { z } from 'zod';
import {
  addDaysToDate,
  countDaysBetween,
  getWeekStart,
  MINUTE_MS,
  toLocalDate,
  toLocalInstant,
  toLocalTime,
} from './dates.js';
import {
  defineBooleanField,
  defineDateField,
  defineIdField,
  defineInstantField,
  defineIntegerField,
  defineListField,
  defineOptionalField,
  defineTextField,
  defineTimeField,
} from './fields.js';
import { defineRecordType } from './recordType.js';
import { definePhoneField } from './stables.js';

export const MAX_WEEK_COUNT = 26;
export const REPORT_DUE_DAY_COUNT = 7;
export const MAX_PUPIL_NAME_LENGTH = 60;

const slotDetailsSchema = z.object({
  durationMin: defineIntegerField({ min: 10, max: 240 }),
  venue: defineTextField(80),
  capacity: defineIntegerField({ min: 1, max: 8 }),
});

/**
 * Only its coach receives a slot. The server adds `endsAt`, `bookedCount` and
 * `status` (scheduled, completed or cancelled). Weekly slots share a `seriesId`.
 */
export const lessonSlotType = defineRecordType({
  name: 'lesson-slots',
  schema: slotDetailsSchema.extend({
    startsAt: defineInstantField(),
    seriesId: defineOptionalField(defineIdField()),
  }),
  indexes: {
    byStart: slot => (slot.status === 'cancelled' ? null : [slot.startsAt]),
    bySeries: slot =>
      slot.seriesId && slot.status === 'scheduled'
        ? [slot.seriesId, slot.startsAt]
        : null,
  },
});

/** A pupil without an account. Only the coach receives the record. */
export const guestPupilType = defineRecordType({
  name: 'guest-pupils',
  schema: z.object({
    name: defineTextField(MAX_PUPIL_NAME_LENGTH),
    phone: defineOptionalField(definePhoneField()),
  }),
});

/**
 * Only its coach and its rider receive a booking. The server adds the slot's
 * `startsAt`, `durationMin`, `venue` and `seriesId`, and `coachId`, `coachName`,
 * `pupilId`, `pupilName`, `horseName`, `isViewerCoach` and `status` (booked,
 * completed or cancelled).
 */
export const lessonBookingType = defineRecordType({
  name: 'lesson-bookings',
  schema: z
    .object({
      slotId: defineIdField(),
      riderId: defineOptionalField(defineIdField()),
      guestId: defineOptionalField(defineIdField()),
      horseId: defineOptionalField(defineIdField()),
    })
    .refine(({ riderId, guestId }) => Boolean(riderId) !== Boolean(guestId), {
      path: ['riderId'],
      message: 'invalid_choice',
    }),
  indexes: {
    asRider: booking => (booking.isViewerCoach ? null : [booking.startsAt]),
    asCoach: booking =>
      booking.isViewerCoach && booking.status !== 'cancelled'
        ? [booking.startsAt]
        : null,
    byPupil: booking =>
      booking.isViewerCoach ? [booking.pupilId, booking.startsAt] : null,
    bySeries: booking =>
      booking.seriesId && booking.status === 'booked'
        ? [booking.seriesId, booking.pupilId, booking.startsAt]
        : null,
    bySlot: booking =>
      booking.status === 'cancelled'
        ? null
        : [booking.slotId, booking.createdAt],
  },
});

/** Extends a booking, edit or cancellation to the later slots of the series. */
export const seriesOptionsSchema = z.object({
  includesLaterSlots: defineBooleanField(),
});

/** New details for a slot and the later slots of its series, with the new start of each. */
export const seriesUpdateSchema = slotDetailsSchema.extend({
  slots: defineListField(
    z.object({ id: defineIdField(), startsAt: defineInstantField() }),
    MAX_WEEK_COUNT,
  ),
});

export const lessonHorseSchema = z.object({
  horseId: lessonBookingType.schema.shape.horseId,
});

export const slotFormSchema = slotDetailsSchema.extend({
  date: defineDateField(),
  time: defineTimeField(),
  weekCount: defineIntegerField({ min: 1, max: MAX_WEEK_COUNT }),
  pupilId: defineOptionalField(defineIdField()),
  ...seriesOptionsSchema.shape,
});

export const getEndInstant = ({ startsAt, durationMin }) =>
  new Date(Date.parse(startsAt) + durationMin * MINUTE_MS).toISOString();

export const hasLessonStarted = ({ startsAt }, now) =>
  new Date(startsAt) <= new Date(now);

export const getLocalStart = ({ startsAt }) => ({
  date: toLocalDate(startsAt),
  time: toLocalTime(startsAt),
});

/** Adds calendar weeks, so the local `time` survives a daylight saving change. */
export const listWeeklyStarts = ({ date, time, weekCount }) =>
  Array.from({ length: weekCount }, (_, weekIndex) =>
    toLocalInstant(addDaysToDate(date, weekIndex * 7), time),
  );

/** Moves `slots[0]` to `date` and `time`. Each other slot keeps its offset in calendar weeks. */
export const listMovedStarts = (slots, { date, time }) => {
  const getSlotWeek = slot => getWeekStart(toLocalDate(slot.startsAt));
  return slots.map(slot => {
    const dayOffset = countDaysBetween(
      getSlotWeek(slots[0]),
      getSlotWeek(slot),
    );
    return {
      id: slot.id,
      startsAt: toLocalInstant(addDaysToDate(date, dayOffset), time),
    };
  });
};

export const areSlotsOverlapping = (first, second) =>
  first.startsAt < getEndInstant(second) &&
  second.startsAt < getEndInstant(first);

const FIRST_SLOT_VALUES = { durationMin: 45, capacity: 1, venue: '' };

/** Copies `previousSlot`, and starts when it ends if that is on `date`. */
export const suggestSlotValues = (date, previousSlot) => {
  if (!previousSlot) {
    return { ...FIRST_SLOT_VALUES, date };
  }
  const { durationMin, capacity, venue } = previousSlot;
  const endsAt = getEndInstant(previousSlot);
  const time = toLocalDate(endsAt) === date ? toLocalTime(endsAt) : undefined;
  return { date, time, durationMin, capacity, venue };
};
