import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../theme';
import { Touchable } from '../ui/controls/Touchable';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export function WhereToButton({ onPress }) {
  const { t } = useTranslation();
  return (
    <Touchable onPress={onPress} style={styles.button}>
      <Icon name="search" color="textInverse" />
      <Text variant="heading" color="textInverse" style={styles.label}>
        {t('booking.home.whereTo')}
      </Text>
      <View style={styles.arrow}>
        <Icon name="arrow-right" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    paddingLeft: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceInverse,
  },
  label: { flex: 1 },
  arrow: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.compact,
    backgroundColor: colors.surface,
  },
});
