import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, sizes, spacing } from '../../theme';
import { formatDuration, formatRupees } from '../../utils/format';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { VehicleImage } from '../VehicleImage';

export function RideOptionList({ options, selectedRideType, onSelect, disabled }) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('booking.options.title')}>
      {options.map((option) => (
        <RideOption
          key={option.rideType}
          option={option}
          isSelected={option.rideType === selectedRideType}
          disabled={disabled}
          onPress={() => onSelect(option.rideType)}
        />
      ))}
    </View>
  );
}

/** @param {{option: import('../../services/apiTypes').components['schemas']['QuoteOptionView']}} props */
function RideOption({ option, isSelected, disabled, onPress }) {
  const { t } = useTranslation();
  // Shorter rows keep all three ride types above the pinned footer.
  const isShortScreen = useWindowDimensions().height < sizes.shortScreenHeight;
  const name = t(`common.rideType.${option.rideType}`);
  const fare = formatRupees(option.estimatedFare);
  const seats = t('booking.options.seats', { count: option.seats });
  const availability =
    option.pickupEtaS === null
      ? t('booking.options.noDriverNearby')
      : t('booking.options.pickupEta', { duration: formatDuration(option.pickupEtaS) });

  return (
    <Card
      role="radio"
      aria-label={[name, fare, seats, availability].join(', ')}
      aria-checked={isSelected}
      isSelected={isSelected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.option, isShortScreen && styles.shortOption]}
    >
      <VehicleImage
        rideType={option.rideType}
        width={isShortScreen ? sizes.vehicleImageSmall : sizes.vehicleImage}
      />
      <View style={styles.texts}>
        <View style={styles.nameRow}>
          <Text variant="heading" style={styles.name}>
            {name}
          </Text>
          <Icon name="user" size={sizes.iconTiny} color="textSecondary" />
          <Text variant="bodySmall" color="textSecondary">
            {option.seats}
          </Text>
        </View>
        <Text variant="bodySmall" color="textSecondary">
          {availability}
        </Text>
      </View>
      <Text variant="heading">{fare}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: sizes.rideOption,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    borderColor: colors.transparent,
  },
  shortOption: { minHeight: sizes.touchTarget, paddingVertical: spacing.xs },
  texts: { flex: 1 },
  nameRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xxs },
  name: { marginRight: spacing.sm },
});
