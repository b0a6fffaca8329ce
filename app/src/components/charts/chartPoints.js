import { bisector, greatest, groups, least, medianIndex, sort } from 'd3-array';

// A point is {x, y}. Points ascend by x, and a null y is a gap.

const MAX_CURSOR_STEP_COUNT = 20;
const BUCKET_COUNT = 120;

const xBisector = bisector(point => point.x);

export const isPointDefined = point => Number.isFinite(point.y);

const listExtremes = definedPoints => [
  least(definedPoints, point => point.y),
  greatest(definedPoints, point => point.y),
];

const selectBucketPoints = (bucket, shape) => {
  const definedPoints = bucket.filter(isPointDefined);
  if (definedPoints.length === 0) {
    return [bucket[0]];
  }
  if (shape === 'smooth') {
    return [definedPoints[medianIndex(definedPoints, point => point.y)]];
  }
  return [...listExtremes(definedPoints), definedPoints.at(-1)];
};

/** Keeps up to three points per bucket, plus both ends and both extremes. */
export const downsamplePoints = (points, shape) => {
  if (points.length <= BUCKET_COUNT) {
    return points;
  }
  const firstX = points[0].x;
  const bucketWidth = (points.at(-1).x - firstX) / BUCKET_COUNT;
  const buckets = groups(points, point =>
    Math.floor((point.x - firstX) / bucketWidth),
  );
  const selectedPoints = [
    points[0],
    points.at(-1),
    ...listExtremes(points.filter(isPointDefined)),
    ...buckets.flatMap(([, bucket]) => selectBucketPoints(bucket, shape)),
  ];
  return sort(new Set(selectedPoints.filter(Boolean)), point => point.x);
};

/** Returns the point under the cursor: the nearest one, or on a step line the value held at `x`. */
export const findCursorPoint = (points, x, shape) => {
  if (shape !== 'step') {
    return points[xBisector.center(points, x)];
  }
  const clampedX = Math.min(points.at(-1).x, Math.max(points[0].x, x));
  return { ...points[xBisector.right(points, clampedX) - 1], x: clampedX };
};

/** Returns the point one screen-reader step from `x`. `direction` is 1 or -1. */
export const findAdjacentPoint = (points, x, direction) => {
  if (x === null) {
    return points[0];
  }
  const index =
    xBisector.center(points, x) +
    direction * Math.ceil(points.length / MAX_CURSOR_STEP_COUNT);
  return points[Math.min(points.length - 1, Math.max(0, index))];
};
