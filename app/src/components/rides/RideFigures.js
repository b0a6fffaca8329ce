import { calculateAverageSpeedKmh } from '@hoofspoor/shared/track/summary.js';
import { useTranslation } from 'react-i18next';
import { formatKilometres, formatStopwatch } from '../../utils/format.js';
import { FigureRow } from '../index.js';

/** Distance, time and average speed. A route without times omits `durationS`. */
export const RideFigures = ({ distanceM, durationS }) => {
  const { t } = useTranslation('rides');
  const hasDistance = distanceM > 0;
  const hasDuration = durationS !== undefined;

  return (
    <FigureRow
      testID="ride-figures"
      figures={[
        hasDistance && {
          label: t('figures.distance'),
          value: formatKilometres(distanceM),
          unit: t('units.km'),
        },
        hasDuration && {
          label: t('figures.duration'),
          value: formatStopwatch(durationS),
        },
        hasDistance &&
          hasDuration && {
            label: t('figures.averageSpeed'),
            value: calculateAverageSpeedKmh(distanceM, durationS).toFixed(1),
            unit: t('units.kmh'),
          },
      ]}
    />
  );
};
