import { useTranslation } from 'react-i18next';

import { Badge } from '../Badge';

const APPEARANCES = {
  open: { tone: 'accent' },
  settled: { tone: 'success', icon: 'check' },
  waived: { tone: 'neutral' },
};

export function FeeStatusBadge({ fee: { status, disputeTicketId } }) {
  const { t } = useTranslation();
  const isDisputed = status === 'open' && Boolean(disputeTicketId);
  const label = isDisputed ? t('payment.fee.disputed') : t(`payment.fee.status.${status}`);
  return <Badge label={label} {...APPEARANCES[status]} />;
}
