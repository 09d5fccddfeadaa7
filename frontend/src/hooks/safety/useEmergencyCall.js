import { useConfig } from '../common/useConfig';
import { useDialler } from '../common/useExternalApps';

// Applies until the configuration has loaded: an emergency call must not depend on the server.
const DEFAULT_EMERGENCY_NUMBER = '112';

export function useEmergencyCall() {
  const openDialler = useDialler();
  const number = useConfig()?.emergencyNumber ?? DEFAULT_EMERGENCY_NUMBER;
  return { number, openDialler: () => openDialler(number) };
}
