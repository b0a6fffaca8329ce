// Paths for a medal face centred on the origin. Angles are in turns, clockwise from the top.
import { range } from 'd3-array';

export const FACE_RADIUS = 50;

const RIM_SHAPES = {
  bronze: { pointCount: 32, innerRadius: 47 },
  silver: { pointCount: 24, innerRadius: 45.5 },
  gold: { pointCount: 16, innerRadius: 44 },
  platinum: { pointCount: 12, innerRadius: 42 },
};

const formatPoint = (radius, turns, [centerX, centerY] = [0, 0]) => {
  const angle = 2 * Math.PI * turns;
  const x = centerX + radius * Math.sin(angle);
  const y = centerY - radius * Math.cos(angle);
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
};

const buildPolygon = points => `M${points.join('L')}Z`;

const buildStar = ({ pointCount, outerRadius, innerRadius, center }) =>
  buildPolygon(
    range(2 * pointCount).map(index =>
      formatPoint(
        index % 2 === 0 ? outerRadius : innerRadius,
        index / (2 * pointCount),
        center,
      ),
    ),
  );

/** One triangle from the origin per point, covering the clockwise half of that point. */
const buildWedges = ({ pointCount, outerRadius, innerRadius }) =>
  range(pointCount)
    .map(index =>
      buildPolygon([
        '0 0',
        formatPoint(outerRadius, index / pointCount),
        formatPoint(innerRadius, (index + 0.5) / pointCount),
      ]),
    )
    .join('');

const buildLevelStars = starCount =>
  range(starCount)
    .map(index => {
      const angle = 0.36 * (index - (starCount - 1) / 2);
      return buildStar({
        pointCount: 5,
        outerRadius: 4.2,
        innerRadius: 1.8,
        center: [25.5 * Math.sin(angle), -25.5 * Math.cos(angle)],
      });
    })
    .join('');

/** The rim's shape and the star count identify a level without its colour. */
export const LEVEL_PATHS = Object.fromEntries(
  Object.entries(RIM_SHAPES).map(([level, shape], index) => [
    level,
    {
      rim: buildStar({ ...shape, outerRadius: FACE_RADIUS - 0.5 }),
      facets: buildWedges({ ...shape, outerRadius: FACE_RADIUS - 0.5 }),
      stars: buildLevelStars(index + 1),
    },
  ]),
);

const LAUREL_RADIUS = 26;

/** `side` is 1 for the right branch and -1 for the left; `spread` is the tip's radial offset. */
const buildLeaf = (side, turns, spread) => {
  const formatLeafPoint = (radiusOffset, turnOffset) =>
    formatPoint(LAUREL_RADIUS + radiusOffset, side * (turns - turnOffset));
  const base = formatLeafPoint(0, 0);
  const tip = formatLeafPoint(spread, 0.048);
  const outerControl = formatLeafPoint(spread * 1.2, 0.014);
  const innerControl = formatLeafPoint(spread * -0.1, 0.034);
  return `M${base}Q${outerControl} ${tip}Q${innerControl} ${base}Z`;
};

export const LAUREL_PATH = [1, -1]
  .flatMap(side =>
    range(0.485, 0.17, -0.044).map(
      turns => buildLeaf(side, turns, 3.8) + buildLeaf(side, turns, -3.8),
    ),
  )
  .join('');

export const RAYS_PATH = buildWedges({
  pointCount: 18,
  outerRadius: FACE_RADIUS,
  innerRadius: FACE_RADIUS,
});
