import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from './Touchable';

export function Checkbox({ label, description, value, onValueChange, disabled }) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      accessibilityHint={description}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      style={styles.row}
    >
      <View style={[styles.box, value && styles.checkedBox]}>
        {value && <Icon name="check" size={sizes.iconSmall} color="textInverse" />}
      </View>
      <View style={styles.texts}>
        <Text variant="label">{label}</Text>
        {description && (
          <Text variant="bodySmall" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  box: {
    width: sizes.checkbox,
    height: sizes.checkbox,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.plate,
    borderWidth: sizes.borderSelected,
    borderColor: colors.borderInput,
  },
  checkedBox: { borderColor: colors.accent, backgroundColor: colors.accent },
  texts: { flex: 1 },
});
