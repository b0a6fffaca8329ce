import { stack, stackOffsetDiverging } from 'd3-shape';

export const getSeriesValue = (group, seriesKey) =>
  group.values[seriesKey] ?? 0;

/** Returns `{groupIndex, seriesIndex, low, high}` for each non-zero value. */
export const listBarSegments = ({ groups, series, isGrouped }) => {
  const layers = stack()
    .keys(series.map(({ key }) => key))
    .value(getSeriesValue)
    .offset(stackOffsetDiverging)(groups);
  return layers
    .flatMap((layer, seriesIndex) =>
      layer.map((stackedRange, groupIndex) => {
        const value = getSeriesValue(groups[groupIndex], layer.key);
        const [low, high] = isGrouped
          ? [Math.min(0, value), Math.max(0, value)]
          : stackedRange;
        return { groupIndex, seriesIndex, low, high };
      }),
    )
    .filter(({ low, high }) => high > low);
};
