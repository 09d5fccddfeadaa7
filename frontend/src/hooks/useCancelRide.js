import { cancelRide } from '../services/rides';
import { getErrorMessage } from '../utils/errorMessage';
import { useRideAction } from './useRideAction';

/** A failed cancellation is never queued: it might no longer be free when it arrives. */
export function useCancelRide(rideId) {
  const { mutate, isPending, error } = useRideAction((cancellation) =>
    cancelRide(rideId, cancellation),
  );

  return {
    cancelRide: mutate,
    isCancelling: isPending,
    errorMessage: error && getErrorMessage(error),
  };
}
