import { encodeRoute, getTrackRoute, simplifyRoute } from './route.js';
import { summarizeTrack } from './summary.js';

const MAX_PREVIEW_POINTS = 120;

/** Returns the fields of a ride that derive from its `track`. */
export const computeRideFigures = track => ({
  ...summarizeTrack(track),
  route: encodeRoute(simplifyRoute(getTrackRoute(track), MAX_PREVIEW_POINTS)),
});
