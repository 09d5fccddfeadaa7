import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { colors, motion, sizes, spacing } from '../theme';
import { formatCountdown } from '../utils/format';
import { Text } from './Text';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const CENTER = sizes.countdownRing / 2;
const RADIUS = CENTER - sizes.countdownRingStroke / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const MAX_TWO_DIGIT_VALUE = 99;
const TICK_TIMING = { duration: motion.countdownTickMs, easing: Easing.linear };
const circleProps = {
  cx: CENTER,
  cy: CENTER,
  r: RADIUS,
  fill: 'none',
  strokeWidth: sizes.countdownRingStroke,
};

export function CountdownRing({ remainingSeconds, totalSeconds }) {
  const { t } = useTranslation();
  const elapsedFraction = 1 - Math.min(1, remainingSeconds / totalSeconds);
  const dashOffset = useDerivedValue(() =>
    withTiming(CIRCUMFERENCE * elapsedFraction, TICK_TIMING),
  );
  const arcProps = useAnimatedProps(() => ({ strokeDashoffset: dashOffset.get() }));

  return (
    <View
      accessible
      role="timer"
      aria-label={t('common.secondsLeft', { count: remainingSeconds })}
      style={styles.ring}
    >
      <Svg width={sizes.countdownRing} height={sizes.countdownRing} style={styles.circles}>
        <Circle {...circleProps} stroke={colors.border} />
        <AnimatedCircle
          {...circleProps}
          stroke={colors.accent}
          strokeDasharray={CIRCUMFERENCE}
          strokeLinecap="round"
          animatedProps={arcProps}
        />
      </Svg>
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
  // An SVG stroke starts at 3 o'clock; the rotation moves the start to 12 o'clock.
  circles: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  minutes: { fontVariant: ['tabular-nums'] },
  unit: { marginTop: -spacing.xs },
});
