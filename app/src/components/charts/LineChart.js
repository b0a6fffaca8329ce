import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../../constants/theme.js';
import { formatDecimal, joinDetails } from '../../utils/format.js';
import { AppText } from '../layout/AppText.js';
import { Row } from '../layout/Row.js';
import { Stack } from '../layout/Stack.js';
import { ChartCursor } from './ChartCursor.js';
import { ChartFrame } from './ChartFrame.js';
import {
  downsamplePoints,
  findAdjacentPoint,
  findCursorPoint,
  isPointDefined,
} from './chartPoints.js';
import { ChartYAxis } from './ChartYAxis.js';
import { LinePlot } from './LinePlot.js';
import { ScrubArea } from './ScrubArea.js';
import { useLineScales } from './useLineScales.js';

const formatNumber = number => formatDecimal(number, 2);

const listXLabels = (points, formatX) => {
  const firstX = points[0].x;
  const lastX = points.at(-1).x;
  return [...new Set([firstX, lastX].map(x => formatX(x)))];
};

const LineChartBody = ({
  title,
  points,
  color = colors.accent,
  shape = 'smooth',
  height = 160,
  formatX = formatNumber,
  formatY = formatNumber,
  formatYTick = formatNumber,
  yAxisMinWidth,
  cursorX,
  onScrub,
  ...scaleOptions
}) => {
  const [width, setWidth] = useState(0);
  const [uncontrolledX, setUncontrolledX] = useState(null);
  const drawnPoints = useMemo(
    () => downsamplePoints(points, shape),
    [points, shape],
  );
  const { xScale, yScale, yTicks } = useLineScales({
    points: drawnPoints,
    width,
    height,
    ...scaleOptions,
  });

  const activeX = cursorX === undefined ? uncontrolledX : cursorX;
  const cursor =
    activeX === null || width === 0
      ? null
      : findCursorPoint(points, activeX, shape);
  const hasCursorValue = cursor !== null && isPointDefined(cursor);
  const readoutParts = [
    hasCursorValue && formatY(cursor.y),
    cursor && formatX(cursor.x),
  ];

  // The readout is exact, but the dot follows the downsampled line.
  const getDotTop = () => {
    const drawnPoint = findCursorPoint(drawnPoints, cursor.x, shape);
    return yScale(isPointDefined(drawnPoint) ? drawnPoint.y : cursor.y);
  };

  const moveCursor = ({ x }) => {
    setUncontrolledX(x);
    onScrub?.(x);
  };

  return (
    <Stack gap="xs">
      <Row align="flex-end">
        <ChartYAxis
          ticks={yTicks}
          yScale={yScale}
          height={height}
          minWidth={yAxisMinWidth}
          formatTick={formatYTick}
        />
        <ScrubArea
          label={title}
          valueText={joinDetails(readoutParts)}
          position={cursor ? xScale(cursor.x) / width : 0}
          height={height}
          onWidthChange={setWidth}
          onScrub={offset =>
            moveCursor(findCursorPoint(points, xScale.invert(offset), shape))
          }
          onStep={direction =>
            moveCursor(findAdjacentPoint(points, activeX, direction))
          }
        >
          {width > 0 && (
            <LinePlot
              points={drawnPoints}
              xScale={xScale}
              yScale={yScale}
              yTicks={yTicks}
              shape={shape}
              color={color}
              width={width}
              height={height}
            />
          )}
          {cursor && (
            <ChartCursor
              left={xScale(cursor.x)}
              top={hasCursorValue ? getDotTop() : null}
              color={color}
            />
          )}
        </ScrubArea>
      </Row>
      <Row
        aria-hidden
        justify={points.length === 1 ? 'center' : 'space-between'}
        style={[styles.xAxis, { width }]}
      >
        {listXLabels(points, formatX).map(label => (
          <AppText
            key={label}
            variant="caption"
            tone="secondary"
            numberOfLines={1}
          >
            {label}
          </AppText>
        ))}
      </Row>
    </Stack>
  );
};

export const LineChart = ({
  title,
  summary,
  points,
  emptyMessage,
  style,
  testID,
  ...bodyProps
}) => (
  <ChartFrame
    title={title}
    summary={summary}
    isEmpty={!points.some(isPointDefined)}
    emptyMessage={emptyMessage}
    style={style}
    testID={testID}
  >
    <LineChartBody title={title} points={points} {...bodyProps} />
  </ChartFrame>
);

const styles = StyleSheet.create({ xAxis: { alignSelf: 'flex-end' } });
