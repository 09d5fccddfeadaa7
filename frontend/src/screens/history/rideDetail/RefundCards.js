import { StyleSheet, View } from 'react-native';

import { Card, IconCircle, Text } from '../../../components/ui';
import { spacing } from '../../../theme';
import { formatRupees } from '../../../utils/format';
import { listRefundRows } from '../../../utils/payment/payment';

export function RefundCards({ ride }) {
  return listRefundRows(ride).map(({ id, label, amount, details }) => (
    <Card key={id} accessible style={styles.row}>
      <IconCircle name="rotate-ccw" tone="accent" />
      <View style={styles.fill}>
        <View style={styles.row}>
          <Text variant="label" style={styles.fill}>
            {label}
          </Text>
          <Text variant="label">{formatRupees(amount)}</Text>
        </View>
        {details.map((detail) => (
          <Text key={detail} selectable variant="bodySmall" color="textSecondary">
            {detail}
          </Text>
        ))}
      </View>
    </Card>
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  fill: { flex: 1, gap: spacing.xxs },
});
