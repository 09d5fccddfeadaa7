import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, MAX_FIXED_FONT_SCALE, radii, sizes, spacing } from '../../theme';
import { formatPlate } from '../../utils/format';
import { Text } from '../ui/Text';

export function Plate({ plate, isCompact = false }) {
  const { t } = useTranslation();
  const formattedPlate = formatPlate(plate);
  return (
    <View style={[styles.plate, isCompact && styles.compact]}>
      <Text
        aria-label={t('ride.driver.plate', { plate: formattedPlate })}
        variant={isCompact ? 'plateCompact' : 'plate'}
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
      >
        {formattedPlate}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.plate,
    borderWidth: sizes.borderSelected,
    borderColor: colors.textPrimary,
  },
  compact: { paddingVertical: spacing.xxs, borderWidth: sizes.border },
});
