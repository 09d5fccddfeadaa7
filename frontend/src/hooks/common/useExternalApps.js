import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { showToast } from '../../stores/toastStore';
import { buildDirectionsUrl } from '../../utils/ride/directionsUrl';

/** Returns `openDialler(number)`. A device that cannot make calls shows `number` in a toast. */
export function useDialler() {
  const { t } = useTranslation();

  return (number) => {
    Linking.openURL(`tel:${number}`).catch(() =>
      showToast({ message: t('support.dialFailed', { number }), tone: 'error' }),
    );
  };
}

/** Returns a function that opens `destination` in the phone's navigation app. */
export function useDirections(destination) {
  const { t } = useTranslation();
  return () =>
    Linking.openURL(buildDirectionsUrl(destination)).catch(() =>
      showToast({ message: t('driver.navigationFailed'), tone: 'error' }),
    );
}

/** Returns a function that opens the app's page in the phone's Settings. */
export function useOpenSettings() {
  const { t } = useTranslation();
  return async () => {
    try {
      await Linking.openSettings();
    } catch {
      showToast({ message: t('driver.permission.settingsFailed'), tone: 'error' });
    }
  };
}
