import { useTranslation } from 'react-i18next';

import { ListRow, VehicleImage } from '../../components/ui';
import { useRide } from '../../hooks/ride/useRide';
import { sizes } from '../../theme';
import { formatDateAndTime } from '../../utils/chat/messageTime';

export function RideRow({ ride, ...rowProps }) {
  return (
    <ListRow
      leading={<VehicleImage rideType={ride.rideType} width={sizes.iconCircle} />}
      title={ride.drop.label}
      subtitle={formatDateAndTime(ride.statusTimes.requested)}
      {...rowProps}
    />
  );
}

/** Shows a generic row until the ride has loaded: the link is valid without its details. */
export function LinkedRideRow({ rideId, ...rowProps }) {
  const { t } = useTranslation();
  const { data: ride } = useRide(rideId);
  if (!ride) {
    return <ListRow icon="map-pin" title={t('support.ride.linked')} {...rowProps} />;
  }
  return <RideRow ride={ride} {...rowProps} />;
}
