import { DefaultTheme, NavigationContainer } from '@react-navigation/native';

import { DoubleTapGuard } from '../components/ui/controls/DoubleTapGuard';
import { BannerContext } from '../components/ui/layout/BannerContext';
import { useServerSync } from '../hooks/session/useServerSync';
import { LaunchScreen } from '../screens/app/LaunchScreen';
import { OfflineBanner } from '../screens/app/OfflineBanner';
import { RegistrationScreen } from '../screens/auth/RegistrationScreen';
import { useIsOffline } from '../stores/connectionStore';
import { restoreSession, useSessionStore } from '../stores/sessionStore';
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
  const { status, user, restoreError } = useSessionStore();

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
      return <SignedInNavigator user={user} />;
    default:
      return <LaunchScreen error={restoreError} onRetry={restoreSession} />;
  }
}

function SignedInNavigator({ user }) {
  const { isReady, error, retry } = useServerSync(user);
  const isOffline = useIsOffline();
  const RoleNavigator = ROLE_NAVIGATORS[user.role];

  // Waiting for the snapshot lets a restart during a ride open that ride, and never Home first.
  if (!isReady) {
    return <LaunchScreen error={error} onRetry={retry} />;
  }
  return (
    <NavigationContainer theme={NAVIGATION_THEME}>
      <BannerContext value={isOffline ? <OfflineBanner /> : null}>
        <RoleNavigator />
      </BannerContext>
      <DoubleTapGuard />
    </NavigationContainer>
  );
}
