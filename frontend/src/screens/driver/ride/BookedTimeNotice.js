import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/ui';
import { useTimeZone } from '../../../hooks/common/useConfig';
import { formatServiceTime } from '../../../utils/scheduling/serviceTime';

export function BookedTimeNotice({ pickupAt }) {
  const { t } = useTranslation();
  const timeZone = useTimeZone();
  const message = t('reservations.bookedTime', { time: formatServiceTime(pickupAt, timeZone) });
  return <Notice icon="calendar" tone="accent" message={message} />;
}
