// Coordinates are metres from the arena's top left corner, with x along the long
// side. An obstacle at angle 0 lies across the x axis; angles are degrees clockwise.
import { sum } from 'd3-array';

export const POLE_LENGTH_M = 3;
export const OXER_SPREAD_M = 0.8;

const ARENA_WIDTH_M = 20;
const SHORT_ARENA_LENGTH_M = 40;
const LONG_ARENA_LENGTH_M = 60;
const QUARTER_LINE_Y = 15;
const MIN_APPROACH_M = 12;
const PATH_MARGIN_M = 3;

export const getSpreadM = type => (type === 'oxer' ? OXER_SPREAD_M : 0);

/** Returns each obstacle's centre along the line. A gap is measured between the nearest rails. */
export const listSequenceOffsets = ({ sequence, gapsM }) =>
  sequence.map(
    (type, index) =>
      sum(gapsM.slice(0, index)) +
      sum(sequence.slice(0, index), getSpreadM) +
      getSpreadM(type) / 2,
  );

const buildLinePlan = layout => {
  const offsetsM = listSequenceOffsets(layout);
  const spanM = offsetsM.at(-1);
  const lengthM =
    spanM + 2 * MIN_APPROACH_M > SHORT_ARENA_LENGTH_M
      ? LONG_ARENA_LENGTH_M
      : SHORT_ARENA_LENGTH_M;
  return {
    lengthM,
    path: `M${PATH_MARGIN_M} ${QUARTER_LINE_Y}H${lengthM - PATH_MARGIN_M}`,
    obstacles: layout.sequence.map((type, index) => ({
      type,
      x: (lengthM - spanM) / 2 + offsetsM[index],
      y: QUARTER_LINE_Y,
      angle: 0,
    })),
  };
};

const buildCirclePlan = layout => {
  const { sequence, radiusM } = layout;
  const offsetsM = listSequenceOffsets(layout);
  const centerX = SHORT_ARENA_LENGTH_M / 2;
  const centerY = ARENA_WIDTH_M / 2;
  const buildArcTo = x => `A${radiusM} ${radiusM} 0 0 1 ${x} ${centerY}`;
  return {
    path: `M${centerX - radiusM} ${centerY}${buildArcTo(centerX + radiusM)}${buildArcTo(centerX - radiusM)}`,
    obstacles: sequence.map((type, index) => {
      const radians = (offsetsM[index] - offsetsM.at(-1) / 2) / radiusM;
      return {
        type,
        x: centerX + radiusM * Math.cos(radians),
        y: centerY + radiusM * Math.sin(radians),
        angle: (radians * 180) / Math.PI + 90,
      };
    }),
  };
};

/**
 * Returns `{lengthM, widthM, obstacles, path}`. `layout` is `{sequence, gapsM}`
 * on a line, the same with `radiusM` on a circle, or explicit `{obstacles, path}`.
 */
export const buildArenaPlan = layout => {
  const arena = { lengthM: SHORT_ARENA_LENGTH_M, widthM: ARENA_WIDTH_M };
  if (layout.obstacles) {
    return { ...arena, ...layout };
  }
  return {
    ...arena,
    ...(layout.radiusM ? buildCirclePlan(layout) : buildLinePlan(layout)),
  };
};
