import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  findBookingTimeError,
  formatTimeRange,
  listDaySlots,
  suggestBookingTimes,
} from '@hoofspoor/shared/arenas.js';
import { toSastInstant } from '@hoofspoor/shared/dates.js';

const DATE = '2027-03-01';
const ARENA = { openingTime: '06:00', closingTime: '19:00' };

const buildRange = (startTime, endTime) => ({
  startsAt: toSastInstant(DATE, startTime),
  endsAt: toSastInstant(DATE, endTime),
});

const describeSlots = bookings =>
  listDaySlots(ARENA, DATE, bookings).map(
    slot => `${formatTimeRange(slot)} ${slot.booking ? 'taken' : 'free'}`,
  );

test('back-to-back bookings leave no free slot between them', () => {
  assert.deepEqual(
    describeSlots([buildRange('10:00', '11:00'), buildRange('11:00', '12:00')]),
    [
      '06:00–10:00 free',
      '10:00–11:00 taken',
      '11:00–12:00 taken',
      '12:00–19:00 free',
    ],
  );
});

test('bookings outside shortened hours stay listed and add no free time', () => {
  assert.deepEqual(
    describeSlots([buildRange('04:00', '05:00'), buildRange('20:00', '21:00')]),
    ['04:00–05:00 taken', '06:00–19:00 free', '20:00–21:00 taken'],
  );
});

test('a booking may fill the opening hours exactly', () => {
  assert.equal(
    findBookingTimeError(
      buildRange('06:00', '19:00'),
      ARENA,
      toSastInstant(DATE),
    ),
    null,
  );
});

test('a booking may not run past closing time', () => {
  assert.equal(
    findBookingTimeError(
      buildRange('18:30', '19:01'),
      ARENA,
      toSastInstant(DATE),
    ),
    'arena_closed',
  );
});

test('a day has passed at midnight in South Africa', () => {
  const findErrorAt = now =>
    findBookingTimeError(buildRange('10:00', '11:00'), ARENA, now);
  assert.equal(findErrorAt('2027-03-01T21:59:00Z'), null);
  assert.equal(findErrorAt('2027-03-01T22:00:00Z'), 'arena_date_passed');
});

test('the suggested time starts at the next half hour and ends within the slot', () => {
  const now = Date.parse(toSastInstant(DATE, '09:10'));
  assert.deepEqual(suggestBookingTimes(buildRange('06:00', '10:15'), now), {
    date: DATE,
    startTime: '09:30',
    endTime: '10:15',
  });
});
