import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeatureGate } from '../../hooks/plans/useFeatureGate.js';
import { useRideDraftActions } from '../../hooks/rides/useRideDrafts.js';
import { PillButton } from '../index.js';
import { SaveTrailSheet } from '../trails/SaveTrailSheet.js';

export const ImportActions = ({
  selection: { name, route, track, duplicate },
}) => {
  const { t } = useTranslation('gpx');
  const navigation = useNavigation();
  const { isUnlocked, guardAction } = useFeatureGate('trails');
  const { createDraft } = useRideDraftActions();
  const [isSavingTrail, setIsSavingTrail] = useState(false);

  const importRide = async () => {
    await createDraft({ track, source: 'imported' });
    navigation.replace('UnsavedRides');
  };

  return (
    <>
      {track && (
        <PillButton
          variant={duplicate ? 'secondary' : 'primary'}
          label={t(duplicate ? 'import.asRideAgain' : 'import.asRide')}
          onPress={importRide}
        />
      )}
      <PillButton
        variant={track ? 'secondary' : 'primary'}
        icon={isUnlocked ? undefined : Lock}
        label={t('trails:saveAsTrail')}
        onPress={guardAction(() => setIsSavingTrail(true))}
      />
      {isSavingTrail && (
        <SaveTrailSheet
          route={route}
          defaultName={name}
          onSaved={trail =>
            navigation.replace('TrailDetail', { trailId: trail.id })
          }
          onClose={() => setIsSavingTrail(false)}
        />
      )}
    </>
  );
};
