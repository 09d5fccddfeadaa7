import { useState } from 'react';

import { markArrived } from '../services/rides';
import { postRecentPings } from '../services/tracking';
import { getErrorMessage } from '../utils/errorMessage';
import { useRideAction } from './useRideAction';

/** `unconfirmedDistanceM` is set while the server wants a distant arrival to be confirmed. */
export function useArrival(rideId) {
  const [unconfirmedDistanceM, setUnconfirmedDistanceM] = useState(null);
  const { mutate, isPending, error, reset } = useRideAction(async (arrival) => {
    // The server measures the distance to the pickup from her newest stored ping.
    await postRecentPings();
    return markArrived(rideId, arrival);
  });

  function askIfDistant({ code, details }) {
    if (code === 'distant_arrival') {
      setUnconfirmedDistanceM(details.distanceM);
    }
  }

  function continueDriving() {
    setUnconfirmedDistanceM(null);
    reset();
  }

  return {
    reportArrival: () => mutate({}, { onError: askIfDistant }),
    confirmDistantArrival: () => mutate({ distantArrivalConfirmed: true }),
    continueDriving,
    unconfirmedDistanceM,
    isSaving: isPending,
    errorMessage: error && error.code !== 'distant_arrival' ? getErrorMessage(error) : null,
  };
}
