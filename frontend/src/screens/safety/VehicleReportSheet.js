import { useTranslation } from 'react-i18next';

import { Button, Card, Notice, Text } from '../../components/ui';
import { closeVehicleReport } from '../../stores/safetyCheckStore';
import { formatPlate, preventWrapping } from '../../utils/format';
import { buildGuestOptions } from '../../utils/ride/guest';
import { NeedHelpButton } from './NeedHelpButton';
import { SafetySheet } from './SafetySheet';

/** Follows the answer that the passenger is in the vehicle with `plate`. */
export function VehicleReportSheet({ rideId, plate, guestName }) {
  const { t } = useTranslation();
  const guestOptions = buildGuestOptions(guestName);

  const footer = (
    <>
      <NeedHelpButton rideId={rideId} guestName={guestName} />
      <Button
        variant="secondary"
        label={t('safety.vehicleReport.dismiss')}
        onPress={closeVehicleReport}
      />
    </>
  );

  return (
    <SafetySheet
      title={t('safety.vehicleReport.title')}
      footer={footer}
      onClose={closeVehicleReport}
    >
      <Text color="textSecondary">
        {t('safety.vehicleReport.message', {
          ...guestOptions,
          plate: preventWrapping(formatPlate(plate)),
        })}
      </Text>
      <Card isMuted>
        <Notice icon="shield" message={t('safety.vehicleReport.advice', guestOptions)} />
      </Card>
    </SafetySheet>
  );
}
