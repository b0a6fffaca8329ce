import {
  canAddHealthRecord,
  getSeriesKey,
  healthRecordType,
} from '@hoofspoor/shared/health/records.js';
import { listVaccinationWarnings } from '@hoofspoor/shared/health/vaccinationWarnings.js';
import { index } from 'd3-array';
import { useMemo } from 'react';
import { listLatestCare } from '../../store/health/careQueries.js';
import { useCurrentUser } from '../account/useAccount.js';
import { useHorses } from '../horses/useHorses.js';
import { usePagedRecords, useRecords } from '../data/useRecords.js';
import { useStoreQuery } from '../data/useStoreQuery.js';

const RECENT_RECORD_COUNT = 60;

/** One horse's records, newest first. A null `kind` selects every kind. */
export const useHealthTimeline = (horseId, kind) =>
  usePagedRecords(healthRecordType, {
    index: kind ? 'byHorseAndKind' : 'byHorse',
    prefix: kind ? [horseId, kind] : [horseId],
    isDescending: true,
  });

/** The horses for which the user may add a health record. */
export const useCareHorses = () => {
  const user = useCurrentUser();
  const { horses, isLoading } = useHorses();
  return {
    horses: horses.filter(horse => canAddHealthRecord(user, horse)),
    isLoading,
  };
};

/** Returns a function that finds the record whose reminder a new record would replace. */
export const useFindPreviousRecord = () => {
  const { data } = useStoreQuery({
    key: ['latestCare'],
    topics: [healthRecordType],
    load: listLatestCare,
  });
  const recordsBySeries = useMemo(
    () => index(data ?? [], getSeriesKey),
    [data],
  );
  return values => {
    const latestRecord = recordsBySeries.get(getSeriesKey(values));
    return latestRecord && latestRecord.date <= values.date
      ? latestRecord
      : null;
  };
};

/** The products and practitioners that were last entered for the same care. */
export const useCareSuggestions = ({ kind, disease }) => {
  const { records } = useRecords(healthRecordType, {
    index: 'byKind',
    prefix: [kind],
    isDescending: true,
    limit: RECENT_RECORD_COUNT,
  });
  return {
    products: records
      .filter(record => record.disease === disease)
      .flatMap(record => record.product ?? []),
    practitioners: records.flatMap(record => record.practitioner ?? []),
  };
};

export const useVaccinationWarnings = (horseId, date) => {
  const { records, isLoading } = useRecords(healthRecordType, {
    index: 'byHorseAndKind',
    prefix: [horseId, 'vaccination'],
  });
  return { warnings: listVaccinationWarnings(records, date), isLoading };
};
