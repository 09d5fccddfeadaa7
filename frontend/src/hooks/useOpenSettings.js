import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { showToast } from '../stores/toastStore';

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
