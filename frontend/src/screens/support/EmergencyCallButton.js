import { useTranslation } from 'react-i18next';

import { Button } from '../../components/ui';
import { useEmergencyCall } from '../../hooks/safety/useEmergencyCall';

/** For screens without immediate assistance, such as a ticket form or a failed launch. */
export function EmergencyCallButton() {
  const { t } = useTranslation();
  const { number, openDialler } = useEmergencyCall();

  return (
    <Button
      isCompact
      isEmergency
      variant="secondary"
      icon="phone"
      label={t('support.emergency', { number })}
      onPress={openDialler}
    />
  );
}
