import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  buildArenaPlan,
  listSequenceOffsets,
} from '@hoofspoor/shared/exercises/arenaPlan.js';
import {
  EXERCISE_CATEGORIES,
  EXERCISE_LEVELS,
  EXERCISES,
  findExercise,
} from '@hoofspoor/shared/exercises/index.js';
import { searchExercises } from '../../app/src/utils/exerciseSearch.js';

const listIds = exercises => exercises.map(({ id }) => id);
const layoutExercises = EXERCISES.filter(({ layout }) => layout);

test('exercise ids are unique', () => {
  assert.equal(new Set(listIds(EXERCISES)).size, EXERCISES.length);
});

test('each category has at least 12 exercises', () => {
  for (const category of EXERCISE_CATEGORIES) {
    assert.ok(searchExercises({ category }).length >= 12, category);
  }
});

test('each exercise has an aim, a level, a metric set-up, steps and corrected faults', () => {
  for (const { id, aim, level, setup, steps, faults } of EXERCISES) {
    assert.ok(aim && EXERCISE_LEVELS.includes(level), id);
    assert.match(setup, /\d m\b/, id);
    assert.ok(steps.length >= 3, id);
    assert.ok(
      faults.length >= 2 &&
        faults.every(({ fault, correction }) => fault && correction),
      id,
    );
  }
});

test('each pole and jumping exercise has a layout', () => {
  const incomplete = EXERCISES.filter(
    ({ category, layout }) =>
      ['poles', 'jumping'].includes(category) && !layout,
  );
  assert.deepEqual(listIds(incomplete), []);
});

test('each distance in a diagram also appears in the set-up text', () => {
  for (const { id, setup, layout } of layoutExercises) {
    for (const gapM of layout.gapsM ?? []) {
      assert.ok(setup.includes(` ${gapM} m`), `${id}: ${gapM} m`);
    }
  }
});

test('each obstacle is inside its arena', () => {
  for (const { id, layout } of layoutExercises) {
    const { obstacles, lengthM, widthM } = buildArenaPlan(layout);
    assert.ok(
      obstacles.every(
        ({ x, y }) =>
          x > 1.5 && x < lengthM - 1.5 && y > 1.5 && y < widthM - 1.5,
      ),
      id,
    );
  }
});

test('a gap after an oxer starts at its back rail', () => {
  assert.deepEqual(
    listSequenceOffsets({ sequence: ['oxer', 'upright'], gapsM: [10] }),
    [0.4, 10.8],
  );
});

test('a line that leaves too short an approach uses the 60 m arena', () => {
  assert.equal(
    buildArenaPlan(findExercise('related-distance').layout).lengthM,
    60,
  );
});

test('search ignores case and spaces, and lists title matches first', () => {
  assert.equal(
    searchExercises({ searchText: '  POLES canter ' })[0].id,
    'canter-poles',
  );
});

test('search combines text, category and level', () => {
  assert.deepEqual(
    listIds(
      searchExercises({
        searchText: 'bounce',
        category: 'jumping',
        level: 'advanced',
      }),
    ),
    ['bounce-to-oxer'],
  );
});
