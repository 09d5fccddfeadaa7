import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { showToast } from '../stores/toastStore';
import { useConfig } from './useConfig';

// Applies until the configuration has loaded: an emergency call must not depend on the server.
const DEFAULT_EMERGENCY_NUMBER = '112';

export function useEmergencyCall() {
  const { t } = useTranslation();
  const number = useConfig()?.emergencyNumber ?? DEFAULT_EMERGENCY_NUMBER;

  function openDialler() {
    Linking.openURL(`tel:${number}`).catch(() =>
      showToast({ message: t('support.dialFailed', { number }), tone: 'error' }),
    );
  }

  return { number, openDialler };
}
