import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Text } from '../../../components';
import { spacing } from '../../../theme';
import { getCancellationExplanation } from '../../../utils/cancellationText';
import { formatRupees } from '../../../utils/format';

/** Why the ride was cancelled. A driver's ride has the fee's amount, but not the fee itself. */
export function CancellationCard({ ride, role }) {
  const { t } = useTranslation();
  const { cancelledBy, cancellationFee, fee } = ride;
  return (
    <Card isMuted style={styles.card}>
      <Text variant="label">
        {role === 'ops'
          ? t(`history.detail.cancelledBy.${cancelledBy}`)
          : getCancellationExplanation(ride, role)}
      </Text>
      {!fee && (
        <Text variant="bodySmall" color="textSecondary">
          {cancellationFee > 0
            ? t('history.detail.driverFee', { fee: formatRupees(cancellationFee) })
            : t('history.detail.noCharge')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xxs },
});
