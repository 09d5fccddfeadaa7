import { StyleSheet, View } from 'react-native';

import { Switch, Text } from '../../components';
import { spacing } from '../../theme';

export function SwitchRow({ label, description, ...switchProps }) {
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text variant="label">{label}</Text>
        <Text variant="bodySmall" color="textSecondary">
          {description}
        </Text>
      </View>
      <Switch label={label} {...switchProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
});
