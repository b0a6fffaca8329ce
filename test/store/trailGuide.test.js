import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { trailType } from '@hoofspoor/shared/trails.js';
import { OFF_ROUTE_SETTING } from '../../app/src/store/rides/offRouteAlarm.js';
import { createTrailGuideModule } from '../../app/src/store/rides/trailGuide.js';
import { assertNear } from '../support/assertNear.js';
import { RECORDING_OPTIONS, startRidePhone } from '../support/ridePhone.js';
import { startTestServer } from '../support/testServer.js';
import { createStraightLine, postTrail } from '../support/trailFixtures.js';

const OUT_AND_BACK = createStraightLine(0, 1000, 0);

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.stop());

/** Returns a phone that has trotted the first 200 m of OUT_AND_BACK. */
const startFollowing = async testContext => {
  const createSpy = () => testContext.mock.fn();
  const services = {
    sound: { playTone: createSpy() },
    haptics: { playWarning: createSpy() },
    notifications: { display: createSpy(), cancel: createSpy() },
  };
  const phone = await startRidePhone(testContext, {
    server,
    services,
    route: OUT_AND_BACK,
    storeModules: [
      createTrailGuideModule({
        buildNotification: () => ({ title: 'Off route' }),
      }),
    ],
  });
  const trail = await postTrail(phone.user, { route: [OUT_AND_BACK] });
  await phone.sync();

  const trotAtOffset = async (offsetM, durationS = 60) => {
    await flushPromises();
    phone.simulator.setOffsetM(offsetM);
    phone.simulateTrot(durationS);
    await flushPromises();
  };

  await phone.store.recorder.startRide({
    ...RECORDING_OPTIONS,
    trailId: trail.id,
  });
  await trotAtOffset(0);
  return {
    phone,
    trail,
    trotAtOffset,
    ...services,
    getGuide: () => phone.store.trailGuide.state.getState(),
  };
};

test('a departure plays one tone, vibration and notification without any screen', async testContext => {
  const { trotAtOffset, sound, haptics, notifications } =
    await startFollowing(testContext);
  await trotAtOffset(90, 120);
  const spies = [sound.playTone, haptics.playWarning, notifications.display];
  assert.deepEqual(
    spies.map(spy => spy.mock.callCount()),
    [1, 1, 1],
  );
});

test('rejoining dismisses the notification', async testContext => {
  const { trotAtOffset, notifications } = await startFollowing(testContext);
  await trotAtOffset(90);
  await trotAtOffset(0);
  assert.equal(notifications.cancel.mock.callCount(), 1);
});

test('the setting silences the alert but keeps the status', async testContext => {
  const { phone, trotAtOffset, sound, getGuide } =
    await startFollowing(testContext);
  await phone.store.writeSetting(OFF_ROUTE_SETTING, false);
  await trotAtOffset(90);
  assert.deepEqual(
    [getGuide().status, sound.playTone.mock.callCount()],
    ['offRoute', 0],
  );
});

test('leaving the trail during a pause raises no alert', async testContext => {
  const { phone, trotAtOffset, sound } = await startFollowing(testContext);
  await phone.store.recorder.pauseRide();
  await trotAtOffset(90);
  assert.equal(sound.playTone.mock.callCount(), 0);
});

test('a restart on the return leg keeps the distance left', async testContext => {
  const { phone, trotAtOffset, getGuide } = await startFollowing(testContext);
  await trotAtOffset(0, 450);
  await phone.restartApp();
  assertNear(getGuide().remainingM, 300, 50);
});

test('stopping to follow during a pause survives a restart', async testContext => {
  const { phone, getGuide } = await startFollowing(testContext);
  await phone.store.recorder.pauseRide();
  await phone.store.recorder.setTrail(null);
  await phone.restartApp();
  assert.deepEqual(
    [getGuide().status, phone.store.recorder.state.getState().status],
    [null, 'paused'],
  );
});

test('deleting the followed trail ends the guidance', async testContext => {
  const { phone, trail, trotAtOffset, getGuide } =
    await startFollowing(testContext);
  await phone.store.deleteRecord(trailType, trail);
  await trotAtOffset(90);
  assert.equal(getGuide().status, null);
});
