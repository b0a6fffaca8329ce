import assert from 'node:assert/strict';
import { test } from 'node:test';
import { analyzeTrack } from '@hoofspoor/shared/analysis/analyzeTrack.js';
import { MAX_CHART_POINTS } from '@hoofspoor/shared/analysis/chartSeries.js';
import { MAX_GAIT_LINE_POINTS } from '@hoofspoor/shared/analysis/gaitLines.js';
import { measureLineM } from '@hoofspoor/shared/track/geometry.js';
import { summarizeTrack } from '@hoofspoor/shared/track/summary.js';
import {
  convertToElapsedS,
  convertToTimestamp,
  trimTrack,
} from '@hoofspoor/shared/track/trim.js';
import { sum } from 'd3-array';
import { assertNear } from '../support/assertNear.js';
import {
  START_T,
  addPositionNoise,
  buildTrackFromFixes,
  createFixes,
  project,
} from '../support/trackFixtures.js';
import {
  CANTER,
  HALT,
  TROT,
  WALK,
  createGaitFixes,
} from '../support/gaitFixtures.js';

// 450 m of walk, 900 m of trot, 600 m of canter and 900 m of trot.
const mixedTrack = buildTrackFromFixes(
  createGaitFixes([
    [WALK, 300],
    [TROT, 300],
    [CANTER, 100],
    [TROT, 300],
  ]),
);
const mixedAnalysis = analyzeTrack(mixedTrack);

const pausedTrack = buildTrackFromFixes(
  createFixes({ durationS: 200 }),
  createFixes({
    durationS: 200,
    startT: START_T + 3600_000,
    getOverrides: () => ({ x: 5000 }),
  }),
);

const getGaitTotal = gait =>
  mixedAnalysis.gaitTotals.find(total => total.gait === gait);

test('each gait has its time and distance', () => {
  assertNear(getGaitTotal('walk').durationS, 300, 3);
  assertNear(getGaitTotal('trot').distanceM, 1800, 15);
  assertNear(getGaitTotal('canter').distanceM, 600, 15);
});

test('gait distances sum to the distance of the ride', () => {
  assertNear(
    sum(mixedAnalysis.gaitTotals, total => total.distanceM),
    mixedAnalysis.summary.distanceM,
    0.1,
  );
});

test('stride length is speed divided by stride rate', () => {
  assertNear(getGaitTotal('trot').strideM, 3 / (80 / 60), 0.01);
});

test('transitions are counted by pair of gaits', () => {
  assert.deepEqual(mixedAnalysis.transitions, [
    { from: 'walk', to: 'trot', count: 1, isUpward: true },
    { from: 'trot', to: 'canter', count: 1, isUpward: true },
    { from: 'canter', to: 'trot', count: 1, isUpward: false },
  ]);
});

test('splits cover each kilometre and the remainder', () => {
  assert.deepEqual(
    mixedAnalysis.splits.map(split => [
      Math.round(split.distanceM),
      split.durationS,
    ]),
    [
      [1000, 483],
      [1000, 234],
      [850, 283],
    ],
  );
});

test('a split excludes a pause', () => {
  assert.equal(analyzeTrack(pausedTrack).splits[0].durationS, 333);
});

test('a signal gap of several kilometres gives a split for each', () => {
  const fixes = createFixes({ durationS: 1100 }).filter(
    (_, second) => second < 20 || second > 1080,
  );
  const { splits } = analyzeTrack(buildTrackFromFixes(fixes));
  assert.deepEqual(
    splits.map(split => split.avgSpeedKmh),
    [10.8, 10.8, 10.8, 10.8],
  );
});

test('the route has one line for each run of a gait', () => {
  assert.deepEqual(
    mixedAnalysis.gaitLines.map(line => line.gait),
    ['walk', 'trot', 'canter', 'trot'],
  );
});

test('no gait line crosses a pause', () => {
  const { gaitLines } = analyzeTrack(pausedTrack);
  assertNear(
    sum(gaitLines, line => measureLineM(line.points)),
    1200,
    1,
  );
});

test('a chart point has the position and values of its time', () => {
  const point = mixedAnalysis.series.find(({ elapsedS }) => elapsedS >= 450);
  assertNear(project(point).y, 450 + 3 * (point.elapsedS - 300), 0.5);
  assertNear(point.speedKmh, 10.8, 0.01);
  assert.equal(point.stridesPerMin, 80);
});

test('a halt is charted although it keeps no points', () => {
  const { series } = analyzeTrack(
    buildTrackFromFixes(
      createGaitFixes([
        [TROT, 100],
        [HALT, 200],
        [TROT, 100],
      ]),
    ),
  );
  assert.equal(series.find(({ elapsedS }) => elapsedS >= 200).gait, 'halt');
});

test('a ride without motion data has no tempo or stride', () => {
  const { series } = analyzeTrack(pausedTrack);
  assert.ok(
    series.every(
      point => point.stridesPerMin === null && point.strideM === null,
    ),
  );
});

test('a ten-hour ride draws a bounded number of points', () => {
  const intervals = Array.from({ length: 1200 }, (_, index) => [
    index % 2 ? TROT : CANTER,
    30,
  ]);
  const fixes = addPositionNoise(createGaitFixes(intervals), {
    seed: 1,
    deviation: 3,
  });
  const { series, gaitLines } = analyzeTrack(buildTrackFromFixes(fixes));
  assert.equal(series.length, MAX_CHART_POINTS);
  assert.ok(sum(gaitLines, line => line.points.length) <= MAX_GAIT_LINE_POINTS);
});

test('a track without points has no analysis', () => {
  assert.equal(
    analyzeTrack({
      segments: [{ startT: START_T, endT: START_T + 60000, points: [] }],
    }),
    null,
  );
});

test('a trim removes the time and distance outside it', () => {
  const summary = summarizeTrack(
    trimTrack(mixedTrack, {
      startT: START_T + 300_000,
      endT: START_T + 600_000,
    }),
  );
  assert.equal(summary.durationS, 300);
  assertNear(summary.distanceM, 900, 3);
});

test('riding time and timestamps convert across a pause', () => {
  assert.equal(convertToTimestamp(pausedTrack, 250), START_T + 3650_000);
  assert.equal(convertToElapsedS(pausedTrack, START_T + 3650_000), 250);
});

test('a trim drops a segment that lies outside it', () => {
  const { segments } = trimTrack(pausedTrack, {
    startT: START_T,
    endT: START_T + 1000_000,
  });
  assert.deepEqual(segments, [pausedTrack.segments[0]]);
});
