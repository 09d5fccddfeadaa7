import { Avatar, Divider, ListRow } from '../../components';
import { ActionRow, RowAction } from '../../components/ride/ActionRow';
import { Plate } from '../../components/ride/Plate';
import { TripProgress } from '../../components/ride/TripProgress';
import { useAuthorizedImage } from '../../hooks/useAuthorizedImage';
import { useDriverPosition } from '../../hooks/useDriverPosition';
import { useRouteProgress } from '../../hooks/useRouteProgress';
import { useServerNow } from '../../hooks/useServerNow';
import { ShareTripButton } from '../../screens/shared/ShareTripButton';
import { ContactRowActions } from '../contact/ContactActions';
import { ChangeDestinationButton } from './destination/ChangeDestinationButton';
import { CancelRideButton } from './ride/CancelRideButton';
import { StalePositionNotice } from './ride/StalePositionNotice';
import { TrackingLayout } from './ride/TrackingLayout';

const ARRIVAL_TIME_REFRESH_MS = 15_000;

export function InTripScreen({ ride }) {
  const { name, vehicleModel, plate, photoUrl } = ride.driver;
  const photo = useAuthorizedImage(photoUrl);

  return (
    <TrackingLayout
      ride={ride}
      footer={
        <>
          <ChangeDestinationButton />
          <ActionRow>
            <ContactRowActions ride={ride} />
            <ShareTripButton rideId={ride.id} ButtonComponent={RowAction} />
            <CancelRideButton ride={ride} />
          </ActionRow>
        </>
      }
    >
      <LiveTripProgress ride={ride} />
      <StalePositionNotice />
      <Divider />
      <ListRow
        leading={<Avatar isVerified name={name} source={photo} />}
        title={name}
        subtitle={vehicleModel}
        trailing={<Plate isCompact plate={plate} />}
      />
    </TrackingLayout>
  );
}

function LiveTripProgress({ ride }) {
  const progress = useRouteProgress(ride, useDriverPosition());
  const now = useServerNow(ARRIVAL_TIME_REFRESH_MS);
  return <TripProgress progress={progress} now={now} destination={ride.drop.label} />;
}
