import { max, min, sum } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme.js';
import { formatDecimal } from '../../utils/format.js';
import { Row } from '../layout/Row.js';
import { BarLabels } from './BarLabels.js';
import { BarPlot } from './BarPlot.js';
import { getSeriesValue, listBarSegments } from './barSegments.js';
import { ChartFrame } from './ChartFrame.js';
import { listYTicks, Y_TICK_COUNT } from './chartTicks.js';
import { ChartYAxis } from './ChartYAxis.js';
import { Legend } from './Legend.js';
import { ScrubArea } from './ScrubArea.js';

export const BarChart = ({
  title,
  series,
  groups,
  isGrouped = false,
  height = 160,
  formatValue = formatDecimal,
  formatYTick = formatValue,
  ...frameProps
}) => {
  const [width, setWidth] = useState(0);
  const [selectedIndex, setSelectedIndex] = useState(null);
  const selectedGroup = groups[selectedIndex];
  const segments = listBarSegments({ groups, series, isGrouped });
  const yDomain = [
    min(segments, ({ low }) => low),
    max(segments, ({ high }) => high),
  ];
  const yScale = scaleLinear(yDomain, [height - 1, spacing.sm]).nice(
    Y_TICK_COUNT,
  );
  const yTicks = listYTicks(
    yScale,
    segments.map(({ low, high }) => high - low),
  );

  const selectGroup = index =>
    setSelectedIndex(Math.min(groups.length - 1, Math.max(0, index)));

  const formatReadout = group => {
    const groupTitle = group.title ?? group.label;
    // Side-by-side series, such as income and costs, have no meaningful total.
    if (isGrouped && series.length > 1) {
      return groupTitle;
    }
    return `${formatValue(sum(series, ({ key }) => getSeriesValue(group, key)))} · ${groupTitle}`;
  };

  const legendItems = series.map(({ key, label, color }) => ({
    label,
    color,
    value: selectedGroup && formatValue(getSeriesValue(selectedGroup, key)),
  }));

  return (
    <ChartFrame title={title} isEmpty={segments.length === 0} {...frameProps}>
      <Row align="flex-end">
        <ChartYAxis
          ticks={yTicks}
          yScale={yScale}
          height={height}
          formatTick={formatYTick}
        />
        <ScrubArea
          label={title}
          valueText={selectedGroup && formatReadout(selectedGroup)}
          position={selectedGroup ? (selectedIndex + 0.5) / groups.length : 0}
          height={height}
          onWidthChange={setWidth}
          onScrub={offset =>
            selectGroup(Math.floor((offset / width) * groups.length))
          }
          onStep={direction =>
            selectGroup(selectedGroup ? selectedIndex + direction : 0)
          }
        >
          {width > 0 && (
            <BarPlot
              segments={segments}
              series={series}
              groupCount={groups.length}
              isGrouped={isGrouped}
              selectedIndex={selectedGroup ? selectedIndex : null}
              yScale={yScale}
              yTicks={yTicks}
              width={width}
              height={height}
            />
          )}
        </ScrubArea>
      </Row>
      <BarLabels groups={groups} width={width} />
      {series.length > 1 && (
        <Legend items={legendItems} style={styles.legend} />
      )}
    </ChartFrame>
  );
};

const styles = StyleSheet.create({ legend: { marginTop: spacing.xs } });
