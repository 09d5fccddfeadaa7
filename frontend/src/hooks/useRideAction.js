import { useMutation, useQueryClient } from '@tanstack/react-query';

import { applyRide } from '../stores/rideStore';

/**
 * A mutation whose `requestAction` resolves to the updated ride. A failure reloads the ride: it
 * may have changed meanwhile, or the action may have succeeded with its response lost.
 */
export function useRideAction(requestAction) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: requestAction,
    onSuccess: applyRide,
    onError() {
      queryClient.invalidateQueries({ queryKey: ['rides'] });
    },
  });
}
