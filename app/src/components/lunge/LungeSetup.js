import { useTranslation } from 'react-i18next';
import { useSetting } from '../../hooks/data/useSetting.js';
import { RideableHorsesLoader } from '../horses/RideableHorsesLoader.js';
import { LungeSetupForm } from './LungeSetupForm.js';

const DEFAULT_SETTINGS = {
  horseId: null,
  intervalS: 300,
  totalS: 1200,
  firstRein: 'left',
};

/** Opens with the settings of the previous session; `horseId` overrides its horse. */
export const LungeSetup = ({ horseId }) => {
  const { t } = useTranslation('lunge');
  const {
    value: settings,
    setValue: saveSettings,
    isLoading,
  } = useSetting('lunge.lastSettings', DEFAULT_SETTINGS);

  if (isLoading) {
    return null;
  }
  return (
    <RideableHorsesLoader
      title={t('title')}
      emptyMessage={t('needsHorse')}
      preferredHorseId={horseId ?? settings.horseId}
    >
      {({ horses, defaultHorseId }) => (
        <LungeSetupForm
          horses={horses}
          defaultValues={{
            ...settings,
            horseId: defaultHorseId,
            totalMin: Number((settings.totalS / 60).toFixed(2)),
          }}
          onSettingsChosen={saveSettings}
        />
      )}
    </RideableHorsesLoader>
  );
};
