import { useTranslation } from 'react-i18next';

import { Button } from '../../components';
import { useEmergencyCall } from '../../hooks/useEmergencyCall';

/** Tickets and reports wait in a queue, so their forms offer the emergency number. */
export function EmergencyCallButton() {
  const { t } = useTranslation();
  const { number, openDialler } = useEmergencyCall();
  if (!number) {
    return null;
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
