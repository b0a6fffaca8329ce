import assert from 'node:assert/strict';
import { test } from 'node:test';
import { applyTaskState } from '@hoofspoor/shared/lessonReports.js';
import {
  areSlotsOverlapping,
  listWeeklyStarts,
} from '@hoofspoor/shared/lessons.js';

process.env.TZ = 'Europe/London';

const buildSlot = time => ({
  startsAt: `2027-03-01T${time}:00.000Z`,
  durationMin: 45,
});

test('weekly starts keep their local time across a daylight saving change', () => {
  assert.deepEqual(
    listWeeklyStarts({ date: '2027-03-22', time: '15:00', weekCount: 2 }),
    ['2027-03-22T15:00:00.000Z', '2027-03-29T14:00:00.000Z'],
  );
});

test('slots that share one minute overlap', () => {
  assert.equal(
    areSlotsOverlapping(buildSlot('10:00'), buildSlot('10:44')),
    true,
  );
});

test('back-to-back slots do not overlap', () => {
  assert.equal(
    areSlotsOverlapping(buildSlot('10:45'), buildSlot('10:00')),
    false,
  );
});

test('completing a task twice lists it once', () => {
  assert.deepEqual(applyTaskState(['a'], { taskId: 'a', isDone: true }), ['a']);
});

test('reopening a task keeps the other tasks done', () => {
  assert.deepEqual(applyTaskState(['a', 'b'], { taskId: 'a', isDone: false }), [
    'b',
  ]);
});
