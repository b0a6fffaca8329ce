import { MINUTE_MS, toSastDate } from '@hoofspoor/shared/dates.js';
import { useQuery } from '@tanstack/react-query';
import { LOCAL_QUERY_KEY } from '../store/queryCache.js';

const getSastToday = () => toSastDate(Date.now());

/** The date in South Africa, read again every minute and when the app gains focus. */
export const useSastToday = () =>
  useQuery({
    queryKey: [LOCAL_QUERY_KEY, 'sastToday'],
    queryFn: getSastToday,
    initialData: getSastToday,
    staleTime: 0,
    refetchInterval: MINUTE_MS,
  }).data;
