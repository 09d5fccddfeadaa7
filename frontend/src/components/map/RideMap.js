import { useContext, useImperativeHandle, useMemo, useReducer } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, mapColors, mapSizes, motion, spacing } from '../../theme';
import { MapContext } from './MapContext';
import { MapCredit } from './MapCredit';
import { AreaMarker, DropMarker, PersonMarker, PickupMarker, VehicleMarker } from './markers';
import { SearchRings } from './SearchRings';
import { calculateViewport, isTallMap } from './viewport';

const LATITUDE_TOLERANCE = 1e-9;

function buildPolylines(route, travelledRoute) {
  const { route: width, routeCasing } = mapSizes;
  return [
    { id: 'travelled', points: travelledRoute, color: mapColors.travelledRoute, width },
    { id: 'casing', points: route, color: colors.surface, width: routeCasing },
    { id: 'route', points: route, color: colors.accent, width },
  ].filter(({ points }) => points?.length > 1);
}

/**
 * A stop's label is on the far side from the vehicle, or else from the other stop, so that it does
 * not cover the route. A short map with a vehicle has no room for it.
 */
function getStopLabelProps({ lat, label, badge }, { otherStop, vehicle, isTall }) {
  if (vehicle && !isTall) {
    return {};
  }
  const routeEnd = vehicle ?? otherStop;
  return { label, badge, isLabelBelow: Boolean(routeEnd) && routeEnd.lat > lat };
}

/** Includes the centre, whatever its rounding error. */
function isInUpperHalf({ lat }, { southWest, northEast }) {
  return lat > (southWest.lat + northEast.lat) / 2 - LATITUDE_TOLERANCE;
}

function buildStopMarkers({ pickup, drop, vehicle, isTall }) {
  return [
    pickup && {
      id: 'pickup',
      point: pickup,
      view: <PickupMarker {...getStopLabelProps(pickup, { otherStop: drop, vehicle, isTall })} />,
    },
    drop && {
      id: 'drop',
      point: drop,
      view: <DropMarker {...getStopLabelProps(drop, { otherStop: pickup, vehicle, isTall })} />,
    },
  ];
}

function buildAreaMarker(area, { vehicle, isTall }) {
  return {
    id: 'area',
    point: area,
    view: <AreaMarker bearing={area.bearing} {...getStopLabelProps(area, { vehicle, isTall })} />,
  };
}

function getVehicleAppearance({ heading, isStale, isAvailable, hasAlert, label, labelIcon }) {
  return { heading, isStale, isAvailable, hasAlert, label, labelIcon };
}

/**
 * A vehicle's label is on the far side from `person`. Without one it is below a vehicle in the
 * upper half, where the screen's header would cover a label above.
 */
function buildVehicleMarkers({ vehicle, secondVehicle, person, viewport, animationDurationMs }) {
  const isLabelBelow = (point) =>
    person ? point.lat <= person.lat : isInUpperHalf(point, viewport);
  return Object.entries({ vehicle, secondVehicle }).map(
    ([id, point]) =>
      point && {
        id,
        point,
        view: <VehicleMarker {...getVehicleAppearance(point)} isLabelBelow={isLabelBelow(point)} />,
        animationDurationMs,
      },
  );
}

function buildFleetMarker(vehicle) {
  return {
    id: vehicle.id,
    point: vehicle,
    view: <VehicleMarker {...getVehicleAppearance(vehicle)} isLabelBelow />,
  };
}

function buildPersonMarker(person, vehicle) {
  const isLabelBelow = Boolean(vehicle) && vehicle.lat > person.lat;
  return {
    id: 'person',
    point: person,
    view: <PersonMarker label={person.label} isLabelBelow={isLabelBelow} />,
  };
}

/**
 * The map moves its camera when the viewport's identity changes, so the object is replaced only
 * when a value or `recenterCount` changes. A new array of equal points must not undo a drag.
 */
function useStableViewport({ southWest, northEast, padding }, recenterCount) {
  const { lat: south, lng: west } = southWest;
  const { lat: north, lng: east } = northEast;
  const { top, right, bottom, left } = padding;
  return useMemo(
    () => ({
      southWest: { lat: south, lng: west },
      northEast: { lat: north, lng: east },
      padding: { top, right, bottom, left },
      recenterCount,
    }),
    [south, west, north, east, top, right, bottom, left, recenterCount],
  );
}

/**
 * Fills its parent with the device's map. The camera fits `fitTo` into the area above
 * `bottomInset`, again when those values change and on `ref.recenter()`. While `isSearching`, it
 * stays centred on `pickup`. `person` is a point with a `label`; `secondVehicle` is the vehicle that
 * replaced `vehicle`; `fleet` lists further vehicles, each with an `id`. `area` is an approximate
 * pickup, with a `label` and the trip's `bearing`.
 */
export function RideMap({
  ref,
  fitTo = [],
  bottomInset = 0,
  pickup,
  drop,
  area,
  route,
  travelledRoute,
  vehicle,
  secondVehicle,
  person,
  fleet = [],
  isSearching = false,
  isCloseUp = false,
  isInteractive = true,
  onCenterChange,
}) {
  const { MapView } = useContext(MapContext);
  const topInset = useSafeAreaInsets().top;
  const visibleHeight = useWindowDimensions().height - bottomInset;
  const animationDurationMs = useReducedMotion() ? undefined : motion.vehicleAnimationMs;
  const [recenterCount, recenter] = useReducer((count) => count + 1, 0);
  useImperativeHandle(ref, () => ({ recenter }), []);

  const isTall = isTallMap({ topInset, visibleHeight });
  const hasLowerLabel = vehicle ? isTall : Boolean(pickup?.label && drop?.label);
  const points = isSearching ? [pickup] : fitTo.filter(Boolean);
  const viewport = useStableViewport(
    calculateViewport(points, {
      topInset,
      visibleHeight,
      hasLowerLabel,
      isCloseUp,
      isInteractive,
      hasOuterLabels: Boolean(person),
    }),
    recenterCount,
  );
  const markers = [
    area && buildAreaMarker(area, { vehicle, isTall }),
    ...buildStopMarkers({ pickup, drop, vehicle, isTall }),
    ...buildVehicleMarkers({ vehicle, secondVehicle, person, viewport, animationDurationMs }),
    ...fleet.map(buildFleetMarker),
    person && buildPersonMarker(person, secondVehicle ?? vehicle),
  ].filter(Boolean);

  return (
    <View style={[StyleSheet.absoluteFill, styles.map]}>
      <MapView
        viewport={viewport}
        bottomInset={bottomInset}
        polylines={buildPolylines(route, travelledRoute)}
        markers={markers}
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
