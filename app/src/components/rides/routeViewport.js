import { createProjection } from '@hoofspoor/shared/track/geometry.js';
import { extent } from 'd3-array';

// Keeps the first steps of a ride from filling the whole map.
const MIN_EXTENT_M = 80;

/** Fits `positions` into `width` by `height` points, north up, inside `padding`. */
export const createViewport = (positions, { width, height, padding }) => {
  const { project } = createProjection(positions[0]);
  const projected = positions.map(project);
  const [minX, maxX] = extent(projected, ({ x }) => x);
  const [minY, maxY] = extent(projected, ({ y }) => y);
  const pointsPerMetre = Math.min(
    Math.max(1, width - 2 * padding) / Math.max(MIN_EXTENT_M, maxX - minX),
    Math.max(1, height - 2 * padding) / Math.max(MIN_EXTENT_M, maxY - minY),
  );

  const projectToScreen = position => {
    const { x, y } = project(position);
    return {
      x: width / 2 + (x - (minX + maxX) / 2) * pointsPerMetre,
      y: height / 2 - (y - (minY + maxY) / 2) * pointsPerMetre,
    };
  };

  const buildPath = line =>
    line
      .map(projectToScreen)
      .map(
        ({ x, y }, index) =>
          `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`,
      )
      .join('');

  return { pointsPerMetre, projectToScreen, buildPath };
};

/** Returns the largest 1, 2 or 5 times a power of ten within `maxLengthM`. */
export const chooseScaleLengthM = maxLengthM => {
  const magnitude = 10 ** Math.floor(Math.log10(maxLengthM));
  return (
    magnitude * ([5, 2].find(factor => factor * magnitude <= maxLengthM) ?? 1)
  );
};
