import { outingType } from '@hoofspoor/shared/outings.js';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { VaccinationCheck } from '../../components/health/VaccinationCheck.js';
import { IconButton, PillButton, Screen } from '../../components/index.js';
import { PackingListCard } from '../../components/outings/PackingListCard.js';
import { ReadinessAdvice } from '../../components/outings/ReadinessAdvice.js';
import { ReadinessCard } from '../../components/outings/ReadinessCard.js';
import { ReadOnlyBanner } from '../../components/plans/ReadOnlyBanner.js';
import { RecordLoader } from '../../components/records/RecordLoader.js';
import { useConfirmedDelete } from '../../hooks/data/useConfirmedDelete.js';
import { useFeatureGate } from '../../hooks/plans/useFeatureGate.js';
import { useVaccinationWarnings } from '../../hooks/health/useHealthRecords.js';
import { useHorses } from '../../hooks/horses/useHorses.js';
import { useToday } from '../../hooks/useToday.js';
import { formatRelativeDay, joinDetails } from '../../utils/format.js';
import { formatOutingType } from '../../utils/outingText.js';

const OutingResult = ({ outing, navigation }) => {
  const { t } = useTranslation('outings');
  const { guardAction } = useFeatureGate('outings');
  const confirmDelete = useConfirmedDelete(outingType);
  const horse = useHorses().horsesById.get(outing.horseId);
  const today = useToday();
  const { warnings, isLoading } = useVaccinationWarnings(
    outing.horseId,
    outing.date,
  );
  const hasVaccinationCheck =
    Boolean(horse) && outing.date >= today && !isLoading;

  const openForm = guardAction(step =>
    navigation.navigate('OutingForm', { outingId: outing.id, step }),
  );

  const deleteOuting = () =>
    confirmDelete(outing, {
      title: t('delete.title'),
      message: t('delete.message'),
      onDeleted: () => navigation.goBack(),
    });

  return (
    <Screen
      title={formatOutingType(outing)}
      subtitle={joinDetails([
        horse?.name,
        formatRelativeDay(outing.date),
        outing.venue,
      ])}
      actions={
        <IconButton
          icon={Pencil}
          label={t('edit')}
          onPress={() => openForm('details')}
        />
      }
    >
      <ReadOnlyBanner feature="outings" />
      <ReadinessCard
        score={outing.score}
        vaccinationWarningCount={hasVaccinationCheck ? warnings.length : 0}
        onReassess={() => openForm('readiness')}
      />
      <PackingListCard outing={outing} />
      <ReadinessAdvice answers={outing.answers} />
      {hasVaccinationCheck ? (
        <VaccinationCheck horse={horse} date={outing.date} />
      ) : null}
      <PillButton
        variant="danger"
        icon={Trash}
        label={t('delete.action')}
        onPress={deleteOuting}
      />
    </Screen>
  );
};

export const OutingScreen = ({ navigation, route }) => (
  <RecordLoader recordType={outingType} id={route.params.outingId}>
    {outing => <OutingResult outing={outing} navigation={navigation} />}
  </RecordLoader>
);
