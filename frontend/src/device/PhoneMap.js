import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, Polyline } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { mapColors } from '../theme';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
// The native animation starts and ends a few frames after the JavaScript timer.
const GLIDE_END_MARGIN_MS = 100;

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

function isSamePoint(first, second) {
  return first.lat === second.lat && first.lng === second.lng;
}

/**
 * Glides the marker to each new `point` and returns the value for its `coordinate` prop. That value
 * follows only when a glide has ended, because a new `coordinate` makes the marker jump. Apple Maps
 * rejects an animation while another is running, so a point that arrives early waits.
 */
function useGlide(markerRef, point, durationMs) {
  const [{ origin, target }, setGlide] = useState({ origin: point, target: null });

  if (durationMs && !target && !isSamePoint(origin, point)) {
    setGlide({ origin, target: point });
  }

  useEffect(() => {
    if (!target) {
      return undefined;
    }
    markerRef.current.animateMarkerToCoordinate(convertToCoordinate(target), durationMs);
    const finishGlide = () => setGlide({ origin: target, target: null });
    const timer = setTimeout(finishGlide, durationMs + GLIDE_END_MARGIN_MS);
    return () => clearTimeout(timer);
  }, [markerRef, target, durationMs]);

  return durationMs ? origin : point;
}

function PhoneMarker({ point, view, glideDurationMs, zIndex }) {
  const markerRef = useRef(null);
  const restingPoint = useGlide(markerRef, point, glideDurationMs);

  // Android draws the view into a bitmap and does not detect a change of transform or opacity.
  useEffect(() => {
    markerRef.current.redraw();
  }, [view]);

  return (
    <Marker
      ref={markerRef}
      coordinate={convertToCoordinate(restingPoint)}
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
    >
      {view}
    </Marker>
  );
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
  // Apple Maps does not report `isGesture`, so a drag is recorded separately.
  const wasDraggedRef = useRef(false);
  const [isReady, setIsReady] = useState(false);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (isReady) {
      const corners = [viewport.southWest, viewport.northEast].map(convertToCoordinate);
      mapRef.current.fitToCoordinates(corners, {
        edgePadding: viewport.padding,
        animated: !isMotionReduced,
      });
    }
  }, [isReady, viewport, bottomInset, isMotionReduced]);

  function handleRegionChangeComplete({ latitude, longitude }, { isGesture }) {
    if (isGesture || wasDraggedRef.current) {
      wasDraggedRef.current = false;
      onCenterChange?.({ lat: latitude, lng: longitude });
    }
  }

  return (
    <MapView
      ref={mapRef}
      testID="phone-map"
      style={StyleSheet.absoluteFill}
      initialRegion={convertToRegion(viewport)}
      // Android applies padding to the native map object, which exists only once it is ready.
      mapPadding={isReady ? { top: 0, right: 0, bottom: bottomInset, left: 0 } : undefined}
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
      onMapReady={() => setIsReady(true)}
      onPanDrag={() => {
        wasDraggedRef.current = true;
      }}
      onRegionChangeComplete={handleRegionChangeComplete}
    >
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
    </MapView>
  );
}
