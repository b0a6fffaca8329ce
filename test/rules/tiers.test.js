import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  FEATURE_TIERS,
  hasFeature,
  isTierAtLeast,
  TIERS,
} from '@hoofspoor/shared/tiers.js';

for (const [feature, expectedTiers] of [
  ['health', ['basic', 'premium', 'professional']],
  ['stable', ['premium', 'professional']],
  ['coaching', ['professional']],
]) {
  test(`${feature} is available from ${expectedTiers[0]} upwards`, () => {
    assert.deepEqual(
      TIERS.filter(tier => hasFeature(tier, feature)),
      expectedTiers,
    );
  });
}

test('the free tier has no gated feature', () => {
  assert.deepEqual(
    Object.keys(FEATURE_TIERS).filter(feature => hasFeature('free', feature)),
    [],
  );
});

test('an unknown tier ranks below free', () => {
  assert.equal(isTierAtLeast('platinum', 'free'), false);
});

test('hasFeature throws for an unknown feature', () => {
  assert.throws(() => hasFeature('premium', 'stables'), /FEATURE_TIERS/);
});
