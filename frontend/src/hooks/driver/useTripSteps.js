import { useState } from 'react';
import { markArrived, startTrip } from '../../services/api/rides';
import { getDevice } from '../../services/device';
import { getNewestPing, postRecentPings } from '../../services/tracking/tracking';
import { discardPendingEnd, enqueueTripEnd, useTripEndStore } from '../../stores/tripEndStore';
import { getErrorMessage } from '../../utils/errorMessage';
import { calculateDistanceM } from '../../utils/geo';
import { useCountdown } from '../common/useServerClock';
import { useRideAction } from '../ride/useRide';

// Farther from the drop, End trip may be an accidental tap, and it cannot be undone.
const MAX_UNCONFIRMED_DISTANCE_M = 200;
export const RIDE_CODE_LENGTH = 4;

/** `unconfirmedDistanceM` is set while the server requires confirmation of a distant arrival. */
export function useArrival(rideId) {
  const [unconfirmedDistanceM, setUnconfirmedDistanceM] = useState(null);
  const { mutate, isPending, error, reset } = useRideAction(async (arrival) => {
    // The server measures the distance to the pickup from the driver's newest stored ping.
    await postRecentPings();
    return markArrived(rideId, arrival);
  });

  function requestConfirmationIfDistant({ code, details }) {
    if (code === 'distant_arrival') {
      setUnconfirmedDistanceM(details.distanceM);
    }
  }

  function continueDriving() {
    setUnconfirmedDistanceM(null);
    reset();
  }

  return {
    reportArrival: () => mutate({}, { onError: requestConfirmationIfDistant }),
    confirmDistantArrival: () => mutate({ distantArrivalConfirmed: true }),
    continueDriving,
    unconfirmedDistanceM,
    isSaving: isPending,
    errorMessage: error && error.code !== 'distant_arrival' ? getErrorMessage(error) : null,
  };
}

export function useRideCodeForm(ride) {
  const { haptics } = getDevice();
  const [code, setCode] = useState('');
  const { mutate, isPending, error, reset } = useRideAction(() => startTrip(ride.id, code));
  const isLockError = error?.code === 'ride_code_locked';
  const lockSeconds = useCountdown(isLockError ? error.details.retryAt : ride.codeLockedUntil);
  const isLocked = lockSeconds > 0;

  function changeCode(nextCode) {
    setCode(nextCode);
    if (error) {
      reset();
    }
  }

  // After a connection failure the code may be right, so it stays for the retry.
  function clearRefusedCode({ isTransient }) {
    if (!isTransient) {
      haptics.playError();
      setCode('');
    }
  }

  return {
    code,
    changeCode,
    isLocked,
    lockSeconds,
    canSubmit: code.length === RIDE_CODE_LENGTH && !isLocked,
    isSubmitting: isPending,
    errorMessage: error && !isLockError ? getErrorMessage(error) : null,
    submitCode: () => mutate(undefined, { onError: clearRefusedCode }),
  };
}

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
