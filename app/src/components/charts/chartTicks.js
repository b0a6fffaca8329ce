export const Y_TICK_COUNT = 4;

/** Returns the scale's ticks, without fractional ones when all `values` are integers. */
export const listYTicks = (yScale, values) => {
  const ticks = yScale.ticks(Y_TICK_COUNT);
  const hasOnlyIntegers = values
    .filter(Number.isFinite)
    .every(Number.isInteger);
  return hasOnlyIntegers ? ticks.filter(Number.isInteger) : ticks;
};
