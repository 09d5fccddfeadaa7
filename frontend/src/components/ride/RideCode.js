import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, MAX_FIXED_FONT_SCALE, radii, sizes, spacing } from '../../theme';
import { buildGuestOptions } from '../../utils/ride/guest';
import { Text } from '../ui/Text';

export function RideCode({ code, guestName }) {
  const { t } = useTranslation();
  const digits = [...code];
  const guestOptions = buildGuestOptions(guestName);
  return (
    // The spaces make screen readers say each digit instead of one number.
    <View
      accessible
      role="group"
      aria-label={t('ride.code.label', { ...guestOptions, digits: digits.join(' ') })}
      style={styles.panel}
    >
      <View style={styles.texts}>
        <Text variant="label" color="textInverse">
          {t('ride.code.title')}
        </Text>
        <Text variant="bodySmall" color="textInverse">
          {t('ride.code.hint', guestOptions)}
        </Text>
      </View>
      {digits.map((digit, index) => (
        <View key={index} style={styles.cell}>
          <Text variant="code" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
            {digit}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.md,
    paddingLeft: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.accent,
  },
  texts: { flex: 1 },
  cell: {
    width: sizes.rideCodeCellWidth,
    height: sizes.rideCodeCellHeight,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.compact,
    backgroundColor: colors.surface,
  },
});
