import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { markEmailVerified } from '../../server/services/emailVerification.js';
import { INVITATION_RATE_LIMIT } from '../../server/services/horseInvitations.js';
import { createEmail } from '../support/accounts.js';
import {
  createOwnerAndMember,
  createSharedHorse,
  inviteToHorse,
  revokeShare,
} from '../support/horseShares.js';
import { listRecords, postHorse, postRecord } from '../support/records.js';
import { connectSocket, waitForEvent } from '../support/sockets.js';
import { startTestServer } from '../support/testServer.js';

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.stop());

const buildInvitation = (horse, email) => ({
  id: randomUUID(),
  horseId: horse.id,
  email,
  role: 'rider',
});

const maskUniqueFields = record => ({
  ...record,
  id: null,
  horseId: null,
  email: null,
  createdAt: null,
});

const verifyEmail = user =>
  server.database.runTransaction(transaction =>
    markEmailVerified(transaction, user.id, server.context),
  );

const listSyncVersions = record =>
  server.database.query(
    'SELECT version FROM sync_entries WHERE record_id = $1 ORDER BY version',
    [record.id],
  );

for (const typeName of ['horse-shares', 'horse-transfers']) {
  const createInvitation = async email => {
    const { owner, horse } = await createOwnerAndMember(server);
    const invitation = await postRecord(
      owner,
      typeName,
      buildInvitation(horse, email),
    );
    return { owner, horse, invitation };
  };

  const sendAcceptance = (user, invitation) =>
    user.api.post(`/api/${typeName}/${invitation.id}/accept`);

  test(`${typeName}: the response is the same whether or not the address has an account`, async () => {
    const { owner, member, horse } = await createOwnerAndMember(server);
    const otherHorse = await postHorse(owner);

    const withAccount = await postRecord(
      owner,
      typeName,
      buildInvitation(horse, member.email),
    );
    const withoutAccount = await postRecord(
      owner,
      typeName,
      buildInvitation(otherHorse, createEmail()),
    );

    assert.deepEqual(
      maskUniqueFields(withAccount),
      maskUniqueFields(withoutAccount),
    );
  });

  test(`${typeName}: the sender receives no change when the address gains an account`, async () => {
    const { invitation } = await createInvitation(createEmail());
    const expectedVersions = await listSyncVersions(invitation);

    await server.createUser({ email: invitation.email });

    assert.deepEqual(await listSyncVersions(invitation), expectedVersions);
  });

  test(`${typeName}: an address without an account receives a mail`, async () => {
    const { invitation } = await createInvitation(createEmail());

    const mail = await server.mailbox.waitForMessage({ to: invitation.email });

    assert.match(mail.subject, /^Annelie Botha wants to \w+ Storm/);
  });

  test(`${typeName}: an unverified account cannot accept`, async () => {
    const user = await server.createUser({ isEmailVerified: false });
    const { invitation } = await createInvitation(user.email);

    assert.equal((await sendAcceptance(user, invitation)).status, 404);
  });

  test(`${typeName}: a later account can accept after verifying its address`, async () => {
    const { invitation } = await createInvitation(createEmail());
    const user = await server.createUser({
      email: invitation.email,
      isEmailVerified: false,
    });

    await verifyEmail(user);

    assert.equal((await sendAcceptance(user, invitation)).status, 200);
  });

  test(`${typeName}: another account cannot accept`, async () => {
    const { invitation } = await createInvitation(createEmail());
    const unrelatedUser = await server.createUser();

    assert.equal((await sendAcceptance(unrelatedUser, invitation)).status, 404);
  });

  test(`${typeName}: a withdrawn invitation cannot be accepted`, async () => {
    const user = await server.createUser();
    const { owner, invitation } = await createInvitation(user.email);

    await owner.api.delete(`/api/${typeName}/${invitation.id}`);

    assert.equal((await sendAcceptance(user, invitation)).status, 404);
  });

  test(`${typeName}: deleting the horse removes the invitation`, async () => {
    const user = await server.createUser();
    const { owner, horse } = await createInvitation(user.email);

    await owner.api.delete(`/api/horses/${horse.id}`);

    assert.deepEqual(await listRecords(user, typeName), []);
  });

  test(`${typeName}: the address ignores letter case and outer spaces`, async () => {
    const user = await server.createUser();

    await createInvitation(` ${user.email.toUpperCase()} `);

    assert.equal((await listRecords(user, typeName)).length, 1);
  });

  test(`${typeName}: the recipient receives share:update`, async testContext => {
    const user = await server.createUser();
    const socket = await connectSocket(testContext, server.url, user.token);
    const payload = waitForEvent(socket, 'share:update');

    const { horse } = await createInvitation(user.email);

    assert.deepEqual(await payload, { horseId: horse.id });
  });

  test(`${typeName}: the team cannot see a pending invitation`, async () => {
    const { owner, member, horse } = await createSharedHorse(server);
    const { id } = await postRecord(
      owner,
      typeName,
      buildInvitation(horse, createEmail()),
    );

    assert.equal((await member.api.get(`/api/${typeName}/${id}`)).status, 404);
  });

  test(`${typeName}: a blank address is refused`, async () => {
    const { owner, horse } = await createOwnerAndMember(server);

    const { body } = await owner.api.post(
      `/api/${typeName}`,
      buildInvitation(horse, ' '),
    );

    assert.deepEqual(body.error.fields, { email: 'required' });
  });

  test(`${typeName}: the sender's own address is refused`, async () => {
    const { owner, horse } = await createOwnerAndMember(server);

    const { body } = await owner.api.post(
      `/api/${typeName}`,
      buildInvitation(horse, owner.email),
    );

    assert.deepEqual(body.error.fields, { email: 'own_email' });
  });
}

test('an address cannot be invited to one horse twice', async () => {
  const { owner, member, horse } = await createSharedHorse(server);

  const { body } = await owner.api.post(
    '/api/horse-shares',
    buildInvitation(horse, member.email),
  );

  assert.equal(body.error.code, 'already_on_team');
});

test('a line break in the horse name stays inside the mail subject', async () => {
  const owner = await server.createUser();
  const horse = await postHorse(owner, { name: 'Karoo\r\nStorm' });
  const { email } = await inviteToHorse(owner, horse, createEmail());

  const mail = await server.mailbox.waitForMessage({ to: email });

  assert.match(mail.subject, /Karoo\s+Storm with you/);
});

test('invitations are rate limited, withdrawn ones included', async () => {
  const { owner, horse } = await createOwnerAndMember(server);
  const email = createEmail();
  for (let index = 0; index < INVITATION_RATE_LIMIT.limit; index += 1) {
    await revokeShare(owner, await inviteToHorse(owner, horse, email));
  }

  const { status, body } = await owner.api.post(
    '/api/horse-transfers',
    buildInvitation(horse, email),
  );

  assert.deepEqual(
    [status, body.error.code],
    [403, 'invitation_limit_reached'],
  );
});
