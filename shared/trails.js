import { z } from 'zod';
import { defineTextField } from './fields.js';
import { defineRecordType, getNameKey } from './recordType.js';
import { isValidPosition } from './track/geometry.js';
import { countRoutePoints, encodePreviewRoute } from './track/route.js';
import {
  MAX_TRAIL_POINTS,
  decodeTrailRoute,
  measureRouteM,
} from './track/trailRoute.js';

export const MAX_TRAIL_NAME_LENGTH = 60;
const MIN_TRAIL_M = 50;
const MAX_TRAIL_KM = 1000;
// An encoded point takes at most 12 characters.
const MAX_POLYLINE_LENGTH = 12 * MAX_TRAIL_POINTS;
const POLYLINE_ALPHABET = /^[?-~ ]+$/;

const findPolylineError = polyline => {
  if (
    polyline.length > MAX_POLYLINE_LENGTH ||
    !POLYLINE_ALPHABET.test(polyline)
  ) {
    return 'invalid_trail';
  }
  const route = decodeTrailRoute(polyline);
  const isValidLine = line => line.length > 1 && line.every(isValidPosition);
  if (countRoutePoints(route) > MAX_TRAIL_POINTS || !route.every(isValidLine)) {
    return 'invalid_trail';
  }
  const distanceM = measureRouteM(route);
  if (distanceM < MIN_TRAIL_M) {
    return `trail_too_short:${MIN_TRAIL_M}`;
  }
  return distanceM > MAX_TRAIL_KM * 1000
    ? `trail_too_long:${MAX_TRAIL_KM}`
    : null;
};

const polylineField = z.string('required').superRefine((polyline, context) => {
  const errorCode = findPolylineError(polyline);
  if (errorCode) {
    context.addIssue({ code: 'custom', message: errorCode });
  }
});

export const trailNameSchema = z.object({
  name: defineTextField(MAX_TRAIL_NAME_LENGTH),
});

export const trailType = defineRecordType({
  name: 'trails',
  schema: trailNameSchema.extend({ polyline: polylineField }),
  indexes: { byName: trail => [getNameKey(trail.name)] },
});

/** Returns the fields of a trail that derive from its `polyline`. */
export const computeTrailFigures = polyline => {
  const route = decodeTrailRoute(polyline);
  return {
    distanceM: Math.round(measureRouteM(route)),
    previewRoute: encodePreviewRoute(route),
  };
};
