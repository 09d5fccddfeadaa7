import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { showToast } from '../stores/toastStore';

/** Returns `openDialler(number)`. A device that cannot make calls shows `number` in a toast. */
export function useDialler() {
  const { t } = useTranslation();

  return (number) => {
    Linking.openURL(`tel:${number}`).catch(() =>
      showToast({ message: t('support.dialFailed', { number }), tone: 'error' }),
    );
  };
}
