import { rideType } from '@hoofspoor/shared/rides.js';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../hooks/data/useRecords.js';
import { Section, Stack } from '../index.js';
import { RideSummaryRow } from '../rides/RideSummaryRow.js';

const RECENT_RIDE_COUNT = 5;

export const TrailRidesSection = ({ trailId }) => {
  const { t } = useTranslation('trails');
  const { records: rides } = useRecords(rideType, {
    index: 'byTrail',
    prefix: [trailId],
    isDescending: true,
    limit: RECENT_RIDE_COUNT,
  });
  if (rides.length === 0) {
    return null;
  }
  return (
    <Section title={t('detail.recentRides')}>
      <Stack gap="sm">
        {rides.map(ride => (
          <RideSummaryRow key={ride.id} ride={ride} />
        ))}
      </Stack>
    </Section>
  );
};
