import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Divider } from '../../../components/ui';
import { useCountdown } from '../../../hooks/common/useServerClock';
import { formatDateAndTime, formatTimeOrDate } from '../../../utils/chat/messageTime';
import { formatPlate } from '../../../utils/format';
import { ConfirmedAction } from '../ConfirmedAction';
import { PersonRow } from '../PersonRow';
import { RecordCard } from '../RecordCard';
import { StatusBadge } from '../StatusBadge';
import { CompleteTripAction } from './CompleteTripAction';

export function ActiveRideCard({ ride }) {
  const { t } = useTranslation();
  const { id, status, passenger } = ride;
  const context = useCountdown(ride.pickupAt) > 0 ? 'early' : undefined;
  const actionProps = { recordId: id, textValues: { name: passenger.firstName, context } };

  return (
    <RecordCard
      title={t('earnings.route', { pickup: ride.pickup.area, drop: ride.drop.area })}
      caption={t('operations.rides.since', { time: formatDateAndTime(ride.statusTimes[status]) })}
      badge={<StatusBadge status={status} />}
      rideId={id}
      actions={
        <>
          <ConfirmedAction name="cancelRide" {...actionProps} />
          {status === 'arrived' && <ConfirmedAction name="noWomanTraveller" {...actionProps} />}
          {status === 'in_trip' && <CompleteTripAction ride={ride} />}
        </>
      }
    >
      <View>
        <Divider />
        <PersonRow
          person={{ id: ride.passengerId, name: passenger.firstName }}
          subtitle={t('operations.role.passenger')}
        />
        {ride.driver && <DriverRow ride={ride} />}
      </View>
    </RecordCard>
  );
}

function DriverRow({ ride: { driverId, driver, driverPosition } }) {
  const { t } = useTranslation();
  const lastSeen = driverPosition
    ? t('operations.rides.lastSeen', { time: formatTimeOrDate(driverPosition.at) })
    : t('operations.rides.noPosition');
  return (
    <PersonRow
      person={{ id: driverId, name: driver.name }}
      subtitle={`${formatPlate(driver.plate)}\n${lastSeen}`}
    />
  );
}
