import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { followingModule } from '../../app/src/store/rides/following.js';
import { rideStoreModules } from '../../app/src/store/rides/index.js';
import { createManualSensors } from '../../dev/simulation/manualSensors.js';
import { createRideSimulator } from '../../dev/simulation/rideSimulator.js';
import { RECORDING_OPTIONS } from '../support/ridePhone.js';
import { startTestPhone } from '../support/testPhone.js';
import { startTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.stop());

const startFollowedRide = async testContext => {
  const sensors = createManualSensors();
  const phone = await startTestPhone({
    server,
    user: await server.createUser(),
    storeModules: [...rideStoreModules, followingModule],
    services: sensors.services,
  });
  testContext.after(phone.stop);
  await phone.store.recorder.startRide(RECORDING_OPTIONS);
  const link = await phone.store.following.startFollowing();

  const simulator = createRideSimulator();
  let receiverT = Date.now();
  const simulateGait = async (gait, durationS) => {
    simulator.setGait(gait);
    for (let second = 0; second < durationS; second++) {
      receiverT += 1000;
      sensors.emitEvents(simulator.advanceTo(receiverT));
    }
    await phone.store.following.uploadProgress();
  };
  const getPage = () => server.anonymousApi.get(new URL(link.url).pathname);
  const getState = () => phone.store.following.state.getState();

  await simulateGait('trot', 60);
  return { phone, link, simulateGait, getPage, getState };
};

test('a six-minute halt is reported despite GPS drift', async testContext => {
  const { simulateGait, getPage } = await startFollowedRide(testContext);
  await simulateGait('halt', 360);
  assert.match((await getPage()).body, /Has not moved for [56] min/);
});

test('walking on clears the stationary warning', async testContext => {
  const { simulateGait, getPage } = await startFollowedRide(testContext);
  await simulateGait('halt', 360);
  await simulateGait('walk', 45);
  assert.doesNotMatch((await getPage()).body, /Has not moved/);
});

test('a failed upload does not interrupt the recording', async testContext => {
  const { phone, simulateGait, getState } =
    await startFollowedRide(testContext);
  phone.network.mode = 'offline';
  await simulateGait('trot', 60);
  await simulateGait('trot', 60);
  assert.equal(getState().isDelayed, true);
  assert.ok(phone.store.recorder.state.getState().distanceM > 500);
});

test('finishing the ride ends the link', async testContext => {
  const { phone, getPage } = await startFollowedRide(testContext);
  await phone.store.recorder.finishRide();
  await assert.doesNotReject(
    waitUntil(async () => (await getPage()).status === 404),
  );
});

test('the next ride starts with following off', async testContext => {
  const { phone, getState } = await startFollowedRide(testContext);
  await phone.store.recorder.finishRide();
  await phone.store.recorder.startRide(RECORDING_OPTIONS);
  assert.equal(getState().link, null);
});

test('the link survives an app restart during the ride', async testContext => {
  const { phone, link, getState } = await startFollowedRide(testContext);
  await phone.restartApp();
  assert.deepEqual(getState().link, link);
});

test('a stop made offline ends the link after a restart', async testContext => {
  const { phone, getPage } = await startFollowedRide(testContext);
  phone.network.mode = 'offline';
  await phone.store.following.stopFollowing();
  await phone.restartApp();
  phone.network.mode = 'online';
  await phone.sync();
  assert.equal((await getPage()).status, 404);
});
