import { min } from 'd3-array';
import Flatbush from 'flatbush';
import { createProjection, measureDistanceM } from './geometry.js';

const buildEdges = (route, project) => {
  const edges = [];
  let startM = 0;
  for (const line of route) {
    const vertices = line.map(project);
    for (let index = 1; index < line.length; index++) {
      const lengthM = measureDistanceM(line[index - 1], line[index]);
      edges.push({
        from: vertices[index - 1],
        to: vertices[index],
        startM,
        lengthM,
      });
      startM += lengthM;
    }
  }
  return edges.filter(({ lengthM }) => lengthM > 0);
};

const projectOntoEdge = ({ x, y }, { from, to, startM, lengthM }) => {
  const deltaX = to.x - from.x;
  const deltaY = to.y - from.y;
  const lineFraction =
    ((x - from.x) * deltaX + (y - from.y) * deltaY) /
    (deltaX ** 2 + deltaY ** 2);
  const fraction = Math.max(0, Math.min(1, lineFraction));
  return {
    offsetM: Math.hypot(
      from.x + fraction * deltaX - x,
      from.y + fraction * deltaY - y,
    ),
    alongM: startM + fraction * lengthM,
  };
};

/**
 * An R-tree over the edges of `route`, which must have a non-zero length.
 * `offsetM` is a distance from the line, and `alongM` one from its start.
 */
export const createTrailIndex = route => {
  const { project } = createProjection(route[0][0]);
  const edges = buildEdges(route, project);
  const tree = new Flatbush(edges.length);
  for (const { from, to } of edges) {
    tree.add(
      Math.min(from.x, to.x),
      Math.min(from.y, to.y),
      Math.max(from.x, to.x),
      Math.max(from.y, to.y),
    );
  }
  tree.finish();
  const lastEdge = edges[edges.length - 1];

  const measureOffsetM = position => {
    const point = project(position);
    const measureEdgeOffsetM = index =>
      projectOntoEdge(point, edges[index]).offsetM;
    // The nearest bounding box need not hold the nearest edge, but bounds it.
    const maxOffsetM = measureEdgeOffsetM(
      tree.neighbors(point.x, point.y, 1)[0],
    );
    const indexes = tree.neighbors(point.x, point.y, Infinity, maxOffsetM);
    return min(indexes, measureEdgeOffsetM) ?? maxOffsetM;
  };

  /** Returns `{offsetM, alongM}` for each time the trail passes `position`. */
  const findMatches = (position, radiusM) => {
    const point = project(position);
    const indexes = tree
      .search(
        point.x - radiusM,
        point.y - radiusM,
        point.x + radiusM,
        point.y + radiusM,
      )
      .sort((first, second) => first - second);
    const matches = indexes.map(index => projectOntoEdge(point, edges[index]));
    const getAdjacentOffsetM = (rank, step) =>
      indexes[rank + step] === indexes[rank] + step
        ? matches[rank + step].offsetM
        : Infinity;
    return matches.filter(
      ({ offsetM }, rank) =>
        offsetM <= radiusM &&
        offsetM <= getAdjacentOffsetM(rank, -1) &&
        offsetM <= getAdjacentOffsetM(rank, 1),
    );
  };

  return {
    lengthM: lastEdge.startM + lastEdge.lengthM,
    measureOffsetM,
    findMatches,
  };
};
