import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { DAY_MS, HOUR_MS } from '@hoofspoor/shared/dates.js';
import { rideType } from '@hoofspoor/shared/rides.js';
import { assertNear } from '../support/assertNear.js';
import { RECORDING_OPTIONS, startRidePhone } from '../support/ridePhone.js';
import { startTestServer } from '../support/testServer.js';
import { unproject } from '../support/trackFixtures.js';

const TROT = { speedMs: 3, durationS: 300 };

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.stop());

/** Starts a recording whose phone clock and receiver clock the test controls. */
const startRecording = async testContext => {
  const phone = await startRidePhone(testContext, { server });
  const { recorder, rideDrafts } = phone.store;
  const startT = Date.now();
  const clocks = { phoneT: startT, receiverT: startT };
  let northM = 0;
  const dateMock = testContext.mock.method(Date, 'now', () => clocks.phoneT);
  testContext.mock.timers.enable({ apis: ['setInterval'] });
  await recorder.startRide(RECORDING_OPTIONS);

  const advanceTime = durationMs => {
    clocks.phoneT += durationMs;
    clocks.receiverT += durationMs;
    testContext.mock.timers.tick(durationMs);
    dateMock.mock.resetCalls();
  };

  const moveNorth = ({ speedMs, durationS, intervalS = 1 }) => {
    for (let second = 0; second < durationS; second += intervalS) {
      advanceTime(intervalS * 1000);
      northM += speedMs * intervalS;
      const fix = {
        t: clocks.receiverT,
        ...unproject({ x: 0, y: northM }),
        speedMs,
        accuracyM: 5,
      };
      phone.sensors.emitEvents({ fixes: [fix], samples: [] });
    }
  };

  const syncRide = async id => {
    await phone.sync();
    const ride = await phone.store.getRecord(rideType, id);
    assert.ok(!ride.isPending, 'the server has not accepted the ride');
    return ride;
  };

  const saveRide = async () => {
    const draft = await recorder.finishRide();
    dateMock.mock.restore();
    testContext.mock.timers.reset();
    await rideDrafts.saveDraft(draft.id, { horseId: phone.horseId });
    return syncRide(draft.id);
  };

  const trimRide = async (ride, durationS) => {
    await phone.store.updateRecord(rideType, ride, {
      trim: { startT, endT: startT + durationS * 1000 },
    });
    return syncRide(ride.id);
  };

  return { recorder, clocks, advanceTime, moveNorth, saveRide, trimRide };
};

const DRIVES_KMH = {
  'through town': [60, 0, 45, 0, 60],
  'on the highway': [40, 120, 120, 120, 0],
  'at about the top speed of a horse': [79, 81, 79.9, 82, 78],
};

for (const [drive, speedsKmh] of Object.entries(DRIVES_KMH)) {
  test(`a ride that ends with a drive ${drive} saves and trims`, async testContext => {
    const recording = await startRecording(testContext);
    recording.moveNorth(TROT);
    speedsKmh.forEach(speedKmh =>
      recording.moveNorth({ speedMs: speedKmh / 3.6, durationS: 200 }),
    );
    const ride = await recording.trimRide(await recording.saveRide(), 300);
    assertNear(ride.distanceM, 900, 5);
    assertNear(ride.maxSpeedKmh, 10.8, 0.2);
  });
}

test('a recording left on for three days saves and trims', async testContext => {
  const recording = await startRecording(testContext);
  recording.moveNorth(TROT);
  recording.moveNorth({
    speedMs: 0,
    durationS: (3 * DAY_MS) / 1000,
    intervalS: 120,
  });
  const ride = await recording.trimRide(await recording.saveRide(), 300);
  assert.equal(ride.durationS, 300);
  assertNear(ride.distanceM, 900, 5);
});

test('a ride without any fix saves with its duration', async testContext => {
  const recording = await startRecording(testContext);
  recording.advanceTime(HOUR_MS);
  const { durationS, distanceM } = await recording.saveRide();
  assert.deepEqual({ durationS, distanceM }, { durationS: 3600, distanceM: 0 });
});

// Each jump is [phone clock, receiver clock] in milliseconds.
const CLOCK_JUMPS = {
  'the phone clock jumps 40 s ahead': [40000, 0],
  'the phone clock jumps an hour ahead': [HOUR_MS, 0],
  'the phone clock jumps a year ahead': [365 * DAY_MS, 0],
  'the phone clock jumps an hour back': [-HOUR_MS, 0],
  'the receiver clock jumps an hour ahead': [0, HOUR_MS],
  'the receiver clock jumps an hour back': [0, -HOUR_MS],
  'both clocks jump 30 s back': [-30000, -30000],
  'both clocks jump a year ahead': [365 * DAY_MS, 365 * DAY_MS],
};

/** Rides 360 m in 120 s. `afterJump` runs between the jump and the next fix. */
const recordRideWithJump = async (
  testContext,
  [phoneJumpMs, receiverJumpMs],
  afterJump,
) => {
  const recording = await startRecording(testContext);
  recording.moveNorth({ speedMs: 3, durationS: 59 });
  recording.clocks.phoneT += phoneJumpMs;
  recording.clocks.receiverT += receiverJumpMs;
  await afterJump?.(recording.recorder);
  // The heartbeat at 60 s reads the new clock before any fix does.
  recording.moveNorth({ speedMs: 3, durationS: 61 });
  return recording.saveRide();
};

const pauseAndResume = async recorder => {
  await recorder.pauseRide();
  await recorder.resumeRide(RECORDING_OPTIONS);
};

for (const [jump, jumpsMs] of Object.entries(CLOCK_JUMPS)) {
  test(`a ride keeps its totals when ${jump}`, async testContext => {
    const ride = await recordRideWithJump(testContext, jumpsMs);
    assertNear(ride.durationS, 120, 2);
    assertNear(ride.distanceM, 360, 10);
  });

  test(`fixes after a resume are kept when ${jump}`, async testContext => {
    const ride = await recordRideWithJump(testContext, jumpsMs, pauseAndResume);
    assertNear(ride.distanceM, 360, 10);
  });
}
