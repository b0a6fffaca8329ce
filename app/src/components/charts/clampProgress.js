/** Limits `progress` to 0–1. NaN, as from 0 / 0, counts as 0. */
export const clampProgress = progress =>
  Math.min(1, Math.max(0, progress || 0));
