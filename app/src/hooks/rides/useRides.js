import { addDaysToDate, toLocalInstant } from '@hoofspoor/shared/dates.js';
import { rideType } from '@hoofspoor/shared/rides.js';
import { useTranslation } from 'react-i18next';
import { useHorses } from '../horses/useHorses.js';
import { usePagedRecords } from '../data/useRecords.js';

const selectIndex = ({ horseId, isLessonOnly }) => {
  if (horseId) {
    return {
      index: isLessonOnly ? 'lessonsByHorse' : 'byHorse',
      prefix: [horseId],
    };
  }
  return { index: isLessonOnly ? 'lessonsByDate' : 'byDate' };
};

/** Pages rides, newest first. `firstDate` and `lastDate` are inclusive. */
export const useFilteredRides = ({ firstDate, lastDate, ...filter }) =>
  usePagedRecords(rideType, {
    ...selectIndex(filter),
    from: firstDate ? toLocalInstant(firstDate) : undefined,
    before: lastDate ? toLocalInstant(addDaysToDate(lastDate, 1)) : undefined,
    isDescending: true,
  });

/** `ride.horseName` can predate a rename, so the horse's own record comes first. */
export const useRideHorseName = ride => {
  const { t } = useTranslation('rides');
  const { horsesById, isLoading } = useHorses();
  return (
    horsesById.get(ride.horseId)?.name ??
    ride.horseName ??
    (isLoading ? '' : t('formerHorse'))
  );
};
