import { useTranslation } from 'react-i18next';

import { Avatar, ListRow } from '../../../components';
import { formatRupees } from '../../../utils/format';
import { ContactIconButtons } from '../../contact/ContactActions';

export function PassengerRow({ ride }) {
  const { t } = useTranslation();
  const { firstName } = ride.passenger;
  const fare = formatRupees(ride.estimatedFare + ride.carriedFee);
  const method = t(`common.paymentMethod.${ride.paymentMethod}`);

  return (
    <ListRow
      leading={<Avatar name={firstName} />}
      title={firstName}
      subtitle={[
        t('driver.passenger.destination', { area: ride.drop.area }),
        t('driver.passenger.fare', { fare, method }),
      ].join('\n')}
      trailing={<ContactIconButtons ride={ride} />}
    />
  );
}
