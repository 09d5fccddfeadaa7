import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Text } from '../../../components/ui';
import { spacing } from '../../../theme';
import { formatRupees } from '../../../utils/format';
import { getCancellationExplanation } from '../../../utils/ride/cancellationText';

/** Why the ride was cancelled. A driver's ride has `cancellationCredit` instead of `fee`. */
export function CancellationCard({ ride, role }) {
  const { t } = useTranslation();
  const { cancelledBy, cancellationCredit: credit, fee } = ride;
  return (
    <Card isMuted style={styles.card}>
      <Text variant="label">
        {role === 'ops'
          ? t(`history.detail.cancelledBy.${cancelledBy}`)
          : getCancellationExplanation(ride, role)}
      </Text>
      {role === 'ops' && (
        <Text variant="bodySmall">
          {ride.cancelCause
            ? t(`history.operations.cause.${ride.cancelCause}`)
            : t('history.operations.noCause')}
        </Text>
      )}
      {!fee && (
        <Text variant="bodySmall" color="textSecondary">
          {credit
            ? t(`history.detail.credit.${credit.status}`, { fee: formatRupees(credit.amount) })
            : t('history.detail.noCharge')}
        </Text>
      )}
      {ride.isDistanceEstimated && (
        <Text variant="bodySmall" color="textSecondary">
          {t('history.receipt.estimatedDistance')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xxs },
});
