import { t } from 'i18next';
import { Linking } from 'react-native';

import { showToast } from '../stores/toastStore';

/** On a device that cannot make calls, shows `number` in a toast instead. */
export function openDialler(number) {
  Linking.openURL(`tel:${number}`).catch(() =>
    showToast({ message: t('support.dialFailed', { number }), tone: 'error' }),
  );
}
