import { i18n } from '../i18n/i18n.js';
import { formatDuration } from './format.js';

/** Unlike formatDuration, keeps the seconds: 90 gives "1 min 30 s". */
export const formatExactDuration = durationS => {
  const seconds = durationS % 60;
  return durationS > 60 && seconds > 0
    ? `${formatDuration(durationS - seconds)} ${formatDuration(seconds)}`
    : formatDuration(durationS);
};

export const formatLungeInterval = ({ intervalS }) =>
  intervalS === null
    ? null
    : i18n.t('lunge:log.intervals', {
        duration: formatExactDuration(intervalS),
      });
