import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { collectStatuses, createEmail } from '../support/accounts.js';
import { postHealthRecord } from '../support/health.js';
import {
  createOwnerAndMember,
  createSharedHorse,
  inviteToHorse,
  listHorseRoles,
  listNoticeKinds,
  offerHorse,
  postManualRide,
  transferHorse,
} from '../support/horseShares.js';
import { createGeotaggedJpeg, uploadPhoto } from '../support/images.js';
import { listRecords, postHorse, postRecord } from '../support/records.js';
import { startTestServer } from '../support/testServer.js';

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.stop());

const createSale = async () => {
  const { owner, member, horse } = await createOwnerAndMember(server);
  return { seller: owner, buyer: member, horse };
};

const getTransferPath = transfer => `/api/horse-transfers/${transfer.id}`;

const sendAcceptance = (user, transfer) =>
  user.api.post(`${getTransferPath(transfer)}/accept`);

const listRecordIds = async (user, typeName) =>
  (await listRecords(user, typeName)).map(record => record.id);

test('an offer alone grants no access', async () => {
  const { seller, buyer, horse } = await createSale();

  await offerHorse(seller, horse, buyer.email);

  assert.deepEqual(await listHorseRoles(buyer), []);
});

test('accepting moves the horse from the seller to the buyer', async () => {
  const { seller, buyer, horse } = await createSale();

  await transferHorse(seller, horse, buyer);

  assert.deepEqual(await listHorseRoles(buyer), ['owner']);
  assert.deepEqual(await listHorseRoles(seller), []);
});

test('the buyer receives the rides and the health history', async () => {
  const { seller, buyer, horse } = await createSale();
  const ride = await postManualRide(seller, horse);
  const healthRecord = await postHealthRecord(seller, horse);

  await transferHorse(seller, horse, buyer);

  assert.deepEqual(await listRecordIds(buyer, 'rides'), [ride.id]);
  assert.deepEqual(await listRecordIds(buyer, 'health-records'), [
    healthRecord.id,
  ]);
});

test('the seller keeps their own rides', async () => {
  const { seller, buyer, horse } = await createSale();
  const ride = await postManualRide(seller, horse);

  await transferHorse(seller, horse, buyer);

  assert.deepEqual(await listRecordIds(seller, 'rides'), [ride.id]);
});

test('the buyer does not receive private notes about the horse', async () => {
  const { seller, buyer, horse } = await createSale();
  await postRecord(seller, 'notes', { body: 'Ask R80,000', horseId: horse.id });

  await transferHorse(seller, horse, buyer);

  assert.deepEqual(await listRecords(buyer, 'notes'), []);
});

test('profile and health photos remain after the seller is deleted', async () => {
  const { seller, buyer } = await createSale();
  const photoKeys = [randomUUID(), randomUUID()];
  const horse = await postHorse(seller, { photoKeys: [photoKeys[0]] });
  await postHealthRecord(seller, horse, { photoKeys: [photoKeys[1]] });
  for (const photoKey of photoKeys) {
    await uploadPhoto(seller, photoKey, await createGeotaggedJpeg());
  }
  await transferHorse(seller, horse, buyer);

  await server.database.query('DELETE FROM users WHERE id = $1', [seller.id]);

  const statuses = await collectStatuses(photoKeys.length, index =>
    buyer.api.get(`/api/photos/${photoKeys[index]}/full`),
  );
  assert.deepEqual(statuses, [200, 200]);
});

test('the former team loses access and is notified', async () => {
  const { owner, member, horse } = await createSharedHorse(server);

  await transferHorse(owner, horse, await server.createUser());

  assert.deepEqual(await listHorseRoles(member), []);
  assert.deepEqual(await listNoticeKinds(member), ['horse_transferred']);
});

test('pending invitations of the seller are withdrawn', async () => {
  const { seller, buyer, horse } = await createSale();
  const invitee = await server.createUser();
  await inviteToHorse(seller, horse, invitee.email);

  await transferHorse(seller, horse, buyer);

  assert.deepEqual(await listRecords(invitee, 'horse-shares'), []);
});

test('a rider who buys the horse has only the owner role', async () => {
  const { owner, member, horse } = await createSharedHorse(server);

  await transferHorse(owner, horse, member);

  assert.deepEqual(await listHorseRoles(member), ['owner']);
});

test('a Free buyer with two horses is refused', async () => {
  const { seller, buyer, horse } = await createSale();
  await postHorse(buyer);
  await postHorse(buyer);
  const transfer = await offerHorse(seller, horse, buyer.email);

  const { body } = await sendAcceptance(buyer, transfer);

  assert.equal(body.error.code, 'horse_limit_reached');
  assert.deepEqual(await listHorseRoles(seller), ['owner']);
});

test('concurrent acceptances cannot exceed the Free limit', async () => {
  const { seller, buyer, horse } = await createSale();
  await postHorse(buyer);
  const transfers = [
    await offerHorse(seller, horse, buyer.email),
    await offerHorse(seller, await postHorse(seller), buyer.email),
  ];

  const statuses = await collectStatuses(transfers.length, index =>
    sendAcceptance(buyer, transfers[index]),
  );

  assert.deepEqual(statuses, [200, 403]);
});

test('a replayed acceptance does not take back a horse that was sold again', async () => {
  const { seller, buyer, horse } = await createSale();
  const firstTransfer = await transferHorse(seller, horse, buyer);
  await transferHorse(buyer, horse, await server.createUser());

  const { status } = await sendAcceptance(buyer, firstTransfer);

  assert.equal(status, 200);
  assert.deepEqual(await listHorseRoles(buyer), []);
});

test('a horse has one pending transfer at a time', async () => {
  const { seller, buyer, horse } = await createSale();
  await offerHorse(seller, horse, buyer.email);

  const { body } = await seller.api.post('/api/horse-transfers', {
    id: randomUUID(),
    horseId: horse.id,
    email: createEmail(),
  });

  assert.equal(body.error.code, 'transfer_pending');
});

test('an accepted transfer cannot be withdrawn', async () => {
  const { seller, buyer, horse } = await createSale();
  const transfer = await transferHorse(seller, horse, buyer);

  const { body } = await seller.api.delete(getTransferPath(transfer));

  assert.equal(body.error.code, 'transfer_completed');
});

test('declining notifies the seller', async () => {
  const { seller, buyer, horse } = await createSale();
  const transfer = await offerHorse(seller, horse, buyer.email);

  await buyer.api.delete(getTransferPath(transfer));

  assert.deepEqual(await listNoticeKinds(seller), ['transfer_declined']);
});
