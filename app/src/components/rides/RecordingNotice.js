import { useTranslation } from 'react-i18next';
import { useRecorder, useRecording } from '../../hooks/rides/useRecorder.js';
import { Banner } from '../index.js';

const selectNoticeName = ({ status, hasStorageError, locationErrorCode }) => {
  if (hasStorageError) {
    return 'storageError';
  }
  if (status === 'interrupted') {
    return 'interrupted';
  }
  return locationErrorCode ? 'locationError' : null;
};

export const RecordingNotice = () => {
  const { t } = useTranslation('rides');
  const { restartLocation } = useRecorder();
  const noticeName = useRecording(selectNoticeName);
  return noticeName ? (
    <Banner
      tone={noticeName === 'storageError' ? 'danger' : 'warning'}
      message={t(`notices.${noticeName}`)}
      actionLabel={t('actions.retry')}
      onAction={noticeName === 'locationError' ? restartLocation : undefined}
    />
  ) : null;
};
