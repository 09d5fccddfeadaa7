import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { formatRupees } from '../../utils/format';
import { describeCarriedFee } from '../../utils/payment';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { Text } from '../Text';

/**
 * The receipt of a completed ride. `children` appear below the total.
 *
 * @param {{ride: import('../../services/apiTypes').components['schemas']['RideView']}} props
 */
export function FareBreakdown({ ride, totalBadge, children }) {
  const { t } = useTranslation();
  // Finer than the trip summary, so that quantity × rate can be checked against each amount.
  const quantities = {
    kilometres: Number((ride.drivenDistanceM / 1000).toFixed(2)),
    minutes: Number((ride.drivenDurationS / 60).toFixed(1)),
  };
  return (
    <Card style={styles.card}>
      <View>
        {ride.fareLines.map(({ kind, amount, rate }) => (
          <FareLine
            key={kind}
            amount={amount}
            description={t(`ride.fare.${kind}`, {
              ...quantities,
              rate: rate !== null && formatRupees(rate),
            })}
          />
        ))}
        {ride.carriedFee > 0 && (
          <FareLine
            amount={ride.carriedFee}
            description={describeCarriedFee(ride.carriedFeeSince)}
          />
        )}
      </View>
      <Divider />
      <View accessible style={styles.row}>
        <View style={[styles.row, styles.description]}>
          <Text variant="heading">{t('ride.fare.total')}</Text>
          {totalBadge}
        </View>
        <Text variant="heading">{formatRupees(ride.totalAmount)}</Text>
      </View>
      {children && <Divider />}
      {children}
    </Card>
  );
}

function FareLine({ description, amount }) {
  return (
    <View accessible style={styles.row}>
      <Text variant="fareRow" color="textSecondary" style={styles.description}>
        {description}
      </Text>
      <Text variant="fareRowStrong">{formatRupees(amount)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  description: { flex: 1, flexWrap: 'wrap' },
});
