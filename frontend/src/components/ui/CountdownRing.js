import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';

import { colors, motion, radii, sizes, spacing } from '../../theme';
import { formatCountdown } from '../../utils/format';
import { Text } from './Text';

const MAX_TWO_DIGIT_VALUE = 99;
const TICK_TIMING = { duration: motion.countdownTickMs, easing: Easing.linear };

/** The part of the arc, 0 to `angle` degrees, that lies in the half turn from `startAngle`. */
function HalfArc({ angle, startAngle }) {
  const rotation = useAnimatedStyle(() => {
    const visibleAngle = Math.min(180, Math.max(0, angle.get() - startAngle));
    return { transform: [{ rotate: `${visibleAngle}deg` }] };
  });

  // The left half of a circle rotates into a clip of the right half.
  return (
    <View style={[styles.layer, { transform: [{ rotate: `${startAngle}deg` }] }]}>
      <View style={[styles.halfClip, styles.rightAligned]}>
        <Animated.View style={[styles.layer, styles.rightAligned, rotation]}>
          <View style={styles.halfClip}>
            <View style={[styles.layer, styles.circle, styles.arc]} />
          </View>
        </Animated.View>
      </View>
    </View>
  );
}

function RoundedArc({ fraction }) {
  const angle = useDerivedValue(() => withTiming(360 * fraction, TICK_TIMING));
  const endRotation = useAnimatedStyle(() => ({ transform: [{ rotate: `${angle.get()}deg` }] }));

  return (
    <>
      <HalfArc angle={angle} startAngle={0} />
      <HalfArc angle={angle} startAngle={180} />
      <View style={styles.cap} />
      <Animated.View style={[styles.layer, endRotation]}>
        <View style={styles.cap} />
      </Animated.View>
    </>
  );
}

export function CountdownRing({ remainingSeconds, totalSeconds }) {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="timer"
      aria-label={t('common.secondsLeft', { count: remainingSeconds })}
      style={styles.ring}
    >
      <View style={[styles.layer, styles.circle]} />
      <RoundedArc fraction={Math.min(1, remainingSeconds / totalSeconds)} />
      <RemainingTime seconds={remainingSeconds} />
    </View>
  );
}

function RemainingTime({ seconds }) {
  const { t } = useTranslation();

  if (seconds > MAX_TWO_DIGIT_VALUE) {
    return (
      <Text variant="heading" allowFontScaling={false} style={styles.minutes}>
        {formatCountdown(seconds)}
      </Text>
    );
  }
  return (
    <>
      <Text variant="code" allowFontScaling={false}>
        {seconds}
      </Text>
      <Text variant="caption" color="textSecondary" allowFontScaling={false} style={styles.unit}>
        {t('common.units.seconds')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: sizes.countdownRing,
    height: sizes.countdownRing,
    alignItems: 'center',
    justifyContent: 'center',
  },
  layer: { position: 'absolute', width: sizes.countdownRing, height: sizes.countdownRing },
  halfClip: {
    position: 'absolute',
    width: sizes.countdownRing / 2,
    height: sizes.countdownRing,
    overflow: 'hidden',
  },
  rightAligned: { right: 0 },
  circle: {
    borderRadius: radii.pill,
    borderWidth: sizes.countdownRingStroke,
    borderColor: colors.border,
  },
  arc: { borderColor: colors.accent },
  cap: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    width: sizes.countdownRingStroke,
    height: sizes.countdownRingStroke,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  minutes: { fontVariant: ['tabular-nums'] },
  unit: { marginTop: -spacing.xs },
});
