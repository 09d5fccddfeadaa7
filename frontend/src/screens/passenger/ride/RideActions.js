import { ActionRow, RowAction } from '../../../components/ride/ActionRow';
import { ShareTripButton } from '../../../screens/shared/ShareTripButton';
import { ContactRowActions } from '../../contact/ContactActions';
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
