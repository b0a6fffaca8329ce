import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import {
  createOwnerAndMember,
  createSharedHorse,
} from '../support/horseShares.js';
import { listRecords, postHorse } from '../support/records.js';
import { startTestServer } from '../support/testServer.js';
import { buildLungeLog, postLungeLog } from '../support/training.js';

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.stop());

const sendLog = (user, horse, values) =>
  user.api.post('/api/lunge-logs', {
    id: randomUUID(),
    ...buildLungeLog(horse, values),
  });

test('the owner sees the log of a Free rider without its notes', async () => {
  const { owner, member, horse } = await createSharedHorse(server);
  await postLungeLog(member, horse, { notes: 'Stiff to the left' });

  const [log] = await listRecords(owner, 'lunge-logs');

  assert.deepEqual(
    [log.authorName, log.durationS, log.notes],
    ['Lerato Mokoena', 1200, null],
  );
});

for (const method of ['patch', 'delete']) {
  test(`only the author can ${method} a log`, async () => {
    const { owner, member, horse } = await createSharedHorse(server);
    const log = await postLungeLog(owner, horse);

    assert.equal(
      (await member.api[method](`/api/lunge-logs/${log.id}`, { durationS: 60 }))
        .status,
      403,
    );
  });
}

test('a log cannot be added to a horse that is not shared', async () => {
  const { member, horse } = await createOwnerAndMember(server);

  assert.equal(
    (await sendLog(member, horse)).body.error.code,
    'horse_not_found',
  );
});

test('a log cannot be moved to a horse that is not shared', async () => {
  const { member, horse } = await createOwnerAndMember(server);
  const log = await postLungeLog(member, await postHorse(member));

  const { body } = await member.api.patch(`/api/lunge-logs/${log.id}`, {
    horseId: horse.id,
  });

  assert.equal(body.error.code, 'horse_not_found');
});

test('concurrent replays create one log', async () => {
  const { owner, horse } = await createOwnerAndMember(server);
  const id = randomUUID();

  await Promise.all([
    sendLog(owner, horse, { id }),
    sendLog(owner, horse, { id }),
  ]);

  assert.equal((await listRecords(owner, 'lunge-logs')).length, 1);
});

test('values out of range are reported by field', async () => {
  const { owner, horse } = await createOwnerAndMember(server);

  const { body } = await sendLog(owner, horse, {
    durationS: 3601,
    intervalS: 9,
    date: '2199-01-01',
  });

  assert.deepEqual(body.error.fields, {
    durationS: 'too_large:3600',
    intervalS: 'too_small:10',
    date: 'future_lunge_log',
  });
});
