import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import {
  addDaysToDate,
  toLocalDate,
  toLocalInstant,
  toLocalTime,
} from '@hoofspoor/shared/dates.js';
import {
  buildReminders,
  planAlerts,
} from '@hoofspoor/shared/health/reminders.js';
import fc from 'fast-check';

const TODAY = '2027-03-08';
const ANDROID_ALERT_LIMIT = 50;

const createReminders = (dueDates, reminderState = 'scheduled') =>
  buildReminders(
    dueDates.map((nextDue, index) => ({ id: index, nextDue, reminderState })),
    TODAY,
  );

const planAlertsAt = (reminders, time) =>
  planAlerts(reminders, Date.parse(toLocalInstant(TODAY, time)));

const listLocalTimes = alerts =>
  alerts.map(({ fireAt }) => `${toLocalDate(fireAt)} ${toLocalTime(fireAt)}`);

for (const [dueDate, storedState, expectedState] of [
  ['2027-03-16', 'scheduled', 'scheduled'],
  ['2027-03-15', 'scheduled', 'sent'],
  ['2027-03-15', 'done', 'done'],
  ['2027-03-15', 'dismissed', 'dismissed'],
]) {
  test(`a ${storedState} reminder due on ${dueDate} is ${expectedState} on ${TODAY}`, () => {
    assert.equal(
      createReminders([dueDate], storedState)[0].state,
      expectedState,
    );
  });
}

test('a reminder is overdue from the day after its due date', () => {
  const reminders = createReminders(['2027-03-07', TODAY]);

  assert.deepEqual(
    reminders.map(({ isOverdue }) => isOverdue),
    [true, false],
  );
});

test('a reminder that is done has no alerts', () => {
  assert.deepEqual(
    planAlertsAt(createReminders(['2027-04-01'], 'done'), '07:00'),
    [],
  );
});

// Los Angeles changes to daylight saving time on 2027-03-14.
for (const timeZone of [
  'Africa/Johannesburg',
  'America/Los_Angeles',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
]) {
  describe(`alerts in ${timeZone}`, () => {
    before(() => {
      process.env.TZ = timeZone;
    });

    test('a due date 8 days off has both alerts, even at 23:59', () => {
      const alerts = planAlertsAt(createReminders(['2027-03-16']), '23:59');

      assert.deepEqual(listLocalTimes(alerts), [
        '2027-03-09 08:00',
        '2027-03-15 08:00',
      ]);
    });

    test("today's alert is scheduled before 08:00", () => {
      const alerts = planAlertsAt(createReminders(['2027-03-09']), '07:59');

      assert.deepEqual(listLocalTimes(alerts), ['2027-03-08 08:00']);
    });

    test('an alert whose time has passed is skipped', () => {
      const alerts = planAlertsAt(createReminders(['2027-03-15']), '08:00');

      assert.deepEqual(listLocalTimes(alerts), ['2027-03-14 08:00']);
    });
  });
}

describe('forty horses with five due items each', () => {
  const assertForEachYard = assertAlerts =>
    fc.assert(
      fc.property(
        fc.array(fc.integer({ min: -10, max: 365 }), {
          minLength: 200,
          maxLength: 200,
        }),
        dayCounts => {
          const reminders = createReminders(
            dayCounts.map(dayCount => addDaysToDate(TODAY, dayCount)),
          );
          assertAlerts(planAlertsAt(reminders, '12:00'), reminders);
        },
      ),
      { seed: 40, numRuns: 20 },
    );

  test("stay within the phone's alert limit", () => {
    assertForEachYard(alerts => assert.ok(alerts.length < ANDROID_ALERT_LIMIT));
  });

  test('miss no alert in the next 45 days', () => {
    const lastDate = addDaysToDate(TODAY, 45);
    const isInRange = date => date > TODAY && date <= lastDate;

    assertForEachYard((alerts, reminders) => {
      for (const reminder of reminders) {
        const expectedDates = [-7, -1].map(dayCount =>
          addDaysToDate(reminder.dueDate, dayCount),
        );
        const actualDates = alerts
          .filter(alert => alert.reminders.includes(reminder))
          .map(alert => alert.date);
        assert.deepEqual(
          actualDates.filter(isInRange),
          expectedDates.filter(isInRange),
        );
      }
    });
  });
});
