import { useEffect } from 'react';

import { closeVehicleReport } from '../stores/safetyCheckStore';
import { useSessionStore } from '../stores/sessionStore';
import { enqueueSosAlert, registerSosTrigger } from '../stores/sosStore';
import { getSosContact, getSosVehicle } from '../utils/sos';
import { useEmergencyCall } from './useEmergencyCall';
import { useHaptics } from './useHaptics';
import { useSosDetails } from './useSosDetails';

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
  const haptics = useHaptics();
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
