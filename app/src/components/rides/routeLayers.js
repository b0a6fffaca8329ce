import { colors } from '../../constants/theme.js';

export const ROUTE_LINE_WIDTH = 4;

/** Returns RouteView's `lines` for a route; `style` is `{color, width}`. */
export const buildRouteLines = (route, style) =>
  route.map(points => ({
    points,
    color: colors.white,
    width: ROUTE_LINE_WIDTH,
    ...style,
  }));

export const buildMarker = (id, { lat, lng }, color) => ({
  id,
  lat,
  lng,
  color,
});

/** Returns RouteView's start and end `markers` for a route. */
export const buildEndpointMarkers = route => {
  if (route.length === 0) {
    return [];
  }
  const lastLine = route[route.length - 1];
  return [
    buildMarker('start', route[0][0], colors.success),
    buildMarker('end', lastLine[lastLine.length - 1], colors.danger),
  ];
};
