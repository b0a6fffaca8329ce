import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  assertRefused,
  attemptCreate,
  listRecords,
  postHorse,
} from '../support/records.js';
import { setUpYardSuite } from '../support/yardSuite.js';

const suite = setUpYardSuite();

const listInvitations = user => listRecords(user, 'livery-invitations');

const acceptInvitation = (user, invitation, values = {}) =>
  user.api.post(`/api/livery-invitations/${invitation.id}/accept`, values);

const inviteUser = async userOptions => {
  const user = await suite.server.createUser(userOptions);
  const client = await suite.yard.addClient({ email: user.email });
  const [invitation] = await listInvitations(suite.yard.manager);
  return { user, client, invitation };
};

test('a client without an account is invited by e-mail', async () => {
  await suite.yard.addClient({ email: 'zoe@example.test' });
  const message = await suite.server.mailbox.waitForMessage({
    to: 'zoe@example.test',
  });
  assert.equal(message.subject, 'Kiepersol Stables invites you to Hoofspoor');
});

test('an account created later can accept the link', async () => {
  const client = await suite.yard.addClient({ email: ' Later@Example.test ' });
  const user = await suite.server.createUser({ email: 'later@example.test' });
  const [invitation] = await listInvitations(user);
  await acceptInvitation(user, invitation);
  assert.deepEqual(
    (await listRecords(user, 'livery-clients')).map(({ id }) => id),
    [client.id],
  );
});

test('an unverified account can neither see nor accept the invitation', async () => {
  const { user, invitation } = await inviteUser({ isEmailVerified: false });
  assert.deepEqual(await listInvitations(user), []);
  assert.deepEqual(await listRecords(user, 'notices'), []);
  assertRefused(await acceptInvitation(user, invitation), 'not_found');
});

test('an invitee sees no contract before accepting', async () => {
  const { user, client } = await inviteUser();
  await suite.yard.addContract(client);
  assert.deepEqual(await listRecords(user, 'livery-contracts'), []);
});

test("a manager cannot accept on the client's behalf", async () => {
  const { invitation } = await inviteUser();
  assertRefused(
    await acceptInvitation(suite.yard.manager, invitation),
    'forbidden',
  );
});

test("accepting gives the yard no access to the client's horses", async () => {
  const { user, invitation } = await inviteUser();
  await postHorse(user);
  await acceptInvitation(user, invitation);
  assert.deepEqual(await listRecords(suite.yard.manager, 'horses'), []);
});

for (const shouldJoinGroup of [true, false]) {
  test(`shouldJoinGroup ${shouldJoinGroup} decides membership of the yard group`, async () => {
    const { user, invitation } = await inviteUser();
    await acceptInvitation(user, invitation, { shouldJoinGroup });
    assert.equal(
      (await listRecords(user, 'groups')).length,
      shouldJoinGroup ? 1 : 0,
    );
  });
}

test('correcting the address takes the invitation from the first account', async () => {
  const { user, client, invitation } = await inviteUser();
  await suite.yard.manager.api.patch(`/api/livery-clients/${client.id}`, {
    email: 'corrected@example.test',
  });
  assert.deepEqual(await listInvitations(user), []);
  assertRefused(await acceptInvitation(user, invitation), 'not_found');
});

test('a client who declined can be invited again', async () => {
  const { user, client, invitation } = await inviteUser();
  await user.api.delete(`/api/livery-invitations/${invitation.id}`);
  const { status } = await attemptCreate(
    suite.yard.manager,
    'livery-invitations',
    { clientId: client.id },
  );
  assert.equal(status, 201);
});
