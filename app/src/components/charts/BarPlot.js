import { Rect, Svg } from 'react-native-svg';
import { opacities } from '../../constants/theme.js';
import { ChartGrid } from './ChartGrid.js';

const MAX_BAR_WIDTH = 32;
const BAND_FILL_RATIO = 0.7;
const SEGMENT_GAP = 1.5;
const MIN_SEGMENT_HEIGHT = 1.5;

export const BarPlot = ({
  segments,
  series,
  groupCount,
  isGrouped,
  selectedIndex,
  yScale,
  yTicks,
  width,
  height,
}) => {
  const bandWidth = width / groupCount;
  const barsPerGroup = isGrouped ? series.length : 1;
  const barWidth = Math.min(
    MAX_BAR_WIDTH,
    (bandWidth * BAND_FILL_RATIO) / barsPerGroup,
  );
  const bandInset = (bandWidth - barWidth * barsPerGroup + SEGMENT_GAP) / 2;

  return (
    <Svg width={width} height={height}>
      <ChartGrid ticks={yTicks} yScale={yScale} width={width} />
      {segments.map(({ groupIndex, seriesIndex, low, high }) => {
        const segmentHeight = Math.max(
          MIN_SEGMENT_HEIGHT,
          yScale(low) - yScale(high) - SEGMENT_GAP,
        );
        const isDimmed = selectedIndex !== null && groupIndex !== selectedIndex;
        return (
          <Rect
            key={`${groupIndex}:${seriesIndex}`}
            x={
              groupIndex * bandWidth +
              bandInset +
              (isGrouped ? seriesIndex * barWidth : 0)
            }
            y={yScale(low) - segmentHeight}
            width={Math.max(1, barWidth - SEGMENT_GAP)}
            height={segmentHeight}
            rx={3}
            fill={series[seriesIndex].color}
            opacity={isDimmed ? opacities.disabled : 1}
          />
        );
      })}
    </Svg>
  );
};
