import { DefaultTheme, NavigationContainer } from '@react-navigation/native';

import { useRideSync } from '../hooks/useRideSync';
import { useSession } from '../hooks/useSession';
import { RegistrationScreen } from '../screens/auth/RegistrationScreen';
import { LaunchScreen } from '../screens/shared/LaunchScreen';
import { colors } from '../theme';
import { AuthNavigator } from './AuthNavigator';
import { DriverNavigator } from './DriverNavigator';
import { OperationsNavigator } from './OperationsNavigator';
import { PassengerNavigator } from './PassengerNavigator';

const ROLE_NAVIGATORS = {
  passenger: PassengerNavigator,
  driver: DriverNavigator,
  ops: OperationsNavigator,
};

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.accent, background: colors.surface },
};

export function RootNavigator() {
  const { status, user, restoreError, restoreSession } = useSession();

  switch (status) {
    case 'signedOut':
      return (
        <NavigationContainer theme={NAVIGATION_THEME}>
          <AuthNavigator />
        </NavigationContainer>
      );
    case 'registering':
      return <RegistrationScreen />;
    case 'signedIn':
      return <SignedInNavigator role={user.role} />;
    default:
      return <LaunchScreen error={restoreError} onRetry={restoreSession} />;
  }
}

function SignedInNavigator({ role }) {
  const { hasSnapshot, error, retry } = useRideSync();
  const RoleNavigator = ROLE_NAVIGATORS[role];

  // Waiting for the snapshot lets a restart during a ride open that ride, and never Home first.
  if (!hasSnapshot) {
    return <LaunchScreen error={error} onRetry={retry} />;
  }
  return (
    <NavigationContainer theme={NAVIGATION_THEME}>
      <RoleNavigator />
    </NavigationContainer>
  );
}
