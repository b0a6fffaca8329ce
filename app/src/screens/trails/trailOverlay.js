import { simplifyRoute } from '@hoofspoor/shared/track/route.js';
import { decodeTrailRoute } from '@hoofspoor/shared/track/trailRoute.js';
import { trailType } from '@hoofspoor/shared/trails.js';
import {
  ROUTE_LINE_WIDTH,
  buildRouteLines,
} from '../../components/rides/routeLayers.js';
import { colors } from '../../constants/theme.js';

// Higher than on other maps, because the rider steers by this line close up.
const MAX_OVERLAY_POINTS = 2000;
const OVERLAY_STYLE = {
  color: colors.accentOnDark,
  width: 2.5 * ROUTE_LINE_WIDTH,
};

/** Draws the followed trail under the rider's own route on the Record map. */
export const trailOverlay = {
  topics: [trailType],
  async loadLines({ store, trailId }) {
    const trail = trailId && (await store.getRecord(trailType, trailId));
    const route = trail ? decodeTrailRoute(trail.polyline) : [];
    return buildRouteLines(
      simplifyRoute(route, MAX_OVERLAY_POINTS),
      OVERLAY_STYLE,
    );
  },
};
