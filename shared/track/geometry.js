const EARTH_RADIUS_M = 6371008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;
export const KMH_PER_MS = 3.6;

/** Receivers report (0, 0) when they have no position. */
export const isValidPosition = ({ lat, lng }) =>
  Number.isFinite(lat) &&
  Number.isFinite(lng) &&
  Math.abs(lat) <= 90 &&
  Math.abs(lng) <= 180 &&
  (lat !== 0 || lng !== 0);

/** Returns the haversine distance between two `{lat, lng}` positions. */
export const measureDistanceM = (from, to) => {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lngSine = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const haversine =
    latSine * latSine +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      lngSine *
      lngSine;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
};

export const measureSpeedMs = (from, to) =>
  measureDistanceM(from, to) / ((to.t - from.t) / 1000);

export const measureLineM = positions => {
  let lengthM = 0;
  for (let index = 1; index < positions.length; index++) {
    lengthM += measureDistanceM(positions[index - 1], positions[index]);
  }
  return lengthM;
};

export const interpolatePosition = (from, to, fraction) => ({
  lat: from.lat + (to.lat - from.lat) * fraction,
  lng: from.lng + (to.lng - from.lng) * fraction,
});

/**
 * An equirectangular projection around `origin`: `x` is metres east and `y`
 * is metres north. It is accurate over the extent of one ride.
 */
export const createProjection = origin => {
  const metresPerLngDegree =
    METRES_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  return {
    project: ({ lat, lng }) => ({
      x: (lng - origin.lng) * metresPerLngDegree,
      y: (lat - origin.lat) * METRES_PER_DEGREE,
    }),
    unproject: ({ x, y }) => ({
      lat: origin.lat + y / METRES_PER_DEGREE,
      lng: origin.lng + x / metresPerLngDegree,
    }),
  };
};
