import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PaymentMethodIcon } from '../../../components/payment/PaymentMethodIcon';
import { RidePaymentBadge } from '../../../components/ride/RidePaymentBadge';
import { Text, TextLink } from '../../../components/ui';
import { spacing } from '../../../theme';

/** `payment` is the result of useRidePayment. */
export function PaymentMethodRow({ ride, payment }) {
  const { t } = useTranslation();
  const { method } = ride.payment;

  return (
    <View style={styles.row}>
      <PaymentMethodIcon method={method} />
      <Text variant="label" style={styles.method}>
        {t(`common.paymentMethod.${method}`)}
      </Text>
      {payment.canSwitchToUpi ? (
        <TextLink
          label={t('payment.payByUpi')}
          disabled={payment.isSwitchingMethod}
          onPress={() => payment.switchMethod('digital')}
          style={styles.link}
        />
      ) : (
        <RidePaymentBadge ride={ride} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  method: { flex: 1 },
  // The touch target extends into the card's padding, so that the row keeps its height.
  link: { marginVertical: -spacing.md },
});
