import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../../theme';

// iOS's inset includes a margin above the home indicator. Android's is exactly its navigation bar.
const INSET_MARGIN = Platform.OS === 'android' ? spacing.sm : 0;

/** Padding that keeps content above the home indicator. A tab bar already covers that inset. */
export function useBottomPadding({ hasTabBar = false } = {}) {
  const insets = useSafeAreaInsets();
  return hasTabBar ? 0 : Math.max(insets.bottom + INSET_MARGIN, spacing.lg);
}
