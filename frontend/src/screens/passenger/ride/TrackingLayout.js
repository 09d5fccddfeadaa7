import { RideMapScreen } from '../../ride/RideMapScreen';
import { ContactInvitation } from './ContactInvitation';
import { LowBatteryOffer } from './LowBatteryOffer';
import { TrackingMap } from './TrackingMap';

/** A sheet with `children` and `footer` over the live map of `ride`. */
export function TrackingLayout({ ride, footer, children }) {
  return (
    <RideMapScreen ride={ride} MapComponent={TrackingMap} footer={footer}>
      {children}
      {!ride.guest && <LowBatteryOffer rideId={ride.id} />}
      {!ride.guest && <ContactInvitation rideId={ride.id} />}
    </RideMapScreen>
  );
}
