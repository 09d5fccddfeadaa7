import { useTranslation } from 'react-i18next';

import { Button } from '../../components/ui';
import { useSosTrigger } from '../../hooks/safety/useSosTrigger';

/** Raises SOS in one press, without the confirmation. */
export function NeedHelpButton({ rideId }) {
  const { t } = useTranslation();
  const { raiseSos } = useSosTrigger(rideId);
  return (
    <Button
      variant="danger"
      isEmergency
      icon="alarm-light"
      label={t('safety.check.needHelp')}
      onPress={raiseSos}
    />
  );
}
