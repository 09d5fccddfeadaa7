import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Button } from '../../components';
import { useConfig } from '../../hooks/useConfig';
import { showToast } from '../../stores/toastStore';

/** Tickets and reports wait in a queue, so their forms offer the emergency number. */
export function EmergencyCallButton() {
  const { t } = useTranslation();
  const number = useConfig()?.emergencyNumber;
  if (!number) {
    return null;
  }

  function openDialler() {
    Linking.openURL(`tel:${number}`).catch(() =>
      showToast({ message: t('support.dialFailed', { number }), tone: 'error' }),
    );
  }

  return (
    <Button
      isCompact
      variant="secondary"
      icon="phone"
      label={t('support.emergency', { number })}
      onPress={openDialler}
    />
  );
}
