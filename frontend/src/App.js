import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { MapProvider } from './components/map/MapContext';
import { MapCreditContext } from './components/map/MapCredit';
import { iconFontAssets, Toast } from './components/ui';
import { useConfig } from './hooks/common/useConfig';
import { useVisibleToast } from './hooks/common/useVisibleToast';
import { useConnectionMonitor } from './hooks/session/useConnectionMonitor';
import { useLanguageSync } from './hooks/session/useLanguageSync';
import { useRefetchOnForeground, useSessionLifecycle } from './hooks/session/useSessionLifecycle';
import { CrashBoundary } from './navigation/CrashBoundary';
import { RootNavigator } from './navigation/RootNavigator';
import { TripLinkLayer } from './navigation/TripLinkLayer';
import { SafetyLayer } from './screens/safety/SafetyLayer';
import { queryClient } from './services/api/queryClient';
import { getDevice } from './services/device';
import { hideToastUnlessError } from './stores/toastStore';
import { fontAssets, scriptFontAssets } from './theme';

SplashScreen.preventAutoHideAsync();

export function App() {
  const [areFontsLoaded, fontError] = useFonts({
    ...fontAssets,
    ...scriptFontAssets,
    ...iconFontAssets,
  });
  // A font error falls back to the system font.
  const isReady = areFontsLoaded || Boolean(fontError);
  useConnectionMonitor();
  useSessionLifecycle();
  useLanguageSync();
  useRefetchOnForeground();

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }

  return (
    <GestureHandlerRootView onTouchStart={hideToastUnlessError}>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <MapProvider value={getDevice().MapView}>
            <StatusBar style="dark" />
            <MapCreditProvider>
              <SafetyLayer>
                <CrashBoundary>
                  <TripLinkLayer>
                    <RootNavigator />
                  </TripLinkLayer>
                </CrashBoundary>
              </SafetyLayer>
            </MapCreditProvider>
            <ToastOverlay />
          </MapProvider>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function MapCreditProvider({ children }) {
  const config = useConfig();
  return <MapCreditContext value={Boolean(config?.usesOpenStreetMap)}>{children}</MapCreditContext>;
}

function ToastOverlay() {
  const { toast, hideToast } = useVisibleToast();
  return toast && <Toast {...toast} onDismiss={hideToast} />;
}
