import { lungeLogType } from '@hoofspoor/shared/lunge/logs.js';
import { rideType } from '@hoofspoor/shared/rides.js';
import { loadWorkload } from '../../store/workload.js';
import { useStoreQuery } from '../data/useStoreQuery.js';
import { useToday } from '../useToday.js';

export const useWorkload = horseId => {
  const today = useToday();
  const { data, isLoading } = useStoreQuery({
    key: ['workload', horseId, today],
    topics: [rideType, lungeLogType],
    load: store => loadWorkload(store, { horseId, today }),
  });
  return { weeks: data, isLoading };
};
