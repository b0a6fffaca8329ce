import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getContractStatus } from '@hoofspoor/shared/livery.js';
import { findUsualFeeCents } from '@hoofspoor/shared/liveryOnboarding.js';
import { defineVatNumberField } from '@hoofspoor/shared/stables.js';

test('a contract is active on its last day and ended on the next', () => {
  const contract = { status: 'active', endDate: '2027-03-31' };
  assert.equal(getContractStatus(contract, '2027-03-31'), 'active');
  assert.equal(getContractStatus(contract, '2027-04-01'), 'ended');
});

test('the suggested fee is the most common one of that livery type', () => {
  const contracts = [
    ['full', 7000_00],
    ['full', 6800_00],
    ['full', 6800_00],
    ['grass', 2600_00],
  ].map(([type, monthlyFeeCents]) => ({
    type,
    monthlyFeeCents,
    status: 'active',
  }));
  assert.equal(findUsualFeeCents(contracts, 'full'), 6800_00);
  assert.equal(findUsualFeeCents(contracts, 'diy'), null);
});

test('a VAT number may be typed with spaces and hyphens', () => {
  assert.equal(defineVatNumberField().parse(' 412 345-6789 '), '4123456789');
});

test('a VAT number with a digit missing is refused', () => {
  const { error } = defineVatNumberField().safeParse('412345678');
  assert.equal(error.issues[0].message, 'invalid_vat_number');
});
