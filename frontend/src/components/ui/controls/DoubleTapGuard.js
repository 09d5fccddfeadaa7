import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import { motion } from '../../../theme';

const useGuardStore = create(() => ({ isActive: false }));

export function startDoubleTapGuard() {
  useGuardStore.setState({ isActive: true });
}

/**
 * Absorbs touches for `motion.doubleTapMs` after startDoubleTapGuard(). A press that closes a sheet
 * or a screen uncovers other controls, and the second tap of a double tap would press one of them.
 */
export function DoubleTapGuard() {
  const { isActive } = useGuardStore();

  useEffect(() => {
    if (isActive) {
      const stopGuard = () => useGuardStore.setState({ isActive: false });
      const timer = setTimeout(stopGuard, motion.doubleTapMs);
      return () => clearTimeout(timer);
    }
  }, [isActive]);

  return isActive && <View collapsable={false} testID="double-tap-guard" style={styles.guard} />;
}

const styles = StyleSheet.create({
  // The header stays uncovered, because it holds SOS.
  guard: { position: 'absolute', top: '25%', right: 0, bottom: 0, left: 0 },
});
