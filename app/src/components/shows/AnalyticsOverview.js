import { addMonthsToDate, getMonthStart } from '@hoofspoor/shared/dates.js';
import { PERIOD_MONTH_COUNT } from '@hoofspoor/shared/shows/analytics.js';
import { range, rollup } from 'd3-array';
import { useTranslation } from 'react-i18next';
import { formatMonth } from '../../utils/format.js';
import { BarChart, Card, ColorDot, ListGroup } from '../index.js';
import { getDisciplineColor } from './disciplineColors.js';
import { PlacingTotalsCard } from './PlacingTotalsCard.js';
import { ResultGroupRow } from './ResultGroupRow.js';

const listMonthGroups = (starts, firstDate) => {
  const countsByMonth = rollup(
    starts,
    entries => entries.length,
    entry => getMonthStart(entry.date),
    entry => entry.discipline,
  );
  return range(PERIOD_MONTH_COUNT).map(index => {
    const monthStart = addMonthsToDate(firstDate, index);
    return {
      label: formatMonth(monthStart, { isShort: true }),
      title: formatMonth(monthStart),
      values: Object.fromEntries(countsByMonth.get(monthStart) ?? []),
    };
  });
};

export const AnalyticsOverview = ({
  starts,
  disciplines,
  firstDate,
  onSelectDiscipline,
}) => {
  const { t } = useTranslation('shows');
  const series = disciplines.map(key => ({
    key,
    label: t(`disciplines.${key}`),
    color: getDisciplineColor(key),
  }));
  return (
    <>
      <PlacingTotalsCard starts={starts} />
      <ListGroup>
        {series.map(({ key, label, color }) => (
          <ResultGroupRow
            key={key}
            title={label}
            leading={<ColorDot color={color} />}
            starts={starts.filter(entry => entry.discipline === key)}
            onPress={() => onSelectDiscipline(key)}
          />
        ))}
      </ListGroup>
      <Card>
        <BarChart
          title={t('analytics.monthlyStarts')}
          series={series}
          groups={listMonthGroups(starts, firstDate)}
        />
      </Card>
    </>
  );
};
