import {
  area,
  curveLinear,
  curveMonotoneX,
  curveStepAfter,
  line,
} from 'd3-shape';
import { memo, useId } from 'react';
import {
  Circle,
  Defs,
  LinearGradient,
  Path,
  Stop,
  Svg,
} from 'react-native-svg';
import { useSurface } from '../layout/Surface.js';
import { ChartGrid } from './ChartGrid.js';
import { isPointDefined } from './chartPoints.js';

const CURVES = {
  smooth: curveMonotoneX,
  step: curveStepAfter,
  dots: curveLinear,
};

// Memoised so that moving the cursor does not rebuild the paths.
export const LinePlot = memo(
  ({ points, xScale, yScale, yTicks, shape, color, width, height }) => {
    const surface = useSurface();
    const gradientId = useId();
    const getLeft = point => xScale(point.x);
    const getTop = point => yScale(point.y);
    const linePath = line(getLeft, getTop)
      .defined(isPointDefined)
      .curve(CURVES[shape])(points);
    const areaPath = area(getLeft, height, getTop)
      .defined(isPointDefined)
      .curve(CURVES[shape])(points);
    const definedPoints = points.filter(isPointDefined);
    const hasDots = shape === 'dots' || definedPoints.length === 1;

    return (
      <Svg width={width} height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={color} stopOpacity={0.32} />
            <Stop offset="1" stopColor={color} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <ChartGrid ticks={yTicks} yScale={yScale} width={width} />
        {!hasDots && <Path d={areaPath} fill={`url(#${gradientId})`} />}
        <Path
          d={linePath}
          fill="none"
          stroke={color}
          strokeOpacity={hasDots ? 0.4 : 1}
          strokeWidth={2.25}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {hasDots &&
          definedPoints.map((point, index) => (
            <Circle
              key={index}
              cx={getLeft(point)}
              cy={getTop(point)}
              r={5}
              fill={color}
              stroke={surface.background}
              strokeWidth={2}
            />
          ))}
      </Svg>
    );
  },
);
