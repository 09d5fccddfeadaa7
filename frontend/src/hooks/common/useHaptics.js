import { getDevice } from '../../services/device';

export function useHaptics() {
  return getDevice().haptics;
}
