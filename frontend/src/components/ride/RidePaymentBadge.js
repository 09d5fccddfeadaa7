import { useTranslation } from 'react-i18next';

import { FeeStatusBadge } from '../payment/FeeStatusBadge';
import { Badge } from '../ui/Badge';
import { PaymentStatusBadge } from './PaymentStatusBadge';

/** Once a completed ride's total has become a fee, the fee's status replaces the payment's. */
export function RidePaymentBadge({ ride: { payment, fee }, isMethodShown }) {
  const { t } = useTranslation();
  if (!fee || payment.status === 'paid') {
    return <PaymentStatusBadge payment={payment} isMethodShown={isMethodShown} />;
  }
  if (fee.status === 'open') {
    return <Badge tone="danger" label={t('history.notPaid')} />;
  }
  if (fee.status === 'waived' && payment.status === 'refunded') {
    return <PaymentStatusBadge payment={payment} />;
  }
  return <FeeStatusBadge fee={fee} />;
}
