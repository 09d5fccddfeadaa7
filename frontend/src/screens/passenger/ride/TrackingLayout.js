import { RideMapScreen } from '../../ride/RideMapScreen';
import { ContactInvitation } from './ContactInvitation';
import { TrackingMap } from './TrackingMap';

/** A sheet with `children` and `footer` over the live map of `ride`. */
export function TrackingLayout({ ride, footer, children }) {
  return (
    <RideMapScreen
      ride={ride}
      MapComponent={TrackingMap}
      isMapOptional={ride.status === 'arrived'}
      footer={footer}
    >
      {children}
      {!ride.guest && <ContactInvitation rideId={ride.id} />}
    </RideMapScreen>
  );
}
