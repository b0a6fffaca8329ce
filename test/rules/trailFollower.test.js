import assert from 'node:assert/strict';
import { test } from 'node:test';
import { measureLineM } from '@hoofspoor/shared/track/geometry.js';
import { createTrailFollower } from '@hoofspoor/shared/track/trailFollower.js';
import { createRoutePath } from '../../dev/simulation/paths.js';
import { assertNear } from '../support/assertNear.js';
import { addPositionNoise, unproject } from '../support/trackFixtures.js';

const STEP_M = 4;
// Vertices are "x,y" pairs in metres.
const STRAIGHT = '0,0 0,2000';
const LOOP = '0,0 0,500 500,500 500,0 0,0';
const OUT_AND_BACK = '0,0 0,1000 4,1000 4,0';

const parseVertices = text =>
  text.split(' ').map(pair => {
    const [x, y] = pair.split(',').map(Number);
    return { x, y };
  });

const parseLine = text => parseVertices(text).map(unproject);

/** Returns the follower's result for every STEP_M of `ride`. */
const followTrail = ({ trail, ride, noiseM = 0, seed = 1 }) => {
  const follower = createTrailFollower([parseLine(trail)]);
  const advancePath = createRoutePath(parseVertices(ride));
  const positions = Array.from(
    { length: Math.round(measureLineM(parseLine(ride)) / STEP_M) },
    () => unproject(advancePath(STEP_M)),
  );
  return addPositionNoise(positions, {
    seed,
    deviation: noiseM,
    timeConstantS: 10,
  }).map(follower.addPosition);
};

const countDepartures = results =>
  results.filter(result => result.isDeparture).length;

test('49 m from the line is on route, however far its points are', () => {
  const result = followTrail({
    trail: STRAIGHT,
    ride: '0,0 49,900 49,1000',
  }).at(-1);
  assert.equal(result.status, 'onRoute');
});

test('51 m from the line is off route', () => {
  const result = followTrail({
    trail: STRAIGHT,
    ride: '0,0 51,900 51,1000',
  }).at(-1);
  assert.equal(result.status, 'offRoute');
  assertNear(result.offsetM, 51, 0.1);
});

test('hovering around 50 m is one departure', () => {
  const results = followTrail({
    trail: STRAIGHT,
    ride: '0,0 50,200 50,1500',
    noiseM: 3,
  });
  assert.equal(countDepartures(results), 1);
});

test('leaving again after rejoining is a second departure', () => {
  const results = followTrail({
    trail: STRAIGHT,
    ride: '0,0 90,300 0,600 90,900',
  });
  assert.equal(countDepartures(results), 2);
});

test('riding to the trail is not a departure', () => {
  const results = followTrail({ trail: STRAIGHT, ride: '800,0 0,0 0,100' });
  assert.equal(results[0].status, 'approaching');
  assert.equal(countDepartures(results), 0);
});

test('riding home from the end is not a departure', () => {
  const results = followTrail({
    trail: STRAIGHT,
    ride: `${STRAIGHT} 300,2000`,
  });
  assert.equal(results.at(-1).status, 'finished');
  assert.equal(countDepartures(results), 0);
});

test('leaving past the start is a departure, not a finish', () => {
  const results = followTrail({ trail: STRAIGHT, ride: '0,0 0,100 0,-200' });
  assert.equal(results.at(-1).status, 'offRoute');
});

const COUNTDOWN_TRAILS = {
  'a straight trail': STRAIGHT,
  'a loop': LOOP,
  'an out-and-back': OUT_AND_BACK,
  'two laps': `${LOOP} 3,503 503,503 503,3 3,3`,
  'a figure of eight': '0,0 400,400 400,0 0,400 0,0',
  'a loop on a stem': '0,-400 0,0 200,300 -200,300 2,0 2,-400',
};

for (const [name, trail] of Object.entries(COUNTDOWN_TRAILS)) {
  const rides = {
    forwards: trail,
    'in reverse': trail.split(' ').reverse().join(' '),
  };
  for (const [direction, ride] of Object.entries(rides)) {
    test(`distance left counts down on ${name}, ${direction}`, () => {
      for (const seed of [1, 2, 3, 4, 5]) {
        const results = followTrail({ trail, ride, noiseM: 4, seed });
        results.forEach(({ remainingM }, index) =>
          assertNear(remainingM, (results.length - 1 - index) * STEP_M, 50),
        );
      }
    });
  }
}

test('turning back early counts down to the start', () => {
  const results = followTrail({ trail: STRAIGHT, ride: '0,0 0,600 0,400' });
  assertNear(results.at(-1).remainingM, 400, 5);
});

test('turning back early on an out-and-back counts down to the start', () => {
  const results = followTrail({ trail: OUT_AND_BACK, ride: '0,0 0,600 0,400' });
  assertNear(results.at(-1).remainingM, 400, 10);
});

test('joining late counts down to the end ahead', () => {
  const results = followTrail({
    trail: STRAIGHT,
    ride: '200,1600 0,1600 0,1750',
  });
  assertNear(results.at(-1).remainingM, 250, 5);
});

test('a short cut skips the distance that it avoids', () => {
  const results = followTrail({
    trail: LOOP,
    ride: '0,0 0,300 500,300 500,200',
  });
  assertNear(results.at(-1).remainingM, 700, 5);
});

test('a repeated vertex does not break the index', () => {
  const results = followTrail({
    trail: '0,0 0,500 0,500 0,1000',
    ride: '0,0 0,500',
  });
  assertNear(results.at(-1).remainingM, 500, 5);
});
