import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/ui';
import { useActiveSosAlert } from '../../hooks/safety/useActiveSos';
import { useSosAvailability } from '../../hooks/safety/useSosAvailability';
import { useCurrentRide } from '../../stores/rideStore';
import { openSosScreen, requestSosConfirmation } from '../../stores/sosStore';
import { radii } from '../../theme';

/**
 * A pill that reopens the user's active SOS, whichever ride it began on. It belongs in a screen's
 * top row: toasts, banners and the map's sheet all stay below that row.
 *
 * @param {{rideId: string | null}} props `rideId` is null for a driver without a ride.
 */
export function SosButton({ rideId }) {
  const { t } = useTranslation();
  const isActive = useActiveSosAlert() !== null;

  return (
    <Button
      variant="danger"
      isEmergency
      icon="alarm-light"
      isCompact
      label={t(isActive ? 'safety.button.active' : 'safety.button.idle')}
      onPress={isActive ? openSosScreen : () => requestSosConfirmation(rideId)}
      style={styles.pill}
    />
  );
}

/** True while SOS is active or available: after a ride, and during and after a driver's shift. */
export function useIsSosButtonShown() {
  const isActive = useActiveSosAlert() !== null;
  const { isAvailable } = useSosAvailability();
  return isActive || isAvailable;
}

export function RecentRideSosButton() {
  const isShown = useIsSosButtonShown();
  const { rideId } = useSosAvailability();
  return isShown && <SosButton rideId={rideId} />;
}

/** For a view that has no ride of its own, such as a sheet's scrim. */
export function CurrentRideSosButton() {
  const ride = useCurrentRide();
  const hasSos = ride && !['requested', 'cancelled'].includes(ride.status);
  return hasSos ? <SosButton rideId={ride.id} /> : <RecentRideSosButton />;
}

const styles = StyleSheet.create({
  pill: { alignSelf: 'flex-start', marginLeft: 'auto', borderRadius: radii.pill },
});
