import { rideStoreModules } from '../../app/src/store/rides/index.js';
import { createManualSensors } from '../../dev/simulation/manualSensors.js';
import { createRideSimulator } from '../../dev/simulation/rideSimulator.js';
import { postHorse } from './records.js';
import { startTestPhone } from './testPhone.js';

export const RECORDING_OPTIONS = {
  notification: { title: 'Ride', body: 'In progress' },
};

/** A test phone with the ride store and a horse. It stops when `testContext` ends. */
export const startRidePhone = async (
  testContext,
  { server, user: existingUser, storeModules = [], services, route },
) => {
  const user = existingUser ?? (await server.createUser({ tier: 'basic' }));
  const { id: horseId } = await postHorse(user);
  const sensors = createManualSensors();
  const phone = await startTestPhone({
    server,
    user,
    storeModules: [...rideStoreModules, ...storeModules],
    services: { ...sensors.services, ...services },
  });
  testContext.after(phone.stop);

  const simulator = createRideSimulator({ route });
  simulator.setGait('trot');
  let receiverT = Date.now();

  const simulateTrot = durationS => {
    for (let second = 0; second < durationS; second++) {
      receiverT += 1000;
      sensors.emitEvents(simulator.advanceTo(receiverT));
    }
  };

  const recordDraft = async (durationS = 60) => {
    await phone.store.recorder.startRide(RECORDING_OPTIONS);
    simulateTrot(durationS);
    return phone.store.recorder.finishRide();
  };

  return Object.assign(phone, {
    user,
    horseId,
    sensors,
    simulator,
    simulateTrot,
    recordDraft,
  });
};
