import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/ui';
import { useTimeZone } from '../../../hooks/common/useConfig';
import { useServerNow } from '../../../hooks/common/useServerClock';
import { useDriverProfile } from '../../../hooks/driver/useDriverProfile';
import { getOnlineDeadline, isOnlineReminderDue } from '../../../utils/scheduling/reservation';
import { formatServiceTime } from '../../../utils/scheduling/serviceTime';

const CLOCK_INTERVAL_MS = 15_000;

export function OnlineDeadlineNotice({ pickupAt }) {
  const { t } = useTranslation();
  const timeZone = useTimeZone();
  const isOnline = useDriverProfile().data?.online;
  const nowMs = useServerNow(CLOCK_INTERVAL_MS);

  if (!isOnlineReminderDue(pickupAt, nowMs)) {
    const time = formatServiceTime(getOnlineDeadline(pickupAt), timeZone);
    return <Notice icon="clock" message={t('reservations.reminder.deadline', { time })} />;
  }
  return isOnline ? (
    <Notice icon="check-circle" tone="success" message={t('reservations.reminder.stayOnline')} />
  ) : (
    <Notice icon="bell" tone="accent" message={t('reservations.reminder.goOnline')} />
  );
}
