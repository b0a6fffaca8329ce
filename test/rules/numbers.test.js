import assert from 'node:assert/strict';
import { test } from 'node:test';
import { groupThousands, parseDecimal } from '@hoofspoor/shared/numbers.js';

for (const [text, expected] of [
  ['12.5', 12.5],
  ['12,5', 12.5],
  [' 12 ', 12],
  [',5', 0.5],
  ['0,125', 0.125],
  ['1 250,5', 1250.5],
  ['1\u00a0250', 1250],
  ['1,250.5', 1250.5],
  ['1.250,5', 1250.5],
  ['1,250,000', 1250000],
  ['\u22123', -3],
]) {
  test(`parseDecimal reads "${text}" as ${expected}`, () => {
    assert.deepEqual(parseDecimal(text), { value: expected });
  });
}

for (const text of ['', 'abc', '1e3', '0x10', '1.2.3', '12 5', '--1']) {
  test(`parseDecimal rejects "${text}"`, () => {
    assert.deepEqual(parseDecimal(text), { errorCode: 'invalid_number' });
  });
}

test('parseDecimal reports a comma before three digits as ambiguous', () => {
  assert.deepEqual(parseDecimal('1,250'), { errorCode: 'ambiguous_number' });
});

test('parseDecimal reads an ambiguous comma as grouping with preferGrouping', () => {
  assert.deepEqual(parseDecimal('1,250', { preferGrouping: true }), {
    value: 1250,
  });
});

test('groupThousands separates every three digits', () => {
  assert.deepEqual([999, 1000, 1234567].map(groupThousands), [
    '999',
    '1,000',
    '1,234,567',
  ]);
});
