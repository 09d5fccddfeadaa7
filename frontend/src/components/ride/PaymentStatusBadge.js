import { useTranslation } from 'react-i18next';

import { Badge } from '../ui/Badge';

const APPEARANCES = {
  pending: { tone: 'accent' },
  paid: { tone: 'success', icon: 'check' },
  failed: { tone: 'danger' },
  refunded: { tone: 'neutral' },
};

/** With `isMethodShown`, a paid badge reads "Paid in cash" instead of "Paid". */
export function PaymentStatusBadge({ payment: { status, method }, isMethodShown = false }) {
  const { t } = useTranslation();
  const label =
    isMethodShown && status === 'paid'
      ? t(`ride.payment.paidWith.${method}`)
      : t(`ride.payment.status.${status}`);
  return <Badge label={label} {...APPEARANCES[status]} />;
}
