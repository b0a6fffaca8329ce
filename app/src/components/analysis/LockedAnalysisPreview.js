import Lock from 'lucide-react-native/icons/lock';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, sizes } from '../../constants/theme.js';
import { isPointDefined } from '../charts/chartPoints.js';
import { LinePlot } from '../charts/LinePlot.js';
import { useLineScales } from '../charts/useLineScales.js';
import { AppText, Card, Row } from '../index.js';
import { LockedState } from '../plans/LockedState.js';
import { buildChartDefinitions } from './chartDefinitions.js';

const PLOT_HEIGHT = 44;
const NO_TICKS = [];

/** The outline of one of the ride's own charts, without figures. */
const PreviewRow = ({ chart }) => {
  const { title, points, color, yDomain, shape = 'smooth' } = chart;
  const [width, setWidth] = useState(0);
  const plotProps = { points, width, height: PLOT_HEIGHT };
  const scales = useLineScales({ ...plotProps, yDomain, yTicks: NO_TICKS });

  return (
    <Row>
      <AppText variant="row" style={styles.title}>
        {title}
      </AppText>
      <View
        aria-hidden
        style={styles.plot}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
      >
        {width > 0 && (
          <LinePlot {...plotProps} {...scales} shape={shape} color={color} />
        )}
      </View>
      <Lock size={sizes.icon} color={colors.onDarkSecondary} />
    </Row>
  );
};

export const LockedAnalysisPreview = ({ analysis }) => {
  const { t } = useTranslation('analysis');
  const charts = useMemo(
    () =>
      buildChartDefinitions(analysis, t).filter(({ points }) =>
        points.some(isPointDefined),
      ),
    [analysis, t],
  );

  return (
    <>
      <Card gap="xs" testID="analysis-preview">
        {charts.map(chart => (
          <PreviewRow key={chart.title} chart={chart} />
        ))}
      </Card>
      <LockedState
        isCompact
        feature="rideAnalysis"
        title={t('locked.title')}
        message={t('locked.message')}
      />
    </>
  );
};

const styles = StyleSheet.create({
  title: { flex: 1 },
  plot: { flex: 2, height: PLOT_HEIGHT, opacity: 0.55, overflow: 'hidden' },
});
