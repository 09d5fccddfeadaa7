import { useTranslation } from 'react-i18next';

import { PinPicker } from '../../places/PinPicker';
import { SosButton } from '../../safety/SosButton';

export function DestinationPinScreen({ navigation, ride }) {
  const { t } = useTranslation();
  return (
    <PinPicker
      field="drop"
      title={t('destination.pinTitle')}
      advice={t('destination.pinAdvice')}
      confirmLabel={t('destination.confirmPin')}
      initialPlace={ride.drop}
      header={<SosButton rideId={ride.id} />}
      onBack={navigation.goBack}
      onSearch={navigation.goBack}
      onConfirm={(drop) => navigation.navigate('DestinationQuote', { drop })}
    />
  );
}
