import { extent } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { useMemo } from 'react';
import { isPointDefined } from './chartPoints.js';

// Leaves room for dots and tick labels at the plot's edges.
const PLOT_INSET = 8;
const Y_TICK_COUNT = 3;

const getAutomaticDomain = points => {
  const [minimum = 0, maximum = 0] = extent(points, point => point.y);
  const domain =
    minimum === maximum ? [minimum, maximum + 1] : [minimum, maximum];
  return scaleLinear(domain, [0, 1]).nice(Y_TICK_COUNT).domain();
};

const getAutomaticTicks = (yScale, points) => {
  const ticks = yScale.ticks(Y_TICK_COUNT);
  const hasOnlyIntegers = points
    .filter(isPointDefined)
    .every(point => Number.isInteger(point.y));
  return hasOnlyIntegers ? ticks.filter(Number.isInteger) : ticks;
};

export const useLineScales = ({
  points,
  width,
  height,
  yDomain,
  yTicks,
  isYInverted,
}) =>
  useMemo(() => {
    const xScale = scaleLinear(
      extent(points, point => point.x),
      [PLOT_INSET, width - PLOT_INSET],
    ).clamp(true);
    const yRange = isYInverted
      ? [PLOT_INSET, height - PLOT_INSET]
      : [height - PLOT_INSET, PLOT_INSET];
    const yScale = scaleLinear(
      yDomain ?? getAutomaticDomain(points),
      yRange,
    ).clamp(true);
    return {
      xScale,
      yScale,
      yTicks: yTicks ?? getAutomaticTicks(yScale, points),
    };
  }, [points, width, height, yDomain, yTicks, isYInverted]);
