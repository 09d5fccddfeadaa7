import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { fetchDriverProfile } from '../../services/api/driver';
import { queryClient } from '../../services/api/queryClient';
import { getDevice } from '../../services/device';
import { readLastKnownFix, readPhoneFix } from '../../services/tracking/phonePosition';
import { SOS_POSITION_INTERVAL_MS } from '../../services/tracking/sosTracking';
import { useCurrentRide } from '../../stores/rideStore';
import { closeVehicleReport } from '../../stores/safetyCheckStore';
import { useSessionStore } from '../../stores/sessionStore';
import { enqueueSosAlert, registerSosTrigger, SAFETY_STATE_KEY } from '../../stores/sosStore';
import { getSosContact, getSosVehicle } from '../../utils/safety/sos';
import { useConfig } from '../common/useConfig';
import { useDialler } from '../common/useExternalApps';
import { useServerNow } from '../common/useServerClock';
import { DRIVER_PROFILE_KEY } from '../driver/useDriverProfile';
import { useRide } from '../ride/useRide';
import { useSafetyState } from './useSafetyState';

/**
 * Reads the phone's position and starts location updates from the moment it mounts, so that
 * `raiseSos` waits for nothing.
 * Every call of `raiseSos` is a new press, also while an SOS is open.
 *
 * @param {string | null} rideId Null for a driver without a ride.
 */
export function useSosTrigger(rideId) {
  const user = useSessionStore((state) => state.user);
  const { ride, fix } = useSosDetails(rideId);
  const { number, openDialler } = useEmergencyCall();
  const { haptics } = getDevice();
  const contact = getSosContact(user);

  useEffect(() => registerSosTrigger(), []);

  function raiseSos() {
    openDialler();
    enqueueSosAlert({
      userId: user.id,
      rideId,
      vehicle: getSosVehicle(ride),
      position: fix && { lat: fix.lat, lng: fix.lng },
      positionAt: fix?.at,
      contact,
    });
    closeVehicleReport();
    haptics.playHeavyImpact();
  }

  return { number, textedContactName: contact?.phone ? contact.name : null, raiseSos };
}

// The server ranks the phone's position above the vehicle's and the pickup, so an older one misleads.
const MAX_LAST_KNOWN_AGE_MS = 10 * 60_000;

/** Returns the ride with `rideId` and the phone's newest fix. Each is null until it is known. */
export function useSosDetails(rideId) {
  const currentRide = useCurrentRide();
  const { data: fetchedRide = null } = useRide(rideId);
  const { data: currentFix } = useQuery({
    queryKey: ['sosPosition'],
    queryFn: readPhoneFix,
    refetchInterval: SOS_POSITION_INTERVAL_MS,
    // A position from an earlier emergency must never be reused.
    gcTime: 0,
  });
  const { data: lastKnownFix = null } = useQuery({
    queryKey: ['sosLastKnownPosition'],
    queryFn: () => readLastKnownFix(MAX_LAST_KNOWN_AGE_MS),
    gcTime: 0,
  });
  const fix = currentFix ?? lastKnownFix;

  return { ride: currentRide?.id === rideId ? currentRide : fetchedRide, fix };
}

// Reads the cache only, which is empty for every role but the driver.
function useIsDriverOnline() {
  const { data } = useQuery({
    queryKey: DRIVER_PROFILE_KEY,
    queryFn: fetchDriverProfile,
    enabled: false,
  });
  return Boolean(data?.online);
}

/** Outside a ride's own screens: whether SOS can be raised, and for which ride, if any. */
export function useSosAvailability() {
  const { sosRideId, sosAvailableUntil, rideFreeSosUntil } = useSafetyState() ?? {};
  const isDriverOnline = useIsDriverOnline();
  const now = useServerNow();

  if (sosRideId && (sosAvailableUntil === null || Date.parse(sosAvailableUntil) > now)) {
    return { isAvailable: true, rideId: sosRideId };
  }
  return { isAvailable: isDriverOnline || Date.parse(rideFreeSosUntil) > now, rideId: null };
}

/** Fetches `rideFreeSosUntil` when the driver goes offline, whoever caused it. */
export function useRideFreeSosRefetch() {
  const isDriverOnline = useIsDriverOnline();
  const wasDriverOnline = useRef(false);

  useEffect(() => {
    if (wasDriverOnline.current && !isDriverOnline) {
      queryClient.invalidateQueries({ queryKey: SAFETY_STATE_KEY });
    }
    wasDriverOnline.current = isDriverOnline;
  }, [isDriverOnline]);
}

// Applies until the configuration has loaded: an emergency call must not depend on the server.
const DEFAULT_EMERGENCY_NUMBER = '112';

export function useEmergencyCall() {
  const openDialler = useDialler();
  const number = useConfig()?.emergencyNumber ?? DEFAULT_EMERGENCY_NUMBER;
  return { number, openDialler: () => openDialler(number) };
}
