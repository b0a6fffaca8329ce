import { GAITS } from '@hoofspoor/shared/track/gaits.js';
import { extent, nice } from 'd3-array';
import { chartColors } from '../../constants/theme.js';
import {
  formatGait,
  formatStride,
  formatTempo,
} from '../../utils/analysisText.js';
import { formatMetres, formatSpeed } from '../../utils/format.js';

const TICK_COUNT = 3;

/** Widens the axis to `minSpan`, so that noise in a steady value looks flat. */
const computeDomain = (points, minSpan) => {
  const [min = 0, max = 0] = extent(points, ({ y }) => y);
  const padding = Math.max(0, minSpan - (max - min)) / 2;
  const lowerBound = min < 0 ? min - padding : Math.max(0, min - padding);
  return nice(lowerBound, max + padding, TICK_COUNT);
};

/** Returns the `points` and `yDomain` of LineChart for one field of `series`. */
const buildChartData = (series, field, minSpan) => {
  const points = series.map(point => ({ x: point.elapsedS, y: point[field] }));
  return { points, yDomain: computeDomain(points, minSpan) };
};

export const buildSpeedChart = series => ({
  ...buildChartData(series, 'speedKmh', 6),
  color: chartColors.speed,
  formatY: formatSpeed,
});

/** Returns the LineChart props of the five analysis charts. */
export const buildChartDefinitions = ({ series, summary }, t) => [
  {
    testID: 'gait-chart',
    title: t('charts.gait'),
    summary: t('transitionCount', { count: summary.gaitChanges }),
    points: series.map(point => ({
      x: point.elapsedS,
      y: GAITS.indexOf(point.gait),
    })),
    yDomain: [0, GAITS.length - 1],
    yTicks: GAITS.map((_, index) => index),
    shape: 'step',
    color: chartColors.gait,
    formatY: index => formatGait(GAITS[index]),
    formatYTick: index => formatGait(GAITS[index]),
  },
  {
    testID: 'speed-chart',
    title: t('charts.speed'),
    summary: t('charts.topSpeed', { speed: formatSpeed(summary.maxSpeedKmh) }),
    ...buildSpeedChart(series),
  },
  {
    testID: 'tempo-chart',
    title: t('charts.tempo'),
    summary: t('charts.tempoUnit'),
    emptyMessage: t('charts.noMotion'),
    ...buildChartData(series, 'stridesPerMin', 20),
    color: chartColors.tempo,
    formatY: formatTempo,
  },
  {
    testID: 'stride-chart',
    title: t('charts.stride'),
    summary: t('charts.strideUnit'),
    emptyMessage: t('charts.noMotion'),
    ...buildChartData(series, 'strideM', 1),
    color: chartColors.stride,
    formatY: formatStride,
  },
  {
    testID: 'elevation-chart',
    title: t('charts.elevation'),
    summary:
      series.some(({ altM }) => altM !== null) &&
      t('charts.climb', { climb: formatMetres(summary.elevGainM) }),
    emptyMessage: t('charts.noElevation'),
    ...buildChartData(series, 'altM', 20),
    color: chartColors.elevation,
    formatY: formatMetres,
  },
];
