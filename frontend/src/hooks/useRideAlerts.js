import { buildRideNotification } from '../utils/rideNotification';
import { useBackgroundNotification } from './useBackgroundNotification';
import { useSession } from './useSession';

/** Announces the status of `ride`, which may be null, while the app is in the background. */
export function useRideAlerts(ride) {
  const { role } = useSession().user;
  useBackgroundNotification('ride', ride && buildRideNotification(ride, role));
}
