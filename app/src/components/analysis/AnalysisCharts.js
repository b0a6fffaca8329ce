import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatStopwatch } from '../../utils/format.js';
import { Card, LineChart } from '../index.js';
import { buildChartDefinitions } from './chartDefinitions.js';

const CHART_HEIGHT = 112;
// Equal axes keep the shared cursor in one column down the screen.
const Y_AXIS_MIN_WIDTH = 42;

export const AnalysisCharts = ({ analysis, cursorS, onScrub }) => {
  const { t } = useTranslation('analysis');
  const charts = useMemo(
    () => buildChartDefinitions(analysis, t),
    [analysis, t],
  );

  return charts.map(chart => (
    <Card key={chart.title}>
      <LineChart
        {...chart}
        height={CHART_HEIGHT}
        yAxisMinWidth={Y_AXIS_MIN_WIDTH}
        formatX={formatStopwatch}
        cursorX={cursorS}
        onScrub={onScrub}
      />
    </Card>
  ));
};
