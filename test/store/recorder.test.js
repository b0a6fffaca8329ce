import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { HOUR_MS } from '@hoofspoor/shared/dates.js';
import { MAX_DRAFT_COUNT } from '@hoofspoor/shared/rides.js';
import { countTrackPoints } from '@hoofspoor/shared/track/buildTrack.js';
import { assertNear } from '../support/assertNear.js';
import { RECORDING_OPTIONS, startRidePhone } from '../support/ridePhone.js';
import { startTestServer } from '../support/testServer.js';

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.stop());

const startRecordingPhone = async testContext => {
  const phone = await startRidePhone(testContext, { server });
  await phone.store.recorder.startRide(RECORDING_OPTIONS);
  return phone;
};

const getRecording = phone => phone.store.recorder.state.getState();

test('a kill while recording keeps every fix', async testContext => {
  const referencePhone = await startRidePhone(testContext, { server });
  const expectedTrack = await referencePhone.store.rideTracks.loadTrack(
    await referencePhone.recordDraft(6000),
  );
  const phone = await startRecordingPhone(testContext);
  phone.simulateTrot(6000);
  await phone.restartApp();

  assert.equal(getRecording(phone).status, 'interrupted');
  const track = await phone.store.rideTracks.loadTrack(
    await phone.store.recorder.finishRide(),
  );
  assert.equal(countTrackPoints(track), countTrackPoints(expectedTrack));
});

test('time and movement between a kill and Resume are not counted', async testContext => {
  const phone = await startRecordingPhone(testContext);
  phone.simulateTrot(300);
  await phone.restartApp();
  phone.simulateTrot(3600);
  const resumeT = Date.now() + HOUR_MS;
  testContext.mock.method(Date, 'now', () => resumeT);
  await phone.store.recorder.resumeRide(RECORDING_OPTIONS);
  phone.simulateTrot(300);

  const draft = await phone.store.recorder.finishRide();
  assertNear(draft.durationS, 600, 5);
  assertNear(draft.distanceM, 2000, 60);
});

test('a kill while paused restores the paused totals', async testContext => {
  const phone = await startRecordingPhone(testContext);
  phone.simulateTrot(120);
  await phone.store.recorder.pauseRide();
  const expected = getRecording(phone);
  await phone.restartApp();

  const { status, distanceM, completedMs } = getRecording(phone);
  assert.deepEqual(
    [status, distanceM, completedMs],
    ['paused', expected.distanceM, expected.completedMs],
  );
});

test('recording continues after the session expires', async testContext => {
  const phone = await startRecordingPhone(testContext);
  await phone.user.api.delete('/api/sessions/current');
  await phone.sync();
  assert.equal(phone.session.state.getState().status, 'expired');

  phone.simulateTrot(300);
  assertNear((await phone.store.recorder.finishRide()).distanceM, 1000, 40);
});

test('fixes that failed to store are written once storage recovers', async testContext => {
  const phone = await startRecordingPhone(testContext);
  testContext.mock.method(phone.services.crashReports, 'recordError', () => {});
  const failingBatch = testContext.mock.method(
    phone.store.database,
    'executeBatch',
    () => Promise.reject(new Error('SQLITE_FULL')),
  );
  phone.simulateTrot(300);
  await phone.store.recorder.pauseRide();
  assert.equal(getRecording(phone).hasStorageError, true);

  failingBatch.mock.restore();
  assertNear((await phone.store.recorder.finishRide()).distanceM, 1000, 40);
});

test('points carry the tempo measured while recording', async testContext => {
  const phone = await startRidePhone(testContext, { server });
  const { segments } = await phone.store.rideTracks.loadTrack(
    await phone.recordDraft(),
  );
  assertNear(segments[0].points.at(-1).stridesPerMin, 79, 4);
});

test('the background task runs while paused and stops at Finish', async testContext => {
  const phone = await startRecordingPhone(testContext);
  await phone.store.recorder.pauseRide();
  assert.deepEqual([...phone.sensors.runningTasks], ['ride']);
  await phone.store.recorder.finishRide();
  assert.deepEqual([...phone.sensors.runningTasks], []);
});

test('two concurrent Finish commands create one draft', async testContext => {
  const { store } = await startRecordingPhone(testContext);
  await Promise.all([store.recorder.finishRide(), store.recorder.finishRide()]);
  assert.equal((await store.rideDrafts.listDrafts()).length, 1);
});

test('Finish at the draft limit leaves the recording paused', async testContext => {
  const phone = await startRidePhone(testContext, { server });
  for (let count = 0; count < MAX_DRAFT_COUNT; count++) {
    await phone.recordDraft(10);
  }
  await assert.rejects(phone.recordDraft(300), { code: 'draft_limit:10' });
  assert.equal(getRecording(phone).status, 'paused');
  assertNear(getRecording(phone).distanceM, 1000, 40);
});

test('restartLocation recovers from a location watch that failed to start', async testContext => {
  const phone = await startRidePhone(testContext, { server });
  const failWatch = (_onFix, onError) => {
    onError({ code: 'location_unavailable' });
    return () => {};
  };
  testContext.mock.method(phone.services.location, 'watchFixes', failWatch, {
    times: 1,
  });
  await phone.store.recorder.startRide(RECORDING_OPTIONS);
  assert.equal(getRecording(phone).locationErrorCode, 'location_unavailable');

  phone.store.recorder.restartLocation();
  phone.simulateTrot(10);
  assert.equal(getRecording(phone).locationErrorCode, null);
});
