import { act } from '@testing-library/react-native';

import { getDevice } from '../../src/services/device';
import { motion } from '../../src/theme';

const BACKGROUND_STEP_MS = 1000;

/** Runs the timers that are due within `durationMs`. */
export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Advances time as Android does in the background: the clock advances and fixes arrive, but no timer
 * with a delay runs. Call setAppState('background') first.
 */
export function advanceTimeInBackground(durationMs) {
  return act(async () => {
    for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= BACKGROUND_STEP_MS) {
      jest.setSystemTime(Date.now() + Math.min(remainingMs, BACKGROUND_STEP_MS));
      getDevice().location.deliverDueFixes();
      await jest.advanceTimersByTimeAsync(0);
    }
  });
}

/** Precedes an assertion on a Button's state, because every new Button is briefly disabled. */
export function advancePastPressGuard() {
  return advanceTime(motion.pressGuardMs);
}
