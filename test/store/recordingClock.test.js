import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS } from '@hoofspoor/shared/dates.js';
import { createRecordingClock } from '../../app/src/store/rides/recordingClock.js';
import { START_T } from '../support/trackFixtures.js';

// Each reading is [phone clock, fix timestamp] in milliseconds from START_T.
const CLOCK_FAULTS = {
  'a phone clock that is an hour fast': [
    [0, -HOUR_MS],
    [1000, 1000 - HOUR_MS],
    [2000, 2000 - HOUR_MS],
  ],
  'a phone clock that is an hour slow': [
    [0, HOUR_MS],
    [1000, 1000 + HOUR_MS],
    [2000, 2000 + HOUR_MS],
  ],
  'a cached first fix': [
    [0, -HOUR_MS],
    [1000, 1000],
    [2000, 2000],
  ],
  'fixes delivered late in a batch': [
    [0, 0],
    [30000, 1000],
    [30000, 2000],
  ],
  'a phone clock that is set back': [
    [0, 0],
    [1000, 1000],
    [2000 - HOUR_MS, 2000],
  ],
};

for (const [fault, readings] of Object.entries(CLOCK_FAULTS)) {
  test(`fixes stay one second apart with ${fault}`, testContext => {
    let phoneT = START_T;
    testContext.mock.method(Date, 'now', () => phoneT);
    const clock = createRecordingClock();
    const offsetsMs = readings.map(([phoneOffsetMs, fixOffsetMs]) => {
      phoneT = START_T + phoneOffsetMs;
      return clock.convertFixTime(START_T + fixOffsetMs) - START_T;
    });
    assert.deepEqual(offsetsMs, [0, 1000, 2000]);
  });
}
