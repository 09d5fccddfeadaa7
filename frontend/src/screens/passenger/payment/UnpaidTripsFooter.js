import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Notice, Text } from '../../../components/ui';
import { usePaymentMethods } from '../../../hooks/common/useConfig';
import { spacing } from '../../../theme';
import { formatRupees } from '../../../utils/format';

/** Replaces Book while the server refuses bookings. Without UPI, operations records the payment. */
export function UnpaidTripsFooter({ amount, onOpenFees }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isUpiOffered = usePaymentMethods().includes('digital');

  return (
    <>
      <Card isMuted style={styles.card}>
        <View accessible style={styles.row}>
          <Text variant="heading" style={styles.title}>
            {t('payment.unpaidTrips.title')}
          </Text>
          <Text variant="heading">{formatRupees(amount)}</Text>
        </View>
        <Notice tone="danger" message={t('payment.unpaidTrips.message')} />
      </Card>
      {isUpiOffered && <Button label={t('payment.unpaidTrips.pay')} onPress={onOpenFees} />}
      <Button
        isCompact={isUpiOffered}
        variant={isUpiOffered ? 'text' : 'primary'}
        label={t('payment.unpaidTrips.support')}
        onPress={() => navigation.navigate('NewTicket', { category: 'payment' })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
  title: { flex: 1 },
});
