import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CheckoutButton, CheckoutNotice } from '../../../components/payment/CheckoutControls';
import { Button, Notice } from '../../../components/ui';
import { spacing } from '../../../theme';
import { formatRupees } from '../../../utils/format';

/** `payment` is the result of useRidePayment, and `form` of useRatingForm. */
export function PaymentFooter({ ride, payment, form }) {
  const { t } = useTranslation();
  const submitLabel =
    payment.stage === 'cash'
      ? t('ride.payment.payDriver', { amount: formatRupees(ride.totalAmount) })
      : t('ride.payment.done');

  return (
    <>
      <CheckoutNotice payment={payment} />
      {payment.stage === 'paid' && (
        <Notice tone="success" icon="check-circle" message={t('payment.paid')} />
      )}
      {payment.stage === 'unpaid' && ride.fee.status === 'open' && <OpenFee fee={ride.fee} />}
      {form.errorMessage && <Notice tone="danger" message={form.errorMessage} />}
      {payment.isUpiDue ? (
        <UpiActions amount={ride.totalAmount} payment={payment} form={form} />
      ) : (
        <Button label={submitLabel} isLoading={form.isSubmitting} onPress={form.submitForm} />
      )}
      {form.errorMessage && (
        <Button isCompact variant="text" label={t('ride.rating.skip')} onPress={form.skipRating} />
      )}
    </>
  );
}

function UpiActions({ amount, payment, form }) {
  const { t } = useTranslation();
  return (
    <>
      <CheckoutButton payment={payment} amount={amount} disabled={payment.isSwitchingMethod} />
      <View style={styles.alternatives}>
        <Button
          isCompact
          variant="secondary"
          label={t('payment.payInCash')}
          isLoading={payment.isSwitchingMethod}
          disabled={payment.isOpeningCheckout}
          onPress={() => payment.switchMethod('cash')}
          style={styles.alternative}
        />
        {payment.stage === 'waiting' && (
          <Button
            isCompact
            variant="secondary"
            label={t('payment.leave')}
            isLoading={form.isSubmitting}
            onPress={form.submitForm}
            style={styles.alternative}
          />
        )}
      </View>
    </>
  );
}

function OpenFee({ fee }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Notice tone="danger" message={t('payment.unpaid', { amount: formatRupees(fee.amount) })} />
      <Button
        isCompact
        variant="secondary"
        label={t('payment.seeFees')}
        onPress={() => navigation.navigate('Fees')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  alternatives: { flexDirection: 'row', gap: spacing.sm },
  alternative: { flex: 1 },
});
