import { createProjection } from '@hoofspoor/shared/track/geometry.js';
import { decodeRoute } from '@hoofspoor/shared/track/route.js';
import { extent } from 'd3-array';

const MIN_PADDING_M = 40;
const PADDING_RATIO = 0.15;

/** Returns SVG attributes in metres from `position`; the viewBox scales them. */
export const buildRouteDrawing = (polylines, position) => {
  const { project } = createProjection(position);
  const lines = decodeRoute(polylines).map(line =>
    line.map(project).map(({ x, y }) => [Math.round(x), -Math.round(y)]),
  );
  const points = [...lines.flat(), [0, 0]];
  const [minX, maxX] = extent(points, ([x]) => x);
  const [minY, maxY] = extent(points, ([, y]) => y);
  const width = maxX - minX;
  const height = maxY - minY;
  const padding = Math.max(
    MIN_PADDING_M,
    Math.round(Math.max(width, height) * PADDING_RATIO),
  );
  return {
    viewBox: [
      minX - padding,
      minY - padding,
      width + 2 * padding,
      height + 2 * padding,
    ].join(' '),
    routePath: lines.map(line => `M${line.join('L')}`).join(''),
    startPoint: points[0].join(),
  };
};
