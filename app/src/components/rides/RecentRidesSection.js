import { hasHorsePermission } from '@hoofspoor/shared/horses.js';
import { rideType } from '@hoofspoor/shared/rides.js';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../hooks/data/useRecords.js';
import { buildHorseQuery } from '../../utils/horseQuery.js';
import { AppText, PillButton, Section, Stack } from '../index.js';
import { RideSummaryRow } from './RideSummaryRow.js';

const RECENT_RIDE_COUNT = 3;

/** The latest rides of `horse`, or of all horses. */
export const RecentRidesSection = ({ horse }) => {
  const { t } = useTranslation('rides');
  const navigation = useNavigation();
  const { records: rides, isLoading } = useRecords(rideType, {
    ...buildHorseQuery(horse?.id),
    isDescending: true,
    limit: RECENT_RIDE_COUNT,
  });

  if (isLoading) {
    return null;
  }
  return (
    <Section
      title={t('recent.title')}
      actionLabel={rides.length > 0 ? t('recent.seeAll') : undefined}
      onAction={() => navigation.navigate('Rides', { horseId: horse?.id })}
    >
      <Stack gap="sm">
        {rides.map(ride => (
          <RideSummaryRow key={ride.id} ride={ride} hasHorseName={!horse} />
        ))}
        {rides.length === 0 && (
          <AppText tone="secondary">{t('list.emptyMessage')}</AppText>
        )}
      </Stack>
      {horse && hasHorsePermission(horse, 'addRide') ? (
        <PillButton
          variant="secondary"
          icon={Plus}
          label={t('manual.title')}
          onPress={() =>
            navigation.navigate('ManualRide', { horseId: horse.id })
          }
        />
      ) : null}
    </Section>
  );
};
