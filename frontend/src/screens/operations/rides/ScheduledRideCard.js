import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Divider, Notice, Text } from '../../../components/ui';
import { useTimeZone } from '../../../hooks/common/useConfig';
import { useServerNow } from '../../../hooks/common/useServerClock';
import { formatDistance, formatRupees } from '../../../utils/format';
import { isAssignmentUrgent } from '../../../utils/scheduling/reservation';
import { formatPickupTime } from '../../../utils/scheduling/serviceTime';
import { PersonRow } from '../PersonRow';
import { CardButton, RecordCard } from '../RecordCard';

const CLOCK_INTERVAL_MS = 30_000;

export function ScheduledRideCard({ ride, onAssign }) {
  const { t } = useTranslation();
  const timeZone = useTimeZone();
  const { passenger, reservedDriver, guest } = ride;
  const details = [
    t(`common.rideType.${ride.rideType}`),
    formatDistance(ride.distanceM),
    formatRupees(ride.estimatedFare),
  ];

  return (
    <RecordCard
      title={formatPickupTime(ride.pickupAt, timeZone)}
      caption={details.join(' · ')}
      badge={<ReservationBadge ride={ride} />}
      actions={
        <CardButton
          variant={reservedDriver ? 'secondary' : 'primary'}
          label={t(reservedDriver ? 'operations.assignment.change' : 'operations.assignment.open')}
          onPress={onAssign}
        />
      }
    >
      <Text variant="label">
        {t('earnings.route', { pickup: ride.pickup.area, drop: ride.drop.area })}
      </Text>
      {ride.hasMaleCompanion && <Notice icon="users" message={t('driver.offer.maleCompanion')} />}
      <View>
        <Divider />
        <PersonRow
          person={passenger}
          subtitle={
            guest
              ? t('operations.assignment.bookedFor', { name: guest.name })
              : t('operations.role.passenger')
          }
        />
        {reservedDriver && (
          <PersonRow person={reservedDriver} subtitle={t('operations.role.driver')} />
        )}
      </View>
    </RecordCard>
  );
}

function ReservationBadge({ ride: { reservedDriver, pickupAt } }) {
  const { t } = useTranslation();
  const nowMs = useServerNow(CLOCK_INTERVAL_MS);

  if (reservedDriver) {
    return <Badge tone="success" label={t('operations.assignment.reserved')} />;
  }
  return isAssignmentUrgent(pickupAt, nowMs) ? (
    <Badge icon="clock" tone="accent" label={t('operations.assignment.urgent')} />
  ) : (
    <Badge label={t('operations.assignment.unreserved')} />
  );
}
