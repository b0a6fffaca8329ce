import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LUNGE_ALERTS_SETTING } from '../../app/src/store/lunge/lungeBackground.js';
import { openLungePhone, START_T } from '../support/lungePhone.js';

/** Runs a timer of 30 s intervals over 2 min for `durationS`. */
const runTimer = async (testContext, durationS) => {
  const phone = await openLungePhone(testContext);
  await phone.startTimer();
  await phone.advanceClock(durationS);
  return phone;
};

const rejectOperation = () => Promise.reject(new Error('injected failure'));

test('30 s over 2 min signals four times, the last at the end', async testContext => {
  const { device } = await runTimer(testContext, 150);
  assert.deepEqual(device.toneTimesS, [30, 60, 90, 120]);
  assert.equal(device.hapticCount, 4);
});

test('a finished session saves one log', async testContext => {
  const phone = await runTimer(testContext, 150);
  assert.deepEqual(await phone.listLogDurations(), [120]);
});

test('a pause delays the remaining tones', async testContext => {
  const phone = await runTimer(testContext, 40);
  await phone.timer.pauseTimer();
  await phone.advanceClock(100);
  await phone.timer.resumeTimer();
  await phone.advanceClock(80);
  assert.deepEqual(phone.device.toneTimesS, [30, 160, 190, 220]);
});

test('a double tap on stop saves the elapsed time once', async testContext => {
  const phone = await runTimer(testContext, 47);
  await Promise.all([phone.timer.stopTimer(), phone.timer.stopTimer()]);
  assert.deepEqual(await phone.listLogDurations(), [47]);
});

test('boundaries missed during a suspension give one tone', async testContext => {
  const phone = await runTimer(testContext, 0);
  testContext.mock.timers.tick(99_000);
  await phone.advanceClock(1);
  assert.deepEqual(phone.device.toneTimesS, [100]);
});

test('a running timer holds the service, the keep-alive and a backup alert', async testContext => {
  const { device } = await runTimer(testContext, 1);
  assert.deepEqual([...device.activeTasks], ['lunge', 'keepAlive']);
  assert.deepEqual(
    [...device.scheduledAlerts],
    [['lunge-end', START_T + 123_000]],
  );
});

for (const command of ['pauseTimer', 'stopTimer', 'close']) {
  test(`${command} releases background work and keeps care alerts`, async testContext => {
    const { device, timer } = await runTimer(testContext, 1);
    device.scheduledAlerts.set('care-2026-03-15', START_T);
    await timer[command]();
    assert.deepEqual([...device.activeTasks], []);
    assert.deepEqual([...device.scheduledAlerts.keys()], ['care-2026-03-15']);
  });
}

test('the end displays an alert while the app is in the background', async testContext => {
  const { device } = await runTimer(testContext, 121);
  assert.deepEqual(device.displayedAlertIds, ['lunge-end']);
});

test('the notification setting disables the backup alert', async testContext => {
  const phone = await openLungePhone(testContext);
  await phone.store.writeSetting(LUNGE_ALERTS_SETTING, false);
  await phone.startTimer();
  assert.equal(phone.device.scheduledAlerts.size, 0);
});

test('a session continues on schedule after a kill', async testContext => {
  const phone = await runTimer(testContext, 40);
  await phone.killAndRelaunch({ downtimeS: 30 });
  await phone.advanceClock(60);
  assert.deepEqual(phone.device.toneTimesS, [30, 90, 120]);
});

test('a session that ended during a kill is saved once', async testContext => {
  const phone = await runTimer(testContext, 10);
  await phone.killAndRelaunch({ downtimeS: 86_400 });
  await phone.killAndRelaunch({ downtimeS: 1 });
  assert.deepEqual(await phone.listLogDurations(), [120]);
  assert.equal(await phone.store.countUnsyncedItems(), 1);
});

test('a paused session stays paused across a kill', async testContext => {
  const phone = await runTimer(testContext, 10);
  await phone.timer.pauseTimer();
  await phone.killAndRelaunch({ downtimeS: 600 });
  await phone.timer.stopTimer();
  assert.deepEqual(await phone.listLogDurations(), [10]);
});

test('a failed save keeps the session for another attempt', async testContext => {
  const phone = await runTimer(testContext, 10);
  testContext.mock.method(phone.store, 'createRecord', rejectOperation, {
    times: 1,
  });
  await phone.timer.stopTimer();
  assert.equal(phone.timer.state.getState().hasSaveError, true);

  await phone.advanceClock(20);
  await phone.timer.stopTimer();
  assert.deepEqual(await phone.listLogDurations(), [10]);
});

test('a failed foreground service is flagged and does not stop the timer', async testContext => {
  const phone = await openLungePhone(testContext);
  testContext.mock.method(
    phone.services.backgroundTasks,
    'start',
    rejectOperation,
  );
  await phone.startTimer();
  await phone.advanceClock(30);
  assert.equal(phone.timer.state.getState().hasBackgroundError, true);
  assert.deepEqual(phone.device.toneTimesS, [30]);
});
