import { extent } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { useMemo } from 'react';
import { listYTicks, Y_TICK_COUNT } from './chartTicks.js';

// Leaves room for dots and tick labels at the plot's edges.
const PLOT_INSET = 8;

const getAutomaticDomain = points => {
  const [minimum = 0, maximum = 0] = extent(points, point => point.y);
  const domain =
    minimum === maximum ? [minimum, maximum + 1] : [minimum, maximum];
  return scaleLinear(domain, [0, 1]).nice(Y_TICK_COUNT).domain();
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
      yTicks:
        yTicks ??
        listYTicks(
          yScale,
          points.map(point => point.y),
        ),
    };
  }, [points, width, height, yDomain, yTicks, isYInverted]);
