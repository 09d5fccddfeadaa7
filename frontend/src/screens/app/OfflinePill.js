import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, Text, Touchable } from '../../components/ui';
import { useAnnouncement } from '../../components/ui/useAnnouncement';
import { checkConnection, useConnectionStore } from '../../stores/connectionStore';
import { colors, radii, shadows, sizes, spacing } from '../../theme';

/** OfflineBanner at the size of a header button. A press checks the connection. */
export function OfflinePill() {
  const { t } = useTranslation();
  const isChecking = useConnectionStore((state) => state.isChecking);
  const title = t('offline.banner.title');
  useAnnouncement(title);

  return (
    <Touchable
      aria-label={`${title}, ${t('offline.banner.retry')}`}
      aria-busy={isChecking}
      onPress={checkConnection}
      style={styles.pill}
    >
      <Icon
        name={isChecking ? 'refresh-cw' : 'wifi-off'}
        size={sizes.iconSmall}
        color="textInverse"
      />
      <Text variant="bodySmallStrong" color="textInverse" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceInverse,
    ...shadows.floating,
  },
  title: { flexShrink: 1 },
});
