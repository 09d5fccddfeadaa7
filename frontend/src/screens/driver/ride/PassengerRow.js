import { useTranslation } from 'react-i18next';

import { Avatar, ListRow, Text } from '../../../components';
import { formatRupees } from '../../../utils/format';

export function PassengerRow({ ride }) {
  const { t } = useTranslation();
  const { firstName } = ride.passenger;
  const fare = formatRupees(ride.estimatedFare + ride.carriedFee);

  return (
    <ListRow
      accessible
      leading={<Avatar name={firstName} />}
      title={firstName}
      subtitle={t('driver.passenger.destination', { area: ride.drop.area })}
      trailing={
        <Text variant="bodySmallStrong" color="textSecondary">
          {t('driver.passenger.fare', {
            fare,
            method: t(`common.paymentMethod.${ride.paymentMethod}`),
          })}
        </Text>
      }
    />
  );
}
