import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/ui';

const STATUS_TONES = {
  pending: 'accent',
  approved: 'success',
  rejected: 'danger',
  open: 'accent',
  actioned: 'success',
  dismissed: 'neutral',
  active: 'success',
  suspended: 'danger',
  deleted: 'neutral',
  due: 'accent',
  refunded: 'success',
  requested: 'neutral',
  matched: 'accent',
  arriving: 'accent',
  arrived: 'accent',
  in_trip: 'success',
};

/** `status` is that of an application, a report, an account, a refund or an active ride. */
export function StatusBadge({ status }) {
  const { t } = useTranslation();
  return <Badge label={t(`operations.status.${status}`)} tone={STATUS_TONES[status]} />;
}
