// Runs the backup and restore commands of docs/deploying.md.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { promisify } from 'node:util';
import { horseType } from '@hoofspoor/shared/horses.js';
import { rideType } from '@hoofspoor/shared/rides.js';
import { createApiClient } from '../../dev/server/apiClient.js';
import { createTemporaryDatabase } from '../../dev/server/databases.js';
import { loadConfig } from '../../server/config.js';
import { startServer } from '../../server/startServer.js';
import { attachPhoto, postTrackedRide } from '../support/accountData.js';
import { listHorseNames, listRecords, postHorse } from '../support/records.js';
import { startTestPhone } from '../support/testPhone.js';
import { startTestServer } from '../support/testServer.js';

const runCommand = promisify(execFile);

let backupDirectory;
let originalServer;
let restoredDatabase;
let restoredServer;
let user;
let originalPhoto;
const phones = {};

const createBackup = async ({ DATABASE_URL, MEDIA_DIRECTORY }) => {
  const options = { cwd: backupDirectory };
  await runCommand(
    'pg_dump',
    ['--format=custom', '--file=hoofspoor.dump', DATABASE_URL],
    options,
  );
  await runCommand(
    'tar',
    ['-czf', 'media.tar.gz', '-C', MEDIA_DIRECTORY, '.'],
    options,
  );
};

const restoreBackup = async ({ DATABASE_URL, MEDIA_DIRECTORY }) => {
  const options = { cwd: backupDirectory };
  await runCommand(
    'pg_restore',
    [
      '--no-owner',
      '--single-transaction',
      `--dbname=${DATABASE_URL}`,
      'hoofspoor.dump',
    ],
    options,
  );
  await mkdir(MEDIA_DIRECTORY);
  await runCommand(
    'tar',
    ['-xzf', 'media.tar.gz', '-C', MEDIA_DIRECTORY],
    options,
  );
};

const startSyncedPhone = async () => {
  const phone = await startTestPhone({ server: originalServer, user });
  await phone.sync();
  return phone;
};

const syncHorseNames = async phone => {
  await phone.sync();
  return (await phone.store.listRecords(horseType)).map(horse => horse.name);
};

before(async () => {
  backupDirectory = await mkdtemp(path.join(tmpdir(), 'hoofspoor-backup-'));
  originalServer = await startTestServer();
  user = await originalServer.createUser({ tier: 'basic' });
  const horse = await postHorse(user);
  const ride = await postTrackedRide(user, horse);
  const photoKey = await attachPhoto(user, 'rides', ride);
  originalPhoto = (await user.api.get(`/api/photos/${photoKey}/full`)).body;

  phones.older = await startSyncedPhone();
  await postHorse(user, { name: 'Before backup' });
  await createBackup(originalServer.env);
  await postHorse(user, { name: 'After backup' });
  await postTrackedRide(user, horse);
  phones.newer = await startSyncedPhone();
  await originalServer.stop();

  restoredDatabase = await createTemporaryDatabase();
  const env = {
    ...originalServer.env,
    DATABASE_URL: restoredDatabase.url,
    MEDIA_DIRECTORY: path.join(backupDirectory, 'media'),
  };
  await restoreBackup(env);
  restoredServer = await startServer({ config: loadConfig(env) });
  user.api = createApiClient(restoredServer.url, user.token);
  for (const phone of Object.values(phones)) {
    phone.network.targetUrl = restoredServer.url;
  }
});

after(async () => {
  await Promise.all(Object.values(phones).map(phone => phone.stop()));
  await originalServer.stop();
  await restoredServer?.stop();
  await restoredDatabase?.drop();
  await rm(backupDirectory, { recursive: true });
});

test("a user signs in and opens a ride's photo", async () => {
  const { email, password } = user;
  const { body } = await createApiClient(restoredServer.url).post(
    '/api/sessions',
    { email, password },
  );
  const api = createApiClient(restoredServer.url, body.token);
  const [ride] = await listRecords({ api }, 'rides');

  const response = await api.get(`/api/photos/${ride.photoKeys[0]}/full`);

  assert.deepEqual(response.body, originalPhoto);
});

test('a phone with an older cursor receives the rest of the backup', async () => {
  assert.ok((await syncHorseNames(phones.older)).includes('Before backup'));
});

for (const cursorAge of ['older', 'newer']) {
  test(`a phone whose cursor is ${cursorAge} than the backup pulls a later edit`, async () => {
    const [horse] = await listRecords(user, 'horses');
    const name = `Edited for ${cursorAge}`;

    await user.api.patch(`/api/horses/${horse.id}`, { name });

    assert.ok((await syncHorseNames(phones[cursorAge])).includes(name));
  });

  test(`a phone whose cursor is ${cursorAge} than the backup pushes a write`, async () => {
    const name = `Created by ${cursorAge}`;

    await phones[cursorAge].store.createRecord(horseType, {
      name,
      sex: 'mare',
    });
    await phones[cursorAge].sync();

    assert.ok((await listHorseNames(user)).includes(name));
  });
}

test('a horse that the backup lacks leaves the phone', async () => {
  assert.ok(!(await syncHorseNames(phones.newer)).includes('After backup'));
});

test('a ride that the backup lacks stays on the phone', async () => {
  await phones.newer.sync();
  assert.equal(await phones.newer.store.countRecords(rideType), 2);
});
