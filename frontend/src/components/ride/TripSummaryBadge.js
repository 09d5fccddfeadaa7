import { formatRouteSummary } from '../../utils/format';
import { Badge } from '../ui/Badge';

/** The driven distance and duration of a completed ride. */
export function TripSummaryBadge({ ride }) {
  return <Badge label={formatRouteSummary(ride.drivenDistanceM, ride.drivenDurationS)} />;
}
