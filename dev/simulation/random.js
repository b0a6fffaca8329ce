const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** A seeded Lehmer generator: one `seed` always gives the same sequence. */
export const createRandom = seed => {
  let state = 1 + ((Math.abs(seed) * 2654435761) % (MODULUS - 1));
  const sampleUniform = () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
  return {
    sampleBetween: (min, max) => min + (max - min) * sampleUniform(),
    sampleNormal: deviation =>
      deviation *
      Math.sqrt(-2 * Math.log(sampleUniform())) *
      Math.cos(2 * Math.PI * sampleUniform()),
  };
};

/** Returns a sampler of a Gauss-Markov process that steps once a second. */
export const createCorrelatedNoise = (random, { deviation, timeConstantS }) => {
  const correlation = Math.exp(-1 / timeConstantS);
  const stepDeviation = deviation * Math.sqrt(1 - correlation ** 2);
  let value = random.sampleNormal(deviation);
  return () => {
    value = correlation * value + random.sampleNormal(stepDeviation);
    return value;
  };
};
