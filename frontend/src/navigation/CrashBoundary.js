import { ErrorBoundary } from 'react-error-boundary';

import { useCrashRecovery } from '../hooks/common/useCrashRecovery';
import { CrashScreen } from '../screens/app/CrashScreen';

/** Keeps SOS and the ride code reachable after a render error. */
export function CrashBoundary({ children }) {
  const recoveryProps = useCrashRecovery();
  return (
    <ErrorBoundary FallbackComponent={CrashScreen} {...recoveryProps}>
      {children}
    </ErrorBoundary>
  );
}

/** A `screenLayout`. The navigator stays mounted, so ride updates and tracking continue. */
export function renderWithCrashBoundary({ children }) {
  return <CrashBoundary>{children}</CrashBoundary>;
}
