import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../theme';
import { Touchable } from '../ui/controls/Touchable';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** `trailing` is a separate control at the end of the bar. */
export function WhereToButton({ trailing, onPress }) {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <Touchable onPress={onPress} style={styles.button}>
        <Icon name="search" color="textInverse" />
        <Text variant="heading" color="textInverse" style={styles.label}>
          {t('booking.home.whereTo')}
        </Text>
      </Touchable>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceInverse,
  },
  button: {
    flex: 1,
    minHeight: sizes.touchTarget + 2 * spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    paddingLeft: spacing.lg,
  },
  label: { flex: 1 },
});
