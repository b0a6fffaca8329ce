import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatStopwatch } from '../../utils/format.js';
import { Card, LineChart } from '../index.js';
import { buildChartDefinitions } from './chartDefinitions.js';

const CHART_HEIGHT = 112;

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
        formatX={formatStopwatch}
        cursorX={cursorS}
        onScrub={onScrub}
      />
    </Card>
  ));
};
