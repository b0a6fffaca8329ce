import { addDaysToDate } from '@hoofspoor/shared/dates.js';
import { WORKLOAD_WEEK_COUNT } from '@hoofspoor/shared/workload.js';
import { mean, sum } from 'd3-array';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { kindColors } from '../../constants/theme.js';
import { useWorkload } from '../../hooks/training/useWorkload.js';
import {
  formatDateRange,
  formatDayMonth,
  formatDecimal,
  formatDistance,
  formatDuration,
} from '../../utils/format.js';
import {
  AppText,
  BarChart,
  Card,
  FigureRow,
  Section,
  SegmentedControl,
} from '../index.js';

// Chart values are minutes and kilometres, so that the axis has round ticks.
const METRICS = {
  time: {
    kinds: ['ride', 'lunge'],
    getValues: week => ({
      ride: week.rideDurationS / 60,
      lunge: week.lungeDurationS / 60,
    }),
    formatValue: minutes => formatDuration(minutes * 60),
  },
  distance: {
    kinds: ['ride'],
    getValues: week => ({ ride: week.distanceM / 1000 }),
    formatValue: kilometres => formatDistance(kilometres * 1000),
  },
};

const WorkloadChart = ({ weeks }) => {
  const { t } = useTranslation('lunge');
  const [metric, setMetric] = useState('time');
  const { kinds, getValues, formatValue } = METRICS[metric];
  const totals = weeks.map(week => sum(Object.values(getValues(week))));

  return (
    <>
      <SegmentedControl
        label={t('workload.title')}
        options={Object.keys(METRICS).map(value => ({
          value,
          label: t(`workload.${value}.name`),
        }))}
        value={metric}
        onChange={setMetric}
      />
      <FigureRow
        figures={[
          { label: t('workload.thisWeek'), value: formatValue(totals.at(-1)) },
          {
            label: t('workload.average', { weeks: WORKLOAD_WEEK_COUNT }),
            value: formatValue(mean(totals)),
          },
        ]}
      />
      <BarChart
        title={t(`workload.${metric}.chart`)}
        series={kinds.map(kind => ({
          key: kind,
          label: t(`workload.kinds.${kind}`),
          color: kindColors[kind],
        }))}
        groups={weeks.map(week => ({
          label: formatDayMonth(week.weekStart),
          title: formatDateRange(
            week.weekStart,
            addDaysToDate(week.weekStart, 6),
          ),
          values: getValues(week),
        }))}
        formatValue={formatValue}
        formatYTick={tick => formatDecimal(tick)}
        height={120}
      />
    </>
  );
};

export const WorkloadSection = ({ horse }) => {
  const { t } = useTranslation('lunge');
  const { weeks, isLoading } = useWorkload(horse.id);

  if (isLoading) {
    return null;
  }
  const hasWork = weeks.some(
    week => week.rideDurationS + week.lungeDurationS > 0,
  );
  return (
    <Section title={t('workload.title')}>
      <Card testID="workload">
        {hasWork ? (
          <WorkloadChart weeks={weeks} />
        ) : (
          <AppText tone="secondary">
            {t('workload.empty', { weeks: WORKLOAD_WEEK_COUNT })}
          </AppText>
        )}
      </Card>
    </Section>
  );
};
