import { ActionRow, RowAction } from '../../../components/ride/ActionRow';
import { ContactRowActions } from '../../chat/ContactActions';
import { ShareTripButton } from '../../safety/ShareTripButton';
import { CancelRideButton } from './CancelRideButton';

export function RideActions({ ride }) {
  return (
    <ActionRow>
      <ContactRowActions ride={ride} />
      <ShareTripButton rideId={ride.id} ButtonComponent={RowAction} />
      <CancelRideButton ride={ride} />
    </ActionRow>
  );
}
