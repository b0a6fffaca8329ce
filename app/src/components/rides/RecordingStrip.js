import { useTranslation } from 'react-i18next';
import {
  useRecording,
  useRecordingDurationS,
} from '../../hooks/rides/useRecorder.js';
import { formatDistance, formatStopwatch } from '../../utils/format.js';
import { TabBarStrip } from '../extensions/TabBarStrip.js';

const ActiveRecordingStrip = () => {
  const { t } = useTranslation('rides');
  const { status, distanceM } = useRecording();
  const durationS = useRecordingDurationS();

  return (
    <TabBarStrip
      screen="Record"
      isActive={status === 'recording'}
      title={t(`statuses.${status}`)}
      value={`${formatDistance(distanceM, 2)} · ${formatStopwatch(durationS)}`}
    />
  );
};

/** Leads back to a ride in progress from any tab. */
export const RecordingStrip = () => {
  const isIdle = useRecording(({ status }) => status === 'idle');
  return isIdle ? null : <ActiveRecordingStrip />;
};
