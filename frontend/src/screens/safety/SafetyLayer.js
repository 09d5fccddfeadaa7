import { StyleSheet, View } from 'react-native';

import {
  SheetHeaderContext,
  SheetSuspensionContext,
} from '../../components/ui/layout/SheetContext';
import { useActiveSosAlert, useSosResolution } from '../../hooks/safety/useActiveSos';
import { useVisibleSafetyCheck } from '../../hooks/safety/useSafetyCheck';
import { useRideFreeSosRefetch } from '../../hooks/safety/useSosAvailability';
import { useSafetyCheckStore } from '../../stores/safetyCheckStore';
import { useSessionStore } from '../../stores/sessionStore';
import { useSosStore } from '../../stores/sosStore';
import { InVehicleCheckSheet } from './InVehicleCheckSheet';
import { SafetyCheckSheet } from './SafetyCheckSheet';
import { CurrentRideSosButton } from './SosButton';
import { SosConfirmationSheet } from './SosConfirmationSheet';
import { SosScreen } from './SosScreen';
import { VehicleReportSheet } from './VehicleReportSheet';

const SHEET_HEADER = <CurrentRideSosButton />;

/**
 * Draws SOS and safety checks over `children`, whose open sheets are hidden meanwhile. They are not
 * routes, so that neither a change of ride status nor the end of the session closes the SOS screen.
 */
export function SafetyLayer({ children }) {
  const overlay = useSafetyOverlay();
  const isCovered = overlay !== null;
  useSosResolution();
  useRideFreeSosRefetch();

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
  const alert = useActiveSosAlert();
  const isScreenOpen = useSosStore((state) => state.isScreenOpen);
  const unconfirmedSos = useSosStore((state) => state.unconfirmedSos);
  const reportedVehicle = useSafetyCheckStore((state) => state.reportedVehicle);
  const isSignedIn = useSessionStore((state) => state.status === 'signedIn');
  const check = useVisibleSafetyCheck();

  if (isScreenOpen && alert) {
    return <SosScreen alert={alert} />;
  }
  if (!isSignedIn) {
    return null;
  }
  if (unconfirmedSos) {
    return <SosConfirmationSheet rideId={unconfirmedSos.rideId} />;
  }
  if (check?.trigger === 'left_pickup') {
    return <InVehicleCheckSheet key={check.id} check={check} />;
  }
  if (check) {
    return <SafetyCheckSheet key={check.id} check={check} />;
  }
  return reportedVehicle && <VehicleReportSheet {...reportedVehicle} />;
}

const styles = StyleSheet.create({ app: { flex: 1 } });
