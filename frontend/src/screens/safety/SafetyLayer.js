import { StyleSheet, View } from 'react-native';

import { useSafetyState } from '../../hooks/useSafetyState';
import { useSosDelivery } from '../../hooks/useSosDelivery';
import { useSessionStore } from '../../stores/sessionStore';
import { useSosStore } from '../../stores/sosStore';
import { SafetyCheckSheet } from './SafetyCheckSheet';
import { SosConfirmationSheet } from './SosConfirmationSheet';
import { SosScreen } from './SosScreen';

/**
 * Draws SOS and safety checks over `children`. They are not routes, so that neither a change of
 * ride status nor the end of the session closes the SOS screen.
 */
export function SafetyLayer({ children }) {
  const alert = useSosStore((state) => state.alert);
  const isScreenOpen = useSosStore((state) => state.isScreenOpen);
  const isSignedIn = useSessionStore((state) => state.status === 'signedIn');
  useSosDelivery();

  return (
    <>
      <View aria-hidden={isScreenOpen} style={styles.app}>
        {children}
      </View>
      {isScreenOpen && <SosScreen alert={alert} />}
      {!isScreenOpen && isSignedIn && <SafetySheet />}
    </>
  );
}

function SafetySheet() {
  const unconfirmedRideId = useSosStore((state) => state.unconfirmedRideId);
  const check = useSafetyState()?.check;

  if (unconfirmedRideId) {
    return <SosConfirmationSheet rideId={unconfirmedRideId} />;
  }
  return check ? <SafetyCheckSheet key={check.id} check={check} /> : null;
}

const styles = StyleSheet.create({ app: { flex: 1 } });
