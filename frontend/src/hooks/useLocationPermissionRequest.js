import { getDevice } from '../services/device';
import { useOpenSettings } from './useOpenSettings';

/** Returns a function that asks for the foreground permission, and opens Settings if it is denied. */
export function useLocationPermissionRequest() {
  const openSettings = useOpenSettings();
  return async () => {
    if ((await getDevice().location.requestPermission()) !== 'granted') {
      await openSettings();
    }
  };
}
