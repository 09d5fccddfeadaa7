import { Fragment, useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { AppState, Platform, StyleSheet } from 'react-native';
import MapView, { Marker, Polyline } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { mapColors } from '../theme';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };
// The native animation starts and ends a few frames after the JavaScript timer.
const ANIMATION_END_MARGIN_MS = 100;

// Google Maps only; Apple Maps has no custom colours.
const GOOGLE_MAP_STYLE = [
  { elementType: 'geometry', stylers: [{ color: mapColors.land }] },
  { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
  { elementType: 'labels.text.fill', stylers: [{ color: mapColors.label }] },
  { featureType: 'road', elementType: 'geometry', stylers: [{ color: mapColors.road }] },
  { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: mapColors.park }] },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: mapColors.water }] },
];

function convertToCoordinate({ lat, lng }) {
  return { latitude: lat, longitude: lng };
}

function convertToRegion({ southWest, northEast }) {
  return {
    latitude: (southWest.lat + northEast.lat) / 2,
    longitude: (southWest.lng + northEast.lng) / 2,
    latitudeDelta: northEast.lat - southWest.lat,
    longitudeDelta: northEast.lng - southWest.lng,
  };
}

function convertToViewport({ latitude, longitude, latitudeDelta, longitudeDelta }) {
  return {
    southWest: { lat: latitude - latitudeDelta / 2, lng: longitude - longitudeDelta / 2 },
    northEast: { lat: latitude + latitudeDelta / 2, lng: longitude + longitudeDelta / 2 },
    padding: NO_PADDING,
  };
}

function isSamePoint(first, second) {
  return first.lat === second.lat && first.lng === second.lng;
}

/**
 * Animates the marker to each new `point` and returns the value for its `coordinate` prop. It
 * follows only after an animation, because a new `coordinate` makes the marker jump. Apple Maps
 * rejects an animation while another is running, so a point that arrives early waits.
 */
function useAnimatedPoint(markerRef, point, durationMs) {
  const [{ origin, target }, setAnimation] = useState({ origin: point, target: null });

  if (durationMs && !target && !isSamePoint(origin, point)) {
    setAnimation({ origin, target: point });
  }

  useEffect(() => {
    if (!target) {
      return undefined;
    }
    markerRef.current.animateMarkerToCoordinate(convertToCoordinate(target), durationMs);
    const finishAnimation = () => setAnimation({ origin: target, target: null });
    const timer = setTimeout(finishAnimation, durationMs + ANIMATION_END_MARGIN_MS);
    return () => clearTimeout(timer);
  }, [markerRef, target, durationMs]);

  return durationMs ? origin : point;
}

function PhoneMarker({ point, view, animationDurationMs, zIndex }) {
  const markerRef = useRef(null);
  const committedCoordinate = useAnimatedPoint(markerRef, point, animationDurationMs);
  const appearance = JSON.stringify(view.props);

  // Android draws the view into a bitmap and does not detect a change of transform or opacity.
  useEffect(() => {
    markerRef.current.redraw();
  }, [appearance]);

  return (
    <Marker
      ref={markerRef}
      coordinate={convertToCoordinate(committedCoordinate)}
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
    >
      {view}
    </Marker>
  );
}

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/**
 * On Android, react-native-maps 1.27.2 tracks a child only if it is appended while the activity is
 * resumed; an insertion overwrites the child at that index. So the children are absent in the
 * background, and a change of the id list replaces all of them.
 */
function MapFeatures({ polylines, markers }) {
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  if (appState === 'background') {
    return null;
  }
  const idList = [...polylines, ...markers].map(({ id }) => id).join();

  return (
    <Fragment key={idList}>
      {polylines.map(({ id, points, color, width }, index) => (
        <Polyline
          key={id}
          coordinates={points.map(convertToCoordinate)}
          strokeColor={color}
          strokeWidth={width}
          zIndex={index}
        />
      ))}
      {markers.map(({ id, ...marker }, index) => (
        <PhoneMarker key={id} {...marker} zIndex={index} />
      ))}
    </Fragment>
  );
}

/**
 * Android repeats `onMapReady` when a covered screen is attached again. That native map has ignored
 * every removal since it was detached and restores each polyline's first coordinates, so a new
 * `mapKey` replaces it.
 */
function useNativeMapLifecycle() {
  const [{ mapKey, isReady }, setLifecycle] = useState({ mapKey: 0, isReady: false });

  function handleMapReady() {
    const isReattached = isReady && Platform.OS === 'android';
    setLifecycle(isReattached ? { mapKey: mapKey + 1, isReady: false } : { mapKey, isReady: true });
  }

  return { mapKey, isReady, handleMapReady };
}

/**
 * On iOS `mapPadding` sets `layoutMargins`, to which UIKit adds the safe area. A full-screen map
 * with a pin cancels the difference, so that its centre is the centre of the area above `bottomInset`.
 */
function useMapPadding({ bottomInset, hasCenterPin }) {
  const safeArea = useSafeAreaInsets();
  const correction = hasCenterPin && Platform.OS === 'ios' ? safeArea.top - safeArea.bottom : 0;
  return { ...NO_PADDING, bottom: bottomInset + correction };
}

/** @param {import('../components/map/MapContext').MapViewProps} props */
export function PhoneMap({
  viewport,
  bottomInset,
  polylines,
  markers,
  isInteractive,
  onCenterChange,
}) {
  const mapRef = useRef(null);
  // Apple Maps does not report `isGesture`, so a drag or double tap is recorded separately.
  const hasGestureRef = useRef(false);
  // The camera position after the last gesture. It applies until `viewport` changes.
  const userCameraRef = useRef(null);
  const { mapKey, isReady, handleMapReady } = useNativeMapLifecycle();
  const mapPadding = useMapPadding({ bottomInset, hasCenterPin: Boolean(onCenterChange) });
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (!isReady) {
      return;
    }
    const userCamera = userCameraRef.current;
    const { southWest, northEast, padding } =
      userCamera?.viewport === viewport ? convertToViewport(userCamera.region) : viewport;
    mapRef.current.fitToCoordinates([southWest, northEast].map(convertToCoordinate), {
      edgePadding: padding,
      animated: !isMotionReduced,
    });
  }, [isReady, viewport, bottomInset, isMotionReduced]);

  function recordGesture() {
    hasGestureRef.current = isInteractive;
  }

  function handleRegionChangeComplete(region, { isGesture }) {
    if (isGesture || hasGestureRef.current) {
      hasGestureRef.current = false;
      userCameraRef.current = { viewport, region };
      onCenterChange?.({ lat: region.latitude, lng: region.longitude });
    }
  }

  return (
    <MapView
      key={mapKey}
      ref={mapRef}
      testID="phone-map"
      style={StyleSheet.absoluteFill}
      initialRegion={convertToRegion(viewport)}
      // Android applies padding to the native map object, which exists only once it is ready.
      mapPadding={isReady ? mapPadding : undefined}
      customMapStyle={GOOGLE_MAP_STYLE}
      userInterfaceStyle="light"
      showsPointsOfInterests={false}
      showsCompass={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      rotateEnabled={false}
      pitchEnabled={false}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      onMapReady={handleMapReady}
      onPanDrag={recordGesture}
      onDoublePress={recordGesture}
      onRegionChangeComplete={handleRegionChangeComplete}
    >
      <MapFeatures polylines={polylines} markers={markers} />
    </MapView>
  );
}
