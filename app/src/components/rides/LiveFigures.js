import { KMH_PER_MS } from '@hoofspoor/shared/track/geometry.js';
import { calculateAverageSpeedKmh } from '@hoofspoor/shared/track/summary.js';
import { useTranslation } from 'react-i18next';
import {
  useRecording,
  useRecordingDurationS,
} from '../../hooks/rides/useRecorder.js';
import { formatKilometres, formatStopwatch } from '../../utils/format.js';
import { FigureRow } from '../index.js';

// From 10 hours or 100 km, a full-size figure is wider than its column.
const COMPACT_FROM_S = 10 * 3600;
const COMPACT_FROM_M = 100_000;

export const LiveFigures = () => {
  const { t } = useTranslation('rides');
  const { distanceM, speedMs } = useRecording();
  const durationS = useRecordingDurationS();
  const time = formatStopwatch(durationS);
  const distance = formatKilometres(distanceM, 2);
  const isCompact = durationS >= COMPACT_FROM_S || distanceM >= COMPACT_FROM_M;

  return (
    <FigureRow
      testID="live-figures"
      columnCount={2}
      size={isCompact ? 'small' : 'regular'}
      figures={[
        { label: t('figures.duration'), value: time },
        { label: t('figures.distance'), value: distance, unit: t('units.km') },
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
