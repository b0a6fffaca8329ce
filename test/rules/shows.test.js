import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import {
  countClearRounds,
  getAnalyticsPeriod,
  summarizePlacings,
  summarizeScores,
} from '@hoofspoor/shared/shows/analytics.js';
import { showEntryFormSchema } from '@hoofspoor/shared/shows/entries.js';
import { buildShowEntry } from '../support/training.js';

const parseEntry = values =>
  showEntryFormSchema.safeParse(buildShowEntry({ id: randomUUID() }, values));
const listErrors = values =>
  parseEntry(values).error.issues.map(
    ({ path, message }) => `${path}: ${message}`,
  );
const buildEntries = (discipline, results) =>
  results.map(values => parseEntry({ discipline, ...values }).data);

for (const [discipline, score, expected] of [
  ['dressage', '67,5', 67.5],
  ['dressage', '67.5', 67.5],
  ['dressage', '67.5%', 67.5],
  ['dressage', ' 67,5 % ', 67.5],
  ['dressage', '67,125', 67.125],
  ['show_jumping', '0', 0],
  ['show_jumping', '4 faults', 4],
  ['show_jumping', '', null],
  ['eventing', '35,4 pen', 35.4],
  ['endurance', '16,8 km/h', 16.8],
]) {
  test(`${discipline} score "${score}" is ${expected}`, () => {
    assert.equal(parseEntry({ discipline, score }).data.score, expected);
  });
}

for (const [discipline, score] of [
  ['dressage', '675'],
  ['dressage', '0'],
  ['dressage', '0,675'],
  ['show_jumping', '-4'],
  ['show_jumping', '67.5'],
  ['eventing', '0'],
  ['endurance', '80'],
]) {
  test(`${discipline} score "${score}" is impossible`, () => {
    assert.deepEqual(listErrors({ discipline, score }), [
      `score: invalid_${discipline}_score`,
    ]);
  });
}

test('a score that is not a number is reported at its field', () => {
  assert.equal(listErrors({ score: '6,7,5' })[0], 'score: invalid_number');
});

test('a placing cannot exceed the starter count', () => {
  assert.deepEqual(listErrors({ placing: 9, starterCount: 8 }), [
    'placing: placing_exceeds_starters:8',
  ]);
});

test('a future entry cannot be completed', () => {
  assert.deepEqual(listErrors({ date: '2199-01-01' }), [
    'result: future_show_result',
  ]);
});

for (const result of ['eliminated', 'retired', 'withdrawn']) {
  test(`result "${result}" discards text left in the score field`, () => {
    assert.equal(parseEntry({ result, score: 'E' }).data.score, null);
  });
}

for (const [discipline, expected] of Object.entries({
  dressage: 20,
  show_jumping: 8,
  eventing: 8,
  endurance: 20,
})) {
  test(`the best ${discipline} score of 12, 8 and 20 is ${expected}`, () => {
    const entries = buildEntries(discipline, [
      { score: 12 },
      { score: 8 },
      { score: 20 },
    ]);
    assert.equal(summarizeScores(entries).bestEntry.score, expected);
  });
}

test('the better placing decides between equal scores', () => {
  const entries = buildEntries('show_jumping', [
    { score: 0 },
    { score: 0, placing: 10 },
    { score: 0, placing: 2 },
  ]);
  assert.equal(summarizeScores(entries).bestEntry.placing, 2);
});

const JUMPING_ENTRIES = buildEntries('show_jumping', [
  { score: 0, placing: 1 },
  { score: 8 },
  { placing: 3 },
  { result: 'eliminated' },
  { result: 'withdrawn' },
  { result: 'entered' },
]);

test('the average excludes entries without a score', () => {
  assert.equal(summarizeScores(JUMPING_ENTRIES).averageScore, 4);
});

test('clear rounds count an elimination but not a withdrawal or unknown faults', () => {
  assert.deepEqual(countClearRounds(JUMPING_ENTRIES), {
    clearCount: 1,
    roundCount: 3,
  });
});

test('placing totals count only entries that started', () => {
  assert.deepEqual(summarizePlacings(JUMPING_ENTRIES), {
    startCount: 4,
    completedCount: 3,
    winCount: 1,
    topThreeCount: 2,
  });
});

test('analytics periods are adjacent runs of 12 whole months', () => {
  assert.deepEqual(
    [1, 0].map(index => getAnalyticsPeriod('2025-02-10', index)),
    [
      { firstDate: '2023-03-01', lastDate: '2024-02-29' },
      { firstDate: '2024-03-01', lastDate: '2025-02-28' },
    ],
  );
});
