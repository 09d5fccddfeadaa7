import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { showToast } from '../stores/toastStore';
import { useConfig } from './useConfig';

/** `number` is undefined until the configuration has loaded. */
export function useEmergencyCall() {
  const { t } = useTranslation();
  const number = useConfig()?.emergencyNumber;

  function openDialler() {
    Linking.openURL(`tel:${number}`).catch(() =>
      showToast({ message: t('support.dialFailed', { number }), tone: 'error' }),
    );
  }

  return { number, openDialler };
}
