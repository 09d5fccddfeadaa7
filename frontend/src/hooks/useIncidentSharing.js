import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';

import { showToast } from '../stores/toastStore';
import { buildLocationShareText, formatCoordinates } from '../utils/incidentLocations';

export function useIncidentSharing() {
  const { t } = useTranslation();

  async function shareLocations(incident) {
    try {
      await Share.share({ message: buildLocationShareText(incident) });
    } catch {
      showToast({ message: t('incidents.location.shareFailed'), tone: 'error' });
    }
  }

  async function copyCoordinates(point) {
    const isCopied = await setStringAsync(formatCoordinates(point)).catch(() => false);
    showToast(
      isCopied
        ? { message: t('incidents.location.copied'), tone: 'success' }
        : { message: t('incidents.location.copyFailed'), tone: 'error' },
    );
  }

  return { shareLocations, copyCoordinates };
}
