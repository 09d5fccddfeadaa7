import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components';
import { useCountdown } from '../../hooks/useCountdown';
import { useCurrentRide } from '../../hooks/useCurrentRide';
import { useSafetyState } from '../../hooks/useSafetyState';
import { openSosScreen, requestSosConfirmation, useSosStore } from '../../stores/sosStore';
import { radii } from '../../theme';

function useActiveSosRideId() {
  return useSosStore(({ alert }) => (alert && !alert.isMarkedSafe ? alert.rideId : null));
}

/**
 * A pill that reopens an SOS that is active. It belongs in a screen's top row: toasts, banners and
 * the map's sheet all stay below that row.
 */
export function SosButton({ rideId }) {
  const { t } = useTranslation();
  const isActive = useActiveSosRideId() === rideId;

  return (
    <Button
      variant="danger"
      icon="alarm-light"
      isCompact
      label={t(isActive ? 'safety.button.active' : 'safety.button.idle')}
      onPress={isActive ? openSosScreen : () => requestSosConfirmation(rideId)}
      style={styles.pill}
    />
  );
}

/** Shows while SOS is active or still available for a ride that has left the screen. */
export function RecentRideSosButton() {
  const safetyState = useSafetyState();
  const activeRideId = useActiveSosRideId();

  if (activeRideId) {
    return <SosButton rideId={activeRideId} />;
  }
  return safetyState?.sosRideId ? <ExpiringSosButton {...safetyState} /> : null;
}

/** For a view that has no ride of its own, such as a sheet's scrim. */
export function CurrentRideSosButton() {
  const ride = useCurrentRide();
  const hasSos = ride && !['requested', 'cancelled'].includes(ride.status);
  return hasSos ? <SosButton rideId={ride.id} /> : <RecentRideSosButton />;
}

function ExpiringSosButton({ sosRideId, sosAvailableUntil }) {
  const remainingSeconds = useCountdown(sosAvailableUntil);
  const isAvailable = sosAvailableUntil === null || remainingSeconds > 0;
  return isAvailable && <SosButton rideId={sosRideId} />;
}

const styles = StyleSheet.create({
  pill: { alignSelf: 'flex-start', marginLeft: 'auto', borderRadius: radii.pill },
});
