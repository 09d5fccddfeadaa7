import { act } from '@testing-library/react-native';

/** Runs the timers that are due within `durationMs`. */
export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
