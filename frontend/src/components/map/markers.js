import { StyleSheet, View } from 'react-native';

import { colors, mapSizes, radii, sizes, spacing, STALE_MARKER_OPACITY } from '../../theme';
import { Icon } from '../ui/Icon';
import { MapLabel } from './MapLabel';
import { VehicleSymbol } from './VehicleSymbol';

// Apple Maps and Google Maps anchor a marker differently unless the anchor is its centre, so the
// frame is symmetric around the symbol and leaves room for the label.
function MarkerFrame({ label, isLabelBelow, symbolHeight, children }) {
  const labelOffset = (mapSizes.markerFrameHeight + symbolHeight) / 2 + spacing.xs;
  const labelPosition = isLabelBelow ? { top: labelOffset } : { bottom: labelOffset };
  return (
    <View collapsable={false} style={styles.frame}>
      {children}
      {label && <View style={[styles.labelRow, labelPosition]}>{label}</View>}
    </View>
  );
}

function StopSymbol({ label, badge, isLabelBelow, shapeStyle, centerStyle }) {
  return (
    <MarkerFrame
      symbolHeight={mapSizes.stop + spacing.sm}
      label={label ? <MapLabel text={label} badge={badge} /> : null}
      isLabelBelow={isLabelBelow}
    >
      <View style={[styles.stop, shapeStyle]}>
        <View style={[styles.stopCenter, centerStyle]} />
      </View>
    </MarkerFrame>
  );
}

export function PickupMarker(labelProps) {
  return <StopSymbol {...labelProps} shapeStyle={styles.pickup} centerStyle={styles.round} />;
}

export function DropMarker(labelProps) {
  return <StopSymbol {...labelProps} shapeStyle={styles.drop} />;
}

/** A disc without a centre point. The arrow on its edge points along `bearing`. */
export function AreaMarker({ bearing, label, isLabelBelow }) {
  return (
    <MarkerFrame
      symbolHeight={mapSizes.area}
      label={label ? <MapLabel text={label} /> : null}
      isLabelBelow={isLabelBelow}
    >
      <View style={[styles.area, { transform: [{ rotate: `${bearing}deg` }] }]}>
        <View style={styles.areaArrow}>
          <Icon name="arrow-up" size={sizes.iconSmall} color="textInverse" />
        </View>
      </View>
    </MarkerFrame>
  );
}

export function PersonMarker({ label, isLabelBelow }) {
  return (
    // The label clears the halo of a vehicle at the same point.
    <MarkerFrame
      symbolHeight={mapSizes.halo}
      label={<MapLabel text={label} icon="user" />}
      isLabelBelow={isLabelBelow}
    >
      <View style={styles.person}>
        <Icon name="user" size={mapSizes.personIcon} color="textInverse" />
      </View>
    </MarkerFrame>
  );
}

export function VehicleMarker({
  heading,
  isStale,
  isAvailable,
  hasAlert,
  label,
  labelIcon = 'clock',
  isLabelBelow,
}) {
  // Apple Maps ignores a marker's `rotation` prop, so the child view rotates.
  const rotation = { transform: [{ rotate: `${heading ?? 0}deg` }] };
  return (
    <MarkerFrame
      symbolHeight={mapSizes.halo}
      label={label ? <MapLabel text={label} icon={labelIcon} isDark /> : null}
      isLabelBelow={isLabelBelow}
    >
      <View
        style={[
          styles.halo,
          isAvailable && styles.availableHalo,
          hasAlert && styles.alertHalo,
          isStale && styles.staleHalo,
        ]}
      >
        <View style={[rotation, isStale && styles.staleVehicle]}>
          <VehicleSymbol />
        </View>
      </View>
    </MarkerFrame>
  );
}

const centered = { alignItems: 'center', justifyContent: 'center' };

const styles = StyleSheet.create({
  frame: { ...centered, width: mapSizes.markerFrameWidth, height: mapSizes.markerFrameHeight },
  labelRow: { position: 'absolute', left: 0, right: 0, alignItems: 'center' },
  stop: {
    ...centered,
    width: mapSizes.stop,
    height: mapSizes.stop,
    borderWidth: mapSizes.stopCasing,
    borderColor: colors.surface,
  },
  stopCenter: {
    width: mapSizes.stopCenter,
    height: mapSizes.stopCenter,
    backgroundColor: colors.surface,
  },
  round: { borderRadius: radii.pill },
  pickup: { borderRadius: radii.pill, backgroundColor: colors.accent },
  drop: { borderRadius: mapSizes.stopRadius, backgroundColor: colors.textPrimary },
  area: {
    alignItems: 'center',
    width: mapSizes.area,
    height: mapSizes.area,
    borderRadius: radii.pill,
    borderWidth: sizes.border,
    borderColor: colors.accent,
    backgroundColor: colors.accentRing,
  },
  areaArrow: {
    ...centered,
    width: mapSizes.areaArrow,
    height: mapSizes.areaArrow,
    marginTop: -spacing.xs,
    borderRadius: radii.pill,
    borderWidth: mapSizes.stopCasing,
    borderColor: colors.surface,
    backgroundColor: colors.textPrimary,
  },
  person: {
    ...centered,
    width: mapSizes.person,
    height: mapSizes.person,
    borderRadius: radii.pill,
    borderWidth: mapSizes.stopCasing,
    borderColor: colors.surface,
    backgroundColor: colors.danger,
  },
  halo: { ...centered, width: mapSizes.halo, height: mapSizes.halo, borderRadius: radii.pill },
  availableHalo: { backgroundColor: colors.successHalo },
  alertHalo: {
    borderWidth: sizes.border,
    borderColor: colors.danger,
    backgroundColor: colors.dangerHalo,
  },
  staleHalo: {
    borderWidth: sizes.border,
    borderStyle: 'dashed',
    borderColor: colors.textSecondary,
    backgroundColor: colors.surface,
  },
  staleVehicle: { opacity: STALE_MARKER_OPACITY },
});
