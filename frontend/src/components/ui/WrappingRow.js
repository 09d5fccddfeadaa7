import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Text } from './Text';

/** A row whose wide `trailing`, such as a plate, moves below the texts rather than narrow them. */
export function WrappingRow({ leading, title, subtitle, trailing, style }) {
  return (
    <View style={[styles.row, style]}>
      {leading}
      <View style={styles.content}>
        <View style={styles.texts}>
          <Text variant="label" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="bodySmall" color="textSecondary">
            {subtitle}
          </Text>
        </View>
        {trailing}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  texts: { flexGrow: 1, flexShrink: 1, gap: spacing.xxs },
});
