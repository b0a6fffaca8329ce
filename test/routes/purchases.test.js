import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, beforeEach, test } from 'node:test';
import { DAY_MS } from '@hoofspoor/shared/dates.js';
import { renewEntitlementsJob } from '../../server/jobs/renewEntitlements.js';
import { grantTier } from '../../server/services/entitlements.js';
import {
  getTier,
  listReadOnlyHorseNames,
  postThreeHorses,
} from '../support/plans.js';
import { startTestServer } from '../support/testServer.js';

// The app store's view of each receipt. An Error value simulates an outage.
const purchasesByReceipt = new Map();
let clockOffsetMs = 0;
const now = () => new Date(Date.now() + clockOffsetMs);

let server;
let user;
before(async () => {
  const verifyReceipt = async receipt => {
    const purchase = purchasesByReceipt.get(receipt) ?? null;
    if (purchase instanceof Error) {
      throw purchase;
    }
    return purchase;
  };
  server = await startTestServer({
    now,
    purchaseVerifier: { verifyReceipt },
    env: { LOG_LEVEL: 'silent' },
  });
});
beforeEach(async () => {
  user = await server.createUser();
});
after(() => server.stop());

const getInstantInDays = dayCount =>
  new Date(now().getTime() + dayCount * DAY_MS).toISOString();

const issueReceipt = (tier, dayCount = 30, receipt = randomUUID()) => {
  purchasesByReceipt.set(receipt, {
    receiptId: receipt,
    tier,
    expiresAt: getInstantInDays(dayCount),
  });
  return receipt;
};

const postReceipt = (account, receipt) =>
  account.api.post('/api/purchases', { receipt });

const purchaseTier = async (tier, dayCount) => {
  const receipt = issueReceipt(tier, dayCount);
  assert.equal((await postReceipt(user, receipt)).status, 200);
  return receipt;
};

const runJobAfterDays = dayCount => {
  clockOffsetMs += dayCount * DAY_MS;
  return renewEntitlementsJob.run(server.context);
};

test('an accepted receipt sets the tier that the verifier names, not the one sent', async () => {
  const { body } = await user.api.post('/api/purchases', {
    receipt: issueReceipt('basic'),
    tier: 'professional',
  });
  assert.equal(body.user.tier, 'basic');
});

test('a profile update cannot set the tier', async () => {
  await user.api.patch(`/api/users/${user.id}`, { tier: 'professional' });
  assert.equal(await getTier(user), 'free');
});

for (const [code, getReceipt] of [
  ['invalid_receipt', () => 'unknown'],
  ['receipt_expired', () => issueReceipt('basic', -1)],
  ['invalid_input', () => 42],
]) {
  test(`${code} leaves the tier unchanged`, async () => {
    assert.equal((await postReceipt(user, getReceipt())).body.error.code, code);
    assert.equal(await getTier(user), 'free');
  });
}

test('a repeated receipt is stored once', async () => {
  await postReceipt(user, await purchaseTier('basic'));
  const { body } = await user.api.get('/api/account/entitlements');
  assert.equal(body.entitlements.length, 1);
});

test('a receipt sent by two accounts at once binds to one', async () => {
  const accounts = [user, await server.createUser()];
  const receipt = issueReceipt('premium');
  const responses = await Promise.all(
    accounts.map(account => postReceipt(account, receipt)),
  );
  assert.deepEqual(responses.map(({ body }) => body.error?.code).sort(), [
    'receipt_in_use',
    undefined,
  ]);
  assert.deepEqual((await Promise.all(accounts.map(getTier))).sort(), [
    'free',
    'premium',
  ]);
});

test('the receipt of a deleted account can be restored on a new one', async () => {
  const receipt = await purchaseTier('basic');
  await user.api.post('/api/account/deletion', { password: user.password });
  const { body } = await postReceipt(await server.createUser(), receipt);
  assert.equal(body.user.tier, 'basic');
});

test('restoring a lower tier keeps the higher one', async () => {
  await purchaseTier('premium');
  await purchaseTier('basic');
  assert.equal(await getTier(user), 'premium');
});

test('a renewal in the store extends the tier without the phone', async () => {
  issueReceipt('basic', 60, await purchaseTier('basic'));
  await runJobAfterDays(45);
  assert.equal(await getTier(user), 'basic');
});

test('a renewal that is paid late brings the tier back', async () => {
  const receipt = await purchaseTier('basic');
  await runJobAfterDays(31);
  assert.equal(await getTier(user), 'free');
  issueReceipt('basic', 30, receipt);
  await runJobAfterDays(2);
  assert.equal(await getTier(user), 'basic');
});

test('a refund ends the tier at the next daily check', async () => {
  purchasesByReceipt.delete(await purchaseTier('basic'));
  await runJobAfterDays(1);
  assert.equal(await getTier(user), 'free');
});

test('a store outage at expiry keeps the tier for one more day', async () => {
  purchasesByReceipt.set(
    await purchaseTier('basic'),
    new Error('store is unreachable'),
  );
  await runJobAfterDays(30.5);
  assert.equal(await getTier(user), 'basic');
  await runJobAfterDays(1);
  assert.equal(await getTier(user), 'free');
});

test('a lapsed purchase falls back to a granted tier', async () => {
  await grantTier(server.context, { userId: user.id, tier: 'basic' });
  await purchaseTier('premium');
  await runJobAfterDays(31);
  assert.equal(await getTier(user), 'basic');
});

test('a lapsed grant falls back to a purchased tier', async () => {
  await purchaseTier('basic');
  await grantTier(server.context, {
    userId: user.id,
    tier: 'premium',
    expiresAt: getInstantInDays(7),
  });
  await runJobAfterDays(8);
  assert.equal(await getTier(user), 'basic');
});

test('a lapse sends the over-limit horse to phones again, as read-only', async () => {
  await purchaseTier('basic');
  const { bles } = await postThreeHorses(user);
  const getSyncVersion = async () =>
    (
      await server.database.queryOne(
        'SELECT version FROM sync_entries WHERE record_id = $1',
        [bles.id],
      )
    ).version;
  const previousVersion = await getSyncVersion();

  await runJobAfterDays(30);

  assert.ok((await getSyncVersion()) > previousVersion);
  assert.deepEqual(await listReadOnlyHorseNames(user), ['Bles']);
});
