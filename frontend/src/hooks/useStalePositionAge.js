import { useRideStore } from '../stores/rideStore';
import { calculateStaleAgeS } from '../utils/positionAge';
import { useConfig } from './useConfig';
import { useServerNow } from './useServerNow';

/**
 * Returns the age in seconds of the driver's position once it is stale, and null until then.
 * The selector's result stays null across fresh pings, so they cause no render.
 */
export function useStalePositionAge() {
  const config = useConfig();
  const now = useServerNow();
  return useRideStore(({ driverPosition }) => {
    if (!driverPosition || !config) {
      return null;
    }
    return calculateStaleAgeS(driverPosition, now, config.stalePositionAgeS);
  });
}
