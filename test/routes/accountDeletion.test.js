import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { createLocalPurchaseVerifier } from '../../dev/server/localPurchaseVerifier.js';
import {
  attachPhoto,
  listAllRows,
  listMediaFiles,
  listUserTraces,
  requestDeletion,
} from '../support/accountData.js';
import { listJobs, waitForEmptyQueue } from '../support/accounts.js';
import { createUserOfEveryFeature } from '../support/featureUsage.js';
import { transferHorse } from '../support/horseShares.js';
import { postHorse } from '../support/records.js';
import { connectSocket, waitForEvent } from '../support/sockets.js';
import { startTestServer } from '../support/testServer.js';

let server;
before(async () => {
  server = await startTestServer({
    purchaseVerifier: createLocalPurchaseVerifier(),
  });
});
after(() => server.stop());

const countRateLimits = async () =>
  (await server.database.queryOne('SELECT count(*) FROM rate_limits')).count;

const queueDelayedMail = to =>
  server.database.runTransaction(async transaction => {
    await server.context.mail.enqueue(transaction, {
      to,
      subject: 'Delayed',
      text: '',
    });
    await transaction.query(
      "UPDATE pgboss.job SET start_after = now() + interval '1 day' WHERE data->>'to' = $1",
      [to],
    );
  });

const deleteDelayedMail = () =>
  server.database.query(
    "DELETE FROM pgboss.job WHERE data->>'subject' = 'Delayed'",
  );

const hasQueuedMail = async to =>
  (await listJobs(server.database, 'send-mail')).some(
    job => job.data.to === to,
  );

const listEmptyTableNames = async () => {
  const tableNames = await server.database.queryColumn(
    "SELECT 'public.' || tablename FROM pg_tables WHERE schemaname = 'public'",
  );
  const rows = await listAllRows(server.database);
  return tableNames.filter(name => !rows.some(row => row.tableName === name));
};

test('a wrong password deletes nothing', async () => {
  const { api } = await server.createUser();
  const { body } = await requestDeletion({ api, password: 'incorrect' });
  assert.deepEqual(body.error.fields, { password: 'wrong_password' });
  assert.equal((await api.get('/api/account')).status, 200);
});

test('deletion disconnects the socket, which cannot connect again', async testContext => {
  const user = await server.createUser();
  const socket = await connectSocket(testContext, server.url, user.token);
  const [reason] = await Promise.all([
    waitForEvent(socket, 'disconnect'),
    requestDeletion(user),
  ]);
  assert.equal(reason, 'io server disconnect');
  await assert.rejects(
    connectSocket(testContext, server.url, user.token),
    /session_expired/,
  );
});

for (const isEmailVerified of [true, false]) {
  const outcome = isEmailVerified
    ? 'a verified address are deleted'
    : 'an unverified address stay';

  test(`queued messages to ${outcome}`, async testContext => {
    testContext.after(deleteDelayedMail);
    const user = await server.createUser({ isEmailVerified });
    await queueDelayedMail(user.email);
    await requestDeletion(user);
    assert.equal(await hasQueuedMail(user.email), !isEmailVerified);
  });

  test(`rate limit counters of ${outcome}`, async () => {
    const initialCount = await countRateLimits();
    const user = await server.createUser({ isEmailVerified });
    await user.api.post('/api/email-verification-codes');
    await requestDeletion(user);
    assert.equal(
      (await countRateLimits()) - initialCount,
      isEmailVerified ? 0 : 1,
    );
  });
}

test('a horse transferred before the deletion keeps its photo', async () => {
  const [seller, buyer] = [
    await server.createUser(),
    await server.createUser(),
  ];
  const horse = await postHorse(seller);
  const photoKey = await attachPhoto(seller, 'horses', horse);
  await transferHorse(seller, horse, buyer);
  await requestDeletion(seller);
  assert.equal(
    (await buyer.api.get(`/api/photos/${photoKey}/full`)).status,
    200,
  );
});

describe('after deleting an account that used every feature', () => {
  let fixture;
  let photoKeys;
  let initialTraces;
  let emptyTableNames;

  const getOtherUserRecord = async (typeName, { id }) =>
    (await fixture.otherUser.api.get(`/api/${typeName}/${id}`)).body.record;

  before(async () => {
    fixture = await createUserOfEveryFeature(server);
    await waitForEmptyQueue(server.database, 'send-mail');
    await waitForEmptyQueue(server.database, 'mail-invoice');
    const photos = await server.database.query(
      'SELECT id FROM photos WHERE uploader_id = $1',
      [fixture.user.id],
    );
    photoKeys = photos.map(photo => photo.id);
    emptyTableNames = await listEmptyTableNames();
    initialTraces = await listUserTraces(server.database, fixture.user);
    assert.equal((await requestDeletion(fixture.user)).status, 204);
  });

  test('the fixture had filled every table that holds user data', () => {
    assert.deepEqual(emptyTableNames, ['public.socket_io_attachments']);
  });

  test('no table holds its id, e-mail address, name, photo keys or horses', async () => {
    const otherValues = [
      ...photoKeys,
      fixture.horse.id,
      fixture.deletedHorse.id,
    ];
    assert.ok(initialTraces.length > 30);
    assert.deepEqual(
      await listUserTraces(server.database, fixture.user, otherValues),
      [],
    );
  });

  test('the media directory holds none of its photos', async () => {
    const fileNames = await listMediaFiles(server);
    assert.ok(photoKeys.length > 5);
    assert.deepEqual(
      fileNames.filter(name => photoKeys.some(key => name.includes(key))),
      [],
    );
  });

  test('its token is refused', async () => {
    const { status, body } = await fixture.user.api.get('/api/account');
    assert.deepEqual([status, body.error.code], [401, 'account_deleted']);
  });

  test("another owner's horse keeps that owner's photo only", async () => {
    const { otherUser, otherUserHorse, otherUserPhotoKey } = fixture;
    assert.deepEqual(
      (await getOtherUserRecord('horses', otherUserHorse)).photoKeys,
      [otherUserPhotoKey],
    );
    assert.equal(
      (await otherUser.api.get(`/api/photos/${otherUserPhotoKey}/full`)).status,
      200,
    );
  });

  test("its care entry on another owner's horse keeps the text only", async () => {
    const record = await getOtherUserRecord(
      'health-records',
      fixture.careEntry,
    );
    assert.deepEqual(
      [record.notes, record.authorId, record.photoKeys],
      ['Front shoes', null, []],
    );
  });

  test("another rider's ride on its horse stays", async () => {
    const ride = await getOtherUserRecord('rides', fixture.otherUserRide);
    assert.deepEqual(
      [ride.distanceM, ride.horseId],
      [fixture.otherUserRide.distanceM, null],
    );
  });

  test('its yard keeps the livery contract', async () => {
    const { yard, contract } = fixture;
    const { body } = await yard.manager.api.get(
      `/api/livery-contracts/${contract.id}`,
    );
    assert.equal(body.record.monthlyFeeCents, contract.monthlyFeeCents);
  });

  test('its yard keeps the issued invoice whole, with its payment', async () => {
    const { yard, invoice } = fixture;
    const { body } = await yard.manager.api.get(`/api/invoices/${invoice.id}`);
    assert.deepEqual(body.record, { ...invoice, mailStatus: 'sent' });
  });

  test('the books of its own stable are deleted', async () => {
    assert.deepEqual(
      await server.database.queryColumn('SELECT id FROM invoices'),
      [fixture.invoice.id],
    );
  });

  test('its group passes to the remaining member', async () => {
    assert.equal(
      (await getOtherUserRecord('groups', fixture.group)).isAdmin,
      true,
    );
  });

  test('a note that was shared with it stays with its author', async () => {
    assert.equal(
      (await getOtherUserRecord('notes', fixture.otherUserNote)).body,
      'Long rein',
    );
  });
});
