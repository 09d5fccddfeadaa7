import { useTranslation } from 'react-i18next';

import { Divider, ListRow, Notice, Text } from '../../components';
import { Plate } from '../../components/ride/Plate';
import { RouteStops } from '../../components/ride/RouteStops';
import { TripProgress } from '../../components/ride/TripProgress';
import { useServerNow } from '../../hooks/useServerNow';
import { formatTime } from '../../utils/format';
import { hasUnresolvedSos } from '../../utils/sharedTrip';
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
        {hasRide && <Divider />}
        {/* An active ride's title, such as "on the way", would contradict the SOS. */}
        {hasRide && trip.endedAt && <RideStatus trip={trip} titleVariant="label" />}
        {hasRide && <Stops trip={trip} />}
        <Participants trip={trip} />
      </>
    );
  }
  return (
    <>
      {trip.sos && <SosSummary trip={trip} />}
      {hasRide && <RideStatus trip={trip} titleVariant="title" />}
      {hasRide && <RouteProgress trip={trip} />}
      {reconnectionNotice}
      <Participants trip={trip} plate={trip.plate} />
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

function Participants({ trip, plate }) {
  const { t } = useTranslation();
  const { sharerName: sharer, passengerName: passenger, driverName: driver } = trip;
  if (!driver) {
    return (
      trip.sharerRole === 'passenger' && (
        <Notice icon="user-x" message={t('sharing.viewer.noDriver', { sharer })} />
      )
    );
  }
  return (
    <ListRow
      title={passenger ? t('sharing.viewer.people', { driver, passenger }) : driver}
      subtitle={trip.vehicleModel}
      trailing={plate ? <Plate isCompact plate={plate} /> : null}
    />
  );
}
