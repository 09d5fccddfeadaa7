import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { showToast } from '../stores/toastStore';
import { buildDirectionsUrl } from '../utils/directionsUrl';

/** Returns a function that hands `destination` to the phone's navigation app. */
export function useDirections(destination) {
  const { t } = useTranslation();
  return () =>
    Linking.openURL(buildDirectionsUrl(destination)).catch(() =>
      showToast({ message: t('driver.navigationFailed'), tone: 'error' }),
    );
}
