import { useTranslation } from 'react-i18next';

import { Plate } from '../../components/ride/Plate';
import { RouteStops } from '../../components/ride/RouteStops';
import { TripProgress } from '../../components/ride/TripProgress';
import { Divider, Notice, Text } from '../../components/ui';
import { WrappingRow } from '../../components/ui/WrappingRow';
import { useServerNow } from '../../hooks/common/useServerClock';
import { formatTime, formatVehicle } from '../../utils/format';
import { hasUnresolvedSos } from '../../utils/safety/sharedTrip';
import { SosLocations } from './SosLocations';
import { SosSummary } from './SosSummary';

function getTitleKey({ status, sharerRole, isReplacingDriver }) {
  if (isReplacingDriver) {
    return 'replacingDriver';
  }
  return status === 'matched' || status === 'arriving' ? `${sharerRole}Waiting` : status;
}

export function SharedTripDetails({ trip, isReconnecting }) {
  const { t } = useTranslation();
  const reconnectionNotice = isReconnecting && (
    <Notice icon="refresh-cw" message={t('ride.tracking.reconnecting')} />
  );
  // A driver's SOS can exist without a ride.
  const hasRide = trip.status !== null;

  if (hasUnresolvedSos(trip)) {
    return (
      <>
        <SosSummary trip={trip} />
        {reconnectionNotice}
        <SosLocations trip={trip} />
        <Divider />
        {/* An active ride's title, such as "on the way", would contradict the SOS. */}
        {(trip.endedAt || trip.isReplacingDriver) && (
          <RideStatus trip={trip} titleVariant="label" />
        )}
        {trip.driverName ? <SosParticipants trip={trip} /> : <NoDriverNotice trip={trip} />}
        {hasRide && <Stops trip={trip} />}
      </>
    );
  }
  return (
    <>
      {trip.sos && <SosSummary trip={trip} />}
      {hasRide && <RideStatus trip={trip} titleVariant="title" />}
      {hasRide && <RouteProgress trip={trip} />}
      {reconnectionNotice}
      {trip.driverName ? <Participants trip={trip} /> : <NoDriverNotice trip={trip} />}
    </>
  );
}

function RideStatus({ trip, titleVariant }) {
  const { t } = useTranslation();
  const names = { sharer: trip.sharerName, passenger: trip.passengerName, driver: trip.driverName };
  const endingKey = trip.position ? 'endedAtWithPosition' : 'endedAt';
  return (
    <>
      <Text variant={titleVariant} aria-live="polite">
        {t(`sharing.viewer.${getTitleKey(trip)}`, names)}
      </Text>
      {trip.endedAt && !trip.isReplacingDriver && (
        <Text color="textSecondary">
          {t(`sharing.viewer.${endingKey}`, { time: formatTime(trip.endedAt) })}
        </Text>
      )}
    </>
  );
}

function Stops({ trip }) {
  return <RouteStops pickup={{ title: trip.pickupLabel }} drop={{ title: trip.dropLabel }} />;
}

function RouteProgress({ trip }) {
  const now = useServerNow();
  if (!trip.progress || trip.status === 'arrived') {
    return (
      <>
        <Stops trip={trip} />
        <Divider />
      </>
    );
  }
  return (
    <TripProgress
      progress={trip.progress}
      now={now}
      destination={trip.status === 'in_trip' ? trip.dropLabel : trip.pickupLabel}
    />
  );
}

function NoDriverNotice({ trip }) {
  const { t } = useTranslation();
  return (
    trip.sharerRole === 'passenger' && (
      <Notice icon="user-x" message={t('sharing.viewer.noDriver', { sharer: trip.sharerName })} />
    )
  );
}

function Participants({ trip }) {
  const { t } = useTranslation();
  const { passengerName: passenger, driverName: driver, plate } = trip;
  return (
    <WrappingRow
      title={passenger ? t('sharing.viewer.people', { driver, passenger }) : driver}
      subtitle={formatVehicle(trip.vehicleModel, trip.vehicleColour)}
      trailing={plate ? <Plate isCompact plate={plate} /> : null}
    />
  );
}

/** Unlike `Participants`, it does not say that the driver and the passenger are together. */
function SosParticipants({ trip }) {
  const { t } = useTranslation();
  const { passengerName: passenger, driverName: driver } = trip;
  const facts = [
    t('sharing.viewer.driver', { driver }),
    formatVehicle(trip.vehicleModel, trip.vehicleColour),
    trip.sharerRole === 'driver' && passenger && t('sharing.viewer.passenger', { passenger }),
  ];
  return <Text>{facts.filter(Boolean).join(' · ')}</Text>;
}
