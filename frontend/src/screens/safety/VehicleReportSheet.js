import { useTranslation } from 'react-i18next';

import { Button, Card, Notice, Text } from '../../components/ui';
import { closeVehicleReport } from '../../stores/safetyCheckStore';
import { formatPlate, preventWrapping } from '../../utils/format';
import { NeedHelpButton } from './NeedHelpButton';
import { SafetySheet } from './SafetySheet';

/** Follows the answer that the passenger is in the vehicle with `plate`. */
export function VehicleReportSheet({ rideId, plate }) {
  const { t } = useTranslation();

  const footer = (
    <>
      <NeedHelpButton rideId={rideId} />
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
        {t('safety.vehicleReport.message', { plate: preventWrapping(formatPlate(plate)) })}
      </Text>
      <Card isMuted>
        <Notice icon="shield" message={t('safety.vehicleReport.advice')} />
      </Card>
    </SafetySheet>
  );
}
