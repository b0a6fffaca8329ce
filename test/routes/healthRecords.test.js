import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { updateTier } from '../../server/queries/users.js';
import { getRelativeDate } from '../support/dates.js';
import { FLU_BOOSTER, postHealthRecord } from '../support/health.js';
import {
  createOwnerAndMember,
  createSharedHorse,
} from '../support/horseShares.js';
import { startTestServer } from '../support/testServer.js';

const PATH = '/api/health-records';
const DUE_DATE = getRelativeDate(12);

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.stop());

const sendRecord = (user, horse, values) =>
  user.api.post(PATH, {
    id: randomUUID(),
    horseId: horse.id,
    kind: 'vet',
    date: '2024-05-01',
    ...values,
  });

const setReminderState = (user, record, state) =>
  user.api.post(`${PATH}/${record.id}/set-reminder-state`, {
    state,
    dueDate: record.nextDue,
  });

const patchRecord = (user, record, changes) =>
  user.api.patch(`${PATH}/${record.id}`, changes);

/** The owner is Basic and the record's author; the member is a Free rider. */
const createSharedRecord = async () => {
  const team = await createSharedHorse(server);
  const record = await postHealthRecord(team.owner, team.horse, {
    ...FLU_BOOSTER,
    nextDue: DUE_DATE,
  });
  return { ...team, record };
};

for (const [ownerTier, riderTier, expectedStatus] of [
  ['free', 'free', 403],
  ['basic', 'free', 201],
  ['free', 'basic', 201],
]) {
  test(`a ${riderTier} rider of a ${ownerTier} owner gets ${expectedStatus} on create`, async () => {
    const { owner, member, horse } = await createSharedHorse(server);
    await updateTier(server.database, owner.id, { tier: ownerTier });
    await updateTier(server.database, member.id, { tier: riderTier });

    assert.equal((await sendRecord(member, horse)).status, expectedStatus);
  });
}

test("an unrelated user cannot add a record to another user's horse", async () => {
  const { member, horse } = await createOwnerAndMember(server);

  assert.equal((await sendRecord(member, horse)).status, 404);
});

for (const [name, values, expectedFields] of [
  ['no disease', { kind: 'vaccination' }, { disease: 'required' }],
  [
    "another disease's dose",
    { ...FLU_BOOSTER, dose: 'bottle_1' },
    { dose: 'invalid_choice' },
  ],
  [
    'an unnamed other vaccine',
    { ...FLU_BOOSTER, disease: 'other' },
    { product: 'required' },
  ],
  [
    'nextDue equal to date',
    { nextDue: '2024-05-01' },
    { nextDue: 'due_not_after_date' },
  ],
  ['a future date', { date: getRelativeDate(3) }, { date: 'future_care_date' }],
]) {
  test(`a record with ${name} is refused`, async () => {
    const { owner, horse } = await createOwnerAndMember(server);

    const { body } = await sendRecord(owner, horse, values);

    assert.deepEqual(body.error.fields, expectedFields);
  });
}

test('changing the kind of a vaccination clears its disease and dose', async () => {
  const { owner, record } = await createSharedRecord();

  const { body } = await patchRecord(owner, record, { kind: 'vet' });

  assert.deepEqual([body.record.disease, body.record.dose], [null, null]);
});

test("a rider cannot edit the owner's record", async () => {
  const { member, record } = await createSharedRecord();

  assert.equal(
    (await patchRecord(member, record, { notes: 'Sore' })).status,
    403,
  );
});

test("a rider can mark the owner's reminder as done", async () => {
  const { member, record } = await createSharedRecord();

  const { body } = await setReminderState(member, record, 'done');

  assert.equal(body.record.reminderState, 'done');
});

test('changing nextDue reopens a dismissed reminder', async () => {
  const { owner, record } = await createSharedRecord();
  await setReminderState(owner, record, 'dismissed');

  const { body } = await patchRecord(owner, record, {
    nextDue: getRelativeDate(40),
  });

  assert.equal(body.record.reminderState, 'scheduled');
});

test('changing the notes keeps a reminder dismissed', async () => {
  const { owner, record } = await createSharedRecord();
  await setReminderState(owner, record, 'dismissed');

  const { body } = await patchRecord(owner, record, { notes: 'Left neck' });

  assert.equal(body.record.reminderState, 'dismissed');
});

test('a dismissal of an outdated due date is ignored', async () => {
  const { owner, member, record } = await createSharedRecord();
  await patchRecord(owner, record, { nextDue: getRelativeDate(40) });

  const { body } = await setReminderState(member, record, 'dismissed');

  assert.equal(body.record.reminderState, 'scheduled');
});

for (const [method, expectedStatus] of [
  ['get', 200],
  ['patch', 403],
  ['delete', 200],
]) {
  test(`after a downgrade, ${method} on a record returns ${expectedStatus}`, async () => {
    const { owner, record } = await createSharedRecord();
    await updateTier(server.database, owner.id, { tier: 'free' });

    const { status } = await owner.api[method](`${PATH}/${record.id}`);

    assert.equal(status, expectedStatus);
  });
}
