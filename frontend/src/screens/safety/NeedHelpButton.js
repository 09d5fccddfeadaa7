import { useTranslation } from 'react-i18next';

import { Button } from '../../components';
import { useSosTrigger } from '../../hooks/useSosTrigger';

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
