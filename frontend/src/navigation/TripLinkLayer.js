import { StyleSheet, View } from 'react-native';

import { useHardwareBack } from '../components/ui/layout/useHardwareBack';
import { useTripLink } from '../hooks/safety/useSharedTrip';
import { SharedTripScreen } from '../screens/sharedTrip/SharedTripScreen';

/**
 * Covers `children` with a shared trip, for any session state. It is not a Modal, which would also
 * cover the viewer's own safety check.
 */
export function TripLinkLayer({ children }) {
  const { token, closeTrip } = useTripLink();
  return (
    <>
      {/* Otherwise aria-hidden decides whether the view exists, and each change reattaches the app. */}
      <View collapsable={false} aria-hidden={token !== null} style={styles.app}>
        {children}
      </View>
      {token && <TripOverlay token={token} onClose={closeTrip} />}
    </>
  );
}

function TripOverlay({ token, onClose }) {
  useHardwareBack(onClose);

  return (
    <View onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
      <SharedTripScreen token={token} onClose={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
