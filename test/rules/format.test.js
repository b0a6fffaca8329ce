import assert from 'node:assert/strict';
import { createRequire } from 'node:module';
import { beforeEach, mock, test } from 'node:test';
import i18n from 'i18next';
import * as formatters from '../../app/src/utils/format.js';

const require = createRequire(import.meta.url);
const resources = {
  en: { translation: require('../../app/src/i18n/en/common.json') },
  af: { translation: require('../../app/src/i18n/af/common.json') },
};

// West of UTC, a date that is wrongly parsed as UTC shows the previous day.
process.env.TZ = 'America/Los_Angeles';
mock.method(Date, 'now', () => Date.parse('2027-01-08T20:00:00Z'));

beforeEach(() => i18n.init({ lng: 'en', resources }));

const CASES = [
  ['formatDate', ['2027-01-08'], '8 Jan 2027'],
  ['formatDate', ['2027-01-08T02:00:00Z'], '7 Jan 2027'],
  ['formatShortDate', ['2027-01-08'], 'Fri 8 Jan'],
  ['formatShortDate', ['2026-12-25'], 'Fri 25 Dec 2026'],
  ['formatMonth', ['2027-01'], 'January 2027'],
  ['formatDateTime', ['2027-01-08T22:05:00Z'], 'Fri 8 Jan, 14:05'],
  ['formatDateRange', ['2027-01-04', '2027-01-04'], '4 Jan 2027'],
  ['formatDateRange', ['2027-01-04', '2027-01-10'], '4–10 Jan 2027'],
  ['formatDateRange', ['2027-03-29', '2027-04-04'], '29 Mar – 4 Apr 2027'],
  ['formatDateRange', ['2026-12-28', '2027-01-03'], '28 Dec 2026 – 3 Jan 2027'],
  ['formatRelativeDay', ['2027-01-09T02:00:00Z'], 'Today'],
  ['formatRelativeDay', ['2027-01-09'], 'Tomorrow'],
  ['formatRelativeDay', ['2027-01-10'], 'Sun 10 Jan'],
  ['formatTimeAgo', ['2027-01-08T20:00:30Z'], 'Just now'],
  ['formatTimeAgo', ['2027-01-08T19:55:00Z'], '5 min ago'],
  ['formatTimeAgo', ['2027-01-08T16:30:00Z'], '3 h ago'],
  ['formatTimeAgo', ['2027-01-07T16:30:00Z'], 'Yesterday'],
  ['formatDistance', [12440], '12.4 km'],
  ['formatKilometres', [1250000, 2], '1,250.00'],
  ['formatSpeed', [12], '12.0 km/h'],
  ['formatDuration', [0], '0 min'],
  ['formatDuration', [45], '45 s'],
  ['formatDuration', [3590], '1 h'],
  ['formatDuration', [3900], '1 h 5 min'],
  ['formatStopwatch', [307.9], '05:07'],
  ['formatStopwatch', [90307], '25:05:07'],
  ['formatDecimal', [1250.54], '1,250.5'],
  ['formatDecimal', [-0.01], '0'],
  ['formatDecimal', [0.12345, 4], '0.1235'],
];

for (const [name, inputs, expected] of CASES) {
  test(`${name}(${inputs.join(', ')}) is "${expected}"`, () => {
    assert.equal(formatters[name](...inputs), expected);
  });
}

test('date names follow the language', async () => {
  await i18n.changeLanguage('af');
  assert.equal(
    formatters.formatWeekday('2027-01-08', { width: 'long' }),
    'Vrydag',
  );
});
