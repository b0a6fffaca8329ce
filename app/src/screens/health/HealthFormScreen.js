import { useTranslation } from 'react-i18next';
import { NewHealthForm } from '../../components/health/NewHealthForm.js';
import { LoadingState, Screen } from '../../components/index.js';
import { LockedState } from '../../components/plans/LockedState.js';
import { useFeatureGate } from '../../hooks/plans/useFeatureGate.js';
import { useCareHorses } from '../../hooks/health/useHealthRecords.js';

export const HealthFormScreen = ({ route }) => {
  const { t } = useTranslation('health');
  const { horses, isLoading } = useCareHorses();
  const { isUnlocked } = useFeatureGate('health');

  if (isLoading) {
    return (
      <Screen>
        <LoadingState />
      </Screen>
    );
  }
  if (!isUnlocked && horses.length === 0) {
    return (
      <Screen title={t('form.title')}>
        <LockedState
          feature="health"
          title={t('locked.title')}
          message={t('locked.message')}
        />
      </Screen>
    );
  }
  return <NewHealthForm horses={horses} {...route.params} />;
};
