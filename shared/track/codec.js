// The stored and uploaded form of a track. docs/rides.md gives the layout.
import base64 from 'base64-js';
import { Inflate, deflateSync } from 'fflate';
import { MAX_TRACK_POINTS } from './buildTrack.js';
import { createVarintReader, encodeVarints } from './varint.js';

export const MAX_ENCODED_TRACK_LENGTH = 1500000;

const VERSION_PREFIX = '1:';
const TIME_UNIT_MS = 100;
const MAX_T = Date.UTC(2200, 0, 1);
const MAX_PAYLOAD_BYTES = 4000000;
const INFLATE_CHUNK_BYTES = 4096;

// `scale` is stored units per unit; `limit` bounds the absolute value.
const COLUMNS = [
  { key: 'lat', scale: 1e6, limit: 90, deltaOrder: 2 },
  { key: 'lng', scale: 1e6, limit: 180, deltaOrder: 2 },
  { key: 'altM', scale: 5, limit: 10000, deltaOrder: 1, isNullable: true },
  { key: 'speedMs', scale: 10, limit: 30, deltaOrder: 1, isNullable: true },
  { key: 'accuracyM', scale: 1, limit: 100, deltaOrder: 1, isNullable: true },
  { key: 'accelMag', scale: 1, limit: 1000, deltaOrder: 1, isNullable: true },
  {
    key: 'stridesPerMin',
    scale: 2,
    limit: 1000,
    deltaOrder: 1,
    isNullable: true,
  },
];

/** `code` is 'track_too_large' or 'invalid_track'. */
class TrackError extends Error {
  constructor(code, message) {
    super(message);
    this.code = code;
  }
}

const assertInRange = (name, value, min, max) => {
  if (value < min || value > max) {
    throw new RangeError(`${name} ${value} is outside [${min}, ${max}]`);
  }
  return value;
};

const assertSize = (name, size, maxSize) => {
  if (size > maxSize) {
    throw new TrackError(
      'track_too_large',
      `${name} ${size} exceeds ${maxSize}`,
    );
  }
};

const writeSegment = (integers, { startT, endT, points }) => {
  integers.push(
    Math.round(startT),
    Math.round(endT) - Math.round(startT),
    points.length,
  );
  let previousTicks = 0;
  for (const point of points) {
    const ticks = Math.round((point.t - startT) / TIME_UNIT_MS);
    integers.push(ticks - previousTicks);
    previousTicks = ticks;
  }
};

const readSegment = ({ readInteger }, { minT, previousPointCount }) => {
  const startT = assertInRange('startT', readInteger(), minT, MAX_T);
  const endT = assertInRange('endT', startT + readInteger(), startT, MAX_T);
  const pointCount = assertInRange('point count', readInteger(), 0, Infinity);
  assertSize('point count', previousPointCount + pointCount, MAX_TRACK_POINTS);
  let t = startT;
  const points = Array.from({ length: pointCount }, () => {
    t = assertInRange(
      't',
      t + readInteger() * TIME_UNIT_MS,
      t,
      endT + TIME_UNIT_MS,
    );
    return {
      t: Math.min(t, endT),
      lat: 0,
      lng: 0,
      altM: null,
      speedMs: null,
      accuracyM: null,
      accelMag: null,
      stridesPerMin: null,
    };
  });
  return { startT, endT, points };
};

const writeColumn = (
  integers,
  points,
  { key, scale, deltaOrder, isNullable },
) => {
  const values = points.map(point => point[key]);
  if (isNullable) {
    values.forEach(value => integers.push(Number.isFinite(value) ? 1 : 0));
  }
  let previousUnits = 0;
  let previousDelta = 0;
  for (const value of values.filter(Number.isFinite)) {
    const units = Math.round(value * scale);
    const delta = units - previousUnits;
    integers.push(deltaOrder === 2 ? delta - previousDelta : delta);
    previousUnits = units;
    previousDelta = delta;
  }
};

const readColumn = (
  { readInteger },
  points,
  { key, scale, limit, deltaOrder, isNullable },
) => {
  const pointsWithValue = isNullable
    ? points.filter(() => readInteger() === 1)
    : points;
  let units = 0;
  let delta = 0;
  for (const point of pointsWithValue) {
    delta = deltaOrder === 2 ? delta + readInteger() : readInteger();
    units += delta;
    point[key] = assertInRange(key, units / scale, -limit, limit);
  }
};

// Inflating in chunks stops a decompression bomb at MAX_PAYLOAD_BYTES.
const inflatePayload = compressed => {
  const chunks = [];
  let byteCount = 0;
  const inflater = new Inflate(chunk => {
    chunks.push({ chunk, offset: byteCount });
    byteCount += chunk.length;
    assertSize('payload size', byteCount, MAX_PAYLOAD_BYTES);
  });
  for (let start = 0; start < compressed.length; start += INFLATE_CHUNK_BYTES) {
    const end = start + INFLATE_CHUNK_BYTES;
    inflater.push(compressed.subarray(start, end), end >= compressed.length);
  }
  const payload = new Uint8Array(byteCount);
  chunks.forEach(({ chunk, offset }) => payload.set(chunk, offset));
  return payload;
};

const readTrack = reader => {
  const segmentCount = assertInRange(
    'segment count',
    reader.readInteger(),
    1,
    MAX_TRACK_POINTS,
  );
  const segments = [];
  let minT = 0;
  let previousPointCount = 0;
  while (segments.length < segmentCount) {
    const segment = readSegment(reader, { minT, previousPointCount });
    segments.push(segment);
    minT = segment.endT;
    previousPointCount += segment.points.length;
  }
  const points = segments.flatMap(segment => segment.points);
  COLUMNS.forEach(column => readColumn(reader, points, column));
  if (!reader.isAtEnd()) {
    throw new RangeError('payload has bytes after the last column');
  }
  return { segments };
};

/** `track.segments` must be in time order and must not overlap. */
export const encodeTrack = ({ segments }) => {
  const integers = [segments.length];
  segments.forEach(segment => writeSegment(integers, segment));
  const points = segments.flatMap(segment => segment.points);
  COLUMNS.forEach(column => writeColumn(integers, points, column));
  return (
    VERSION_PREFIX + base64.fromByteArray(deflateSync(encodeVarints(integers)))
  );
};

/** Throws TrackError if `encodedTrack` is oversize or malformed. */
export const decodeTrack = encodedTrack => {
  assertSize('encoded length', encodedTrack.length, MAX_ENCODED_TRACK_LENGTH);
  if (!encodedTrack.startsWith(VERSION_PREFIX)) {
    throw new TrackError(
      'invalid_track',
      `version prefix is not "${VERSION_PREFIX}"`,
    );
  }
  try {
    const compressed = base64.toByteArray(
      encodedTrack.slice(VERSION_PREFIX.length),
    );
    return readTrack(createVarintReader(inflatePayload(compressed)));
  } catch (error) {
    throw error instanceof TrackError
      ? error
      : new TrackError('invalid_track', error.message);
  }
};
