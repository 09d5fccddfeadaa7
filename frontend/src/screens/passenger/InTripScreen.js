import { StyleSheet } from 'react-native';

import { Avatar, ListRow } from '../../components';
import { Plate } from '../../components/ride/Plate';
import { TripProgress } from '../../components/ride/TripProgress';
import { useAuthorizedImage } from '../../hooks/useAuthorizedImage';
import { useDriverPosition } from '../../hooks/useDriverPosition';
import { useRouteProgress } from '../../hooks/useRouteProgress';
import { useServerNow } from '../../hooks/useServerNow';
import { spacing } from '../../theme';
import { ChangeDestinationButton } from './destination/ChangeDestinationButton';
import { RideActions } from './ride/RideActions';
import { StalePositionNotice } from './ride/StalePositionNotice';
import { TrackingLayout } from './ride/TrackingLayout';

const ARRIVAL_TIME_REFRESH_MS = 15_000;

export function InTripScreen({ ride }) {
  const { name, vehicleModel, plate, photoUrl } = ride.driver;
  const photo = useAuthorizedImage(photoUrl);

  return (
    <TrackingLayout ride={ride} footer={<RideActions ride={ride} />}>
      <LiveTripProgress ride={ride} />
      <StalePositionNotice />
      <ListRow
        leading={<Avatar isVerified name={name} source={photo} />}
        title={name}
        subtitle={vehicleModel}
        trailing={<Plate isCompact plate={plate} />}
        style={styles.driver}
      />
      <ChangeDestinationButton />
    </TrackingLayout>
  );
}

function LiveTripProgress({ ride }) {
  const progress = useRouteProgress(ride, useDriverPosition());
  const now = useServerNow(ARRIVAL_TIME_REFRESH_MS);
  return <TripProgress progress={progress} now={now} destination={ride.drop.label} />;
}

const styles = StyleSheet.create({ driver: { marginVertical: -spacing.xs } });
