import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hasRiderMoved } from '@hoofspoor/shared/following.js';
import {
  INVITE_CODE_ALPHABET,
  joinGroupSchema,
} from '@hoofspoor/shared/groups.js';
import { METRES_PER_DEGREE } from '@hoofspoor/shared/track/geometry.js';

const buildSample = ({ northM = 0, distanceM = 0 } = {}) => ({
  lat: -26 + northM / METRES_PER_DEGREE,
  lng: 28,
  distanceM,
});

test('the invite code alphabet has no look-alike characters', () => {
  assert.doesNotMatch(INVITE_CODE_ALPHABET, /[0O1IL2Z5S6G8BUV]/);
});

for (const inviteCode of ['acde3479', ' ACDE 3479\n', 'Acde-3479']) {
  test(`the invite code ${JSON.stringify(inviteCode)} is normalised`, () => {
    assert.equal(joinGroupSchema.parse({ inviteCode }).inviteCode, 'ACDE3479');
  });
}

test('an invite code of the wrong length is invalid', () => {
  const { error } = joinGroupSchema.safeParse({ inviteCode: 'ACDE347' });
  assert.equal(error.issues[0].message, 'invalid_invite_code');
});

test('GPS drift without recorded distance is not movement', () => {
  assert.equal(
    hasRiderMoved(buildSample(), buildSample({ northM: 45 })),
    false,
  );
});

test('a circle that returns to its start is movement', () => {
  assert.equal(
    hasRiderMoved(buildSample(), buildSample({ distanceM: 63 })),
    true,
  );
});

test('displacement during a pause is movement', () => {
  assert.equal(hasRiderMoved(buildSample(), buildSample({ northM: 70 })), true);
});
