import { sum } from 'd3-array';
import { useTranslation } from 'react-i18next';
import { formatKilometres } from '../../utils/format.js';
import { AppText, Card, FigureRow } from '../index.js';

const formatHoursAndMinutes = durationS => {
  const minuteCount = Math.round(durationS / 60);
  return `${Math.floor(minuteCount / 60)}:${String(minuteCount % 60).padStart(2, '0')}`;
};

export const WeekTotalsCard = ({ items }) => {
  const { t } = useTranslation('dashboard');
  const sumTotal = field => sum(items, item => item.totals?.[field]);
  const teamRideCount = sumTotal('teamRideCount');
  return (
    <Card isDark testID="week-totals">
      <FigureRow
        figures={[
          { label: t('totals.rides'), value: String(sumTotal('rideCount')) },
          {
            label: t('totals.distance'),
            value: formatKilometres(sumTotal('distanceM')),
            unit: t('units.km'),
          },
          {
            label: t('totals.time'),
            value: formatHoursAndMinutes(sumTotal('durationS')),
            unit: t('units.h'),
          },
        ]}
      />
      {teamRideCount > 0 ? (
        <AppText variant="caption" tone="secondary">
          {t('totals.teamRides', { count: teamRideCount })}
        </AppText>
      ) : null}
    </Card>
  );
};
