import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  downsamplePoints,
  findCursorPoint,
} from '../../app/src/components/charts/chartPoints.js';

const DAY_S = 86400;
const TWO_POINTS = [
  { x: 0, y: 1 },
  { x: 10, y: 2 },
];

const createPoints = getY =>
  Array.from({ length: DAY_S }, (_, x) => ({ x, y: getY(x) }));

for (const shape of ['smooth', 'step', 'dots']) {
  test(`a 24-hour ${shape} line draws fewer than 400 points`, () => {
    assert.ok(downsamplePoints(createPoints(Math.sin), shape).length < 400);
  });
}

test('downsamplePoints keeps a one-sample peak', () => {
  const points = createPoints(x => (x === 40001 ? 50 : 5));
  assert.ok(downsamplePoints(points, 'smooth').includes(points[40001]));
});

test('downsamplePoints keeps a long gap', () => {
  const points = createPoints(x => (x > 40000 && x < 45000 ? null : 5));
  assert.ok(downsamplePoints(points, 'smooth').some(({ y }) => y === null));
});

test('the cursor snaps to the nearest point of a smooth line', () => {
  assert.deepEqual(findCursorPoint(TWO_POINTS, 9, 'smooth'), { x: 10, y: 2 });
});

test('the cursor reads the held value of a step line', () => {
  assert.deepEqual(findCursorPoint(TWO_POINTS, 9, 'step'), { x: 9, y: 1 });
});
