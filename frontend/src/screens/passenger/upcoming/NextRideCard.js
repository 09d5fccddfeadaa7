import { useUpcomingRides } from '../../../hooks/scheduling/useUpcomingRides';
import { UpcomingRideCard } from '../../history/UpcomingRideCard';

/** The soonest upcoming ride, if any. A failed request is reported by UpcomingRideList. */
export function NextRideCard() {
  const nextRide = useUpcomingRides().data?.[0];
  return nextRide ? <UpcomingRideCard scheduledRide={nextRide} /> : null;
}
