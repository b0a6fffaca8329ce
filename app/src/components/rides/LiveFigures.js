import { KMH_PER_MS } from '@hoofspoor/shared/track/geometry.js';
import { calculateAverageSpeedKmh } from '@hoofspoor/shared/track/summary.js';
import { useTranslation } from 'react-i18next';
import {
  useRecording,
  useRecordingDurationS,
} from '../../hooks/useRecorder.js';
import { formatKilometres, formatStopwatch } from '../../utils/format.js';
import { FigureRow } from '../index.js';

export const LiveFigures = () => {
  const { t } = useTranslation('rides');
  const { distanceM, speedMs } = useRecording();
  const durationS = useRecordingDurationS();

  return (
    <FigureRow
      testID="live-figures"
      size="regular"
      columnCount={2}
      figures={[
        { label: t('figures.duration'), value: formatStopwatch(durationS) },
        {
          label: t('figures.distance'),
          value: formatKilometres(distanceM, 2),
          unit: t('units.km'),
        },
        {
          label: t('figures.speed'),
          value: (speedMs * KMH_PER_MS).toFixed(1),
          unit: t('units.kmh'),
        },
        {
          label: t('figures.averageSpeed'),
          value: calculateAverageSpeedKmh(distanceM, durationS).toFixed(1),
          unit: t('units.kmh'),
        },
      ]}
    />
  );
};
