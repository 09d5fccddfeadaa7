import { StyleSheet, View } from 'react-native';

import { Skeleton, Text } from '../../components/ui';
import { typography } from '../../theme';

/** An undefined `value` is still loading. */
export function Statistic({ value, label, style }) {
  return (
    <View accessible style={[styles.statistic, style]}>
      {value === undefined ? (
        <Skeleton width="30%" height={typography.heading.lineHeight} />
      ) : (
        <Text variant="heading">{value}</Text>
      )}
      <Text variant="bodySmall" color="textSecondary">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  statistic: { flexGrow: 1 },
});
