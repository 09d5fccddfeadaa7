import { StyleSheet, View } from 'react-native';

import { Switch, Text } from '../../components/ui';
import { getDevice } from '../../services/device';
import { spacing } from '../../theme';

export function SwitchRow({ label, description, onValueChange, ...switchProps }) {
  const { haptics } = getDevice();

  function changeValue(value) {
    haptics.playSelection();
    onValueChange(value);
  }

  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text variant="label">{label}</Text>
        {description ? (
          <Text variant="bodySmall" color="textSecondary">
            {description}
          </Text>
        ) : null}
      </View>
      <Switch label={label} onValueChange={changeValue} {...switchProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
});
