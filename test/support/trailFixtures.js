import { encodeTrailRoute } from '@hoofspoor/shared/track/trailRoute.js';
import { postRecord } from './records.js';
import { unproject } from './trackFixtures.js';

/** Returns a line due north through `distancesM`. */
export const createStraightLine = (...distancesM) =>
  distancesM.map(y => unproject({ x: 0, y }));

export const postTrail = (
  user,
  { route = [createStraightLine(0, 3000)], ...values } = {},
) =>
  postRecord(user, 'trails', {
    name: 'Dam loop',
    polyline: encodeTrailRoute(route),
    ...values,
  });
