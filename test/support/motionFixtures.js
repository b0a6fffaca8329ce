// Independent of the ride simulator: the bounce is a train of stance pulses,
// with sway, tempo drift, sensor noise, uneven sampling and dropouts.
import { createRandom } from '../../dev/simulation/random.js';

const GRAVITY_MS2 = 9.81;
const DROPOUT_PROBABILITY = 0.005;
const DROPOUT_MS = 200;

const rotateVector = ({ x, y, z }, { pitch, roll }) => {
  const pitchedZ = y * Math.sin(pitch) + z * Math.cos(pitch);
  return {
    x: x * Math.cos(roll) + pitchedZ * Math.sin(roll),
    y: y * Math.cos(pitch) - z * Math.sin(pitch),
    z: pitchedZ * Math.cos(roll) - x * Math.sin(roll),
  };
};

/**
 * Returns samples that each carry the true `stridesPerMin`. `harmonics` maps a
 * multiple of the stride rate to its amplitude relative to `bounceMs2`.
 */
export const simulateMotion = ({
  seed,
  durationS,
  stridesPerMin,
  bouncesPerStride,
  bounceMs2,
  harmonics = {},
}) => {
  const random = createRandom(seed);
  const sampleAngle = () => random.sampleBetween(0, 2 * Math.PI);
  const orientation = { pitch: sampleAngle(), roll: sampleAngle() };
  const meanIntervalMs = random.sampleBetween(20, 40);
  const components = Object.entries(harmonics).map(([multiple, amplitude]) => ({
    multiple: Number(multiple),
    amplitude,
    offset: sampleAngle(),
  }));
  const sampleNoise = () => random.sampleNormal(0.3 + 0.2 * bounceMs2);
  const samples = [];
  let phase = 0;
  let t = 0;
  while (t < durationS * 1000) {
    const currentRate = stridesPerMin * (1 + 0.03 * Math.sin(t / 7000));
    const pulse =
      2 * (Math.max(0, Math.sin(bouncesPerStride * phase)) - 1 / Math.PI);
    const bounce = components.reduce(
      (total, { multiple, amplitude, offset }) =>
        total + amplitude * Math.sin(multiple * phase + offset),
      pulse,
    );
    const acceleration = {
      x: 0.3 * bounceMs2 * Math.sin(phase) + sampleNoise(),
      y: 0.4 * bounceMs2 * Math.cos(bouncesPerStride * phase) + sampleNoise(),
      z: GRAVITY_MS2 + bounceMs2 * bounce + sampleNoise(),
    };
    samples.push({
      t,
      ...rotateVector(acceleration, orientation),
      stridesPerMin: currentRate,
    });
    const isDropout = random.sampleBetween(0, 1) < DROPOUT_PROBABILITY;
    const intervalMs = isDropout
      ? DROPOUT_MS
      : meanIntervalMs * random.sampleBetween(0.4, 1.6);
    phase += (2 * Math.PI * currentRate * intervalMs) / 60000;
    t += intervalMs;
  }
  return samples;
};
