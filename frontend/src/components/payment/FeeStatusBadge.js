import { useTranslation } from 'react-i18next';

import { Badge } from '../Badge';

const APPEARANCES = {
  open: { tone: 'accent' },
  settled: { tone: 'success', icon: 'check' },
  waived: { tone: 'neutral' },
};

export function FeeStatusBadge({ fee: { status } }) {
  const { t } = useTranslation();
  return <Badge label={t(`payment.fee.status.${status}`)} {...APPEARANCES[status]} />;
}
