import { HOUR_MS } from '@hoofspoor/shared/dates.js';
import { computeManualFigures, rideType } from '@hoofspoor/shared/rides.js';
import { useTranslation } from 'react-i18next';
import { ManualRideForm } from '../../components/rides/ManualRideForm.js';
import { useCurrentUser } from '../../hooks/account/useAccount.js';
import { useRecordActions } from '../../hooks/data/useRecordActions.js';

export const ManualRideScreen = ({ navigation, route }) => {
  const { t } = useTranslation('rides');
  const user = useCurrentUser();
  const { createRecord } = useRecordActions(rideType);

  const createRide = async values => {
    const ride = await createRecord(
      { ...values, source: 'manual' },
      {
        localFields: {
          ...computeManualFigures(values),
          userId: user.id,
          route: [],
        },
      },
    );
    navigation.replace('RideDetail', { rideId: ride.id });
  };

  return (
    <ManualRideForm
      ride={{ horseId: route.params?.horseId, startedAt: Date.now() - HOUR_MS }}
      title={t('manual.title')}
      submitLabel={t('save.title')}
      onSubmit={createRide}
    />
  );
};
