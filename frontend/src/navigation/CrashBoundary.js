import { ErrorBoundary } from '../components/ErrorBoundary';
import { CrashScreen } from '../screens/shared/CrashScreen';
import { useRideStore } from '../stores/rideStore';

/** Keeps SOS and the ride code reachable after a render error. A new ride status retries. */
export function CrashBoundary({ children }) {
  const rideStatus = useRideStore((state) => state.ride?.status);
  return (
    <ErrorBoundary FallbackComponent={CrashScreen} resetKey={rideStatus}>
      {children}
    </ErrorBoundary>
  );
}

/** A `screenLayout`. The navigator stays mounted, so ride updates and tracking continue. */
export function renderWithCrashBoundary({ children }) {
  return <CrashBoundary>{children}</CrashBoundary>;
}
