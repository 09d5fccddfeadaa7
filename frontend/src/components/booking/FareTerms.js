import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme';
import { formatRupees } from '../../utils/format';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Notice } from '../Notice';
import { Text } from '../Text';

/** What she agrees to by booking. `maximumFare` excludes `carriedFee`. */
export function FareTerms({ maximumFare, carriedFee }) {
  const { t } = useTranslation();
  const hasCarriedFee = carriedFee > 0;
  const maximumMessage = t(
    hasCarriedFee ? 'booking.options.maximumFareWithFee' : 'booking.options.maximumFare',
    { amount: formatRupees(maximumFare + carriedFee) },
  );

  return (
    <Card isMuted style={styles.card}>
      {hasCarriedFee && (
        <View style={styles.row}>
          <Text variant="fareRow" color="textSecondary" style={styles.fill}>
            {t('booking.options.carriedFee')}
          </Text>
          <Text variant="fareRowStrong">+ {formatRupees(carriedFee)}</Text>
        </View>
      )}
      <View style={styles.row}>
        <Notice tone="accent" icon="shield-check" message={maximumMessage} style={styles.fill} />
        <Icon name="cash" size={sizes.icon} />
        <Text variant="bodySmallStrong">{t('common.paymentMethod.cash')}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  fill: { flex: 1 },
});
