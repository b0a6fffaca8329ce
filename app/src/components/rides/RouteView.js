import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../contexts/ServicesContext.js';
import { Surface } from '../index.js';
import { PlainRouteView } from './PlainRouteView.js';

const NO_MARKERS = [];

/** `fallback` covers the map until it reports loaded, which it may never do without signal. */
const TileMap = ({ fallback, ...mapProps }) => {
  const { Map: MapView } = useServices().views;
  const [isLoaded, setIsLoaded] = useState(false);
  return (
    <>
      <MapView
        {...mapProps}
        onLoaded={() => setIsLoaded(true)}
        style={StyleSheet.absoluteFill}
      />
      {!isLoaded && fallback}
    </>
  );
};

/**
 * `lines` is a memoised `[{points, color, width}]` and `markers` is
 * `[{id, lat, lng, color}]`; routeLayers.js builds both.
 */
export const RouteView = ({
  lines,
  markers = NO_MARKERS,
  followPoint,
  followRadiusM,
  isInteractive = false,
  style,
}) => {
  const { t } = useTranslation('rides');
  const hasMapView = Boolean(useServices().views.Map);
  // Covered screens stay mounted, and each native map holds a graphics surface.
  const isFocused = useIsFocused();
  const content = { lines, markers, followPoint };
  const plainMap = (
    <Surface name="dark">
      <PlainRouteView {...content} followRadiusM={followRadiusM} />
    </Surface>
  );

  return (
    <View
      accessible
      role="img"
      aria-label={t('routeMap')}
      style={[styles.frame, style]}
    >
      {hasMapView && isFocused ? (
        <TileMap
          {...content}
          isInteractive={isInteractive}
          fallback={plainMap}
        />
      ) : (
        plainMap
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { height: 236, overflow: 'hidden' },
});
