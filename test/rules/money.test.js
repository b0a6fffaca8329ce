import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatRand, parseRand } from '@hoofspoor/shared/money.js';
import fc from 'fast-check';

for (const [cents, expected] of [
  [100000, 'R1,000'],
  [100050, 'R1,000.50'],
  [5, 'R0.05'],
  [-13043, '-R130.43'],
]) {
  test(`formatRand writes ${cents} cents as ${expected}`, () => {
    assert.equal(formatRand(cents), expected);
  });
}

test('formatRand keeps zero cents with alwaysShowCents', () => {
  assert.equal(formatRand(100000, { alwaysShowCents: true }), 'R1,000.00');
});

for (const [text, expected] of [
  ['1000', 100000],
  ['1,000', 100000],
  ['R1 000,50', 100050],
  ['1,000.50', 100050],
  ['zar 19.99', 1999],
]) {
  test(`parseRand reads "${text}" as ${expected} cents`, () => {
    assert.deepEqual(parseRand(text), { value: expected });
  });
}

for (const [text, errorCode] of [
  ['1.500', 'ambiguous_amount'],
  ['0,125', 'ambiguous_amount'],
  ['R', 'invalid_amount'],
  ['$5', 'invalid_amount'],
]) {
  test(`parseRand reports "${text}" as ${errorCode}`, () => {
    assert.deepEqual(parseRand(text), { errorCode });
  });
}

test('parseRand inverts formatRand', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -1e9, max: 1e9 }),
      cents => parseRand(formatRand(cents)).value === cents,
    ),
    { seed: 1 },
  );
});
