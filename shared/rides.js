import { z } from 'zod';
import { DAY_MS, toLocalInstant } from './dates.js';
import {
  defineBooleanField,
  defineDateField,
  defineDecimalField,
  defineEnumField,
  defineIdField,
  defineInstantField,
  defineIntegerField,
  defineNotesField,
  defineOptionalField,
  definePhotoKeysField,
  defineTimeField,
} from './fields.js';
import { defineRecordType } from './recordType.js';
import { MAX_HORSE_SPEED_KMH } from './track/gaits.js';
import { calculateAverageSpeedKmh } from './track/summary.js';

const RIDE_SOURCES = ['recorded', 'imported', 'manual'];
export const MAX_DRAFT_COUNT = 10;
export const DRAFT_LIMIT_ERROR_CODE = `draft_limit:${MAX_DRAFT_COUNT}`;
export const INITIAL_TRACK_VERSION = 1;

const MAX_MANUAL_DURATION_MIN = 48 * 60;
const MAX_MANUAL_DISTANCE_KM = 500;

/** One day of tolerance covers a phone whose clock is set ahead. */
export const isFutureRide = (startedAt, nowMs) =>
  Date.parse(startedAt) > nowMs + DAY_MS;

export const isPlausibleSpeed = ({ distanceM, durationS }) =>
  calculateAverageSpeedKmh(distanceM, durationS) <= MAX_HORSE_SPEED_KMH;

const manualFiguresSchema = z
  .object({
    startedAt: defineInstantField(),
    durationS: defineIntegerField({
      min: 60,
      max: MAX_MANUAL_DURATION_MIN * 60,
    }),
    distanceM: defineOptionalField(
      defineDecimalField({ min: 0, max: MAX_MANUAL_DISTANCE_KM * 1000 }),
    ),
  })
  .refine(isPlausibleSpeed, {
    path: ['distanceM'],
    error: 'implausible_speed',
  });

const validateManualFigures = (ride, context) => {
  if (ride.source === 'manual') {
    const issues = manualFiguresSchema.safeParse(ride).error?.issues ?? [];
    issues.forEach(({ path, message }) =>
      context.addIssue({ code: 'custom', path, message }),
    );
  }
};

/** The part of the track that counts, in epoch milliseconds. */
const trimSchema = z
  .object(
    { startT: z.int('invalid_trim'), endT: z.int('invalid_trim') },
    'invalid_trim',
  )
  .refine(({ startT, endT }) => startT < endT, 'invalid_trim');

/** What the rider adds to any ride. */
export const rideDetailsSchema = z.object({
  horseId: defineIdField(),
  isLesson: defineBooleanField(),
  notes: defineNotesField(),
  photoKeys: definePhotoKeysField(),
});

/**
 * A recorded or imported ride is created with an encoded `track`, from which
 * the server computes its figures. Only a manual ride's figures are writable.
 */
export const rideType = defineRecordType({
  name: 'rides',
  schema: rideDetailsSchema
    .extend({
      source: defineEnumField(RIDE_SOURCES).default('manual'),
      trailId: defineOptionalField(defineIdField()),
      trim: defineOptionalField(trimSchema),
      startedAt: defineOptionalField(defineInstantField()),
      durationS: defineOptionalField(z.number('invalid_number')),
      distanceM: defineOptionalField(z.number('invalid_number')),
    })
    .superRefine(validateManualFigures),
  indexes: {
    byDate: ride => [ride.startedAt],
    byRider: ride => [ride.userId, ride.startedAt],
    byHorse: ride => [ride.horseId, ride.startedAt],
    byTrail: ride => (ride.trailId ? [ride.trailId, ride.startedAt] : null),
    lessonsByDate: ride => (ride.isLesson ? [ride.startedAt] : null),
    lessonsByHorse: ride =>
      ride.isLesson ? [ride.horseId, ride.startedAt] : null,
  },
});

export const computeManualFigures = ({ startedAt, durationS, distanceM }) => ({
  startedAt,
  endedAt: new Date(Date.parse(startedAt) + durationS * 1000).toISOString(),
  durationS,
  distanceM: distanceM ?? 0,
  avgSpeedKmh: calculateAverageSpeedKmh(distanceM ?? 0, durationS),
});

/** Takes a local date and time, minutes and kilometres; outputs ride fields. */
export const manualRideFormSchema = rideDetailsSchema
  .extend({
    date: defineDateField(),
    time: defineTimeField(),
    durationMin: defineDecimalField({
      min: 1,
      max: MAX_MANUAL_DURATION_MIN,
      unitPattern: /min\w*$/i,
    }),
    distanceKm: defineOptionalField(
      defineDecimalField({
        min: 0,
        max: MAX_MANUAL_DISTANCE_KM,
        unitPattern: /km$/i,
      }),
    ),
  })
  .transform(({ date, time, durationMin, distanceKm, ...details }) => ({
    ...details,
    startedAt: toLocalInstant(date, time),
    durationS: Math.round(durationMin * 60),
    distanceM: Math.round((distanceKm ?? 0) * 1000),
  }))
  .refine(ride => !isFutureRide(ride.startedAt, Date.now()), {
    path: ['date'],
    error: 'future_ride',
  })
  .refine(isPlausibleSpeed, {
    path: ['distanceKm'],
    error: 'implausible_speed',
  });
