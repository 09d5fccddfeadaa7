import { useTranslation } from 'react-i18next';

import { Badge } from '../ui/Badge';

const APPEARANCES = {
  open: { tone: 'accent' },
  settled: { tone: 'success', icon: 'check' },
  waived: { tone: 'neutral' },
};

export function FeeStatusBadge({ fee: { status, isHeld } }) {
  const { t } = useTranslation();
  const isDisputed = status === 'open' && isHeld;
  const label = isDisputed ? t('payment.fee.disputed') : t(`payment.fee.status.${status}`);
  return <Badge label={label} {...APPEARANCES[status]} />;
}
