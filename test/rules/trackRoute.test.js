import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  countRoutePoints,
  hideRouteEnds,
  simplifyRoute,
} from '@hoofspoor/shared/track/route.js';
import { assertNear } from '../support/assertNear.js';
import { createFixes, project, unproject } from '../support/trackFixtures.js';

const createLine = (...northingsM) =>
  northingsM.map(y => unproject({ x: 0, y }));

test('hideRouteEnds cuts 200 m from each end, between vertices', () => {
  const [line] = hideRouteEnds([createLine(0, 1000)]);
  assertNear(project(line[0]).y, 200, 0.1);
  assertNear(project(line.at(-1)).y, 800, 0.1);
});

test('hideRouteEnds continues into the next line after a short first line', () => {
  const [line] = hideRouteEnds([createLine(0, 50), createLine(60, 1000)]);
  assertNear(project(line[0]).y, 210, 0.1);
});

test('hideRouteEnds returns no lines for a route under 400 m', () => {
  assert.deepEqual(hideRouteEnds([createLine(0, 150, 390)]), []);
});

test('simplifyRoute bounds a long line and keeps its endpoints', () => {
  const fixes = createFixes({
    durationS: 20000,
    getOverrides: second => ({ x: 80 * Math.sin(second / 30) }),
  });
  const [line] = simplifyRoute([fixes], 200);
  assert.ok(line.length <= 200);
  assert.deepEqual([line[0], line.at(-1)], [fixes[0], fixes.at(-1)]);
});

test('simplifyRoute bounds a route with more lines than maxPointCount', () => {
  const route = Array.from({ length: 300 }, (_, index) =>
    createLine(index * 100, index * 100 + 50),
  );
  assert.equal(countRoutePoints(simplifyRoute(route, 200)), 200);
});

test('simplifyRoute does not overflow the stack on a 100,000-point zigzag', () => {
  const fixes = createFixes({
    durationS: 100000,
    getOverrides: second => ({ x: (second % 2) * 10 }),
  });
  assert.ok(countRoutePoints(simplifyRoute([fixes], 200)) <= 200);
});
