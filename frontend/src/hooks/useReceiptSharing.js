import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';

import { showToast } from '../stores/toastStore';
import { buildReceiptText } from '../utils/receipt';

/** Returns a function that hands a completed ride's receipt to the phone's share sheet. */
export function useReceiptSharing() {
  const { t } = useTranslation();
  return async (ride) => {
    const title = t('history.receipt.title');
    const message = buildReceiptText(ride);
    try {
      // An email's subject comes from `title` on Android and from `subject` on iOS.
      await Share.share({ title, message }, { subject: title });
    } catch {
      showToast({ message: t('history.receipt.shareFailed'), tone: 'error' });
    }
  };
}
