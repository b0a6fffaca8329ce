import {
  canAddHealthRecord,
  isHealthUnlocked,
} from '@hoofspoor/shared/health/records.js';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/account/useAccount.js';
import { useDueCare } from '../../hooks/health/useReminders.js';
import { AppText, PillButton, Section, TileGrid } from '../index.js';
import { CareTile } from './CareTile.js';

/** The care that is due for one horse, on its profile. */
export const CareSection = ({ horse }) => {
  const { t } = useTranslation('health');
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { open: openReminders, isLoading } = useDueCare([horse.id]);

  if (isLoading || !isHealthUnlocked(user, horse)) {
    return null;
  }
  return (
    <Section
      title={t('profile.title')}
      actionLabel={t('profile.history')}
      onAction={() => navigation.navigate('Health', { horseId: horse.id })}
    >
      {openReminders.length > 0 ? (
        <TileGrid>
          {openReminders.map(reminder => (
            <CareTile key={reminder.id} reminder={reminder} />
          ))}
        </TileGrid>
      ) : (
        <AppText tone="secondary">{t('profile.nothingDue')}</AppText>
      )}
      {canAddHealthRecord(user, horse) ? (
        <PillButton
          variant="secondary"
          icon={Plus}
          label={t('add')}
          onPress={() =>
            navigation.navigate('HealthForm', { horseIds: [horse.id] })
          }
        />
      ) : null}
    </Section>
  );
};
