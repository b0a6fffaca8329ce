import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { buildSignUp, collectStatuses } from '../support/accounts.js';
import { startTestServer } from '../support/testServer.js';

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.stop());

const signUp = overrides =>
  server.anonymousApi.post('/api/accounts', buildSignUp(overrides));
const signIn = (email, password) =>
  server.anonymousApi.post('/api/sessions', { email, password });

test('sign-up returns a working session', async () => {
  const { status, body } = await signUp();
  const account = await server.createApi(body.token).get('/api/account');
  assert.equal(status, 201);
  assert.deepEqual(account.body.user, body.user);
});

test('a new account is free and unverified whatever the request says', async () => {
  const { body } = await signUp({
    email: 'new@example.test',
    tier: 'professional',
    isEmailVerified: true,
  });
  const { id, createdAt, ...user } = body.user;
  assert.deepEqual(user, {
    email: 'new@example.test',
    displayName: 'Thandi Nkosi',
    tier: 'free',
    isEmailVerified: false,
    photoKeys: [],
  });
});

test('an address is taken regardless of case and outer spaces', async () => {
  await signUp({ email: 'anri@example.test' });
  const { status, body } = await signUp({ email: '  Anri@Example.TEST ' });
  assert.equal(status, 409);
  assert.deepEqual(body.error.fields, { email: 'email_taken' });
});

test('simultaneous sign-ups with one address create one account', async () => {
  const statuses = await collectStatuses(3, () =>
    signUp({ email: 'race@example.test' }),
  );
  assert.deepEqual(statuses, [201, 409, 409]);
});

for (const [description, field, value, expectedCode] of [
  ['no consent', 'hasConsent', false, 'consent_required'],
  ['a blank name', 'displayName', '   ', 'required'],
  ['an address without a domain', 'email', 'thandi@', 'invalid_email'],
  ['a 7-character password', 'password', '1234567', 'password_too_short:8'],
  ['a 74-byte password', 'password', 'ê'.repeat(37), 'password_too_long:72'],
]) {
  test(`sign-up refuses ${description}`, async () => {
    const { status, body } = await signUp({ [field]: value });
    assert.equal(status, 400);
    assert.deepEqual(body.error.fields, { [field]: expectedCode });
  });
}

test('sign-in ignores case and outer spaces in the address', async () => {
  const { id, email, password } = await server.createUser();
  const { body } = await signIn(` ${email.toUpperCase()} `, password);
  assert.equal(body.user.id, id);
});

test('a wrong password and an unknown address get the same answer', async () => {
  const { email } = await server.createUser();
  const invalidPasswordResponse = await signIn(email, 'not the password');
  const unknownAddress = await signIn(
    'nobody@example.test',
    'not the password',
  );
  assert.equal(invalidPasswordResponse.body.error.code, 'invalid_credentials');
  assert.deepEqual(
    [unknownAddress.status, unknownAddress.body],
    [400, invalidPasswordResponse.body],
  );
});

test('a 72-byte password does not match with extra characters', async () => {
  const password = 'x'.repeat(72);
  const { email } = (await signUp({ password })).body.user;
  assert.equal((await signIn(email, password)).status, 201);
  assert.equal((await signIn(email, `${password}y`)).status, 400);
});

test('a password is compared past a NUL character', async () => {
  const { email } = (await signUp({ password: 'saddle\0one' })).body.user;
  assert.equal((await signIn(email, 'saddle\0two')).status, 400);
});

test('a password matches however its accents are composed', async () => {
  const password = 'môre ry ons wêreld';
  const { email } = (await signUp({ password: password.normalize('NFC') })).body
    .user;
  assert.equal((await signIn(email, password.normalize('NFD'))).status, 201);
});
