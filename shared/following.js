import { z } from 'zod';
import { DAY_MS, MINUTE_MS } from './dates.js';
import { defineRecordType } from './recordType.js';
import { measureDistanceM } from './track/geometry.js';

export const FOLLOW_LINK_LIFETIME_MS = DAY_MS;
export const STATIONARY_WARNING_MS = 5 * MINUTE_MS;
export const STALE_POSITION_MS = 2 * MINUTE_MS;
export const MAX_FOLLOWED_POINT_COUNT = 300;

const MAX_ENCODED_ROUTE_LENGTH = 8000;
const MIN_RECORDED_MOVEMENT_M = 25;
// Two usable fixes of a stationary phone can each be 30 m off.
const MIN_DISPLACEMENT_M = 60;

/** Not synced: the type exists so that ending a link can use the outbox. */
export const followLinkType = defineRecordType({ name: 'follow-links' });

const defineDurationMsField = () =>
  z
    .int()
    .min(0)
    .max(365 * DAY_MS);

/** Uses durations, not instants, so that a wrong phone clock has no effect. */
export const rideProgressSchema = z.object({
  isPaused: z.boolean(),
  distanceM: z.number().min(0).max(10_000_000),
  route: z
    .array(z.string().regex(/^[?-~]+$/))
    .refine(lines => lines.join('').length <= MAX_ENCODED_ROUTE_LENGTH),
  position: z
    .object({
      lat: z.number().min(-90).max(90),
      lng: z.number().min(-180).max(180),
      ageMs: defineDurationMsField(),
      stationaryMs: defineDurationMsField(),
    })
    .nullable(),
});

/**
 * Compares two `{lat, lng, distanceM}` samples. Recorded distance detects small
 * circles in an arena; displacement detects movement while the ride is paused.
 */
export const hasRiderMoved = (previous, current) =>
  current.distanceM - previous.distanceM >= MIN_RECORDED_MOVEMENT_M ||
  measureDistanceM(previous, current) > MIN_DISPLACEMENT_M;
