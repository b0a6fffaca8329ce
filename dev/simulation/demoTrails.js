import { createProjection } from '@hoofspoor/shared/track/geometry.js';
import { measureRouteM } from '@hoofspoor/shared/track/trailRoute.js';
import { createRandom } from './random.js';
import { KYALAMI } from './rideSimulator.js';

const POINT_COUNT = 400;
const HARMONICS = [2, 3, 5, 8, 13, 21];

const TRAIL_SPECS = [
  { tier: 'basic', name: 'Beaulieu bird sanctuary loop', lengthM: 4600 },
  { tier: 'basic', name: 'Jukskei river bridle path', lengthM: 11800 },
  { tier: 'basic', name: 'Club endurance ride, leg 1', lengthM: 30200 },
  { tier: 'premium', name: 'Beginners’ outride', lengthM: 3200 },
  { tier: 'premium', name: 'Koppie and dam', lengthM: 8400 },
  { tier: 'professional', name: 'Sand road fitness loop', lengthM: 6500 },
];

/** Returns an irregular closed route of `lengthM` that starts at KYALAMI. */
const createLoopRoute = ({ seed, lengthM }) => {
  const random = createRandom(seed);
  const phases = HARMONICS.map(() => random.sampleBetween(0, 2 * Math.PI));
  const outline = Array.from({ length: POINT_COUNT + 1 }, (_, index) => {
    const angle = (2 * Math.PI * index) / POINT_COUNT;
    const radius = HARMONICS.reduce(
      (total, harmonic, rank) =>
        total + (0.45 / harmonic) * Math.sin(harmonic * angle + phases[rank]),
      1,
    );
    return { x: 1.4 * radius * Math.cos(angle), y: radius * Math.sin(angle) };
  });
  const { unproject } = createProjection(KYALAMI);
  const scaleOutline = scaleM => [
    outline.map(({ x, y }) =>
      unproject({ x: (x - outline[0].x) * scaleM, y: y * scaleM }),
    ),
  ];
  return scaleOutline(lengthM / measureRouteM(scaleOutline(1)));
};

export const DEMO_TRAILS = TRAIL_SPECS.map(({ lengthM, ...trail }, index) => ({
  ...trail,
  route: createLoopRoute({ seed: index + 1, lengthM }),
}));
