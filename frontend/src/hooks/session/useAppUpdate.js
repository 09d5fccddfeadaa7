import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';

import { fetchDriverProfile } from '../../services/api/driver';
import { driverKeys } from '../../services/api/queryKeys';
import { APP_VERSION, isVersionBelow } from '../../services/appVersion';
import { useCurrentRide } from '../../stores/rideStore';
import { showToast } from '../../stores/toastStore';
import { useConfig } from '../common/useConfig';

const STORE_URL = Platform.select({
  android: 'https://play.google.com/store/apps/details?id=com.vahini.app',
  default: process.env.EXPO_PUBLIC_APP_STORE_URL || 'https://apps.apple.com',
});

/** False while the user has a ride or is online, because the tabs hold the control to go offline. */
export function useIsUpdateRequired(user) {
  // A configuration that an earlier release cached has no minAppVersion.
  const isOutdated = isVersionBelow(APP_VERSION, useConfig()?.minAppVersion ?? APP_VERSION);
  const hasRide = useCurrentRide() !== null;
  const isDriver = user.role === 'driver';
  const { data: profile } = useQuery({
    queryKey: driverKeys.profile,
    queryFn: fetchDriverProfile,
    enabled: isOutdated && isDriver,
  });
  return isOutdated && !hasRide && (!isDriver || profile?.online === false);
}

/** Returns a function that opens the app's page in the phone's store. */
export function useOpenStore() {
  const { t } = useTranslation();
  return () =>
    Linking.openURL(STORE_URL).catch(() =>
      showToast({ message: t('common.update.storeFailed'), tone: 'error' }),
    );
}
