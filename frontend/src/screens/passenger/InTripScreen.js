import { StyleSheet, View } from 'react-native';

import { DriverVerification } from '../../components/ride/DriverVerification';
import { Plate } from '../../components/ride/Plate';
import { TripProgress } from '../../components/ride/TripProgress';
import { Avatar, Text } from '../../components/ui';
import { useAuthorizedImage } from '../../hooks/common/useAuthorizedImage';
import { useServerNow } from '../../hooks/common/useServerClock';
import { useRouteProgress } from '../../hooks/ride/useRouteProgress';
import { useDriverPosition } from '../../stores/rideStore';
import { spacing } from '../../theme';
import { formatVehicle } from '../../utils/format';
import { ChangeDestinationButton } from './destination/ChangeDestinationButton';
import { GuestNotice } from './ride/GuestNotice';
import { LowBatteryOffer } from './ride/LowBatteryOffer';
import { RideActions } from './ride/RideActions';
import { StalePositionNotice } from './ride/StalePositionNotice';
import { TrackingLayout } from './ride/TrackingLayout';

const ARRIVAL_TIME_REFRESH_MS = 15_000;

export function InTripScreen({ ride }) {
  return (
    <TrackingLayout ride={ride} footer={<RideActions ride={ride} />}>
      <LiveTripProgress ride={ride} />
      <GuestNotice ride={ride} />
      {/* The booker of a guest's ride is not in the vehicle, so that position is never sent. */}
      <StalePositionNotice tripId={ride.guest ? null : ride.id} />
      {!ride.guest && <LowBatteryOffer rideId={ride.id} />}
      <DriverRow driver={ride.driver} />
      <ChangeDestinationButton />
    </TrackingLayout>
  );
}

function LiveTripProgress({ ride }) {
  const progress = useRouteProgress(ride, useDriverPosition());
  const now = useServerNow(ARRIVAL_TIME_REFRESH_MS);
  return <TripProgress progress={progress} now={now} destination={ride.drop.label} />;
}

function DriverRow({ driver }) {
  const photo = useAuthorizedImage(driver.photoUrl);
  return (
    <View style={styles.driver}>
      <Avatar name={driver.name} source={photo} />
      <View style={styles.texts}>
        <Text variant="label" numberOfLines={2}>
          {driver.name}
        </Text>
        <View style={styles.vehicle}>
          <Plate isCompact plate={driver.plate} />
          <Text variant="bodySmall" color="textSecondary">
            {formatVehicle(driver.vehicleModel, driver.vehicleColour)}
          </Text>
        </View>
        <DriverVerification driver={driver} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  driver: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    marginVertical: spacing.xs,
  },
  texts: { flex: 1, gap: spacing.xs },
  vehicle: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xxs,
  },
});
