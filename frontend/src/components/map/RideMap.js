import { useContext, useImperativeHandle, useMemo, useReducer } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, mapColors, mapSizes, motion, spacing } from '../../theme';
import { MapContext } from './MapContext';
import { MapCredit } from './MapCredit';
import { DropMarker, PickupMarker, VehicleMarker } from './markers';
import { SearchRings } from './SearchRings';
import { calculateViewport, isTallMap } from './viewport';

function buildPolylines(route, travelledRoute) {
  const { route: width, routeCasing } = mapSizes;
  return [
    { id: 'travelled', points: travelledRoute, color: mapColors.travelledRoute, width },
    { id: 'casing', points: route, color: colors.surface, width: routeCasing },
    { id: 'route', points: route, color: colors.accent, width },
  ].filter(({ points }) => points?.length > 1);
}

/** Keeps a stop's label clear of the vehicle: on the far side, or absent on a short map. */
function getStopLabelProps({ lat, label, badge }, vehicle, isTall) {
  if (!vehicle) {
    return { label, badge };
  }
  return isTall ? { label, badge, isLabelBelow: vehicle.lat > lat } : {};
}

function isInUpperHalf({ lat }, { southWest, northEast }) {
  return lat > (southWest.lat + northEast.lat) / 2;
}

function buildMarkers({ pickup, drop, vehicle, viewport, isTall, glideDurationMs }) {
  return [
    pickup && {
      id: 'pickup',
      point: pickup,
      view: <PickupMarker {...getStopLabelProps(pickup, vehicle, isTall)} />,
    },
    drop && {
      id: 'drop',
      point: drop,
      view: <DropMarker {...getStopLabelProps(drop, vehicle, isTall)} />,
    },
    vehicle && {
      id: 'vehicle',
      point: vehicle,
      // Above a vehicle in the upper half, the screen's header would cover the label.
      view: <VehicleMarker {...vehicle} isLabelBelow={isInUpperHalf(vehicle, viewport)} />,
      glideDurationMs,
    },
  ].filter(Boolean);
}

/** Memoises by value: a new array of the same points must not undo the user's drag. */
function useStableValue(value) {
  const json = JSON.stringify(value);
  return useMemo(() => JSON.parse(json), [json]);
}

/**
 * Fills its parent with the device's map. The camera fits `fitTo` into the area above
 * `bottomInset`, again when those values change and on `ref.recenter()`. While `isSearching`, it
 * stays centred on `pickup`.
 */
export function RideMap({
  ref,
  fitTo = [],
  bottomInset = 0,
  pickup,
  drop,
  route,
  travelledRoute,
  vehicle,
  isSearching = false,
  isCloseUp = false,
  isInteractive = true,
  onCenterChange,
}) {
  const { MapView } = useContext(MapContext);
  const topInset = useSafeAreaInsets().top;
  const visibleHeight = useWindowDimensions().height - bottomInset;
  const glideDurationMs = useReducedMotion() ? undefined : motion.vehicleGlideMs;
  const [recenterCount, recenter] = useReducer((count) => count + 1, 0);
  useImperativeHandle(ref, () => ({ recenter }), []);

  const isTall = isTallMap({ topInset, visibleHeight });
  const hasLowerLabel = isTall && Boolean(vehicle);
  const points = isSearching ? [pickup] : fitTo.filter(Boolean);
  const viewport = useStableValue({
    ...calculateViewport(points, {
      topInset,
      visibleHeight,
      hasLowerLabel,
      isCloseUp,
      isInteractive,
    }),
    recenterCount,
  });

  return (
    <View style={[StyleSheet.absoluteFill, styles.map]}>
      <MapView
        viewport={viewport}
        bottomInset={bottomInset}
        polylines={buildPolylines(route, travelledRoute)}
        markers={buildMarkers({ pickup, drop, vehicle, viewport, isTall, glideDurationMs })}
        isInteractive={isInteractive && !isSearching}
        onCenterChange={onCenterChange}
      />
      {isSearching && <SearchRings bottomInset={bottomInset} />}
      <MapCredit style={[styles.credit, { bottom: bottomInset }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { backgroundColor: mapColors.land },
  // The platform's map draws its own logo in the left corner.
  credit: { position: 'absolute', right: spacing.xl, pointerEvents: 'none' },
});
