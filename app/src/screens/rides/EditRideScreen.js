import { computeManualFigures, rideType } from '@hoofspoor/shared/rides.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordLoader } from '../../components/records/RecordLoader.js';
import { ManualRideForm } from '../../components/rides/ManualRideForm.js';
import { RideDetailsForm } from '../../components/rides/RideDetailsForm.js';
import { useRecordActions } from '../../hooks/data/useRecordActions.js';

const EditRideForm = ({ ride, onSaved }) => {
  const { t } = useTranslation('rides');
  const { updateRecord } = useRecordActions(rideType);
  // Changes are measured against this copy, so an edit that syncs in is not reverted.
  const [openedRide] = useState(ride);
  const isManual = ride.source === 'manual';
  const RideForm = isManual ? ManualRideForm : RideDetailsForm;

  const updateRide = async values => {
    await updateRecord(openedRide, values, {
      localFields: isManual ? computeManualFigures(values) : {},
    });
    onSaved();
  };

  return (
    <RideForm
      ride={openedRide}
      title={t('detail.edit')}
      onSubmit={updateRide}
    />
  );
};

export const EditRideScreen = ({ navigation, route }) => (
  <RecordLoader recordType={rideType} id={route.params.rideId}>
    {ride => <EditRideForm ride={ride} onSaved={() => navigation.goBack()} />}
  </RecordLoader>
);
