import { useTranslation } from 'react-i18next';

import { buildRideNotification } from '../utils/rideNotification';
import { useBackgroundNotification } from './useBackgroundNotification';
import { useSafetyState } from './useSafetyState';
import { useSession } from './useSession';

/** Announces the status of `ride` (may be null) and safety checks while in the background. */
export function useRideAlerts(ride) {
  const { t } = useTranslation();
  const { role } = useSession().user;
  const check = useSafetyState()?.check;

  useBackgroundNotification('ride', ride && buildRideNotification(ride, role));
  useBackgroundNotification(
    'safetyCheck',
    check && {
      title: t(
        check.trigger === 'left_pickup'
          ? 'safety.check.vehicle.title'
          : 'notifications.safetyCheck.title',
      ),
      body: t('notifications.safetyCheck.body'),
    },
  );
}
