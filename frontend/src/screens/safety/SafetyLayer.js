import { StyleSheet, View } from 'react-native';

import { SheetHeaderContext, SheetSuspensionContext } from '../../components/SheetContext';
import { useSosDelivery } from '../../hooks/useSosDelivery';
import { useVisibleSafetyCheck } from '../../hooks/useVisibleSafetyCheck';
import { useSessionStore } from '../../stores/sessionStore';
import { useSosStore } from '../../stores/sosStore';
import { SafetyCheckSheet } from './SafetyCheckSheet';
import { CurrentRideSosButton } from './SosButton';
import { SosConfirmationSheet } from './SosConfirmationSheet';
import { SosScreen } from './SosScreen';

const SHEET_HEADER = <CurrentRideSosButton />;

/**
 * Draws SOS and safety checks over `children`, whose open sheets are hidden meanwhile. They are not
 * routes, so that neither a change of ride status nor the end of the session closes the SOS screen.
 */
export function SafetyLayer({ children }) {
  const overlay = useSafetyOverlay();
  const isCovered = overlay !== null;
  useSosDelivery();

  return (
    <>
      {/* Otherwise aria-hidden decides whether the view exists, and each change reattaches the app. */}
      <View collapsable={false} aria-hidden={isCovered} style={styles.app}>
        <SheetSuspensionContext value={isCovered}>
          <SheetHeaderContext value={SHEET_HEADER}>{children}</SheetHeaderContext>
        </SheetSuspensionContext>
      </View>
      {overlay}
    </>
  );
}

/** Returns the most urgent safety view, or null. */
function useSafetyOverlay() {
  const alert = useSosStore((state) => state.alert);
  const isScreenOpen = useSosStore((state) => state.isScreenOpen);
  const unconfirmedRideId = useSosStore((state) => state.unconfirmedRideId);
  const isSignedIn = useSessionStore((state) => state.status === 'signedIn');
  const { check, dismissCheck } = useVisibleSafetyCheck();

  if (isScreenOpen) {
    return <SosScreen alert={alert} />;
  }
  if (!isSignedIn) {
    return null;
  }
  if (unconfirmedRideId) {
    return <SosConfirmationSheet rideId={unconfirmedRideId} />;
  }
  return check && <SafetyCheckSheet key={check.id} check={check} onDismiss={dismissCheck} />;
}

const styles = StyleSheet.create({ app: { flex: 1 } });
