import { useTranslation } from 'react-i18next';

import { Badge } from '../../components';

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
};

/** `status` is that of an application, a report or an account. */
export function StatusBadge({ status }) {
  const { t } = useTranslation();
  return <Badge label={t(`operations.status.${status}`)} tone={STATUS_TONES[status]} />;
}
