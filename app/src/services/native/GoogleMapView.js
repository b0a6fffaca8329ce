import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Marker, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';
import { colors } from '../../constants/theme.js';

const FOLLOW_ZOOM = 16;
const FIT_OPTIONS = {
  edgePadding: { top: 40, right: 40, bottom: 40, left: 40 },
  animated: false,
};
const SOUTH_AFRICA_REGION = {
  latitude: -29,
  longitude: 25,
  latitudeDelta: 14,
  longitudeDelta: 17,
};
const MARKER_SIZE = 16;
const MARKER_ANCHOR = { x: 0.5, y: 0.5 };

const convertToCoordinate = ({ lat, lng }) => ({
  latitude: lat,
  longitude: lng,
});

const RouteLine = ({ line: { points, color, width } }) => {
  const coordinates = useMemo(() => points.map(convertToCoordinate), [points]);
  return (
    <Polyline
      coordinates={coordinates}
      strokeColor={color}
      strokeWidth={width}
    />
  );
};

// With tracksViewChanges, iOS redraws a custom marker on every frame.
const RouteMarker = ({ marker }) => {
  const [hasLayout, setHasLayout] = useState(false);
  return (
    <Marker
      coordinate={convertToCoordinate(marker)}
      anchor={MARKER_ANCHOR}
      tracksViewChanges={!hasLayout}
    >
      <View
        onLayout={() => setHasLayout(true)}
        style={[styles.marker, { backgroundColor: marker.color }]}
      />
    </Marker>
  );
};

/** Mounting this without a Maps API key crashes the app natively. */
export const GoogleMapView = ({
  lines,
  markers,
  followPoint,
  isInteractive,
  onLoaded,
  style,
}) => {
  const mapRef = useRef(null);
  const followZoomRef = useRef(FOLLOW_ZOOM);
  const hasUserMovedRef = useRef(false);
  const [isReady, setIsReady] = useState(false);
  const isFollowing = Boolean(followPoint);
  const { lat, lng } = followPoint ?? {};

  useEffect(() => {
    if (isReady && isFollowing) {
      // Android resets every camera field that is omitted.
      mapRef.current.setCamera({
        center: convertToCoordinate({ lat, lng }),
        zoom: followZoomRef.current,
        heading: 0,
        pitch: 0,
      });
    }
  }, [isReady, isFollowing, lat, lng]);

  useEffect(() => {
    if (!isReady || isFollowing || hasUserMovedRef.current) {
      return;
    }
    const points = lines.flatMap(line => line.points);
    if (points.length > 0) {
      mapRef.current.fitToCoordinates(
        points.map(convertToCoordinate),
        FIT_OPTIONS,
      );
    }
  }, [isReady, isFollowing, lines]);

  const handleRegionChange = async (_region, { isGesture }) => {
    if (isGesture) {
      hasUserMovedRef.current = true;
      followZoomRef.current = (await mapRef.current.getCamera()).zoom;
    }
  };

  return (
    <View style={[style, !isInteractive && styles.nonInteractive]}>
      <MapView
        ref={mapRef}
        provider={PROVIDER_GOOGLE}
        style={StyleSheet.absoluteFill}
        initialRegion={SOUTH_AFRICA_REGION}
        userInterfaceStyle="dark"
        pitchEnabled={false}
        rotateEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => setIsReady(true)}
        onRegionChangeComplete={handleRegionChange}
        onMapLoaded={onLoaded}
      >
        {lines.map((line, index) => (
          <RouteLine key={index} line={line} />
        ))}
        {markers.map(marker => (
          <RouteMarker key={marker.id} marker={marker} />
        ))}
      </MapView>
    </View>
  );
};

const styles = StyleSheet.create({
  nonInteractive: { pointerEvents: 'none' },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.white,
  },
});
