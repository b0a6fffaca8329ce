import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRidesSharedWithMe } from '../../hooks/groups/useSharedRides.js';
import { Section, Stack } from '../index.js';
import { SharedRideRow } from './SharedRideRow.js';

const PREVIEW_COUNT = 3;

export const SharedRidesSection = () => {
  const { t } = useTranslation('feed');
  const navigation = useNavigation();
  const { rides } = useRidesSharedWithMe();

  if (rides.length === 0) {
    return null;
  }
  return (
    <Section
      title={t('sharedWithYou.title')}
      actionLabel={t('actions.seeAll')}
      onAction={() => navigation.navigate('SharedRides')}
    >
      <Stack gap="sm">
        {rides.slice(0, PREVIEW_COUNT).map(ride => (
          <SharedRideRow key={ride.id} ride={ride} />
        ))}
      </Stack>
    </Section>
  );
};
