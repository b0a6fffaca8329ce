import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findDuplicateRide } from '@hoofspoor/shared/gpx/duplicateRide.js';
import { importGpx } from '@hoofspoor/shared/gpx/importGpx.js';
import { MAX_GPX_BYTES } from '@hoofspoor/shared/gpx/parseGpx.js';
import { buildGpxFilename, writeGpx } from '@hoofspoor/shared/gpx/writeGpx.js';
import { decodeTrack, encodeTrack } from '@hoofspoor/shared/track/codec.js';
import { getTimedRoute } from '@hoofspoor/shared/track/profile.js';
import { summarizeTrack } from '@hoofspoor/shared/track/summary.js';
import { measureRouteM } from '@hoofspoor/shared/track/trailRoute.js';
import { assertNear } from '../support/assertNear.js';
import {
  CANTER,
  HALT,
  TROT,
  createGaitFixes,
} from '../support/gaitFixtures.js';
import {
  START_T,
  buildTrackFromFixes,
  createFixes,
} from '../support/trackFixtures.js';

const DAY_MS = 86400_000;

/** 300 m in 100 s by default, with only the fields that every device writes. */
const createLine = options =>
  createFixes({ durationS: 100, ...options }).map(
    ({ t, lat, lng }, second) => ({ t, lat, lng, altM: 1400.5 + second / 4 }),
  );

const writeLines = (...route) => writeGpx({ name: 'Koppie loop', route });
const summarizeGpx = async text =>
  summarizeTrack((await importGpx(text)).track);
const CLEAN_GPX = writeLines(createLine());

test('a track gives its distance, duration and start', async () => {
  const summary = await summarizeGpx(CLEAN_GPX);
  assertNear(summary.distanceM, 300, 0.5);
  assert.equal(summary.durationS, 100);
  assert.equal(Date.parse(summary.startedAt), START_T);
});

const EQUIVALENT_FILES = {
  'a byte order mark and leading blank lines': `\ufeff\n\n${CLEAN_GPX}`,
  'CRLF line ends': CLEAN_GPX.replaceAll('\n', '\r\n'),
  'trailing NUL padding': `${CLEAN_GPX}\0\0`,
  'an undeclared prefix': CLEAN_GPX.replaceAll(
    '</time>',
    '</time><extensions><ns3:hr>90</ns3:hr></extensions>',
  ),
  'an extension named time': CLEAN_GPX.replaceAll(
    '</time>',
    '</time><extensions><x:time>5</x:time></extensions>',
  ),
  'prefixed GPX elements': CLEAN_GPX.replace(/<(\/?)(?=\w)/g, '<$1g:'),
  'a bare ampersand': CLEAN_GPX.replace('Koppie', 'Dam & koppie'),
  'single quotes': CLEAN_GPX.replaceAll('"', "'"),
  'decimal commas': CLEAN_GPX.replace(/(lat="|lon="|<ele>)(-?\d+)\./g, '$1$2,'),
  'padded values': CLEAN_GPX.replace(/<(time|ele)>([^<]+)/g, '<$1>\n  $2\n'),
  'times without a zone': CLEAN_GPX.replaceAll('.000Z', ''),
  'times with an offset': CLEAN_GPX.replaceAll('T05', 'T07').replaceAll(
    '.000Z',
    '+02:00',
  ),
  'times with a space': CLEAN_GPX.replaceAll('T05', ' 05'),
  'no trkseg element': CLEAN_GPX.replace(/<\/?trkseg>/g, ''),
  'an empty segment': CLEAN_GPX.replace('<trkseg>', '<trkseg/><trkseg>'),
  'a point without a position': CLEAN_GPX.replace(
    '<trkseg>',
    '<trkseg><trkpt/>',
  ),
  'an out-of-range pause marker': CLEAN_GPX.replace(
    '</trkseg>',
    '<trkpt lat="100" lon="0"/></trkseg>',
  ),
  'a waypoint': CLEAN_GPX.replace(
    '<trk>',
    '<wpt lat="1" lon="2"><name>Gate</name></wpt><trk>',
  ),
  'the same track twice': writeLines(createLine(), createLine()),
};

for (const [name, text] of Object.entries(EQUIVALENT_FILES)) {
  test(`a file with ${name} reads like a clean one`, async () => {
    assert.deepEqual(await summarizeGpx(text), await summarizeGpx(CLEAN_GPX));
  });
}

const REFUSED_FILES = [
  ['an empty file', ' \n', 'gpx_empty'],
  ['plain text', 'lat,lon\n1,2', 'gpx_wrong_format'],
  [
    'a web page',
    '<!DOCTYPE html><html><body>Sign in</body></html>',
    'gpx_wrong_format',
  ],
  ['a KML file', '<kml><Document/></kml>', 'gpx_other_format:KML'],
  ['an interrupted download', CLEAN_GPX.slice(0, 2000), 'gpx_truncated'],
  ['a mismatched tag', CLEAN_GPX.replace('</ele>', '</time>'), 'gpx_damaged:7'],
  ['deep nesting', `<gpx>${'<a>'.repeat(100)}`, 'gpx_damaged:1'],
  [
    'a position in degrees and minutes',
    CLEAN_GPX.replace(/lat="[^"]+"/, 'lat="25 58 S"'),
    'gpx_invalid_position:7',
  ],
  [
    'a file of waypoints',
    '<gpx><wpt lat="1" lon="2"/><wpt lat="2" lon="2"/></gpx>',
    'gpx_no_route',
  ],
  ['an oversized file', ' '.repeat(MAX_GPX_BYTES + 1), 'gpx_too_large:40'],
];

for (const [name, text, code] of REFUSED_FILES) {
  test(`${name} is refused with ${code}`, async () => {
    await assert.rejects(importGpx(text), { code });
  });
}

const TRAIL_ONLY_FILES = [
  [
    'a track without times',
    CLEAN_GPX.replace(/<time>.*?<\/time>/g, ''),
    'gpx_no_times',
  ],
  [
    'a track with one repeated time',
    writeLines(createLine({ getOverrides: () => ({ t: START_T }) })),
    'gpx_no_times',
  ],
  [
    'a track with placeholder times',
    writeLines(createLine({ startT: 1000 })),
    'gpx_no_times',
  ],
  [
    'a planned ride',
    writeLines(createLine({ startT: START_T + 60 * DAY_MS })),
    'gpx_future_times',
  ],
  [
    'a track with a reversed section',
    writeLines([...createLine(), ...createLine().reverse()]),
    'gpx_unordered_times',
  ],
  [
    'a track with a reversed segment',
    writeLines(
      createLine(),
      createLine({ startT: START_T + 600_000 }).reverse(),
    ),
    'gpx_unordered_times',
  ],
  ['a drive', writeLines(createLine({ speedMs: 33 })), 'gpx_too_fast'],
  [
    'a device archive',
    writeLines(createLine(), createLine({ startT: START_T + 9 * DAY_MS })),
    'gpx_too_many_days:7',
  ],
];

for (const [name, text, expectedCode] of TRAIL_ONLY_FILES) {
  test(`${name} can only be a trail`, async () => {
    const { track, rideErrorCode } = await importGpx(
      text,
      START_T + 30 * DAY_MS,
    );
    assert.deepEqual(
      { track, rideErrorCode },
      { track: null, rideErrorCode: expectedCode },
    );
  });
}

test('an rte element gives a named route', async () => {
  const { name, route } = await importGpx(
    '<gpx><rte><name><![CDATA[Leg 1]]></name><rtept lat="-26" lon="28"><name>Start</name></rtept><rtept lat="-26.01" lon="28"/></rte></gpx>',
  );
  assert.equal(name, 'Leg 1');
  assertNear(measureRouteM(route), 1112, 1);
});

test('segments are ordered by time and not joined', async () => {
  const laterLine = createLine({
    startT: START_T + 600_000,
    getOverrides: () => ({ x: 900 }),
  });
  const summary = await summarizeGpx(writeLines(laterLine, createLine()));
  assertNear(summary.distanceM, 600, 1);
  assert.equal(summary.durationS, 200);
});

test('a sparse log keeps the slow steps that a drift filter would drop', async () => {
  const seconds = [0, 4, 9, 18, 23, 41, 67];
  const line = createLine({
    getOverrides: second => ({ y: Math.min(3 * second, 65 + second / 5) }),
  });
  assertNear(
    (await summarizeGpx(writeLines(seconds.map(second => line[second]))))
      .distanceM,
    78.4,
    0.5,
  );
});

test('one corrupt timestamp does not stretch the ride', async () => {
  const line = createLine({
    getOverrides: second => (second === 50 ? { t: START_T + 2 * DAY_MS } : {}),
  });
  assertNear((await summarizeGpx(writeLines(line))).durationS, 100, 2);
});

test('an exported ride imports with its speed and tempo', async () => {
  const fixes = createGaitFixes([
    [TROT, 60],
    [CANTER, 60],
  ]).map(fix => ({ ...fix, accuracyM: null }));
  const track = decodeTrack(encodeTrack(buildTrackFromFixes(fixes)));
  assert.deepEqual(
    (await importGpx(writeLines(...getTimedRoute(track)))).track,
    track,
  );
});

test('an exported ride keeps the time of a closing halt', async () => {
  const track = buildTrackFromFixes(
    createGaitFixes([
      [TROT, 60],
      [HALT, 90],
    ]),
  );
  assert.equal(
    (await summarizeGpx(writeLines(...getTimedRoute(track)))).durationS,
    150,
  );
});

test('markup in an exported name stays text', async () => {
  const name = 'Dam & </name> <b>rivier';
  assert.equal(
    (await importGpx(writeGpx({ name, route: [createLine()] }))).name,
    name,
  );
});

test('an exported filename has no path characters', () => {
  assert.equal(buildGpxFilename('../Môre: dam/rivier?'), 'Môre-dam-rivier.gpx');
});

const createRide = (startMin, endMin) => ({
  startedAt: new Date(START_T + startMin * 60000).toISOString(),
  endedAt: new Date(START_T + endMin * 60000).toISOString(),
});

test('a trimmed copy of a ride is a duplicate', () => {
  const trimmedRide = createRide(5, 20);
  assert.equal(
    findDuplicateRide(createRide(0, 60), [trimmedRide]),
    trimmedRide,
  );
});

test('the next ride is not a duplicate, even with a small overlap', () => {
  assert.equal(
    findDuplicateRide(createRide(0, 60), [createRide(58, 120)]),
    null,
  );
});

const LARGE_GPX = writeLines(createLine({ durationS: 3000 }));

test('a file of many chunks keeps every point', async () => {
  const { route } = await importGpx(LARGE_GPX);
  assert.equal(route[0].length, 3001);
});

test('a fault in a late chunk is reported at its line in the file', async () => {
  const lines = LARGE_GPX.split('\n');
  lines[2499] = lines[2499].replace('</ele>', '</time>');
  await assert.rejects(importGpx(lines.join('\n')), {
    code: 'gpx_damaged:2500',
  });
});

test('a timer runs while a slow phone imports a large file', async testContext => {
  let nowMs = Date.now();
  testContext.mock.method(Date, 'now', () => (nowMs += 20));
  const handleTimeout = testContext.mock.fn();
  setTimeout(handleTimeout, 0);
  await importGpx(LARGE_GPX);
  assert.equal(handleTimeout.mock.callCount(), 1);
});
