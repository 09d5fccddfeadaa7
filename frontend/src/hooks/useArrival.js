import { markArrived } from '../services/rides';
import { getErrorMessage } from '../utils/errorMessage';
import { useRideAction } from './useRideAction';

export function useArrival(rideId) {
  const { mutate, isPending, error } = useRideAction(() => markArrived(rideId));
  return {
    confirmArrival: () => mutate(),
    isSaving: isPending,
    errorMessage: error && getErrorMessage(error),
  };
}
