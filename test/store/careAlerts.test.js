import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { careAlertsModule } from '../../app/src/store/health/careAlerts.js';
import { setUpStoreSuite } from '../support/storeSuite.js';

const suite = setUpStoreSuite();

const CARE_ALERT = { id: 'care-2027-03-09', title: 'Storm · Farrier' };

const openPhoneWithAlert = async () => {
  const alertsById = new Map();
  const notifications = {
    listScheduled: async () => structuredClone([...alertsById.values()]),
    schedule: mock.fn(async alert => alertsById.set(alert.id, alert)),
    cancel: async ids => ids.forEach(id => alertsById.delete(id)),
  };
  const { phone } = await suite.createUserWithPhone({
    storeModules: [careAlertsModule],
    services: { notifications },
  });
  const { replaceAlerts } = phone.store.careAlerts;
  await replaceAlerts([CARE_ALERT]);
  return { phone, notifications, replaceAlerts };
};

test('signing out cancels the care alerts', async () => {
  const { phone, notifications } = await openPhoneWithAlert();

  await phone.session.signOut();

  assert.deepEqual(await notifications.listScheduled(), []);
});

test('no alert is scheduled after sign-out', async () => {
  const { phone, notifications, replaceAlerts } = await openPhoneWithAlert();
  await phone.session.signOut();

  await replaceAlerts([CARE_ALERT]);

  assert.deepEqual(await notifications.listScheduled(), []);
});

test('an unchanged alert is not scheduled again', async () => {
  const { notifications, replaceAlerts } = await openPhoneWithAlert();

  await replaceAlerts([CARE_ALERT]);

  assert.equal(notifications.schedule.mock.callCount(), 1);
});

test("another feature's notification is not cancelled", async () => {
  const { notifications, replaceAlerts } = await openPhoneWithAlert();
  await notifications.schedule({ id: 'lunge-end' });

  await replaceAlerts([]);

  assert.deepEqual(await notifications.listScheduled(), [{ id: 'lunge-end' }]);
});
