import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useArenas } from '../../hooks/stable/useArenas.js';
import { useFeatureGate } from '../../hooks/plans/useFeatureGate.js';
import { useSelectedDate } from '../../hooks/useSelectedDate.js';
import { PillButton, Row } from '../index.js';

export const ArenaActions = ({ stable }) => {
  const { t } = useTranslation('arenas');
  const navigation = useNavigation();
  const { guardAction } = useFeatureGate('stable');
  const { arenas } = useArenas(stable.id);
  const [date] = useSelectedDate();

  const openForm = kind =>
    navigation.navigate('ArenaBookingForm', {
      stableId: stable.id,
      defaultValues: { kind, date, arenaId: arenas[0].id },
    });

  if (arenas.length === 0) {
    return null;
  }
  return (
    <Row>
      {stable.isManager ? (
        <PillButton
          isFlexible
          variant="secondary"
          label={t('block.add')}
          onPress={guardAction(() => openForm('block'))}
        />
      ) : null}
      <PillButton
        isFlexible
        label={t('booking.add')}
        onPress={() => openForm('booking')}
      />
    </Row>
  );
};
