import { memo, useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatStopwatch } from '../../utils/format.js';
import { Card, LineChart } from '../index.js';
import { buildChartDefinitions } from './chartDefinitions.js';

const CHART_HEIGHT = 112;
// Equal axes keep the shared cursor in one column down the screen.
const Y_AXIS_MIN_WIDTH = 42;

const ChartCard = memo(({ chart, cursorS, onScrub }) => (
  <Card>
    <LineChart
      {...chart}
      height={CHART_HEIGHT}
      yAxisMinWidth={Y_AXIS_MIN_WIDTH}
      formatX={formatStopwatch}
      cursorX={cursorS}
      onScrub={targetS => onScrub({ chartTitle: chart.title, targetS })}
    />
  </Card>
));

export const AnalysisCharts = ({
  analysis,
  cursorS,
  scrubbedTitle,
  onScrub,
}) => {
  const { t } = useTranslation('analysis');
  const charts = useMemo(
    () => buildChartDefinitions(analysis, t),
    [analysis, t],
  );
  // The touched chart follows the finger; the others render when there is time.
  const deferredCursorS = useDeferredValue(cursorS);

  return charts.map(chart => (
    <ChartCard
      key={chart.title}
      chart={chart}
      cursorS={chart.title === scrubbedTitle ? cursorS : deferredCursorS}
      onScrub={onScrub}
    />
  ));
};
