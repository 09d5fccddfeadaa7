import { useQuery } from '@tanstack/react-query';

import { getDevice } from '../services/device';

export const DRIVER_PERMISSIONS_KEY = ['driverPermissions'];

async function readPermissions() {
  const { location, notifications } = getDevice();
  return {
    isLocationMissing: (await location.getBackgroundPermission()) !== 'granted',
    areNotificationsDenied: (await notifications.getPermission()) === 'denied',
  };
}

/** She can change a permission in Settings at any time, so each return to the app reads them. */
export function useDriverPermissions() {
  const { data } = useQuery({ queryKey: DRIVER_PERMISSIONS_KEY, queryFn: readPermissions });
  return data ?? { isLocationMissing: false, areNotificationsDenied: false };
}
