import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../theme';

/** Padding that keeps content above the home indicator. A tab bar already covers that inset. */
export function useBottomPadding({ hasTabBar = false } = {}) {
  const insets = useSafeAreaInsets();
  return hasTabBar ? 0 : Math.max(insets.bottom, spacing.lg);
}
