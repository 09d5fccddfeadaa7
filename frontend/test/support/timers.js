import { act } from '@testing-library/react-native';

/** Runs the timers that are due within `durationMs`. Requires jest.useFakeTimers(). */
export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
