import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { deviceKeys } from '../../services/api/queryKeys';
import { getDevice } from '../../services/device';
import { readLastKnownFix, readPhoneFix } from '../../services/tracking/phonePosition';
import { SOS_POSITION_INTERVAL_MS } from '../../services/tracking/sosTracking';
import { useCurrentRide } from '../../stores/rideStore';
import { closeVehicleReport } from '../../stores/safetyCheckStore';
import { useSessionStore } from '../../stores/sessionStore';
import { enqueueSosAlert, registerSosTrigger } from '../../stores/sosStore';
import { getGuestName } from '../../utils/ride/guest';
import { getEmergencyContacts, getSmsRecipientNames } from '../../utils/safety/emergencyContact';
import { getSosVehicle } from '../../utils/safety/sos';
import { useRide } from '../ride/useRide';
import { useEmergencyCall } from './useEmergencyCall';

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

  useEffect(() => registerSosTrigger(), []);

  function raiseSos() {
    openDialler();
    enqueueSosAlert({
      userId: user.id,
      rideId,
      guestName: getGuestName(ride),
      vehicle: getSosVehicle(ride),
      position: fix && { lat: fix.lat, lng: fix.lng },
      positionAt: fix?.at,
      contacts: getEmergencyContacts(user),
    });
    closeVehicleReport();
    haptics.playHeavyImpact();
  }

  return { number, textedContactNames: getSmsRecipientNames(user), raiseSos };
}

// The server ranks the phone's position above the vehicle's and the pickup, so its age is limited.
const MAX_LAST_KNOWN_AGE_MS = 10 * 60_000;

/**
 * Returns the ride with `rideId` and the phone's newest fix. Each is null until it is known. A
 * guest's ride has no fix, because the booker's phone is elsewhere.
 */
export function useSosDetails(rideId) {
  const currentRide = useCurrentRide();
  const { data: fetchedRide = null } = useRide(rideId);
  const { data: currentFix } = useQuery({
    queryKey: deviceKeys.sosPosition,
    queryFn: readPhoneFix,
    refetchInterval: SOS_POSITION_INTERVAL_MS,
    // A position from an earlier emergency must never be reused.
    gcTime: 0,
  });
  const { data: lastKnownFix = null } = useQuery({
    queryKey: deviceKeys.sosLastKnownPosition,
    queryFn: () => readLastKnownFix(MAX_LAST_KNOWN_AGE_MS),
    gcTime: 0,
  });
  const ride = currentRide?.id === rideId ? currentRide : fetchedRide;

  return { ride, fix: ride?.guest ? null : (currentFix ?? lastKnownFix) };
}
