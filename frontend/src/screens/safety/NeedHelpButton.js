import { useTranslation } from 'react-i18next';

import { Button } from '../../components/ui';
import { useSosTrigger } from '../../hooks/safety/useSosTrigger';
import { buildGuestOptions } from '../../utils/ride/guest';

/** Raises SOS in one press, without the confirmation. */
export function NeedHelpButton({ rideId, guestName }) {
  const { t } = useTranslation();
  const { raiseSos } = useSosTrigger(rideId);
  return (
    <Button
      variant="danger"
      isEmergency
      icon="alarm-light"
      label={t('safety.check.needHelp', buildGuestOptions(guestName))}
      onPress={raiseSos}
    />
  );
}
