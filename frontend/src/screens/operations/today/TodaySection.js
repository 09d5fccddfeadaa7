import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/ui';
import { spacing } from '../../../theme';
import { formatFilterLabel } from '../../../utils/format';

/** Shows `emptyMessage` in place of `children` if `count` is 0. */
export function TodaySection({ title, count, emptyMessage, children }) {
  return (
    <View style={styles.section}>
      <Text variant="heading" role="heading">
        {formatFilterLabel(title, count)}
      </Text>
      {count === 0 ? <Text color="textSecondary">{emptyMessage}</Text> : children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
