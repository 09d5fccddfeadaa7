import { reportCrash } from '../../services/crashReports';
import { useRideStore } from '../../stores/rideStore';

/** Returns an ErrorBoundary's props: an error is reported, and a new ride status retries. */
export function useCrashRecovery() {
  const rideStatus = useRideStore((state) => state.ride?.status);
  return { onError: reportCrash, resetKeys: [rideStatus] };
}
