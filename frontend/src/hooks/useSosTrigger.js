import { useSessionStore } from '../stores/sessionStore';
import { enqueueSosAlert, sendPendingRequest } from '../stores/sosStore';
import { useEmergencyCall } from './useEmergencyCall';
import { useHaptics } from './useHaptics';
import { useSosDetails } from './useSosDetails';

/** Looks up her position from the moment it mounts, so that `raiseSos` waits for nothing. */
export function useSosTrigger(rideId) {
  const user = useSessionStore((state) => state.user);
  const { vehicle, position } = useSosDetails(rideId);
  const { number, openDialler } = useEmergencyCall();
  const haptics = useHaptics();

  function raiseSos() {
    const { id: userId, emergencyContactName: name, emergencyContactPhone: phone } = user;
    openDialler();
    enqueueSosAlert({ userId, rideId, vehicle, position, contact: phone ? { name, phone } : null });
    // Not left to useSosDelivery: the dialler can suspend the app before the next render.
    sendPendingRequest();
    haptics.playHeavyImpact();
  }

  return { number, contactName: user.emergencyContactName, raiseSos };
}
