import { FeeStatusBadge } from '../payment/FeeStatusBadge';
import { PaymentStatusBadge } from './PaymentStatusBadge';

/** Once a completed ride's total has become a fee, the fee's status replaces the payment's. */
export function RidePaymentBadge({ ride: { payment, fee }, isMethodShown }) {
  if (fee && payment.status !== 'paid') {
    return <FeeStatusBadge fee={fee} />;
  }
  return <PaymentStatusBadge payment={payment} isMethodShown={isMethodShown} />;
}
