import { useState } from 'react';

import { completeTrip } from '../services/rides';
import { getNewestPing, postRecentPings } from '../services/tracking';
import { getErrorMessage } from '../utils/errorMessage';
import { calculateDistanceM } from '../utils/geo';
import { useRideAction } from './useRideAction';

// Farther from the drop, End trip may be an accidental tap, and it cannot be undone.
const MAX_UNCONFIRMED_DISTANCE_M = 200;

export function useTripCompletion(ride) {
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate, isPending, error, variables, reset } = useRideAction(async ({ position }) => {
    // The fare is final once the trip ends, so the server needs every ping first.
    await postRecentPings();
    return completeTrip(ride.id, { position });
  });

  // A retry keeps the first final position: driving on to find a signal is not part of the fare.
  function endTrip() {
    mutate(error ? variables : { position: getNewestPing() });
  }

  function requestTripEnd() {
    const position = getNewestPing();
    const isAtDrop =
      position && calculateDistanceM(position, ride.drop) <= MAX_UNCONFIRMED_DISTANCE_M;
    if (isAtDrop || error) {
      endTrip();
    } else {
      setIsConfirming(true);
    }
  }

  function continueTrip() {
    setIsConfirming(false);
    if (error) {
      reset();
    }
  }

  return {
    requestTripEnd,
    endTrip,
    continueTrip,
    isConfirming,
    isEnding: isPending,
    errorMessage: error && getErrorMessage(error),
  };
}
