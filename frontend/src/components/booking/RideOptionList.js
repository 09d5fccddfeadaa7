import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../theme';
import { formatDuration, formatRupees } from '../../utils/format';
import { getPickupEta } from '../../utils/ride/pickup';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { useIsShortScreen } from '../ui/layout/useIsShortScreen';
import { Skeleton, SkeletonRows } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { VehicleImage } from '../ui/VehicleImage';

const TILE_HEIGHT = 108;

/**
 * The ride types of a quote: rows, or on a short screen tiles side by side, so that all are visible.
 * `dropTime`, the formatted arrival of a scheduled ride, replaces the pickup estimates.
 */
export function RideOptionList({
  options,
  dropTime,
  hasMaleCompanion,
  selectedRideType,
  onSelect,
  disabled,
}) {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  const RideOption = isShortScreen ? RideOptionTile : RideOptionRow;

  function describeTiming(option) {
    if (dropTime) {
      return isShortScreen ? null : t('scheduling.dropAround', { time: dropTime });
    }
    const pickupEtaS = getPickupEta(option, hasMaleCompanion);
    return pickupEtaS === null
      ? t('booking.options.noDriverNearby')
      : t('booking.options.pickupEta', { duration: formatDuration(pickupEtaS) });
  }

  function renderOption(option) {
    const { rideType, seats, estimatedFare } = option;
    const isSelected = rideType === selectedRideType;
    const name = t(`common.rideType.${rideType}`);
    const fare = formatRupees(estimatedFare);
    const seatCount = t('booking.options.seats', { count: seats });
    const timing = describeTiming(option);

    return (
      <RideOption
        key={rideType}
        option={option}
        texts={{ name, fare, timing }}
        role="radio"
        aria-label={[name, fare, seatCount, timing].filter(Boolean).join(', ')}
        aria-checked={isSelected}
        isSelected={isSelected}
        disabled={disabled}
        onPress={() => onSelect(rideType)}
      />
    );
  }

  return (
    <View
      role="radiogroup"
      aria-label={t('booking.options.title')}
      style={isShortScreen && styles.tiles}
    >
      {options.map(renderOption)}
    </View>
  );
}

export function RideOptionSkeleton() {
  const { t } = useTranslation();
  if (!useIsShortScreen()) {
    return <SkeletonRows rowHeight={sizes.rideOption} />;
  }
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.tiles}>
      <Skeleton height={TILE_HEIGHT} style={styles.tileSkeleton} />
      <Skeleton height={TILE_HEIGHT} style={styles.tileSkeleton} />
      <Skeleton height={TILE_HEIGHT} style={styles.tileSkeleton} />
    </View>
  );
}

function RideOptionRow({ option, texts, ...cardProps }) {
  return (
    <Card style={styles.row} {...cardProps}>
      <VehicleImage rideType={option.rideType} />
      <View style={styles.rowTexts}>
        <NameWithSeats name={texts.name} seats={option.seats} variant="heading" />
        <Text variant="bodySmall" color="textSecondary">
          {texts.timing}
        </Text>
      </View>
      <Text variant="heading">{texts.fare}</Text>
    </Card>
  );
}

function RideOptionTile({ option, texts, ...cardProps }) {
  return (
    <Card style={[styles.tile, texts.timing && styles.tileWithTiming]} {...cardProps}>
      <VehicleImage rideType={option.rideType} width={sizes.vehicleImageSmall} />
      <NameWithSeats name={texts.name} seats={option.seats} variant="bodySmallStrong" />
      <Text variant="heading">{texts.fare}</Text>
      {texts.timing && (
        <Text variant="caption" color="textSecondary" align="center">
          {texts.timing}
        </Text>
      )}
    </Card>
  );
}

function NameWithSeats({ name, seats, variant }) {
  return (
    <View style={styles.nameWithSeats}>
      <Text variant={variant} style={styles.name}>
        {name}
      </Text>
      <Icon name="user" size={sizes.iconTiny} color="textSecondary" />
      <Text variant="bodySmall" color="textSecondary">
        {seats}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.rideOption,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    borderColor: colors.transparent,
  },
  rowTexts: { flex: 1 },
  tiles: { flexDirection: 'row', gap: spacing.sm },
  tile: { flex: 1, alignItems: 'center', padding: spacing.xs },
  tileWithTiming: { minHeight: TILE_HEIGHT },
  tileSkeleton: { flex: 1, borderRadius: radii.control },
  nameWithSeats: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xxs },
  name: { marginRight: spacing.xs },
});
