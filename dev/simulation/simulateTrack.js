import { buildTrack } from '@hoofspoor/shared/track/buildTrack.js';
import { createTempoEstimator } from '@hoofspoor/shared/track/tempo.js';
import { createRideSimulator } from './rideSimulator.js';

/** Returns the track of a simulated ride. Other options go to createRideSimulator. */
export const simulateTrack = ({
  startT,
  durationS,
  gait = null,
  ...simulatorOptions
}) => {
  const simulator = createRideSimulator(simulatorOptions);
  const tempo = createTempoEstimator();
  const endT = startT + durationS * 1000;
  const fixes = [];
  simulator.setGait(gait);
  for (let t = startT; t <= endT; t += 1000) {
    const {
      samples,
      fixes: [fix],
    } = simulator.advanceTo(t);
    samples.forEach(tempo.addSample);
    fixes.push({ ...fix, ...tempo.readMotion(t, fix.speedMs) });
  }
  return buildTrack([{ startT, endT, fixes }]);
};
