import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../contexts/ServicesContext.js';
import { Surface } from '../index.js';
import { PlainRouteMap } from './PlainRouteMap.js';

const NO_MARKERS = [];

/**
 * `lines` is a memoised `[{points, color, width, isDashed}]` and `markers` is
 * `[{id, lat, lng, color}]`; routeLayers.js builds both. The plain route covers
 * the tile map until that reports loaded, which it may never do without signal.
 */
export const RouteMap = ({
  lines,
  markers = NO_MARKERS,
  followPoint,
  followRadiusM,
  isInteractive = false,
  style,
}) => {
  const { t } = useTranslation('rides');
  const TileMap = useServices().views.Map;
  const [areTilesLoaded, setAreTilesLoaded] = useState(false);
  const content = { lines, markers, followPoint };

  return (
    <View
      accessible
      role="img"
      aria-label={t('routeMap')}
      style={[styles.frame, style]}
    >
      {TileMap && (
        <TileMap
          {...content}
          isInteractive={isInteractive}
          onLoaded={() => setAreTilesLoaded(true)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {!areTilesLoaded && (
        <Surface name="dark">
          <PlainRouteMap {...content} followRadiusM={followRadiusM} />
        </Surface>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { height: 236, overflow: 'hidden' },
});
