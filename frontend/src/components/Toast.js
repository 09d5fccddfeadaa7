import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, motion, radii, shadows, spacing } from '../theme';
import { IconButton } from './IconButton';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

const ICONS = {
  success: { name: 'check', tone: 'accent' },
  error: { name: 'alert-circle', tone: 'danger' },
};

/** @param {{message: string, tone?: 'success' | 'error', onDismiss: () => void}} props */
export function Toast({ message, tone = 'success', onDismiss }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <Animated.View
      entering={FadeIn.duration(motion.toastMs)}
      exiting={FadeOut.duration(motion.toastMs)}
      style={[styles.toast, { top: insets.top + spacing.md }]}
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
