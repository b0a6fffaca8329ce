import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { horseType } from '@hoofspoor/shared/horses.js';
import { requestDeletion } from '../support/accountData.js';
import { setUpStoreSuite } from '../support/storeSuite.js';

const suite = setUpStoreSuite();

const createAccount = async ({ hasUnsyncedWrite }) => {
  const { user, phone } = await suite.createUserWithPhone();
  if (hasUnsyncedWrite) {
    phone.network.mode = 'offline';
    await phone.store.createRecord(horseType, { name: 'Storm', sex: 'mare' });
    await phone.sync();
    phone.network.mode = 'online';
  }
  const deleteDatabase = mock.method(phone.services.sqlite, 'deleteDatabase');
  const getPhoneState = () => ({
    status: phone.session.state.getState().status,
    isErased: deleteDatabase.mock.callCount() > 0,
  });
  return { user, phone, getPhoneState };
};

test('deleting the account erases the phone, unsynced writes included', async () => {
  const { user, phone, getPhoneState } = await createAccount({
    hasUnsyncedWrite: true,
  });
  await phone.session.deleteAccount(user);
  assert.deepEqual(getPhoneState(), { status: 'signedOut', isErased: true });
});

test('a deletion whose response was lost completes on the second attempt', async () => {
  const { user, phone, getPhoneState } = await createAccount({
    hasUnsyncedWrite: false,
  });
  phone.network.mode = 'replyLost';
  await assert.rejects(phone.session.deleteAccount(user), { code: 'offline' });
  phone.network.mode = 'online';
  await phone.session.deleteAccount(user);
  assert.deepEqual(getPhoneState(), { status: 'signedOut', isErased: true });
});

test("the account's other phone is erased at its next sync", async () => {
  const { user, phone, getPhoneState } = await createAccount({
    hasUnsyncedWrite: false,
  });
  await requestDeletion(user);
  await phone.sync();
  assert.deepEqual(getPhoneState(), { status: 'signedOut', isErased: true });
});

test('the server alone cannot erase unsynced work', async () => {
  const { user, phone, getPhoneState } = await createAccount({
    hasUnsyncedWrite: true,
  });
  await requestDeletion(user);
  await phone.sync();
  assert.deepEqual(getPhoneState(), { status: 'signedOut', isErased: false });
});
