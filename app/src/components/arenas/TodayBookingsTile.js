import { toSastTime } from '@hoofspoor/shared/dates.js';
import Fence from 'lucide-react-native/icons/fence';
import { useTranslation } from 'react-i18next';
import { useDayBookings } from '../../hooks/stable/useArenas.js';
import { useOpenStableTab } from '../../hooks/stable/useStableTab.js';
import { useSastToday } from '../../hooks/useToday.js';
import { StatusTile } from '../index.js';

export const TodayBookingsTile = ({ stable }) => {
  const { t } = useTranslation('arenas');
  const openArenasTab = useOpenStableTab(stable.id, 'arenas');
  const { bookings } = useDayBookings(stable.id, useSastToday());
  const riderBookings = bookings.filter(({ kind }) => kind === 'booking');
  const nextBooking = riderBookings.find(
    ({ startsAt }) => Date.parse(startsAt) > Date.now(),
  );

  return (
    <StatusTile
      icon={Fence}
      tone="accent"
      title={t('today.title')}
      value={t('today.count', { count: riderBookings.length })}
      detail={
        nextBooking
          ? t('today.next', {
              time: toSastTime(nextBooking.startsAt),
              name: nextBooking.userName,
            })
          : t('today.noneLeft')
      }
      onPress={openArenasTab}
    />
  );
};
