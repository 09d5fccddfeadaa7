import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Text } from '../../../components/ui';
import { spacing } from '../../../theme';
import { formatRupees } from '../../../utils/format';

export function CancellationFeeCard({ fee, isEstimated, message }) {
  const { t } = useTranslation();
  return (
    <Card isMuted accessible aria-live="polite" style={styles.card}>
      <View style={styles.row}>
        <Text variant="label" style={styles.title}>
          {t('cancellation.passenger.feeTitle')}
        </Text>
        <Text variant="heading">{formatRupees(fee)}</Text>
      </View>
      <Text variant="bodySmall" color="textSecondary">
        {message}
      </Text>
      {isEstimated && (
        <Text variant="bodySmall" color="textSecondary">
          {t('ride.trip.feeEstimated')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
