import assert from 'node:assert/strict';
import { test } from 'node:test';
import { receiptsModule } from '../../app/src/store/receipts.js';
import { createLocalPurchaseVerifier } from '../../dev/server/localPurchaseVerifier.js';
import { createReceipt } from '../support/plans.js';
import { setUpStoreSuite } from '../support/storeSuite.js';
import { waitUntil } from '../support/waitUntil.js';

const suite = setUpStoreSuite({
  purchaseVerifier: createLocalPurchaseVerifier(),
});

const createBuyer = () =>
  suite.createUserWithPhone({ tier: 'free', storeModules: [receiptsModule] });

const failPurchase = async (phone, networkMode) => {
  phone.network.mode = networkMode;
  await assert.rejects(phone.store.receipts.redeemReceipt(createReceipt()));
  phone.network.mode = 'online';
};

const syncAndGetTier = async phone => {
  await phone.sync();
  await waitUntil(async () => (await phone.store.countUnsyncedItems()) === 0);
  await phone.sync();
  return phone.session.state.getState().user.tier;
};

for (const networkMode of [
  'offline',
  'serverError',
  'captivePortal',
  'replyLost',
]) {
  test(`a receipt survives ${networkMode} and a restart`, async () => {
    const { phone } = await createBuyer();
    await failPurchase(phone, networkMode);
    await phone.restartApp();
    assert.equal(await syncAndGetTier(phone), 'basic');
  });
}

test('an unsent receipt survives signing out', async () => {
  const { user, phone } = await createBuyer();
  await failPurchase(phone, 'offline');
  await phone.session.signOut();
  const { email, password } = user;
  await phone.session.startSession(
    await phone.session.anonymousApi.post('/api/sessions', { email, password }),
  );
  assert.equal(await syncAndGetTier(phone), 'basic');
});

test('a rejected receipt is not kept', async () => {
  const { phone } = await createBuyer();
  await assert.rejects(phone.store.receipts.redeemReceipt('unknown'), {
    code: 'invalid_receipt',
  });
  assert.equal(await phone.store.countUnsyncedItems(), 0);
});
