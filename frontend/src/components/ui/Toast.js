import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, MAX_FONT_SCALE, motion, radii, shadows, sizes, spacing } from '../../theme';
import { IconButton } from './controls/IconButton';
import { IconCircle } from './IconCircle';
import { Text } from './Text';
import { useLiveRegionFallback } from './useAnnouncement';

const ICONS = {
  success: { name: 'check', tone: 'accent' },
  error: { name: 'alert-circle', tone: 'danger' },
};

/** SOS is always the first thing below the status bar, and it grows with the system's text size. */
function useSosBottomEdge() {
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const scale = Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
  return insets.top + spacing.md + sizes.touchTarget * scale;
}

/** @param {{message: string, tone?: 'success' | 'error', onDismiss: () => void}} props */
export function Toast({ message, tone = 'success', onDismiss }) {
  const { t } = useTranslation();
  const sosBottomEdge = useSosBottomEdge();
  useLiveRegionFallback(message);

  return (
    <Animated.View
      entering={FadeIn.duration(motion.toastMs)}
      exiting={FadeOut.duration(motion.toastMs)}
      style={[styles.toast, { top: sosBottomEdge + spacing.md }]}
    >
      <IconCircle {...ICONS[tone]} />
      <Text role="alert" aria-live="polite" variant="label" style={styles.message}>
        {message}
      </Text>
      <IconButton icon="x" label={t('common.close')} onPress={onDismiss} style={styles.dismiss} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.xl,
    right: spacing.xl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  message: { flex: 1 },
  dismiss: { backgroundColor: colors.transparent },
});
