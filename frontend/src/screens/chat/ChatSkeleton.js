import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '../../components/ui';
import { radii, sizes, spacing } from '../../theme';

export function ChatSkeleton() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.thread}>
      <Skeleton width="45%" height={sizes.touchTarget} style={styles.bubble} />
      <Skeleton width="65%" height={sizes.touchTarget} style={[styles.bubble, styles.outgoing]} />
      <Skeleton width="55%" height={sizes.touchTarget} style={styles.bubble} />
    </View>
  );
}

const styles = StyleSheet.create({
  thread: { gap: spacing.lg },
  bubble: { borderRadius: radii.control },
  outgoing: { alignSelf: 'flex-end' },
});
