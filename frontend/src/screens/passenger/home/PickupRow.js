import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { StopMarker, Text, Touchable } from '../../../components/ui';
import { sizes, spacing } from '../../../theme';

/** The pickup of a booking from Home. `place` is null while it loads and when it is unknown. */
export function PickupRow({ place, isLoading, onAdjust, onEnter }) {
  const { t } = useTranslation();

  if (!place) {
    return (
      <Touchable onPress={onEnter} style={styles.row}>
        <StopMarker type="pickup" />
        <Text variant="label" color={isLoading ? 'textSecondary' : 'accent'} style={styles.label}>
          {t(isLoading ? 'booking.findingAddress' : 'booking.home.enterPickup')}
        </Text>
      </Touchable>
    );
  }
  return (
    <Touchable
      aria-label={t('booking.home.changePickup', { place: place.label })}
      onPress={onAdjust}
      style={styles.row}
    >
      <StopMarker type="pickup" />
      <Text variant="label" color="textSecondary" numberOfLines={1} style={styles.label}>
        {place.label}
      </Text>
      <Text variant="label" color="accent">
        {t('booking.home.change')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  label: { flex: 1 },
});
