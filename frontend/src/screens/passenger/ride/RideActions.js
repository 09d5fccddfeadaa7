import { ActionRow, RowAction } from '../../../components/ride/ActionRow';
import { ContactRowActions } from '../../contact/ContactActions';
import { ShareTripButton } from '../../shared/ShareTripButton';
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
