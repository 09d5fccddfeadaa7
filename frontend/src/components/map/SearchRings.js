import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors, mapSizes, motion, radii, sizes } from '../../theme';

const RING_PHASES = [0, 1 / 3, 2 / 3];

function Ring({ progress, phase }) {
  const animatedStyle = useAnimatedStyle(() => {
    const scale = (progress.get() + phase) % 1;
    return { opacity: 1 - scale ** 3, transform: [{ scale }] };
  });
  return <Animated.View style={[styles.ring, animatedStyle]} />;
}

/**
 * Pulses from the centre of the area above `bottomInset`. It is an overlay, because Android draws
 * a marker as a static bitmap. With reduced motion, Reanimated leaves the rings still.
 */
export function SearchRings({ bottomInset }) {
  const progress = useSharedValue(0);

  useEffect(() => {
    const timing = { duration: motion.searchRingMs, easing: Easing.linear };
    progress.set(withRepeat(withTiming(1, timing), -1));
  }, [progress]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay, { bottom: bottomInset }]}>
      {RING_PHASES.map((phase) => (
        <Ring key={phase} progress={progress} phase={phase} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  ring: {
    position: 'absolute',
    width: mapSizes.searchRing,
    height: mapSizes.searchRing,
    borderRadius: radii.pill,
    borderWidth: sizes.border,
    borderColor: colors.accentRing,
    backgroundColor: colors.accentHalo,
  },
});
