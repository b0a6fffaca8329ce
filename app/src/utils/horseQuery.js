/** Selects the `byHorse` index for one horse, or `byDate` when `horseId` is absent. */
export const buildHorseQuery = horseId =>
  horseId ? { index: 'byHorse', prefix: [horseId] } : { index: 'byDate' };
