import { useState } from 'react';

import { getNewestPing } from '../services/tracking';
import { discardPendingEnd, enqueueTripEnd, useTripEndStore } from '../stores/tripEndStore';
import { calculateDistanceM } from '../utils/geo';

// Farther from the drop, End trip may be an accidental tap, and it cannot be undone.
const MAX_UNCONFIRMED_DISTANCE_M = 200;

export function useTripCompletion(ride) {
  const [isConfirming, setIsConfirming] = useState(false);
  const pendingEnd = useTripEndStore((state) => state.pendingEnd);
  const isDelayed = useTripEndStore((state) => state.isDelayed);

  function endTrip() {
    setIsConfirming(false);
    enqueueTripEnd(ride.id);
  }

  function requestTripEnd() {
    const position = getNewestPing();
    if (position && calculateDistanceM(position, ride.drop) <= MAX_UNCONFIRMED_DISTANCE_M) {
      endTrip();
    } else {
      setIsConfirming(true);
    }
  }

  return {
    requestTripEnd,
    endTrip,
    closeConfirmation: () => setIsConfirming(false),
    withdrawEnd: discardPendingEnd,
    isConfirming,
    isEnding: pendingEnd !== null,
    delayedEnd: isDelayed ? pendingEnd : null,
  };
}
