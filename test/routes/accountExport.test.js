import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { Writable } from 'node:stream';
import { after, before, beforeEach, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { strFromU8, unzipSync } from 'fflate';
import sharp from 'sharp';
import { EXPORT_PAGE_SIZE } from '../../server/export/accountFiles.js';
import { writeZip } from '../../server/export/writeZip.js';
import { updateTier } from '../../server/queries/users.js';
import { EXPORT_RATE_LIMIT } from '../../server/routes/settings.js';
import { attachPhoto, postTrackedRide } from '../support/accountData.js';
import { collectStatuses } from '../support/accounts.js';
import { postHealthRecord } from '../support/health.js';
import { shareHorse } from '../support/horseShares.js';
import { postHorse } from '../support/records.js';
import { startTestServer } from '../support/testServer.js';
import { postTrail } from '../support/trailFixtures.js';

let server;
let user;
let horse;
before(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  user = await server.createUser({ tier: 'basic' });
  horse = await postHorse(user, { name: 'Reën' });
});
after(() => server.stop());

const downloadExport = async () =>
  unzipSync((await user.api.get('/api/account/export')).body);

const readRecords = (files, typeName) =>
  JSON.parse(strFromU8(files[`records/${typeName}.json`]));

const listFileNames = (files, directory) =>
  Object.keys(files).filter(name => name.startsWith(`${directory}/`));

const readAllText = files => Buffer.concat(Object.values(files)).toString();

test('the export has a JSON array for every record type', async () => {
  const files = await downloadExport();
  for (const { type } of server.context.records.resources) {
    assert.ok(Array.isArray(readRecords(files, type.name)), type.name);
  }
  assert.equal(readRecords(files, 'horses')[0].name, 'Reën');
});

test('a tracked ride is exported as GPX with every point', async () => {
  const ride = await postTrackedRide(user, horse);
  const gpx = strFromU8(
    (await downloadExport())[`rides/2026-03-14-${ride.id}.gpx`],
  );
  assert.equal(gpx.match(/<trkpt /g).length, 601);
});

test('a trail is exported as GPX', async () => {
  const trail = await postTrail(user, { name: 'Koppie loop' });
  const gpx = strFromU8((await downloadExport())[`trails/${trail.id}.gpx`]);
  assert.match(gpx, /<name>Koppie loop<\/name>.*<trkpt /s);
});

test('an uploaded photo is exported under its key', async () => {
  const photoKey = await attachPhoto(user, 'horses', horse);
  const { width } = await sharp(
    (await downloadExport())[`photos/${photoKey}.jpg`],
  ).metadata();
  assert.equal(width, 60);
});

test('a photo that was never uploaded is left out', async () => {
  await postHorse(user, { photoKeys: [randomUUID()] });
  assert.deepEqual(listFileNames(await downloadExport(), 'photos'), []);
});

test('records from a lapsed tier are exported on Free', async () => {
  await postHealthRecord(user, horse, { notes: 'Front shoes' });
  await updateTier(server.database, user.id, { tier: 'free' });
  assert.equal(
    readRecords(await downloadExport(), 'health-records')[0].notes,
    'Front shoes',
  );
});

test('a history longer than one page is exported whole', async () => {
  const noteCount = EXPORT_PAGE_SIZE + 1;
  await server.database.query(
    "INSERT INTO notes (id, owner_id, body) SELECT gen_random_uuid(), $1, 'Note' FROM generate_series(1, $2)",
    [user.id, noteCount],
  );
  assert.equal(readRecords(await downloadExport(), 'notes').length, noteCount);
});

test("a teammate's ride notes, track and photos are left out", async () => {
  const rider = await server.createUser();
  await shareHorse(user, horse, rider);
  await attachPhoto(
    rider,
    'rides',
    await postTrackedRide(rider, horse, { notes: 'Private remark' }),
  );
  const files = await downloadExport();
  assert.doesNotMatch(readAllText(files), /Private remark/);
  assert.deepEqual(
    [...listFileNames(files, 'rides'), ...listFileNames(files, 'photos')],
    [],
  );
});

test('the export holds no password hash', async () => {
  assert.doesNotMatch(readAllText(await downloadExport()), /\$2b\$/);
});

test('exports are rate limited', async () => {
  const statuses = await collectStatuses(EXPORT_RATE_LIMIT.limit + 1, () =>
    user.api.get('/api/account/export'),
  );
  assert.deepEqual(statuses.slice(-2), [200, 429]);
});

test('writeZip stops reading files while the destination is stalled', async () => {
  const content = randomBytes(1024 * 1024);
  let readCount = 0;
  function* listFiles() {
    while (readCount < 100) {
      readCount += 1;
      yield { name: `${readCount}.jpg`, content, isCompressed: true };
    }
  }
  const stalledDestination = new Writable({ write() {} });
  const writePromise = writeZip(listFiles(), stalledDestination);
  await sleep(500);
  stalledDestination.destroy();
  await assert.rejects(writePromise, { code: 'ERR_STREAM_PREMATURE_CLOSE' });
  assert.ok(readCount < 10, `read ${readCount} files`);
});

test('writeZip destroys the destination when a file fails, so no partial archive looks whole', async () => {
  async function* failMidway() {
    yield '[';
    throw new Error('query failed');
  }
  const destination = new Writable({
    write: (_chunk, _encoding, done) => done(),
  });
  await assert.rejects(
    writeZip([{ name: 'a.json', content: failMidway() }], destination),
    /query failed/,
  );
  assert.equal(destination.writableEnded, false);
});
