import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deflateRawSync } from 'node:zlib';
import {
  MAX_ENCODED_TRACK_LENGTH,
  decodeTrack,
  encodeTrack,
} from '@hoofspoor/shared/track/codec.js';
import { encodeVarints } from '@hoofspoor/shared/track/varint.js';
import { createRandom } from '../../dev/simulation/random.js';
import {
  START_T,
  addPositionNoise,
  buildTrackFromFixes,
  createFixes,
} from '../support/trackFixtures.js';

const POINT = {
  t: START_T,
  lat: -25.971234,
  lng: 28.048765,
  altM: 1450.2,
  speedMs: 3.1,
  accuracyM: 5,
  accelMag: 10,
  stridesPerMin: 79.5,
};
const TRACK = {
  segments: [
    {
      startT: START_T,
      endT: START_T + 2345,
      points: [
        POINT,
        {
          ...POINT,
          t: START_T + 1100,
          lat: -25.971201,
          altM: null,
          stridesPerMin: null,
        },
      ],
    },
    { startT: START_T + 60000, endT: START_T + 90000, points: [] },
  ],
};
const VERSION_1_TRACK =
  '1:Y2k4tHP13PRLKiwMYgdeHwAyH1xhZji84pFE28pHEr++3pf6CcRMDMsKmZjsGJiYuIBYhIGJYR8TAA==';

const encodePayload = bytes => `1:${deflateRawSync(bytes).toString('base64')}`;

test('a track survives encoding, with nulls and empty segments', () => {
  assert.deepEqual(decodeTrack(encodeTrack(TRACK)), TRACK);
});

test('a stored version 1 track decodes', () => {
  assert.deepEqual(decodeTrack(VERSION_1_TRACK), TRACK);
});

test('a noisy 24-hour track needs under half of the size limit', () => {
  const { sampleNormal } = createRandom(1);
  const fixes = createFixes({
    durationS: 24 * 3600,
    speedMs: 4,
    getOverrides: () => ({
      altM: 1450 + sampleNormal(1),
      speedMs: 4 + sampleNormal(0.3),
      accuracyM: 8 + sampleNormal(1),
      accelMag: 10 + sampleNormal(2),
      stridesPerMin: 79 + sampleNormal(1),
    }),
  });
  const track = buildTrackFromFixes(
    addPositionNoise(fixes, { seed: 1, deviation: 3 }),
  );
  assert.ok(encodeTrack(track).length < MAX_ENCODED_TRACK_LENGTH / 2);
});

const MALFORMED_INPUTS = {
  'an empty string': '',
  'an empty payload': '1:',
  'an unknown version': VERSION_1_TRACK.replace('1:', '2:'),
  'invalid base64': '1:not base64',
  'a truncated payload': VERSION_1_TRACK.slice(0, 42),
  'a track without segments': encodeTrack({ segments: [] }),
  'overlapping segments': encodeTrack({
    segments: [TRACK.segments[0], TRACK.segments[0]],
  }),
  'a latitude of 91': encodeTrack({
    segments: [{ ...TRACK.segments[0], points: [{ ...POINT, lat: 91 }] }],
  }),
};

for (const [name, input] of Object.entries(MALFORMED_INPUTS)) {
  test(`decodeTrack rejects ${name}`, () => {
    assert.throws(() => decodeTrack(input), { code: 'invalid_track' });
  });
}

const OVERSIZE_INPUTS = {
  'an oversize string': '1:'.padEnd(MAX_ENCODED_TRACK_LENGTH + 1, 'A'),
  'a payload that inflates to 20 MB': encodePayload(Buffer.alloc(20e6)),
  'a declared count of a billion points': encodePayload(
    encodeVarints([1, START_T, 1000, 1e9]),
  ),
};

for (const [name, input] of Object.entries(OVERSIZE_INPUTS)) {
  test(`decodeTrack rejects ${name}`, () => {
    assert.throws(() => decodeTrack(input), { code: 'track_too_large' });
  });
}
