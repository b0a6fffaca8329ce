import { encodePreviewRoute, getTrackRoute } from './route.js';
import { summarizeTrack } from './summary.js';

/** Returns the fields of a ride that derive from its `track`. */
export const computeRideFigures = track => ({
  ...summarizeTrack(track),
  route: encodePreviewRoute(getTrackRoute(track)),
});
