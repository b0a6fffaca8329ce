import { outingType } from '@hoofspoor/shared/outings.js';
import { usePagedRecords, useRecords } from '../data/useRecords.js';
import { useToday } from '../useToday.js';

const RECENT_OUTING_COUNT = 30;

export const useOutings = () => {
  const today = useToday();
  const upcoming = useRecords(outingType, { index: 'byDate', from: today });
  const past = usePagedRecords(outingType, {
    index: 'byDate',
    before: today,
    isDescending: true,
  });
  return {
    upcomingOutings: upcoming.records,
    pastOutings: past.records,
    isLoading: upcoming.isLoading || past.isLoading,
    loadMore: past.loadMore,
  };
};

export const useRecentVenues = () => {
  const { records } = useRecords(outingType, {
    index: 'byDate',
    isDescending: true,
    limit: RECENT_OUTING_COUNT,
  });
  return records.map(outing => outing.venue);
};
