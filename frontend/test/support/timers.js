import { act } from '@testing-library/react-native';

import { motion } from '../../src/theme';

/** Runs the timers that are due within `durationMs`. */
export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Precedes an assertion on a Button's state, because every new Button is briefly disabled. */
export function waitOutPressGuard() {
  return advanceTime(motion.pressGuardMs);
}
