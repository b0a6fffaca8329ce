import { isUsableFix } from '@hoofspoor/shared/track/fixFilter.js';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useTranslation } from 'react-i18next';
import {
  useRecording,
  useRecordingTime,
} from '../../hooks/rides/useRecorder.js';
import { Badge } from '../index.js';

const MAX_FIX_AGE_MS = 10000;
const GOOD_ACCURACY_M = 12;
const QUALITY_TONES = {
  good: 'success',
  fair: 'warning',
  poor: 'danger',
  searching: 'neutral',
};

const getGpsQuality = (lastFix, nowT) => {
  if (!lastFix || nowT - lastFix.t > MAX_FIX_AGE_MS) {
    return 'searching';
  }
  if (!isUsableFix(lastFix)) {
    return 'poor';
  }
  return lastFix.accuracyM <= GOOD_ACCURACY_M ? 'good' : 'fair';
};

export const GpsBadge = () => {
  const { t } = useTranslation('rides');
  const lastFix = useRecording(recording => recording.lastFix);
  const quality = getGpsQuality(lastFix, useRecordingTime());
  return (
    <Badge
      icon={LocateFixed}
      tone={QUALITY_TONES[quality]}
      label={t(`gps.${quality}`)}
    />
  );
};
