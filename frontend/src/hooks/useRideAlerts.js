import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../components/useAnnouncement';
import { buildRideAnnouncement, buildRideNotification } from '../utils/rideNotification';
import { useBackgroundNotification } from './useBackgroundNotification';
import { useSafetyState } from './useSafetyState';
import { useSession } from './useSession';

/**
 * Announces the status of `ride` (may be null) to the screen reader. In the background, it shows
 * that status and safety checks as notifications.
 */
export function useRideAlerts(ride) {
  const { t } = useTranslation();
  const { role } = useSession().user;
  const check = useSafetyState()?.check;

  useAnnouncement(ride && buildRideAnnouncement(ride, role));
  useBackgroundNotification('ride', ride && buildRideNotification(ride, role));
  useBackgroundNotification(
    'safetyCheck',
    check && {
      title: t('notifications.safetyCheck.title'),
      body: t('notifications.safetyCheck.body'),
    },
  );
}
