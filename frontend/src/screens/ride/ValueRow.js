import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/ui';
import { spacing } from '../../theme';

export function ValueRow({ label, value }) {
  return (
    <View accessible style={styles.row}>
      <Text variant="fareRow" color="textSecondary">
        {label}
      </Text>
      <Text selectable variant="fareRowStrong">
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
