import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import {
  addDaysToDate,
  addMonthsToDate,
  countDaysBetween,
  getWeekStart,
  listDates,
  toLocalDate,
  toLocalInstant,
  toLocalTime,
  toSastDate,
  toSastInstant,
} from '@hoofspoor/shared/dates.js';

for (const timeZone of [
  'Africa/Johannesburg',
  'America/Los_Angeles',
  'Pacific/Auckland',
]) {
  describe(`dates in ${timeZone}`, () => {
    before(() => {
      process.env.TZ = timeZone;
    });

    test('the South African date changes at 22:00 UTC', () => {
      assert.equal(toSastDate('2027-01-10T21:59:59Z'), '2027-01-10');
      assert.equal(toSastDate('2027-01-10T22:00:00Z'), '2027-01-11');
    });

    test('toSastInstant reads a time as UTC+2', () => {
      assert.equal(
        toSastInstant('2027-01-11', '08:00'),
        '2027-01-11T06:00:00.000Z',
      );
    });

    test('a local date and time survive conversion to an instant', () => {
      const instant = toLocalInstant('2027-01-11', '23:30');
      assert.deepEqual(
        [toLocalDate(instant), toLocalTime(instant)],
        ['2027-01-11', '23:30'],
      );
    });

    test('addDaysToDate crosses a daylight saving change', () => {
      assert.equal(addDaysToDate('2027-11-06', 2), '2027-11-08');
    });

    test('countDaysBetween crosses a daylight saving change', () => {
      assert.equal(countDaysBetween('2027-03-13', '2027-03-15'), 2);
    });

    test('addMonthsToDate clamps to the end of a shorter month', () => {
      assert.equal(addMonthsToDate('2028-01-31', 1), '2028-02-29');
    });

    test('a Sunday belongs to the week of the previous Monday', () => {
      assert.equal(getWeekStart('2027-01-03'), '2026-12-28');
    });

    test('listDates crosses the end of a year', () => {
      assert.deepEqual(listDates('2026-12-31', 2), [
        '2026-12-31',
        '2027-01-01',
      ]);
    });
  });
}
