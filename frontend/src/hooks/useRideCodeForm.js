import { useState } from 'react';

import { startTrip } from '../services/rides';
import { getErrorMessage } from '../utils/errorMessage';
import { useCountdown } from './useCountdown';
import { useHaptics } from './useHaptics';
import { useRideAction } from './useRideAction';

export const RIDE_CODE_LENGTH = 4;

export function useRideCodeForm(ride) {
  const haptics = useHaptics();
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
