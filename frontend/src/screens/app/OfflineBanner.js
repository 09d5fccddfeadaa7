import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Pill, Text } from '../../components/ui';
import { useLiveRegionFallback } from '../../components/ui/useAnnouncement';
import { checkConnection, useConnectionStore } from '../../stores/connectionStore';
import { colors, radii, shadows, spacing } from '../../theme';

export function OfflineBanner() {
  const { t } = useTranslation();
  const isChecking = useConnectionStore((state) => state.isChecking);
  useLiveRegionFallback(t('offline.banner.title'));

  return (
    <View style={styles.banner}>
      <Icon name="wifi-off" color="textInverse" />
      <View style={styles.texts}>
        <Text aria-live="polite" variant="label" color="textInverse">
          {t('offline.banner.title')}
        </Text>
        <Text variant="bodySmall" color="textInverseMuted">
          {t(isChecking ? 'offline.banner.checking' : 'offline.banner.advice')}
        </Text>
      </View>
      <Pill label={t('offline.banner.retry')} onPress={checkConnection} style={styles.retry} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceInverse,
    ...shadows.floating,
  },
  texts: { flex: 1, paddingVertical: spacing.xxs },
  retry: { backgroundColor: colors.surface },
});
