import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import {
  collectStatuses,
  createEmail,
  getDifferentCode,
  waitForCode,
  waitForEmptyQueue,
} from '../support/accounts.js';
import { connectSocket, waitForEvent } from '../support/sockets.js';
import { startTestServer } from '../support/testServer.js';

const NEW_PASSWORD = 'a brand new bridle';

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.stop());

const signIn = (email, password) =>
  server.anonymousApi.post('/api/sessions', { email, password });
const requestReset = email =>
  server.anonymousApi.post('/api/password-reset-codes', { email });
const submitReset = (email, code, newPassword = NEW_PASSWORD) =>
  server.anonymousApi.post('/api/password-resets', {
    email,
    code,
    newPassword,
  });
const changePassword = (api, currentPassword) =>
  api.put('/api/account/password', {
    currentPassword,
    newPassword: NEW_PASSWORD,
  });

const createUserWithResetCode = async options => {
  const user = await server.createUser(options);
  await requestReset(user.email);
  return { ...user, code: await waitForCode(server.mailbox, user.email) };
};

test('a reset replaces the password', async () => {
  const { email, password, code } = await createUserWithResetCode();
  await submitReset(email, code);
  assert.equal((await signIn(email, password)).status, 400);
  assert.equal((await signIn(email, NEW_PASSWORD)).status, 201);
});

test('a reset replaces every session with a new one', async () => {
  const { api, email, code } = await createUserWithResetCode();
  const { body } = await submitReset(email, code);
  assert.equal((await api.get('/api/account')).status, 401);
  assert.equal(
    (await server.createApi(body.token).get('/api/account')).status,
    200,
  );
});

test('a reset verifies the address', async () => {
  const { email, code } = await createUserWithResetCode({
    isEmailVerified: false,
  });
  assert.equal(
    (await submitReset(email, code)).body.user.isEmailVerified,
    true,
  );
});

test('a reset code works once, also for simultaneous requests', async () => {
  const { email, code } = await createUserWithResetCode();
  assert.deepEqual(
    await collectStatuses(3, () => submitReset(email, code)),
    [201, 400, 400],
  );
});

test('a refused new password does not spend the code', async () => {
  const { email, code } = await createUserWithResetCode();
  await submitReset(email, code, 'short');
  assert.equal((await submitReset(email, code)).status, 201);
});

test('a verification code cannot reset a password', async () => {
  const { api, email } = await server.createUser({ isEmailVerified: false });
  await api.post('/api/email-verification-codes');
  const code = await waitForCode(server.mailbox, email);
  assert.equal((await submitReset(email, code)).status, 400);
});

test('a reset request for an unknown address succeeds and mails nothing', async () => {
  const email = createEmail();
  assert.equal((await requestReset(email)).status, 204);
  await waitForEmptyQueue(server.database, 'send-account-code');
  assert.deepEqual(
    server.mailbox.messages.filter(({ to }) => to === email),
    [],
  );
});

test('a wrong code and an unknown address get the same answer', async () => {
  const { email, code } = await createUserWithResetCode();
  const invalidCodeResponse = await submitReset(email, getDifferentCode(code));
  const unknownAddress = await submitReset(createEmail(), code);
  assert.equal(invalidCodeResponse.body.error.code, 'invalid_code');
  assert.deepEqual(unknownAddress.body, invalidCodeResponse.body);
});

test('a reset lifts the block from failed sign-ins', async () => {
  const { email, code } = await createUserWithResetCode();
  await collectStatuses(11, () => signIn(email, 'forgotten'));
  await submitReset(email, code);
  assert.equal((await signIn(email, NEW_PASSWORD)).status, 201);
});

test('a change replaces the password', async () => {
  const { api, email, password } = await server.createUser();
  await changePassword(api, password);
  assert.equal((await signIn(email, password)).status, 400);
  assert.equal((await signIn(email, NEW_PASSWORD)).status, 201);
});

test('a change needs the current password', async () => {
  const { api } = await server.createUser();
  const { status, body } = await changePassword(api, 'not the password');
  assert.equal(status, 400);
  assert.deepEqual(body.error.fields, { currentPassword: 'wrong_password' });
});

test('a change ends the other sessions and keeps the current one', async () => {
  const { api, email, password } = await server.createUser();
  const otherApi = server.createApi((await signIn(email, password)).body.token);
  await changePassword(api, password);
  assert.equal((await otherApi.get('/api/account')).status, 401);
  assert.equal((await api.get('/api/account')).status, 200);
});

test('a change disconnects the sockets of other sessions', async t => {
  const { api, email, password } = await server.createUser();
  const { token } = (await signIn(email, password)).body;
  const disconnection = waitForEvent(
    await connectSocket(t, server.url, token),
    'disconnect',
  );
  await changePassword(api, password);
  assert.equal(await disconnection, 'io server disconnect');
});

test('a change cancels a pending reset code', async () => {
  const { api, email, password, code } = await createUserWithResetCode();
  await changePassword(api, password);
  assert.equal((await submitReset(email, code)).status, 400);
});
