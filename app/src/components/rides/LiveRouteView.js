import { useMemo } from 'react';
import { colors } from '../../constants/theme.js';
import { useExtensions } from '../../hooks/useExtensions.js';
import { useRecording } from '../../hooks/rides/useRecorder.js';
import { useStoreQuery } from '../../hooks/data/useStoreQuery.js';
import { buildMarker, buildRouteLines } from './routeLayers.js';
import { useTrailMapRadiusM } from '../../hooks/rides/useTrailGuide.js';
import { RouteView } from './RouteView.js';

const NO_LINES = [];

/** A contribution is `{topics, loadLines({store, trailId})}`, drawn under the route. */
const useOverlayLines = trailId => {
  const sources = useExtensions('record.mapLines');
  const { data = NO_LINES } = useStoreQuery({
    key: ['recordMapLines', trailId],
    topics: sources.flatMap(source => source.topics),
    load: async store =>
      (
        await Promise.all(
          sources.map(source => source.loadLines({ store, trailId })),
        )
      ).flat(),
  });
  return data;
};

export const LiveRouteView = ({ style }) => {
  const { route, position, trailId } = useRecording();
  const overlayLines = useOverlayLines(trailId);
  const followRadiusM = useTrailMapRadiusM();
  const lines = useMemo(
    () => [...overlayLines, ...buildRouteLines(route)],
    [overlayLines, route],
  );
  const markers = [
    route.length > 0 && buildMarker('start', route[0][0], colors.success),
    position && buildMarker('position', position, colors.accent),
  ].filter(Boolean);

  return (
    <RouteView
      lines={lines}
      markers={markers}
      followPoint={position}
      followRadiusM={followRadiusM}
      isInteractive
      style={style}
    />
  );
};
