import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { formatRupees } from '../../utils/format';
import { listFareRows, listTaxRows } from '../../utils/payment/fareRows';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

/**
 * The receipt of a completed ride. `children` appear below the total.
 *
 * @param {{ride: import('../../services/api/apiTypes').components['schemas']['RideView']}} props
 */
export function FareBreakdown({ ride, totalBadge, children }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View>
        {listFareRows(ride).map(({ kind, label, amount }) => (
          <View key={kind} accessible style={styles.row}>
            <Text variant="fareRow" color="textSecondary" style={styles.description}>
              {label}
            </Text>
            <Text variant="fareRowStrong">{formatRupees(amount)}</Text>
          </View>
        ))}
      </View>
      {ride.isDistanceEstimated && (
        <Notice icon="info" message={t('history.receipt.estimatedDistance')} />
      )}
      <Divider />
      <View accessible style={styles.row}>
        <View style={[styles.row, styles.description]}>
          <Text variant="heading">{t('ride.fare.total')}</Text>
          {totalBadge}
        </View>
        <Text variant="heading">{formatRupees(ride.totalAmount)}</Text>
      </View>
      {ride.receipt && <TaxDetails ride={ride} />}
      {children && <Divider />}
      {children}
    </Card>
  );
}

function TaxDetails({ ride }) {
  return (
    <View style={styles.taxDetails}>
      {listTaxRows(ride).map(({ label, value }) => (
        <View key={label} accessible style={styles.taxRow}>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
          <Text selectable variant="caption">
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  taxDetails: { gap: spacing.xs },
  taxRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  description: { flex: 1, flexWrap: 'wrap' },
});
