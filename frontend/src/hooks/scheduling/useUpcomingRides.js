import { useMutation, useQuery } from '@tanstack/react-query';

import { queryClient } from '../../services/api/queryClient';
import { schedulingKeys } from '../../services/api/queryKeys';
import {
  cancelScheduledRide,
  endRideSeries,
  fetchScheduledRide,
  fetchScheduledRides,
} from '../../services/api/scheduledRides';

/** `data` is the passenger's upcoming rides, soonest first. The server's limit fits one page. */
export function useUpcomingRides({ enabled = true } = {}) {
  return useQuery({
    queryKey: schedulingKeys.upcomingRides,
    queryFn: fetchScheduledRides,
    select: (page) => page.items,
    enabled,
  });
}

/** Until its own request succeeds, `data` is the ride's entry in the list of upcoming rides. */
export function useScheduledRide(scheduledRideId) {
  const query = useQuery({
    queryKey: schedulingKeys.detail(scheduledRideId),
    queryFn: () => fetchScheduledRide(scheduledRideId),
  });
  const listedRide = queryClient
    .getQueryData(schedulingKeys.upcomingRides)
    ?.items.find(({ id }) => id === scheduledRideId);
  return { ...query, data: query.data ?? listedRide };
}

// Also after a failure: the ride may have changed, or only the response may have been lost.
function refetchScheduledRides() {
  queryClient.invalidateQueries({ queryKey: schedulingKeys.all });
}

export function useScheduledRideCancellation(scheduledRideId) {
  return useMutation({
    mutationFn: () => cancelScheduledRide(scheduledRideId),
    onSettled: refetchScheduledRides,
  });
}

export function useSeriesCancellation(seriesId) {
  return useMutation({
    mutationFn: () => endRideSeries(seriesId),
    onSettled: refetchScheduledRides,
  });
}
