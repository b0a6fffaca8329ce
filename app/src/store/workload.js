import { toLocalInstant } from '@hoofspoor/shared/dates.js';
import { lungeLogType } from '@hoofspoor/shared/lunge/logs.js';
import { rideType } from '@hoofspoor/shared/rides.js';
import {
  computeWeeklyWorkload,
  listWorkloadWeekStarts,
} from '@hoofspoor/shared/workload.js';

export const loadWorkload = async (store, { horseId, today }) => {
  const [firstDate] = listWorkloadWeekStarts(today);
  const query = { index: 'byHorse', prefix: [horseId] };
  const [rides, lungeLogs] = await Promise.all([
    store.listRecords(rideType, { ...query, from: toLocalInstant(firstDate) }),
    store.listRecords(lungeLogType, { ...query, from: firstDate }),
  ]);
  return computeWeeklyWorkload({ rides, lungeLogs, today });
};
