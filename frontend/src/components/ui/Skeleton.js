import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { colors, motion, radii, sizes, spacing } from '../../theme';

const pulseAnimation = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.45 } },
  animationDuration: motion.skeletonMs,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

export function Skeleton({ width = '100%', height = spacing.lg, style }) {
  const animation = useReducedMotion() ? null : pulseAnimation;
  return <Animated.View style={[styles.block, { width, height }, animation, style]} />;
}

/** The loading state of a list of `ListRow`s. */
export function SkeletonRows({ rowCount = 3, rowHeight = sizes.listRow }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={[styles.row, { height: rowHeight }]}>
          <Skeleton width={sizes.iconCircle} height={sizes.iconCircle} style={styles.circle} />
          <View style={styles.lines}>
            <Skeleton width="60%" />
            <Skeleton width="35%" height={spacing.md} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: radii.plate, backgroundColor: colors.border },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  circle: { borderRadius: radii.pill },
  lines: { flex: 1, gap: spacing.sm },
});
