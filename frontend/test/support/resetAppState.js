import { queryClient } from '../../src/services/api/queryClient';
import { resetCrashReports } from '../../src/services/crashReports';
import { useBatteryOfferStore } from '../../src/stores/batteryOfferStore';
import { useBookingStore } from '../../src/stores/bookingStore';
import { useConnectionStore } from '../../src/stores/connectionStore';
import { resetMessageDrafts } from '../../src/stores/messageDraftStore';
import { resetRideStore } from '../../src/stores/rideStore';
import { useSafetyCheckStore } from '../../src/stores/safetyCheckStore';
import { useSessionStore } from '../../src/stores/sessionStore';
import { disconnectSos } from '../../src/stores/sosLifecycle';
import { useSosStore } from '../../src/stores/sosStore';
import { hideToast } from '../../src/stores/toastStore';
import { useTripEndStore } from '../../src/stores/tripEndStore';
import { syncServerClock } from '../../src/utils/serverClock';
import { buildTime } from './factories/index';

/** Clears the module state that a process restart would clear. */
export function resetAppState() {
  disconnectSos();
  queryClient.clear();
  resetCrashReports();
  resetRideStore();
  resetMessageDrafts();
  hideToast();
  useBatteryOfferStore.setState(useBatteryOfferStore.getInitialState());
  useBookingStore.getState().resetBooking();
  useConnectionStore.setState(useConnectionStore.getInitialState());
  useSafetyCheckStore.setState(useSafetyCheckStore.getInitialState());
  useSessionStore.setState(useSessionStore.getInitialState());
  useSosStore.setState(useSosStore.getInitialState());
  useTripEndStore.setState(useTripEndStore.getInitialState());
  syncServerClock(buildTime());
}
