import { useTranslation } from 'react-i18next';

import { formatRupees } from '../../utils/format';
import { Button } from '../ui/controls/Button';
import { Notice } from '../ui/Notice';

/** `payment` is the result of useRidePayment or useFeePayment. */
export function CheckoutNotice({ payment: { stage, errorMessage } }) {
  const { t } = useTranslation();
  if (errorMessage) {
    return <Notice tone="danger" message={errorMessage} />;
  }
  if (stage === 'failed') {
    return <Notice tone="danger" message={t('payment.failed')} />;
  }
  if (stage === 'waiting') {
    return <Notice icon="clock" message={t('payment.waiting')} />;
  }
  return null;
}

const BUTTON_LABEL_KEYS = {
  due: 'payment.payAmountByUpi',
  waiting: 'payment.reopen',
  failed: 'payment.retry',
};

export function CheckoutButton({ payment, amount, ...buttonProps }) {
  const { t } = useTranslation();
  return (
    <Button
      label={t(BUTTON_LABEL_KEYS[payment.stage], { amount: formatRupees(amount) })}
      isLoading={payment.isOpeningCheckout}
      onPress={payment.openCheckout}
      {...buttonProps}
    />
  );
}
